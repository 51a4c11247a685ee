import { RefusalError } from '@mapire/domain/errors';
import { loadVideoDuration } from '../../utils/loadVideoDuration.js';

/** Checks that `url` plays, and returns it as a value of `videoSchema`. */
export async function readVideo(url, sizeBytes) {
  const duration = await loadVideoDuration(url);
  if (duration === 0)
    throw new RefusalError('video_metadata_unreadable', `url ${url} has no duration`);
  return { url, durationSeconds: Math.max(1, Math.round(duration)), sizeBytes };
}
