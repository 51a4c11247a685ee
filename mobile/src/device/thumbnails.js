import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.5, base64: true };

/** Returns an image as a JPEG data URI of `width` pixels. `source` is a URI or a native image. */
export async function encodeThumbnail(source, width) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    image = await context.resize({ width }).renderAsync();
    const { base64 } = await image.saveAsync(SAVE_OPTIONS);
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    image?.release();
    context.release();
  }
}
