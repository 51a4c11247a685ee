import { getEnrolmentId } from '@mapire/domain/courses';
import { clickButton, goOffline } from '../../browser/pageActions.js';
import { enrolUser } from '../../seed/enrolUser.js';
import { defineEmptyCollectionSteps, stallVideos, waitForPlayback } from '../contentSteps.js';
import { refuseCalls, UNREACHABLE } from '../networkSteps.js';

const LIST = { login: 'citizen', path: '/courses' };
const CERTIFICATES = { login: 'citizen', path: '/certificates' };
const TEMPORARY_COURSE_PATH = 'courses/water-pumps';
const openDetail = (courseId) => ({ login: 'citizen', path: `/courses/${courseId}` });

function deleteSewingEnrolment({ server, users }) {
  return server.db.doc(`enrolments/${getEnrolmentId(users.newcomer.uid, 'sewing')}`).delete();
}

/** The newcomer completes lesson `lessonNumber` by a tap, after `beforeCompletion(context)`. */
function completeSewingLesson(lessonNumber, beforeCompletion) {
  return {
    login: 'newcomer',
    path: '/courses/sewing',
    async prepare(context) {
      const { page, server, users } = context;
      await enrolUser(server, users.newcomer, 'sewing', { completedCount: lessonNumber - 1 });
      await clickButton(page, `Seguir con la lección ${lessonNumber}`);
      await waitForPlayback(page);
      await beforeCompletion?.(context);
      await clickButton(page, 'Marcar como completada');
    },
    cleanUp: deleteSewingEnrolment,
  };
}

/** Answers `completeLesson` as the server does after staff have removed the lesson. */
function refuseCompletion({ page }) {
  return refuseCalls(page, 'completeLesson', 'lesson_not_found');
}

export const scenarios = [
  { ...LIST, name: 'course-list', isMain: true, expectedText: 'Sigue donde quedaste' },
  {
    ...LIST,
    name: 'course-list-enrolled',
    expectedText: '3 de 6 completadas',
    prepare: ({ page }) => page.getByLabel('Mis cursos').click(),
  },
  {
    ...LIST,
    name: 'course-list-no-enrolments',
    login: 'newcomer',
    expectedText: 'Aún no tienes cursos',
    prepare: ({ page }) => page.getByLabel('Mis cursos').click(),
  },
  {
    ...LIST,
    ...defineEmptyCollectionSteps('courses'),
    name: 'course-list-empty',
    login: 'newcomer',
    expectedText: 'Aún no hay cursos',
  },
  { ...LIST, ...UNREACHABLE, name: 'course-list-loading', isLoading: true, expectedText: 'Todos' },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'course-list-error',
    expectedText: 'Reintentar',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...openDetail('home-electricity'),
    name: 'course-detail-free',
    expectedText: 'Inscribirme gratis',
  },
  {
    ...openDetail('phone-repair'),
    name: 'course-detail-paid',
    isMain: true,
    expectedText: 'Bs. 2.852,31',
  },
  {
    ...LIST,
    name: 'course-list-without-cover',
    expectedText: 'Bs. 12.345.',
    async prepare({ server }) {
      const course = await server.getDocument('courses/phone-repair');
      await server.db.doc(TEMPORARY_COURSE_PATH).set({
        ...course,
        title: 'Mantenimiento de bombas de agua e hidroneumáticos para edificios residenciales',
        coverUrl: null,
        priceUsdCents: 1_298_492,
        publishedAt: new Date(),
      });
    },
    cleanUp: ({ server }) => server.db.doc(TEMPORARY_COURSE_PATH).delete(),
  },
  { ...openDetail('home-baking'), name: 'course-detail-enrolled', expectedText: 'Seguir con la' },
  {
    ...openDetail('urban-garden'),
    name: 'course-detail-completed',
    expectedText: 'Descargar certificado',
  },
  {
    ...openDetail('home-baking'),
    name: 'course-detail-offline',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    async prepare({ page }) {
      await page.getByText('Seguir con la').waitFor();
      await goOffline(page);
    },
  },
  {
    ...openDetail('sewing'),
    ...UNREACHABLE,
    name: 'course-detail-loading',
    isLoading: true,
    expectedText: 'Curso',
  },
  {
    ...openDetail('barbering'),
    name: 'course-detail-not-found',
    expectedText: 'no está disponible',
  },
  {
    ...LIST,
    name: 'course-lesson',
    isMain: true,
    expectedText: 'Marcar como completada',
    async prepare({ page }) {
      await clickButton(page, 'Sigue donde quedaste');
      await waitForPlayback(page);
    },
  },
  {
    ...LIST,
    name: 'course-lesson-buffering',
    expectedText: '1,25×',
    async prepare({ page }) {
      await stallVideos(page);
      await clickButton(page, 'Sigue donde quedaste');
    },
  },
  {
    ...completeSewingLesson(2),
    name: 'course-lesson-completed',
    expectedText: 'Siguiente lección',
  },
  {
    ...completeSewingLesson(4),
    name: 'course-lesson-last',
    isMain: true,
    expectedText: 'Descargar certificado',
  },
  {
    ...completeSewingLesson(4, ({ page }) => goOffline(page)),
    name: 'course-lesson-offline',
    hasFailedRequests: true,
    expectedText: 'Tendrás tu certificado',
  },
  {
    ...completeSewingLesson(2, refuseCompletion),
    name: 'course-lesson-refused',
    hasFailedRequests: true,
    expectedText: 'No guardamos tu avance',
  },
  { ...CERTIFICATES, name: 'course-certificates', isMain: true, expectedText: 'otorgado a' },
  {
    ...CERTIFICATES,
    name: 'course-certificates-downloaded',
    expectedText: 'otorgado a',
    async prepare({ page }) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        clickButton(page, 'Descargar certificado'),
      ]);
      await download.saveAs('screenshots/course-certificate.pdf');
    },
  },
  {
    ...CERTIFICATES,
    name: 'course-certificates-empty',
    login: 'newcomer',
    expectedText: 'Aún no tienes certificados',
  },
];
