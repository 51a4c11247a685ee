import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { CONTENT_MEDIA_AREA } from '@mapire/domain/media';
import { DAY_MS } from '@mapire/domain/time';
import { buildMediaPath } from '@mapire/domain/uploads';
import { COURSE_DATA, ENROLMENT_DATA, MEDIA_ITEM_DATA } from './contentData.js';
import { enrolUser } from './enrolUser.js';
import { renderPicture } from './pictures.js';

const subtractDays = (dayCount) => Date.now() - dayCount * DAY_MS;

function uploadFile({ server, editor }, bytes, fileName) {
  const path = buildMediaPath(editor.uid, CONTENT_MEDIA_AREA, fileName);
  return server.providers.mediaStore.upload(bytes, path);
}

async function uploadPicture(session, [emojiName, tone]) {
  const bytes = await renderPicture(emojiName, tone, { width: 800, height: 450 });
  return uploadFile(session, bytes, `${emojiName}.jpg`);
}

async function uploadVideo(session, id, durationSeconds) {
  const bytes = await readFile(new URL(`videos/${id}.mp4`, import.meta.url));
  const url = await uploadFile(session, bytes, `${id}.mp4`);
  return { url, durationSeconds, sizeBytes: bytes.length };
}

function createDocument({ server, editor }, functionName, { ageDays, ...fields }) {
  const input = { requestId: randomUUID(), expectedRevision: 0, isPublished: true, ...fields };
  return server.call(functionName, editor, input, { now: subtractDays(ageDays) });
}

async function seedCourse(session, { id: courseId, picture, lessons, ...fields }) {
  async function buildLesson([title, durationSeconds], index) {
    const id = `${courseId}-${index + 1}`;
    return { id, title, video: await uploadVideo(session, id, durationSeconds) };
  }

  await createDocument(session, 'saveCourse', {
    ...fields,
    courseId,
    coverUrl: await uploadPicture(session, picture),
    lessons: await Promise.all(lessons.map(buildLesson)),
  });
}

async function seedMediaItem(session, { id, picture, durationSeconds, ...fields }) {
  await createDocument(session, 'saveMediaItem', {
    ...fields,
    mediaItemId: id,
    thumbUrl: await uploadPicture(session, picture),
    video: await uploadVideo(session, id, durationSeconds),
  });
}

export async function seedContent(server, users) {
  const session = { server, editor: users.contentAdmin };
  await Promise.all([
    ...COURSE_DATA.map((course) => seedCourse(session, course)),
    ...MEDIA_ITEM_DATA.map((item) => seedMediaItem(session, item)),
  ]);
  await Promise.all(
    ENROLMENT_DATA.map(({ login, courseId, ageDays, completedCount }) =>
      enrolUser(server, users[login], courseId, { completedCount, now: subtractDays(ageDays) }),
    ),
  );
}
