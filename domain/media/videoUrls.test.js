import { parseVideoUrl } from './videoUrls.js';

test.each([
  [' https://videos.test/a.mp4\u200b\n', 'https://videos.test/a.mp4'],
  ['videos.test/a.mp4?token=1', 'https://videos.test/a.mp4?token=1'],
  ['HTTPS://Videos.test/Lección 1.mp4', 'https://videos.test/Lecci%C3%B3n%201.mp4'],
])('parses %j', (text, expectedUrl) => {
  expect(parseVideoUrl(text)).toBe(expectedUrl);
});

test.each(['', 'mi video', 'video.mov', 'javascript:alert(1)', 'file:///C:/a.mp4'])(
  'rejects %j',
  (text) => {
    expect(parseVideoUrl(text)).toBeNull();
  },
);
