import { readFileSync } from 'node:fs';
import { THUMBNAIL_MAX_LENGTH } from '@mapire/domain/chat';
import { File } from '../../../tests/support/phone/mocks/fileSystem';
import { createPhotoAsset } from '../../../tests/support/phone/photos';
import { createVideoAsset, VIDEO_LOCATION } from '../../../tests/support/phone/videos';
import * as files from '../device/files';
import * as photos from '../device/photos';
import * as thumbnails from '../device/thumbnails';
import * as videos from '../device/videos';
import { addThumbnail, persistChatPhoto, persistChatVideo } from './chatAttachments';

const device = { files, photos, thumbnails, videos };

const persistPhoto = async () => persistChatPhoto(device, (await createPhotoAsset()).uri);
const persistVideo = (assetFields) => persistChatVideo(device, createVideoAsset(assetFields));

test('a persisted video has no location', async () => {
  const { file } = await persistVideo();
  const content = readFileSync(new File(files.getFileUri(file.name)).path, 'latin1');
  expect(content).toContain('moov');
  expect(content).not.toContain(VIDEO_LOCATION);
});

test('a video whose metadata cannot be erased is refused', async () => {
  await expect(persistVideo({ bytes: Buffer.from('not an MP4 file') })).toBeRefusedWith(
    'video_unreadable',
  );
});

test.each([
  ['photo', persistPhoto],
  ['video', persistVideo],
])('addThumbnail gives a %s a JPEG data URI', async (_kind, persistFile) => {
  const { media } = await addThumbnail(device, await persistFile());
  expect(media.thumbnail).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('addThumbnail leaves out a thumbnail that the rules would refuse', async () => {
  const encodeThumbnail = async () => 'A'.repeat(THUMBNAIL_MAX_LENGTH + 1);
  const { media } = await addThumbnail(
    { ...device, thumbnails: { encodeThumbnail } },
    await persistVideo(),
  );
  expect(media.thumbnail).toBeNull();
});
