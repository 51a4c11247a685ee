import { eraseMetadataBoxes } from './videoMetadata.js';

// Each character of these strings is one byte of a file.
const LOCATION = '+10.4806-066.9036/';
const encodeSize = (size) => String.fromCharCode(0, 0, size >> 8, size & 0xff);
const buildBox = (type, content = '') => encodeSize(8 + content.length) + type + content;
const PADDING = buildBox('free', '\0'.repeat(LOCATION.length));
const TAGGED_MOVIE = buildBox('moov', buildBox('udta', LOCATION));
const ERASED_MOVIE = buildBox('moov', PADDING);

function eraseMetadata(file) {
  const bytes = Uint8Array.from(file, (character) => character.charCodeAt(0));
  const handle = {
    size: bytes.length,
    offset: 0,
    readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
    writeBytes: (newBytes) => bytes.set(newBytes, handle.offset),
  };
  eraseMetadataBoxes(handle);
  return String.fromCharCode(...bytes);
}

test.each(['udta', 'meta', 'uuid'])("turns a movie's %s box into padding", (type) => {
  expect(eraseMetadata(buildBox('moov', buildBox(type, LOCATION)))).toBe(ERASED_MOVIE);
});

test("erases a track's metadata and keeps its other boxes", () => {
  const buildMovie = (box) => buildBox('moov', buildBox('trak', buildBox('tkhd', 'matrix') + box));
  expect(eraseMetadata(buildMovie(buildBox('udta', LOCATION)))).toBe(buildMovie(PADDING));
});

test('erases metadata outside the movie box', () => {
  expect(eraseMetadata(TAGGED_MOVIE + buildBox('uuid', LOCATION))).toBe(ERASED_MOVIE + PADDING);
});

test('keeps frame data that looks like a metadata box', () => {
  const frames = buildBox('mdat', buildBox('udta', 'frames'));
  expect(eraseMetadata(frames + TAGGED_MOVIE)).toBe(frames + ERASED_MOVIE);
});

test('finds the movie after a box with a 64-bit size', () => {
  const frames = `${encodeSize(1)}mdat${encodeSize(0)}${encodeSize(22)}frames`;
  expect(eraseMetadata(frames + TAGGED_MOVIE)).toBe(frames + ERASED_MOVIE);
});

test.each([
  ['a box of size 0', `${encodeSize(0)}mdatframes`],
  ['a box smaller than its header', `${encodeSize(2)}udta`],
  ['bytes that are no box', 'vendor trailer'],
])('accepts a file that ends in %s', (_description, trailer) => {
  expect(eraseMetadata(TAGGED_MOVIE + trailer)).toBe(ERASED_MOVIE + trailer);
});

test('throws for a WebM file', () => {
  expect(() => eraseMetadata('\x1a\x45\xdf\xa3 webm frames')).toThrow('no moov box');
});
