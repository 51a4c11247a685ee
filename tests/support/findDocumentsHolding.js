import { listAllSnapshots } from './listAllSnapshots.js';

/** Returns the paths of the documents in `db` whose JSON holds any of `texts`. */
export async function findDocumentsHolding(db, texts) {
  function holdsAnyText(snapshot) {
    const json = JSON.stringify(snapshot.data() ?? {});
    return texts.some((text) => json.includes(text));
  }

  const paths = (await listAllSnapshots(db)).filter(holdsAnyText).map(({ ref }) => ref.path);
  // The `fake…` collections stand for the vendors' own systems.
  return paths.filter((path) => !path.startsWith('fake'));
}
