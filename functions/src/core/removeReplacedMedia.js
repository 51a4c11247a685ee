import { isAreaMediaPath } from '@mapire/domain/uploads';
import * as logger from 'firebase-functions/logger';

/** Returns the URLs of `savedUrls` that a save of `urls` no longer uses. Both can hold nulls. */
export function listReplacedUrls(savedUrls, urls) {
  return savedUrls.filter((url) => !urls.includes(url));
}

/**
 * Removes the files of `urls` that staff uploaded for `area`, and skips links and nulls. Call it
 * after the commit. A failure is only logged, because the change itself has been saved.
 */
export async function removeReplacedMedia({ providers: { mediaStore } }, area, urls) {
  const uploadedUrls = urls.filter((url) => url && isAreaMediaPath(mediaStore?.getPath(url), area));
  await Promise.all(
    uploadedUrls.map((url) =>
      mediaStore.remove(url).catch((error) => logger.error(`removing ${url} failed`, error)),
    ),
  );
}
