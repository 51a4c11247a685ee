import { RefusalError } from '@mapire/domain/errors';
import { MEGABYTE } from '@mapire/domain/uploads';

export function createFileSizeRefusal(sizeBytes, maxBytes) {
  return new RefusalError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
    maxMegabytes: maxBytes / MEGABYTE,
  });
}

/** Copies a picked or recorded file to where the write queue can rely on it. Returns `{ name, sizeBytes }`. */
export async function persistAttachment({ files }, sourceUri, extension, maxBytes) {
  const file = await files.persistFile(sourceUri, extension).catch((error) => {
    throw new RefusalError('storage_full', `persistFile failed: ${error.message}`);
  });
  if (file.sizeBytes > maxBytes) {
    await files.deleteFile(file.name);
    throw createFileSizeRefusal(file.sizeBytes, maxBytes);
  }
  return file;
}

/** Re-encodes and persists a photo. Returns `{ name, sizeBytes, width, height }`. */
export async function persistPhoto(device, sourceUri, maxBytes) {
  const { uri, width, height } = await device.photos.encodePhoto(sourceUri);
  return { ...(await persistAttachment(device, uri, 'jpg', maxBytes)), width, height };
}
