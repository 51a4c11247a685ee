import {
  MESSAGE_KINDS,
  requireAllowedVideoDuration,
  THUMBNAIL_MAX_LENGTH,
} from '@mapire/domain/chat';
import { RefusalError } from '@mapire/domain/errors';
import { createFileSizeRefusal, persistAttachment, persistPhoto } from './attachments';

// Each export returns an attachment: `{ kind, file, media }`, where `file` is what the write queue
// uploads and `media` is what the message says about it.

const PHOTO_THUMBNAIL_WIDTH = 48;
const VIDEO_THUMBNAIL_MAX_EDGE = 240;
const EMPTY_MEDIA = {
  width: null,
  height: null,
  durationMs: null,
  waveform: null,
  thumbnail: null,
};

function describeAttachment(kind, contentType, { name, ...media }) {
  return { kind, file: { name, contentType, area: 'chat' }, media: { ...EMPTY_MEDIA, ...media } };
}

export async function persistChatPhoto(device, uri) {
  const photo = await persistPhoto(device, uri, MESSAGE_KINDS.image.maxBytes);
  return describeAttachment('image', 'image/jpeg', photo);
}

async function eraseVideoMetadata({ files, videos }, fileName) {
  try {
    videos.eraseMetadata(files.getFileUri(fileName));
  } catch (error) {
    await files.deleteFile(fileName);
    throw new RefusalError('video_unreadable', `eraseMetadata failed: ${error.message}`);
  }
}

export async function persistChatVideo(device, { uri, sizeBytes, durationMs, isQuickTime }) {
  const { maxBytes } = MESSAGE_KINDS.video;
  requireAllowedVideoDuration(durationMs);
  // Checking the picker's size, when it gives one, avoids copying a file that is too large.
  if (sizeBytes > maxBytes) throw createFileSizeRefusal(sizeBytes, maxBytes);

  const file = await persistAttachment(device, uri, isQuickTime ? 'mov' : 'mp4', maxBytes);
  await eraseVideoMetadata(device, file.name);
  const contentType = isQuickTime ? 'video/quicktime' : 'video/mp4';
  return describeAttachment('video', contentType, { ...file, durationMs });
}

export async function persistVoiceNote(device, { uri, durationMs, waveform }) {
  const file = await persistAttachment(device, uri, 'm4a', MESSAGE_KINDS.audio.maxBytes);
  return describeAttachment('audio', 'audio/mp4', { ...file, durationMs, waveform });
}

async function createThumbnailFields({ files, thumbnails, videos }, { kind, file }) {
  const uri = files.getFileUri(file.name);
  if (kind === 'image') {
    return { thumbnail: await thumbnails.encodeThumbnail(uri, PHOTO_THUMBNAIL_WIDTH) };
  }
  const { source, width, height } = await videos.extractFirstFrame(uri, VIDEO_THUMBNAIL_MAX_EDGE);
  return { width, height, thumbnail: await thumbnails.encodeThumbnail(source, width) };
}

/** Adds a thumbnail to a photo or video. It is part of the message, so it needs no download. */
export async function addThumbnail(device, attachment) {
  const fields = await createThumbnailFields(device, attachment);
  if (fields.thumbnail.length > THUMBNAIL_MAX_LENGTH) return attachment;
  return { ...attachment, media: { ...attachment.media, ...fields } };
}
