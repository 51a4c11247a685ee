function replaceUrlPrefix(value, oldBaseUrl, newBaseUrl) {
  const replaceInChild = (child) => replaceUrlPrefix(child, oldBaseUrl, newBaseUrl);
  if (typeof value === 'string') return value.replace(oldBaseUrl, newBaseUrl);
  if (Array.isArray(value)) return value.map(replaceInChild);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, replaceInChild(child)]),
  );
}

/** Moves the media URLs under `parent` (the database or a document) to this run's host. */
export async function rewriteMediaUrls(parent, oldBaseUrl, newBaseUrl) {
  async function rewriteDocument(documentRef) {
    const data = (await documentRef.get()).data();
    if (JSON.stringify(data)?.includes(oldBaseUrl)) {
      await documentRef.set(replaceUrlPrefix(data, oldBaseUrl, newBaseUrl));
    }
    await rewriteMediaUrls(documentRef, oldBaseUrl, newBaseUrl);
  }

  for (const collectionRef of await parent.listCollections()) {
    await Promise.all((await collectionRef.listDocuments()).map(rewriteDocument));
  }
}
