const MAX_PARALLEL_UPLOAD_COUNT = 2;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export function needsUpload(item) {
  return Boolean(item.file) && !item.mediaUrl;
}

/** Exponential backoff. The jitter spreads out the phones that reconnect after one blackout. */
export function calculateRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/**
 * Returns the items whose next step can start. The items of one group are sent in order. An item
 * that is refused, still uploading or waiting for `dependsOn` is outside that order, so it delays
 * no other.
 */
export function selectStartableItems(items, { isActive, isAwaitingRetry }) {
  const queuedIds = new Set(items.map(({ id }) => id));
  const candidates = items.filter((item) => !item.refusal && !queuedIds.has(item.dependsOn));
  const isIdle = (item) => !isActive(item) && !isAwaitingRetry(item);

  const readyItems = candidates.filter((item) => !needsUpload(item));
  const blockedGroupIds = new Set(readyItems.filter(isActive).map(({ groupId }) => groupId));
  const itemsToSend = [];
  for (const item of readyItems) {
    if (!blockedGroupIds.has(item.groupId) && isIdle(item)) itemsToSend.push(item);
    blockedGroupIds.add(item.groupId);
  }

  const uploads = candidates.filter(needsUpload);
  const freeUploadCount = MAX_PARALLEL_UPLOAD_COUNT - uploads.filter(isActive).length;
  return [...itemsToSend, ...uploads.filter(isIdle).slice(0, freeUploadCount)];
}
