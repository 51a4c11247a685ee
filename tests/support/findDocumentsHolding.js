/** Returns the paths of the documents under `parent` whose JSON holds any of `texts`. */
export async function findDocumentsHolding(parent, texts) {
  // The `fake…` collections stand for the vendors' own systems.
  const collections = (await parent.listCollections()).filter(({ id }) => !id.startsWith('fake'));
  const refs = (await Promise.all(collections.map((ref) => ref.listDocuments()))).flat();
  const pathLists = refs.map(async (ref) => {
    const json = JSON.stringify((await ref.get()).data() ?? {});
    const ownPaths = texts.some((text) => json.includes(text)) ? [ref.path] : [];
    return [...ownPaths, ...(await findDocumentsHolding(ref, texts))];
  });
  return (await Promise.all(pathLists)).flat();
}
