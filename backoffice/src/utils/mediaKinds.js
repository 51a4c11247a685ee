import { RefusalError } from '@mapire/domain/errors';
import { BRAND_COLORS } from '@mapire/domain/theme';
import { loadVideoDuration } from './loadVideoDuration.js';

const MAX_IMAGE_SIDE_PX = 960;
const MAX_THUMBNAIL_SIDE_PX = 400;
const JPEG_QUALITY = 0.8;

/** Returns an upright JPEG without tags, small enough for a phone on prepaid data. */
async function compressImage(file, maxSidePx) {
  const bitmap = await createImageBitmap(file).catch((error) => {
    throw new RefusalError('image_unreadable', `${file.name} cannot be decoded: ${error.message}`);
  });
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = BRAND_COLORS.white;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

// MP4 is the one container that both Android and iOS stream.
async function requirePlayableMp4(file) {
  if (file.type !== 'video/mp4') {
    throw new RefusalError('video_not_mp4', `file type ${file.type} is not video/mp4`);
  }
  const objectUrl = URL.createObjectURL(file);
  const duration = await loadVideoDuration(objectUrl);
  URL.revokeObjectURL(objectUrl);
  if (duration === 0) throw new RefusalError('video_not_mp4', `${file.name} has no duration`);
  return file;
}

const IMAGE_KIND = {
  accept: 'image/jpeg,image/png,image/webp',
  extension: 'jpg',
  prepareFile: (file) => compressImage(file, MAX_IMAGE_SIDE_PX),
};

export const MEDIA_KINDS = {
  image: IMAGE_KIND,
  imageWithThumbnail: {
    ...IMAGE_KIND,
    prepareThumbnail: (file) => compressImage(file, MAX_THUMBNAIL_SIDE_PX),
  },
  video: { accept: 'video/mp4', extension: 'mp4', prepareFile: requirePlayableMp4 },
};
