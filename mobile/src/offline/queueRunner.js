import { getRefusal, isCallerRefusal, isProgrammingError } from '@mapire/domain/errors';
import { calculateRetryDelayMs, selectStartableItems } from './queueScheduling';

/**
 * Calls `processItem(item, signal)` for each startable item until none is left. An unknown outcome
 * or a caller refusal is retried with backoff; any other goes to `recordRefusal(item, refusal)`.
 */
export function createQueueRunner({ listItems, processItem, recordRefusal, reportError }) {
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
    const isFirstFailure = !failureCounts.has(item.id);
    if (isFirstFailure && isProgrammingError(error)) reportError(error);

    const refusal = getRefusal(error);
    if (refusal && !isCallerRefusal(refusal)) await recordRefusal(item, refusal);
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
