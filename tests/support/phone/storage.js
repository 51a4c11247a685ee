const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;

/** An in-memory AsyncStorage with Android's limits: 6 MB in total and 2 MB per value. */
export function createLimitedStorage() {
  const values = new Map();
  let capacityBytes = 6 * MEGABYTE;

  const countBytes = (texts) => texts.reduce((total, text) => total + Buffer.byteLength(text), 0);

  async function multiSet(entries) {
    if (entries.some(([, value]) => countBytes([value]) > MAX_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    if (countBytes([...new Map([...values, ...entries]).values()]) > capacityBytes) {
      throw new Error('database or disk is full');
    }
    entries.forEach(([key, value]) => values.set(key, value));
  }

  async function multiRemove(keys) {
    keys.forEach((key) => values.delete(key));
  }

  return {
    multiSet,
    multiRemove,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    /** Makes every write that needs more space fail. */
    exhaustCapacity() {
      capacityBytes = countBytes([...values.values()]);
    },
  };
}
