import { readFile } from 'node:fs/promises';
import { chooseFiles, clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { buildLessons, saveCourse, saveMediaItem } from '../support/content.js';
import { createStaff } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

const VIDEO_PATH = 'dev/seed/videos/weaving.mp4';
const VIDEO_DURATION_SECONDS = 48;

let editor;
let video;

beforeEach(async () => {
  editor = await createStaff(server, 'content_admin');
  const url = await server.providers.mediaStore.upload(await readFile(VIDEO_PATH), 'tests/a.mp4');
  video = { url, durationSeconds: VIDEO_DURATION_SECONDS, sizeBytes: null };
});

async function submitVideoUrl(page, url) {
  await page.getByLabel('Enlace del video').fill(url);
  await page.getByLabel('Enlace del video').press('Enter');
}

async function saveForm(page) {
  await clickButton(page, 'Guardar');
  await page.getByText('Guardamos').waitFor();
}

test('an editor publishes a course with an uploaded lesson', async () => {
  const page = await openBackOffice(editor, '/courses?status=published');
  await clickButton(page, 'Nuevo curso');
  await page.getByLabel('Título').fill('Tejido & cestería');
  await page.getByLabel('Descripción').fill('Teje tu primer mapire.');
  await page.getByLabel('Dictado por').fill('Eulalia Marcano');
  await page.getByLabel('Precio en dólares').fill('3,50');
  await clickButton(page, 'Agregar lección');
  await page.getByLabel('Título de la lección 1').fill('La palma');
  const lesson = page.getByRole('group', { name: 'Lección 1' });
  await lesson.locator('input[type=file]').setInputFiles(VIDEO_PATH);
  await lesson.getByText('0:48').waitFor();
  await page.getByRole('switch', { name: 'Publicado en la app' }).check();
  await saveForm(page);

  await expect(page.getByRole('row', { name: 'Tejido & cestería' })).toAppear();
  expect(await server.listDocuments('courses')).toMatchObject([
    {
      priceUsdCents: 350,
      lessons: [{ title: 'La palma', durationSeconds: VIDEO_DURATION_SECONDS }],
    },
  ]);
});

test('adding a lesson clears the error that asks for one', async () => {
  await saveCourse(server, editor, { lessons: [], isPublished: false });
  const page = await openBackOffice(editor, '/courses');
  const error = page.getByText('Agrega al menos una lección');
  await clickButton(page, 'Panadería desde casa');
  await page.getByRole('switch', { name: 'Publicado en la app' }).check();
  await clickButton(page, 'Guardar');
  await expect(error).toAppear();

  await clickButton(page, 'Agregar lección');

  await expect(error).toDisappear();
});

test('reordered lessons keep their IDs', async () => {
  const lessons = buildLessons(1, 2).map((lesson) => ({ ...lesson, video }));
  await saveCourse(server, editor, { lessons });
  const page = await openBackOffice(editor, '/courses');
  await clickButton(page, 'Panadería desde casa');
  await clickButton(page.getByRole('group', { name: 'Lección 2' }), 'Mover hacia arriba');
  await saveForm(page);

  expect((await server.getDocument('courses/baking')).lessons).toMatchObject([
    { id: 'lesson-2', title: 'Paso 2' },
    { id: 'lesson-1', title: 'Paso 1' },
  ]);
});

test('an editor saves a video given by URL as a draft', async () => {
  const page = await openBackOffice(editor, '/videos?status=draft');
  await clickButton(page, 'Nuevo video');
  await page.getByLabel('Título').fill('Tejer un mapire');
  await page.getByRole('combobox', { name: 'Tipo' }).click();
  await page.getByRole('option', { name: 'Entrevista' }).click();
  await submitVideoUrl(page, ` ${video.url} `);
  await page.getByText('0:48').waitFor();
  await saveForm(page);

  expect(await server.listDocuments('mediaItems')).toMatchObject([
    { status: 'draft', type: 'interview', videoUrl: video.url },
  ]);
});

test('a URL that is not a video is refused beside its field', async () => {
  const page = await openBackOffice(editor, '/videos');
  await clickButton(page, 'Nuevo video');
  await submitVideoUrl(page, await server.providers.mediaStore.upload('<p>', 'tests/page.html'));
  await expect(page.getByText('No pudimos abrir ese video')).toAppear();
});

test('a file that is an MP4 only by name is refused', async () => {
  const page = await openBackOffice(editor, '/videos');
  const file = { name: 'video.mp4', mimeType: 'video/mp4', buffer: Buffer.from('text') };
  await clickButton(page, 'Nuevo video');
  await chooseFiles(page, 'Subir video', [file]);
  await expect(page.getByText('formato MP4')).toAppear();
});

describe('the form of a saved video', () => {
  let page;
  beforeEach(async () => {
    await saveMediaItem(server, editor, { video });
    page = await openBackOffice(editor, '/videos');
    await clickButton(page, 'Los caños del delta');
  });

  test('deletes it after a confirmation', async () => {
    await clickButton(page, 'Eliminar');
    await clickButton(page, 'Sí, eliminar');
    await expect(page.getByText('Aún no hay videos')).toAppear();
  });

  test('stays open when Escape closes the confirmation', async () => {
    const confirmButton = page.getByRole('button', { name: 'Sí, eliminar' });
    await clickButton(page, 'Eliminar');
    await confirmButton.press('Escape');
    await expect(confirmButton).toDisappear();
    expect(await page.getByLabel('Título').isVisible()).toBe(true);
  });

  test('does not save while a replacement link is typed but not applied', async () => {
    await clickButton(page, 'Cambiar video');
    await page.getByLabel('Enlace del video').fill(video.url);
    await clickButton(page, 'Guardar');
    await expect(page.getByText('pulsa «Usar enlace»')).toAppear();
  });
});
