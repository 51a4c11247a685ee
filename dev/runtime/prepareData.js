import { getMediaBaseUrl } from '../environment.js';
import { seedDatabase } from '../seed/index.js';
import { rewriteMediaUrls } from './rewriteMediaUrls.js';
import { createServerClient } from './serverClient.js';

/** Seeds an empty database. Saved data is kept, with its media URLs moved to this run's host. */
export async function prepareData(environment) {
  const server = createServerClient(environment);
  const mediaBaseUrl = getMediaBaseUrl(environment);
  const seedState = await server.getDocument('dev/seed');

  if (!seedState) {
    // An interrupted seed can have left part of its data.
    await server.clearData();
    await seedDatabase(server);
  } else if (seedState.mediaBaseUrl !== mediaBaseUrl) {
    await rewriteMediaUrls(server.db, seedState.mediaBaseUrl, mediaBaseUrl);
  }
  await server.db.doc('dev/seed').set({ mediaBaseUrl });
  await server.close();
}
