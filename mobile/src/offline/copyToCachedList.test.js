import { copyToCachedList } from './copyToCachedList';
import { createQueryClient } from './queryClient';

const LIST_QUERY = {
  queryKey: ['orders'],
  getCursor: ({ createdAt, id }) => [new Date(createdAt), id],
};
const LISTED_ORDER = { id: 'listed', createdAt: 2000, status: 'paid' };

function copyOrder(order) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(LIST_QUERY.queryKey, [LISTED_ORDER]);
  copyToCachedList(queryClient, LIST_QUERY, order);
  return queryClient.getQueryData(LIST_QUERY.queryKey);
}

test('replaces the listed copy of an item', () => {
  const cancelledOrder = { ...LISTED_ORDER, status: 'cancelled' };
  expect(copyOrder(cancelledOrder)).toEqual([cancelledOrder]);
});

test('puts the newest item first', () => {
  const newerOrder = { id: 'newer', createdAt: 3000 };
  expect(copyOrder(newerOrder)).toEqual([newerOrder, LISTED_ORDER]);
});

test('omits an item of a later page', () => {
  expect(copyOrder({ id: 'older', createdAt: 1000 })).toEqual([LISTED_ORDER]);
});
