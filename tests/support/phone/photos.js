import { writeCacheFile } from './mocks/fileSystem';
import { requireNodeModule } from './requireNodeModule';

const sharp = requireNodeModule('sharp');

/** Returns a picker asset for a geotagged JPEG in the cache directory. */
export async function createPhotoAsset({ width = 64, height = 48, orientation = 1 } = {}) {
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 28/1 34/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { uri: writeCacheFile(bytes, 'jpg'), type: 'image', width, height };
}

export async function fetchPhotoMetadata(url) {
  return sharp(Buffer.from(await (await fetch(url)).arrayBuffer())).metadata();
}
