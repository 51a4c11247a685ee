import { CONTENT_MEDIA_AREA } from '@mapire/domain/media';
import { buildLessons, buildVideo, saveCourse, saveMediaItem } from '../../support/content.js';
import { isMediaFileStored, uploadMediaFile } from '../../support/mediaFiles.js';
import { setUpServer } from '../../support/server.js';
import { createStaff } from '../../support/users.js';

const server = setUpServer();

let editor;

beforeEach(async () => {
  editor = await createStaff(server, 'content_admin');
});

const deleteCourse = (user) =>
  server.call('deleteCourse', user, { requestId: 'request', courseId: 'baking' });
const deleteMediaItem = (user) =>
  server.call('deleteMediaItem', user, { requestId: 'request', mediaItemId: 'delta' });

describe.each([
  {
    path: 'courses/baking',
    saveDocument: saveCourse,
    deleteDocument: deleteCourse,
    pictureField: 'coverUrl',
    buildVideoFields: (video) => ({ lessons: [{ id: 'first', title: 'Uno', video }] }),
  },
  {
    path: 'mediaItems/delta',
    saveDocument: saveMediaItem,
    deleteDocument: deleteMediaItem,
    pictureField: 'thumbUrl',
    buildVideoFields: (video) => ({ video }),
  },
])('$path', ({ path, saveDocument, deleteDocument, pictureField, buildVideoFields }) => {
  const saveAsEditor = (fields) => saveDocument(server, editor, fields);
  const buildLinkFields = (url) => buildVideoFields({ ...buildVideo('link'), url });
  const buildUploadFields = (url) =>
    buildVideoFields({ ...buildVideo('upload'), url, sizeBytes: 5 });

  test('cannot be saved by another role', async () => {
    const operator = await createStaff(server, 'operator', 'catalogue_admin');
    await expect(saveDocument(server, operator)).toBeRefusedWith('role_required');
  });

  test('cannot be deleted by another role', async () => {
    const operator = await createStaff(server, 'operator', 'catalogue_admin');
    await expect(deleteDocument(operator)).toBeRefusedWith('role_required');
  });

  test('leaves an audit record when saved', async () => {
    await saveAsEditor();
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { actorId: editor.uid, targetPath: path, details: { status: 'published' } },
    ]);
  });

  test('keeps its first publication time when edited', async () => {
    await saveAsEditor();
    const { publishedAt } = await server.getDocument(path);
    await saveAsEditor({ title: 'Otro título' });
    expect(await server.getDocument(path)).toMatchObject({ title: 'Otro título', publishedAt });
  });

  test('refuses an edit of an older revision', async () => {
    await saveAsEditor();
    await saveAsEditor();
    await expect(saveAsEditor({ expectedRevision: 1 })).toBeRefusedWith('revision_conflict');
  });

  test('refuses a video URL without HTTPS', async () => {
    const fields = buildLinkFields('http://videos.test/insecure.mp4');
    await expect(saveAsEditor(fields)).toBeRefusedWith('video_url_insecure');
  });

  test('refuses a link to an uploaded video', async () => {
    const fields = buildLinkFields(await uploadMediaFile(server, editor, CONTENT_MEDIA_AREA));
    await expect(saveAsEditor(fields)).toBeRefusedWith('video_url_uploaded');
  });

  test("does not remove another area's file with its video", async () => {
    const chatFileUrl = await uploadMediaFile(server, { uid: 'citizen' }, 'chat');
    await saveAsEditor(buildUploadFields(chatFileUrl));
    await saveAsEditor();
    expect(await isMediaFileStored(chatFileUrl)).toBe(true);
  });

  test('refuses a picture outside the MediaStore', async () => {
    const fields = { [pictureField]: 'https://pictures.test/cover.jpg' };
    await expect(saveAsEditor(fields)).toBeRefusedWith('media_url_invalid');
  });

  test('can be deleted as a draft', async () => {
    await saveAsEditor({ isPublished: false });
    await deleteDocument(editor);
    expect(await server.getDocument(path)).toBeNull();
  });

  describe('with an uploaded picture and video', () => {
    let pictureUrl;
    let videoUrl;
    beforeEach(async () => {
      pictureUrl = await uploadMediaFile(server, editor, CONTENT_MEDIA_AREA);
      videoUrl = await uploadMediaFile(server, editor, CONTENT_MEDIA_AREA);
      await saveAsEditor({
        ...buildUploadFields(videoUrl),
        [pictureField]: pictureUrl,
        isPublished: false,
      });
    });

    const getStoredFiles = async () => ({
      hasPicture: await isMediaFileStored(pictureUrl),
      hasVideo: await isMediaFileStored(videoUrl),
    });

    test('removes only the picture when it is cleared', async () => {
      await saveAsEditor({ ...buildUploadFields(videoUrl), [pictureField]: null });
      expect(await getStoredFiles()).toEqual({ hasPicture: false, hasVideo: true });
    });

    test('removes only the video when it is replaced', async () => {
      await saveAsEditor({
        ...buildLinkFields('https://videos.test/new.mp4'),
        [pictureField]: pictureUrl,
      });
      expect(await getStoredFiles()).toEqual({ hasPicture: true, hasVideo: false });
    });

    test('removes both files when it is deleted', async () => {
      await deleteDocument(editor);
      expect(await getStoredFiles()).toEqual({ hasPicture: false, hasVideo: false });
    });
  });
});

test('the course document holds the lessons in order, without their URLs', async () => {
  await saveCourse(server, editor, { lessons: buildLessons(2, 1) });
  expect((await server.getDocument('courses/baking')).lessons).toEqual([
    { id: 'lesson-2', title: 'Paso 2', durationSeconds: 300, sizeBytes: null },
    { id: 'lesson-1', title: 'Paso 1', durationSeconds: 300, sizeBytes: null },
  ]);
});

test.each([
  ['no lessons', []],
  ['a repeated lesson ID', buildLessons(1, 1)],
])('refuses to publish a course with %s', async (_description, lessons) => {
  await expect(saveCourse(server, editor, { lessons })).toBeRefusedWith('invalid_input');
});

describe('a course that has been published', () => {
  beforeEach(() => saveCourse(server, editor));

  test('is archived when unpublished', async () => {
    await saveCourse(server, editor, { isPublished: false });
    expect((await server.getDocument('courses/baking')).status).toBe('archived');
  });

  test('keeps at least one lesson', async () => {
    const fields = { isPublished: false, lessons: [] };
    await expect(saveCourse(server, editor, fields)).toBeRefusedWith('course_lessons_kept');
  });

  test('cannot be deleted', async () => {
    await expect(deleteCourse(editor)).toBeRefusedWith('course_was_published');
  });
});
