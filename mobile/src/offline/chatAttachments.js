import { MESSAGE_KINDS, requireAllowedVideoDuration } from '@mapire/domain/chat';
import { createFileSizeRefusal, persistAttachment, persistPhoto } from './attachments';

// Each function returns an attachment: `{ kind, file, media }`, where `file` is what the write
// queue uploads and `media` is what the message says about it.

function describeAttachment(kind, contentType, { name, ...media }) {
  return {
    kind,
    file: { name, contentType, area: 'chat' },
    media: { width: null, height: null, durationMs: null, waveform: null, ...media },
  };
}

export async function persistChatPhoto(device, uri) {
  const photo = await persistPhoto(device, uri, MESSAGE_KINDS.image.maxBytes);
  return describeAttachment('image', 'image/jpeg', photo);
}

export async function persistChatVideo(device, { uri, sizeBytes, durationMs, isQuickTime }) {
  const { maxBytes } = MESSAGE_KINDS.video;
  requireAllowedVideoDuration(durationMs);
  // Checking the picker's size, when it gives one, avoids copying a file that is too large.
  if (sizeBytes > maxBytes) throw createFileSizeRefusal(sizeBytes, maxBytes);

  const file = await persistAttachment(device, uri, isQuickTime ? 'mov' : 'mp4', maxBytes);
  const contentType = isQuickTime ? 'video/quicktime' : 'video/mp4';
  return describeAttachment('video', contentType, { ...file, durationMs });
}

export async function persistVoiceNote(device, { uri, durationMs, waveform }) {
  const file = await persistAttachment(device, uri, 'm4a', MESSAGE_KINDS.audio.maxBytes);
  return describeAttachment('audio', 'audio/mp4', { ...file, durationMs, waveform });
}
