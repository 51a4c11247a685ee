const ENGINE_ERROR_NAMES = ['TypeError', 'ReferenceError', 'RangeError'];

// fetch reports a lost connection as a TypeError, which each implementation words differently.
const NETWORK_ERROR_MESSAGE = /^(Network|Failed to fetch|fetch failed|Load failed)/;

/** Returns whether `error` comes from a defect in the code, which no retry can fix. */
export function isProgrammingError(error) {
  return ENGINE_ERROR_NAMES.includes(error?.name) && !NETWORK_ERROR_MESSAGE.test(error.message);
}
