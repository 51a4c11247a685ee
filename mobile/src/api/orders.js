import { MAX_INSTALMENT_COUNT, UNPAID_INSTALMENT_STATUSES } from '@mapire/domain/orders';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { callFunction } from './backend';

export const ORDER_LISTS_QUERY_KEY = ['orders', 'list'];

const LIST_FILTERS = { all: [], open: [['isOpen', true]], financed: [['financed', true]] };

export const ORDER_LIST_FILTER_NAMES = Object.keys(LIST_FILTERS);

/** Newest order first. */
export function defineOrderListQuery(userId, filterName) {
  const equalities = [['userId', userId], ...LIST_FILTERS[filterName]];
  return {
    queryKey: [...ORDER_LISTS_QUERY_KEY, filterName],
    buildSource: (db) =>
      query(
        collection(db, 'orders'),
        ...equalities.map(([field, value]) => where(field, '==', value)),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: ({ createdAt, id }) => [new Date(createdAt), id],
  };
}

export function defineOrderQuery(orderId) {
  return {
    queryKey: ['orders', 'detail', orderId],
    buildSource: (db) => doc(db, 'orders', orderId),
  };
}

/** The document IDs are the indexes, so the default order is the schedule's. */
export function defineInstalmentsQuery(userId, orderId) {
  return {
    queryKey: ['orders', 'instalments', orderId],
    buildSource: (db) =>
      query(
        collection(db, 'orders', orderId, 'instalments'),
        where('userId', '==', userId),
        limit(MAX_INSTALMENT_COUNT),
      ),
  };
}

/** Lists the earliest unpaid instalment of all the user's orders, if there is one. */
export function defineNextInstalmentQuery(userId) {
  return {
    queryKey: ['orders', 'nextInstalment'],
    isEssential: true,
    buildSource: (db) =>
      query(
        collectionGroup(db, 'instalments'),
        where('userId', '==', userId),
        where('status', 'in', UNPAID_INSTALMENT_STATUSES),
        orderBy('dueDate'),
        limit(1),
      ),
  };
}

export function validateDiscountCode(backend, input) {
  return callFunction(backend, 'validateDiscountCode', input);
}

export function cancelOrder(backend, orderId) {
  return callFunction(backend, 'cancelOrder', { orderId });
}
