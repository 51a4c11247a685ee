const PAGE_SIZE = 100;

/**
 * Calls `eraseDocument(snapshot)`, which deletes by default, until `query` has no result. It must
 * take the document out of `query` as its last step, so that a repeat resumes after a failure.
 */
export async function eraseMatches(query, eraseDocument = ({ ref }) => ref.delete()) {
  let page;
  do {
    page = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map((snapshot) => eraseDocument(snapshot)));
  } while (page.size === PAGE_SIZE);
}
