import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fetchSource, subscribeToSource } from '../api/firestore';
import { DependenciesContext } from '../context/DependenciesContext';
import { createQueryClient } from '../offline/queryClient';
import { usePagedQuery } from './usePagedQuery';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../api/backend', () => ({ restartConnection: jest.fn() }));
jest.mock('../api/firestore', () => ({
  buildPageQuery: jest.fn(),
  fetchSource: jest.fn(),
  subscribeToSource: jest.fn(() => jest.fn()),
}));

const DEFINITION = {
  queryKey: ['letters'],
  buildSource: jest.fn(),
  getCursor: ({ id }) => [id],
  pageSize: 2,
};

const buildItems = (ids) => [...ids].map((id) => ({ id }));

function emitFirstPage(ids) {
  const [, onData] = subscribeToSource.mock.lastCall;
  act(() => onData(buildItems(ids)));
}

function waitForItems(result, ids) {
  return waitFor(() => expect(result.current.data).toEqual(buildItems(ids)));
}

/** Returns the hook's result once it holds the pages "ab" and "cd". */
async function renderTwoPages() {
  const queryClient = createQueryClient();
  const Providers = ({ children }) => (
    <DependenciesContext value={{ backend: {} }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
  const { result } = renderHook(() => usePagedQuery(DEFINITION), { wrapper: Providers });
  emitFirstPage('ab');
  await waitForItems(result, 'ab');
  fetchSource.mockResolvedValue(buildItems('cd'));
  result.current.fetchNextPage();
  await waitForItems(result, 'abcd');
  return result;
}

test('every loaded item keeps its identity when a first item is inserted', async () => {
  const result = await renderTwoPages();
  const previousItems = result.current.data;

  emitFirstPage('xa');
  await waitForItems(result, 'xabcd');

  expect(result.current.data.filter((item) => !previousItems.includes(item))).toEqual([
    { id: 'x' },
  ]);
});

test('the later pages stay after more insertions than one page holds', async () => {
  const result = await renderTwoPages();

  ['xa', 'yx', 'zy'].forEach(emitFirstPage);

  await waitFor(() => expect(result.current.data).toEqual(buildItems('zyxabcd')));
});

test('a refresh discards the later pages once the server answers', async () => {
  const result = await renderTwoPages();
  const loadedAt = Date.now();
  await waitFor(() => expect(Date.now()).toBeGreaterThan(loadedAt));

  fetchSource.mockResolvedValue(buildItems('ab'));
  await act(result.current.refetch);
  emitFirstPage('ab');

  await waitFor(() => expect(result.current.data).toEqual(buildItems('ab')));
});
