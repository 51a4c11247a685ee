import { buildMediaPath } from '@mapire/domain/uploads';
import { buildLessons, enrolUser, getEnrolment, saveCourse } from '../../support/content.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();
const courseId = 'baking';

let citizen;
let editor;

beforeEach(async () => {
  [citizen, editor] = await Promise.all([
    createCitizen(server),
    createStaff(server, 'content_admin'),
  ]);
  await saveCourse(server, editor);
});

const enrolCitizen = () => server.call('enrolInCourse', citizen, { courseId });
const completeLesson = (lessonId) => server.call('completeLesson', citizen, { courseId, lessonId });
const completeLessons = (completedCount) =>
  enrolUser(server, citizen, courseId, { completedCount });

describe('enrolInCourse', () => {
  test('keeps the progress when repeated', async () => {
    await completeLessons(1);
    expect(await enrolCitizen()).toMatchObject({
      status: 'active',
      completedLessonIds: ['lesson-1'],
    });
  });

  test('refuses a paid course', async () => {
    await saveCourse(server, editor, { priceUsdCents: 300 });
    await expect(enrolCitizen()).toBeRefusedWith('course_payment_required');
  });

  test('refuses a course that is not published', async () => {
    await saveCourse(server, editor, { isPublished: false });
    await expect(enrolCitizen()).toBeRefusedWith('course_not_found');
  });
});

describe('completeLesson', () => {
  test('refuses a user who is not enrolled', async () => {
    await expect(completeLesson('lesson-1')).toBeRefusedWith('enrolment_required');
  });

  test('refuses a lesson that is not in the course', async () => {
    await enrolCitizen();
    await expect(completeLesson('lesson-9')).toBeRefusedWith('lesson_not_found');
  });

  test('issues no certificate for repeating one of two lessons', async () => {
    await completeLessons(1);
    expect(await completeLesson('lesson-1')).toMatchObject({
      completedLessonIds: ['lesson-1'],
      certificate: null,
    });
  });

  test('issues the certificate with the last lesson', async () => {
    await completeLessons(1);
    expect(await completeLesson('lesson-2')).toMatchObject({
      status: 'completed',
      certificate: {
        serial: expect.stringMatching(/^MAP(-[0-9A-Z]{4}){3}$/),
        fullName: 'María Rodríguez',
        courseTitle: 'Panadería desde casa',
        lessonCount: 2,
        durationSeconds: 600,
      },
    });
  });

  test('issues the certificate when the last two lessons arrive at once', async () => {
    await enrolCitizen();
    await Promise.all([completeLesson('lesson-1'), completeLesson('lesson-2')]);
    expect((await getEnrolment(server, citizen)).status).toBe('completed');
  });

  test.each(['lesson-1', 'lesson-3'])(
    'keeps the certificate when lesson-3 is added later and %s is completed',
    async (lessonId) => {
      await completeLessons(2);
      const { certificate } = await getEnrolment(server, citizen);
      await saveCourse(server, editor, { title: 'Otro título', lessons: buildLessons(1, 2, 3) });
      expect(await completeLesson(lessonId)).toMatchObject({ status: 'completed', certificate });
    },
  );

  test('accepts a lesson of an archived course', async () => {
    await completeLessons(1);
    await saveCourse(server, editor, { isPublished: false });
    expect((await completeLesson('lesson-2')).status).toBe('completed');
  });
});

describe('saveCertificateUrl', () => {
  async function saveUploadedPdf(fileName, ownerId = citizen.uid) {
    const path = buildMediaPath(ownerId, 'certificates', fileName);
    const certificateUrl = await server.providers.mediaStore.upload(Buffer.from('%PDF'), path);
    await server.call('saveCertificateUrl', citizen, { courseId, certificateUrl });
    return certificateUrl;
  }

  test('refuses until the certificate is issued', async () => {
    await completeLessons(1);
    await expect(saveUploadedPdf('first.pdf')).toBeRefusedWith('certificate_not_issued');
  });

  test("refuses another user's file", async () => {
    await completeLessons(2);
    await expect(saveUploadedPdf('first.pdf', editor.uid)).toBeRefusedWith('media_url_invalid');
  });

  test('keeps the file when repeated', async () => {
    await completeLessons(2);
    await saveUploadedPdf('first.pdf');
    expect((await fetch(await saveUploadedPdf('first.pdf'))).status).toBe(200);
  });

  test('keeps the first URL and deletes a second copy', async () => {
    await completeLessons(2);
    const firstUrl = await saveUploadedPdf('first.pdf');
    const secondUrl = await saveUploadedPdf('second.pdf');
    expect((await getEnrolment(server, citizen)).certificateUrl).toBe(firstUrl);
    expect((await fetch(secondUrl)).status).toBe(404);
  });
});
