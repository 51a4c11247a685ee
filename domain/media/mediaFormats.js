import { padTwoDigits } from '../formats/index.js';

const BYTES_PER_KILOBYTE = 1024;
const FILE_SIZE_UNITS = ['KB', 'MB', 'GB'];

function formatDecimal(value) {
  return String(value).replace('.', ',');
}

/** "0:14", "24:10" or "1:02:03". */
export function formatPlaybackTime(seconds) {
  const wholeSeconds = Math.round(seconds);
  const minutes = Math.floor(wholeSeconds / 60);
  const secondsText = padTwoDigits(wholeSeconds % 60);
  if (minutes < 60) return `${minutes}:${secondsText}`;
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${secondsText}`;
}

/** "45 s", "18 min", "3 h" or "1 h 20 min". */
export function formatDuration(seconds) {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
}

/** "320 KB", "1,5 MB", "86 MB" or "1,2 GB". */
export function formatFileSize(sizeBytes) {
  let size = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < FILE_SIZE_UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const roundedSize = Number(size.toFixed(size < 10 ? 1 : 0));
  return `${formatDecimal(roundedSize)} ${FILE_SIZE_UNITS[unitIndex]}`;
}

/** "1×" or "1,5×". */
export function formatPlaybackRate(rate) {
  return `${formatDecimal(rate)}×`;
}
