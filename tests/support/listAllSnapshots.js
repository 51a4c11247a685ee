/** Returns a snapshot of every document under `parent`, which is the database or a document. */
export async function listAllSnapshots(parent) {
  const collections = await parent.listCollections();
  const refLists = await Promise.all(collections.map((ref) => ref.listDocuments()));
  const snapshotLists = refLists
    .flat()
    .map(async (ref) => [await ref.get(), ...(await listAllSnapshots(ref))]);
  return (await Promise.all(snapshotLists)).flat();
}
