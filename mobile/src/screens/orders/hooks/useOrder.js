import { getRefusal } from '@mapire/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { defineOrderQuery, ORDER_LISTS_QUERY_KEY } from '../../../api/orders';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { listCachedItems } from '../../../hooks/usePagedQuery';

/** Returns the live query of an order. Its `data` is null when the user has no such order. */
export function useOrder(orderId) {
  const query = useLiveQuery(defineOrderQuery(orderId));
  const listedOrders = listCachedItems(useQueryClient(), ORDER_LISTS_QUERY_KEY);

  // Offline, a list can hold a newer copy than the detail, or the only one.
  const [newestCopy] = [query.data, ...listedOrders]
    .filter((order) => order?.id === orderId)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  // The rules deny a missing order exactly like another user's.
  return { ...query, data: newestCopy ?? (getRefusal(query.error) ? null : query.data) };
}
