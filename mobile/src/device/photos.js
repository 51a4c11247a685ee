import { RefusalError } from '@mapire/domain/errors';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.6;

function listAssetUris(pickerResult) {
  return pickerResult?.assets?.map(({ uri }) => uri) ?? [];
}

export async function requireCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new RefusalError('camera_permission_denied', 'camera permission denied');
}

/** Returns the URI of the photo in an array, which is empty when the user cancels. */
export async function capturePhoto() {
  await requireCameraPermission();
  return listAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** Opens the system photo picker, which needs no permission, and returns the chosen URIs. */
export async function pickPhotos(maxCount) {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Pickers before Android 13 ignore selectionLimit.
  return listAssetUris(result).slice(0, maxCount);
}

/** Returns the URIs chosen in a picker behind which Android killed the app. */
export async function recoverPendingPhotos() {
  return listAssetUris(await ImagePicker.getPendingResultAsync());
}

// The decoder applies the EXIF orientation, so the size is read from the decoded image.
async function renderResizedImage(context) {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= MAX_EDGE_PIXELS) return image;

  image.release();
  return context
    .resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
    .renderAsync();
}

/**
 * Re-encodes a photo as an upright JPEG without EXIF tags, and returns `{ uri, width, height }`.
 * A decoded photo takes about 50 MB of memory, so call it for one photo at a time.
 */
export async function encodePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    image = await renderResizedImage(context);
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } catch (error) {
    throw new RefusalError('photo_unreadable', `encoding the photo failed: ${error.message}`);
  } finally {
    image?.release();
    context.release();
  }
}

/** Removes every downloaded image from the phone's memory and disk. */
export async function clearImageCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
