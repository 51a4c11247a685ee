// expo-image-manipulator over sharp. Like the native module, it decodes a photo upright and writes
// no tags.
import { requireNodeModule } from '../requireNodeModule';
import { File, writeCacheFile } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function renderImage(uri, size) {
  const sharp = requireNodeModule('sharp');
  const { data, info } = await sharp(new File(uri).path)
    .autoOrient()
    .resize(size.width, size.height)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  async function saveAsync({ format, compress, base64 }) {
    const bytes = await sharp(data, { raw: info })
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toBuffer();
    const file = { uri: writeCacheFile(bytes, format), width, height };
    return base64 ? { ...file, base64: bytes.toString('base64') } : file;
  }
  return { width, height, saveAsync, release() {} };
}

export const ImageManipulator = {
  /** `source` is a URI, or a frame of the expo-video mock. */
  manipulate(source) {
    const uri = source.uri ?? source;
    let size = {};
    const context = {
      resize(nextSize) {
        size = nextSize;
        return context;
      },
      renderAsync: () => renderImage(uri, size),
      release() {},
    };
    return context;
  },
};
