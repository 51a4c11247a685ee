import { RefusalError } from '@mapire/domain/errors';
import { buildMediaPath } from '@mapire/domain/uploads';

// A large file on a slow link takes minutes, so the timeout counts time without progress.
const STALL_TIMEOUT_MS = 45_000;

/** Uploads a persisted file to the MediaStore and returns its URL. A repeat reuses the path. */
export async function uploadQueuedFile(
  { device, mediaStore },
  userId,
  file,
  { signal, onProgress },
) {
  if (!mediaStore)
    throw new RefusalError('provider_not_configured', 'mediaStore is not configured');
  const uri = device.files.getFileUri(file.name);
  if (!uri) throw new RefusalError('file_missing', `file ${file.name} does not exist`);

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);

  function handleProgress(progress) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    onProgress(progress);
  }

  try {
    const path = buildMediaPath(userId, file.area, file.name);
    const options = { signal: controller.signal, onProgress: handleProgress };
    return await mediaStore.upload({ uri, contentType: file.contentType }, path, options);
  } finally {
    clearTimeout(stallTimer);
  }
}
