// An MP4 or QuickTime file is a tree of boxes. Each starts with a 32-bit size and a 4-letter type.
// `handle` is an open file with `size`, `offset`, `readBytes` and `writeBytes`.

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
const CONTAINER_TYPES = ['moov', 'trak'];
// User data, QuickTime and Android tags, XMP, and Samsung's trailer.
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'sefd'];
const PADDING_TYPE_BYTES = Uint8Array.from('free', (character) => character.charCodeAt(0));

function readBox(handle, start, parentEnd) {
  handle.offset = start;
  const header = handle.readBytes(Math.min(EXTENDED_HEADER_BYTES, parentEnd - start));
  const readInteger = (from, to) =>
    header.slice(from, to).reduce((sum, byte) => sum * 256 + byte, 0);
  const type = String.fromCharCode(...header.slice(TYPE_OFFSET, HEADER_BYTES));
  const size = readInteger(0, TYPE_OFFSET);

  // A size of 1 means that a 64-bit size follows the type, and 0 that the box fills its parent.
  if (size === 1) {
    const end = start + readInteger(HEADER_BYTES, EXTENDED_HEADER_BYTES);
    return { type, start, contentStart: start + EXTENDED_HEADER_BYTES, end };
  }
  return { type, start, contentStart: start + HEADER_BYTES, end: size ? start + size : parentEnd };
}

/** Returns the boxes from `start` to `end` and those in their containers, up to an invalid one. */
function listBoxes(handle, start, end) {
  const boxes = [];
  let offset = start;
  while (offset + HEADER_BYTES <= end) {
    const box = readBox(handle, offset, end);
    if (box.end < box.contentStart || box.end > end) break;
    boxes.push(box);
    if (CONTAINER_TYPES.includes(box.type)) {
      boxes.push(...listBoxes(handle, box.contentStart, box.end));
    }
    offset = box.end;
  }
  return boxes;
}

/**
 * Turns the boxes that hold a video's location and camera into zeroed padding. No byte moves, so
 * the file's offsets stay valid. Throws when the file is not an MP4 or QuickTime video.
 */
export function eraseMetadataBoxes(handle) {
  const boxes = listBoxes(handle, 0, handle.size);
  if (!boxes.some(({ type }) => type === 'moov')) throw new Error('the file has no moov box');

  for (const box of boxes.filter(({ type }) => METADATA_TYPES.includes(type))) {
    handle.offset = box.start + TYPE_OFFSET;
    handle.writeBytes(PADDING_TYPE_BYTES);
    handle.offset = box.contentStart;
    handle.writeBytes(new Uint8Array(box.end - box.contentStart));
  }
}
