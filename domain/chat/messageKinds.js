import { RefusalError } from '../errors/index.js';
import { MINUTE_MS, SECOND_MS } from '../time/index.js';
import { MEGABYTE } from '../uploads/index.js';

export const VIDEO_MAX_SECONDS = 60;
export const VOICE_MAX_DURATION_MS = 10 * MINUTE_MS;

/** The length of a thumbnail's data URI. firestore.rules repeats it. */
export const THUMBNAIL_MAX_LENGTH = 16_000;

/** firestore.rules repeats `maxBytes`. `pushBody` is all that a push says about a message. */
export const MESSAGE_KINDS = {
  text: { label: 'Mensaje', pushBody: 'Te envió un mensaje.' },
  image: {
    label: 'Foto',
    icon: 'camera',
    pushBody: 'Te envió una foto.',
    maxBytes: 10 * MEGABYTE,
  },
  video: {
    label: 'Video',
    icon: 'videocam',
    pushBody: 'Te envió un video.',
    maxBytes: 50 * MEGABYTE,
  },
  audio: {
    label: 'Nota de voz',
    icon: 'mic',
    pushBody: 'Te envió una nota de voz.',
    maxBytes: 10 * MEGABYTE,
  },
};

/** Compares whole seconds, because a camera that stops at the limit overruns it by some frames. */
export function requireAllowedVideoDuration(durationMs) {
  if (Math.floor(durationMs / SECOND_MS) > VIDEO_MAX_SECONDS) {
    throw new RefusalError(
      'video_too_long',
      `durationMs ${durationMs} exceeds ${VIDEO_MAX_SECONDS} s`,
      { maxSeconds: VIDEO_MAX_SECONDS },
    );
  }
}

/** Returns the `{ icon, text }` that stands for `message` in a list row or a quote. */
export function summarizeMessage({ kind, body, deletedAt }) {
  if (deletedAt) return { icon: 'ban', text: 'Mensaje eliminado' };
  const { icon, label } = MESSAGE_KINDS[kind];
  return { icon, text: body?.replace(/\s+/g, ' ') || label };
}
