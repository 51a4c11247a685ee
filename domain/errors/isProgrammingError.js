const ENGINE_ERROR_NAMES = ['TypeError', 'ReferenceError', 'RangeError'];

// React Native's fetch reports a lost connection and a timeout as a TypeError.
const NETWORK_ERROR_MESSAGE = /^Network request/;

/** Returns whether `error` comes from a defect in the code, which no retry can fix. */
export function isProgrammingError(error) {
  return ENGINE_ERROR_NAMES.includes(error?.name) && !NETWORK_ERROR_MESSAGE.test(error.message);
}
