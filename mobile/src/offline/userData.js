import { loadQueryCache } from './queryCache';
import { createQueueStorage } from './queueStorage';
import { uploadQueuedFile } from './uploadQueuedFile';
import { loadWriteQueue } from './writeQueue';
import { WRITE_HANDLERS } from './writes';

/** Returns the start of every storage key of `userId`. */
export function getKeyPrefix(userId) {
  return `user:${userId}:`;
}

/** Loads what the phone holds for `userId`. */
export async function openUserData(dependencies, userId) {
  const { backend, device, storage, reportError } = dependencies;
  const keyPrefix = getKeyPrefix(userId);
  const queryCache = await loadQueryCache({ storage, keyPrefix, reportError });

  const writeQueue = await loadWriteQueue({
    queueStorage: createQueueStorage(storage, keyPrefix),
    sendItem: (item, attempt) =>
      WRITE_HANDLERS[item.kind](item, {
        ...attempt,
        backend,
        userId,
        queryClient: queryCache.queryClient,
      }),
    uploadFile: (file, attempt) => uploadQueuedFile(dependencies, userId, file, attempt),
    deleteFile: device.files.deleteFile,
    reportError,
  });

  return { userId, keyPrefix, queryCache, writeQueue };
}
