import { randomUUID } from 'node:crypto';

export { enrolUser } from '../../dev/seed/enrolUser.js';

/** No test requests the URL: under Jest, expo-video is a mock. */
export function buildVideo(name) {
  return { url: `https://videos.test/${name}.mp4`, durationSeconds: 300, sizeBytes: null };
}

export function buildLessons(...numbers) {
  return numbers.map((number) => ({
    id: `lesson-${number}`,
    title: `Paso ${number}`,
    video: buildVideo(`lesson-${number}`),
  }));
}

async function buildSaveRequest(server, documentPath) {
  const savedDocument = await server.getDocument(documentPath);
  return { requestId: randomUUID(), expectedRevision: savedDocument?.revision ?? 0 };
}

/** Creates or replaces the course "baking", which by default is free and published. */
export async function saveCourse(server, editor, { courseId = 'baking', ...fields } = {}) {
  return server.call('saveCourse', editor, {
    ...(await buildSaveRequest(server, `courses/${courseId}`)),
    courseId,
    title: 'Panadería desde casa',
    description: 'Haz pan en el horno de tu casa.',
    instructorName: 'Joaquín de Freitas',
    priceUsdCents: 0,
    lessons: buildLessons(1, 2),
    isPublished: true,
    ...fields,
  });
}

/** Creates or replaces the media item "delta", which by default is a published documentary. */
export async function saveMediaItem(server, editor, { mediaItemId = 'delta', ...fields } = {}) {
  return server.call('saveMediaItem', editor, {
    ...(await buildSaveRequest(server, `mediaItems/${mediaItemId}`)),
    mediaItemId,
    type: 'documentary',
    title: 'Los caños del delta',
    video: buildVideo(mediaItemId),
    isPublished: true,
    ...fields,
  });
}

export function getEnrolment(server, user) {
  return server.getDocument(`enrolments/${user.uid}_baking`);
}
