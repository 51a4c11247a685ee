import { createLimitedStorage } from '../../../tests/support/phone/storage';
import { sessionStore } from '../stores/sessionStore';
import { loadStoreRegistry } from '../stores/storeRegistry';
import { openUserData } from './userData';

let storage;

const openUser = (userId = 'a') =>
  openUserData({ storage, device: { files: {} }, reportError: jest.fn() }, userId);
const flushSaves = () => jest.advanceTimersByTimeAsync(3000);

async function openSavingClient() {
  const { queryCache } = await openUser();
  queryCache.startSaving();
  return queryCache.queryClient;
}

async function readSavedData(queryKey, userId) {
  await flushSaves();
  return (await openUser(userId)).queryCache.queryClient.getQueryData(queryKey);
}

/** 5,000 products in pages of 50, about 10 MB in all. */
function browseCatalogue(queryClient) {
  for (let pageIndex = 0; pageIndex < 100; pageIndex += 1) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(
      ['products', pageIndex],
      Array.from({ length: 50 }, () => ({ description: 'ñ'.repeat(1000) })),
    );
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createLimitedStorage();
});

afterEach(() => jest.useRealTimers());

test('a draft and the session can be saved after browsing 5,000 products', async () => {
  browseCatalogue(await openSavingClient());
  await flushSaves();

  await (await openUser()).writeQueue.enqueueWrites([{ id: 'draft', kind: 'report' }]);
  await (
    await loadStoreRegistry(storage, 'device:')
  )
    .getStore(sessionStore)
    .saveState({ userId: 'a' });

  expect((await openUser()).writeQueue.store.getState().items).toMatchObject([{ id: 'draft' }]);
  expect(
    (await loadStoreRegistry(storage, 'device:')).getStore(sessionStore).getState().userId,
  ).toBe('a');
});

test('a full cache keeps the newest queries', async () => {
  browseCatalogue(await openSavingClient());
  expect(await readSavedData(['products', 99])).toHaveLength(50);
  expect(await readSavedData(['products', 0])).toBeUndefined();
});

test('a full cache keeps an older essential query', async () => {
  const queryClient = await openSavingClient();
  const reports = ['a'.repeat(100_000)];
  await queryClient.prefetchQuery({
    queryKey: ['reports'],
    queryFn: () => reports,
    meta: { isEssential: true },
  });
  browseCatalogue(queryClient);
  expect(await readSavedData(['reports'])).toEqual(reports);
});

test('data stays saved after its refetch fails', async () => {
  const queryClient = await openSavingClient();
  queryClient.setQueryData(['reports'], ['saved']);
  await queryClient.prefetchQuery({
    queryKey: ['reports'],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
    retry: false,
  });
  expect(await readSavedData(['reports'])).toEqual(['saved']);
});

test("one user's cache is not restored for another", async () => {
  (await openSavingClient()).setQueryData(['reports'], ['saved']);
  expect(await readSavedData(['reports'], 'b')).toBeUndefined();
});
