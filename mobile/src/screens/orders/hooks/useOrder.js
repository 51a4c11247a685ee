import { useQueryClient } from '@tanstack/react-query';
import { defineOrderListQuery, defineOrderQuery, ORDER_LISTS_QUERY_KEY } from '../../../api/orders';
import { useUserId } from '../../../context/UserContext';
import { useListedDocument } from '../../../hooks/useListedDocument';
import { copyToCachedList } from '../../../offline/copyToCachedList';

/** Returns the live query of an order. Its `data` is null when the user has no such order. */
export function useOrder(orderId) {
  const queryClient = useQueryClient();
  const listQuery = defineOrderListQuery(useUserId(), 'all');
  return useListedDocument(defineOrderQuery(orderId), ORDER_LISTS_QUERY_KEY, orderId, {
    onServerData: (order) => order && copyToCachedList(queryClient, listQuery, order),
  });
}
