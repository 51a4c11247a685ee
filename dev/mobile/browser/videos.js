import { SECOND_MS } from '@mapire/domain/time';
import * as phoneVideos from '@mapire/mobile/src/device/videos';

// The browser's picker gives a duration in seconds, and a phone's in milliseconds.
function convertDurations(videos) {
  return videos.map((video) => ({ ...video, durationMs: video.durationMs * SECOND_MS }));
}

export const captureVideo = (maxSeconds) =>
  phoneVideos.captureVideo(maxSeconds).then(convertDurations);
export const pickVideo = () => phoneVideos.pickVideo().then(convertDurations);
export const { recoverPendingVideo } = phoneVideos;

// A browser cannot edit a file in place, and the preview uploads only to the local media server.
export function eraseMetadata() {}

export async function extractFirstFrame(uri, maxEdgePixels) {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // A video that is not on the page decodes a frame only after a seek.
    Object.assign(video, { onseeked: resolve, onerror: reject, src: uri, currentTime: 0.001 });
  });
  const scale = maxEdgePixels / Math.max(video.videoWidth, video.videoHeight);
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(video, 0, 0, width, height);
  return { source: canvas.toDataURL(), width, height };
}
