import { RefusalError } from '@mapire/domain/errors';

const METADATA_TIMEOUT_MS = 20_000;

/** Resolves to the duration in seconds, or to NaN when the browser cannot open `url` as a video. */
function loadDuration(url) {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: url });
    const resolveDuration = () => resolve(video.duration);
    video.addEventListener('loadedmetadata', resolveDuration);
    video.addEventListener('error', resolveDuration);
    setTimeout(resolveDuration, METADATA_TIMEOUT_MS);
  });
}

/** Checks that `url` plays, and returns it as a value of `videoSchema`. */
export async function readVideo(url, sizeBytes) {
  const duration = await loadDuration(url);
  if (!Number.isFinite(duration) || duration === 0)
    throw new RefusalError('video_metadata_unreadable', `url ${url} has duration ${duration}`);
  return { url, durationSeconds: Math.max(1, Math.round(duration)), sizeBytes };
}
