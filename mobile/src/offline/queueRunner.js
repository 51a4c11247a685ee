import { getRefusal } from '@mapire/domain/errors';
import { calculateRetryDelayMs, selectStartableItems } from './queueScheduling';

// These refusals concern the account, not the item, so the item is retried until they end.
const TEMPORARY_REASONS = [
  'rate_limited',
  'session_revoked',
  'account_suspended',
  'profile_required',
];

/**
 * Calls `processItem(item, signal)` for each startable item until none is left. An unknown outcome
 * is retried with backoff; a refusal goes to `recordRefusal(item, refusal)`.
 */
export function createQueueRunner({ listItems, processItem, recordRefusal }) {
  const abortControllers = new Map();
  const retryTimers = new Map();
  const failureCounts = new Map();
  let isRunning = false;

  function processQueue() {
    if (!isRunning) return;
    selectStartableItems(listItems(), {
      isActive: ({ id }) => abortControllers.has(id),
      isAwaitingRetry: ({ id }) => retryTimers.has(id),
    }).forEach(runAttempt);
  }

  function scheduleRetry({ id }) {
    failureCounts.set(id, (failureCounts.get(id) ?? 0) + 1);
    const retryItem = () => {
      retryTimers.delete(id);
      processQueue();
    };
    retryTimers.set(id, setTimeout(retryItem, calculateRetryDelayMs(failureCounts.get(id))));
  }

  async function handleFailure(item, error) {
    const refusal = getRefusal(error);
    if (refusal && !TEMPORARY_REASONS.includes(refusal.reason)) await recordRefusal(item, refusal);
    else scheduleRetry(item);
  }

  async function runAttempt(item) {
    const controller = new AbortController();
    abortControllers.set(item.id, controller);
    try {
      await processItem(item, controller.signal);
      failureCounts.delete(item.id);
    } catch (error) {
      if (!controller.signal.aborted) await handleFailure(item, error);
    }
    abortControllers.delete(item.id);
    processQueue();
  }

  function resetBackoff() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  return {
    processQueue,
    abortAttempt: (itemId) => abortControllers.get(itemId)?.abort(),
    start() {
      isRunning = true;
      processQueue();
    },
    stop() {
      isRunning = false;
      resetBackoff();
      abortControllers.forEach((controller) => controller.abort());
    },
    retryNow() {
      resetBackoff();
      processQueue();
    },
  };
}
