import { del, entries, set } from 'idb-keyval';

/** The app's `device.files` over IndexedDB. */
export async function loadBrowserFiles() {
  const urisByName = new Map(
    (await entries()).map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  return {
    async persistFile(sourceUri, extension) {
      const blob = await (await fetch(sourceUri)).blob();
      const name = `${crypto.randomUUID()}.${extension}`;
      await set(name, blob);
      urisByName.set(name, URL.createObjectURL(blob));
      return { name, sizeBytes: blob.size };
    },
    getFileUri: (name) => urisByName.get(name) ?? null,
    async deleteFile(name) {
      urisByName.delete(name);
      await del(name);
    },
    // The browser holds picked, recorded and printed files in memory only.
    async deleteTemporaryFiles() {},
  };
}
