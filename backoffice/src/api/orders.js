import { listLaterOrderStatuses } from '@mapire/domain/orders';
import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';

// Orders that staff still have to move are a work queue: seat orders first, then the oldest.
const QUEUE_ORDERING = {
  constraints: [orderBy('isSeatOrder', 'desc'), orderBy('createdAt'), orderBy(documentId())],
  getCursor: ({ isSeatOrder, createdAt, id }) => [isSeatOrder, new Date(createdAt), id],
};

const HISTORY_ORDERING = {
  constraints: [orderBy('updatedAt', 'desc'), orderBy(documentId(), 'desc')],
  getCursor: ({ updatedAt, id }) => [new Date(updatedAt), id],
};

/** Lists the order with `number` or, without one, the orders with `status`. */
export function defineOrderListQuery({ status, number }) {
  const isQueue = !number && listLaterOrderStatuses(status).length > 0;
  const { constraints, getCursor } = isQueue ? QUEUE_ORDERING : HISTORY_ORDERING;
  const filter = number ? where('number', '==', number) : where('status', '==', status);
  return {
    queryKey: ['orders', 'list', number ?? status],
    buildSource: (db) => query(collection(db, 'orders'), filter, ...constraints),
    getCursor,
  };
}

export function defineOrderQuery(orderId) {
  return {
    queryKey: ['orders', 'detail', orderId],
    buildSource: (db) => doc(db, 'orders', orderId),
  };
}
