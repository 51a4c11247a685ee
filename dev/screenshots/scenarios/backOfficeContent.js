import { chooseFiles, clickButton } from '../../browser/pageActions.js';
import { defineEmptyCollectionSteps, stallVideos } from '../contentSteps.js';

const COURSES = { client: 'backOffice', login: 'contentAdmin', path: '/courses' };
const VIDEOS = { ...COURSES, path: '/videos' };

async function openEditor(page, title) {
  await clickButton(page, title);
  await page.waitForFunction(() => document.querySelector('video')?.readyState > 1);
}

export const scenarios = [
  { ...COURSES, name: 'backoffice-content-courses', expectedText: 'Barbería desde cero' },
  {
    ...COURSES,
    ...defineEmptyCollectionSteps('courses'),
    name: 'backoffice-content-courses-empty',
    expectedText: 'Aún no hay cursos',
  },
  {
    ...COURSES,
    name: 'backoffice-content-course',
    expectedText: 'Vista previa',
    prepare: ({ page }) => openEditor(page, 'Reparación de celulares'),
  },
  {
    ...COURSES,
    name: 'backoffice-content-lesson-upload',
    expectedText: 'Subiendo barbering-1.mp4',
    async prepare({ page }) {
      await openEditor(page, 'Barbería desde cero');
      await clickButton(page, 'Agregar lección');
      await page.getByLabel('Título de la lección 3').fill('Perfilado de barba');
      await stallVideos(page);
      await chooseFiles(page, 'Subir video', 'dev/seed/videos/barbering-1.mp4');
      await page.getByText('Agregar lección').scrollIntoViewIfNeeded();
    },
  },
  {
    ...COURSES,
    name: 'backoffice-content-course-invalid',
    expectedText: 'Revisa los datos',
    async prepare({ page }) {
      await clickButton(page, 'Nuevo curso');
      await clickButton(page, 'Agregar lección');
      await clickButton(page, 'Guardar');
    },
  },
  { ...VIDEOS, name: 'backoffice-content-videos', expectedText: 'El café de los Andes' },
  {
    ...VIDEOS,
    name: 'backoffice-content-video',
    expectedText: 'Vista previa',
    prepare: ({ page }) => openEditor(page, 'Los caños del delta'),
  },
  {
    ...VIDEOS,
    name: 'backoffice-content-video-invalid-url',
    expectedText: 'Pega el enlace completo',
    async prepare({ page }) {
      await clickButton(page, 'Nuevo video');
      await page.getByLabel('Enlace del video').fill('el video de ayer');
      await clickButton(page, 'Usar enlace');
    },
  },
  {
    ...VIDEOS,
    name: 'backoffice-content-video-delete',
    expectedText: 'no se puede deshacer',
    async prepare({ page }) {
      await openEditor(page, 'El café de los Andes');
      await clickButton(page, 'Eliminar');
    },
  },
];
