import { createQueryClient } from './queryClient';

const QUERY_KEY = ['reports'];

const buildReport = (id, status = 'submitted') => ({ id, status, photoUrls: [] });

/** Returns the cached data after each of `snapshots`. */
function cacheSnapshots(...snapshots) {
  const queryClient = createQueryClient();
  return snapshots.map((snapshot) => queryClient.setQueryData(QUERY_KEY, snapshot));
}

test('a document keeps its identity when another is inserted before it', () => {
  const [before, after] = cacheSnapshots([buildReport('a')], [buildReport('b'), buildReport('a')]);
  expect(after[1]).toBe(before[0]);
});

test('a changed document holds its new values', () => {
  const [, after] = cacheSnapshots([buildReport('a')], [buildReport('a', 'resolved')]);
  expect(after).toEqual([buildReport('a', 'resolved')]);
});

test('an unchanged list keeps its identity', () => {
  const [before, after] = cacheSnapshots([buildReport('a')], [buildReport('a')]);
  expect(after).toBe(before);
});

test('a list loses a removed last document', () => {
  const [, after] = cacheSnapshots([buildReport('a'), buildReport('b')], [buildReport('a')]);
  expect(after).toEqual([buildReport('a')]);
});
