/** Waits until the page's video is playing, which proves that the seeded file decodes. */
export function waitForPlayback(page) {
  return page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

/** Leaves every request for a video unanswered. */
export function stallVideos(page) {
  return page.route('**/*.mp4', () => {});
}

/** The `prepare` and `cleanUp` of a scenario in which `collectionName` is empty. */
export function defineEmptyCollectionSteps(collectionName) {
  let snapshots = [];
  return {
    async prepare({ server }) {
      snapshots = (await server.db.collection(collectionName).get()).docs;
      await Promise.all(snapshots.map(({ ref }) => ref.delete()));
    },
    cleanUp: () => Promise.all(snapshots.map((snapshot) => snapshot.ref.set(snapshot.data()))),
  };
}
