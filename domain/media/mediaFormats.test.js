import {
  formatDuration,
  formatFileSize,
  formatPlaybackRate,
  formatPlaybackTime,
} from './mediaFormats.js';

test.each([
  [0, '0:00'],
  [14.2, '0:14'],
  [59.6, '1:00'],
  [1450, '24:10'],
  [3723, '1:02:03'],
])('formats a playback time of %d seconds as %s', (seconds, expectedText) => {
  expect(formatPlaybackTime(seconds)).toBe(expectedText);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [1080, '18 min'],
  [3590, '1 h'],
  [4800, '1 h 20 min'],
])('formats a duration of %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  [1, '1 KB'],
  [320 * 1024, '320 KB'],
  [1010 * 1024, '1 MB'],
  [1.5 * 1024 ** 2, '1,5 MB'],
  [86.4 * 1024 ** 2, '86 MB'],
  [1.2 * 1024 ** 3, '1,2 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('formats a playback rate with a decimal comma', () => {
  expect(formatPlaybackRate(1.25)).toBe('1,25×');
});
