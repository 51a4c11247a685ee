import { defineOrderQuery, ORDER_LISTS_QUERY_KEY } from '../../../api/orders';
import { useListedDocument } from '../../../hooks/useListedDocument';

/** Returns the live query of an order. Its `data` is null when the user has no such order. */
export function useOrder(orderId) {
  return useListedDocument(defineOrderQuery(orderId), ORDER_LISTS_QUERY_KEY, orderId);
}
