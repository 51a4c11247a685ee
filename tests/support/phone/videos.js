import { writeCacheFile } from './mocks/fileSystem';

export const VIDEO_LOCATION = '+10.4806-066.9036/';

// A `moov` box of 0x22 bytes that holds a `udta` box of 0x1a bytes.
const GEOTAGGED_VIDEO_BYTES = Buffer.from(`\0\0\0\x22moov\0\0\0\x1audta${VIDEO_LOCATION}`);

/** Returns a picker asset for a geotagged video in the cache directory. */
export function createVideoAsset({ bytes = GEOTAGGED_VIDEO_BYTES, ...fields } = {}) {
  return { uri: writeCacheFile(bytes, 'mp4'), type: 'video', duration: 8000, ...fields };
}
