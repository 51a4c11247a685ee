const METADATA_TIMEOUT_MS = 20_000;

/** Resolves to the duration in seconds, or to 0 when the browser cannot open `url` as a video. */
export function loadVideoDuration(url) {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: url });
    const resolveDuration = () => resolve(Number.isFinite(video.duration) ? video.duration : 0);
    video.addEventListener('loadedmetadata', resolveDuration);
    video.addEventListener('error', resolveDuration);
    setTimeout(resolveDuration, METADATA_TIMEOUT_MS);
  });
}
