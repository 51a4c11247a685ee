import * as logger from 'firebase-functions/logger';

const PAGE_SIZE = 50;

/**
 * Calls `processDocument(snapshot)` for each result of `query`, one page in parallel at a time.
 * A failure is logged and stops no other document; the next scheduled run retries it.
 */
export async function forEachDocument(query, processDocument) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((snapshot) =>
        processDocument(snapshot).catch((error) =>
          logger.error(`processing ${snapshot.ref.path} failed`, error),
        ),
      ),
    );
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
