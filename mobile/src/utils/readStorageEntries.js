/** Returns `[keySuffix, parsedValue]` for each storage key that starts with `keyPrefix`. */
export async function readStorageEntries(storage, keyPrefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await storage.multiGet(keys);
  return entries.map(([key, json]) => [key.slice(keyPrefix.length), JSON.parse(json)]);
}
