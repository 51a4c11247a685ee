import { getRecipientId } from '@mapire/domain/payments';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend';
import { runDocumentTransaction } from './firestore';

export const MAX_RECIPIENT_COUNT = 12;
const RECENT_PAYMENT_COUNT = 3;

export const TOPUP_OPERATORS_QUERY = {
  queryKey: ['topupOperators'],
  buildSource: (db) =>
    query(collection(db, 'topupOperators'), limit(Object.keys(OPERATOR_NAMES).length)),
};

export const BILLERS_QUERY = {
  queryKey: ['billers', 'list'],
  pageSize: 15,
  buildSource: (db) =>
    query(
      collection(db, 'billers'),
      where('active', '==', true),
      orderBy('sortName'),
      orderBy(documentId()),
    ),
  getCursor: ({ sortName, id }) => [sortName, id],
};

export function defineBillerQuery(billerId) {
  return {
    queryKey: ['billers', 'detail', billerId],
    buildSource: (db) => doc(db, 'billers', billerId),
  };
}

export function definePaymentQuery(paymentId) {
  return {
    queryKey: ['payments', 'detail', paymentId],
    buildSource: (db) => doc(db, 'payments', paymentId),
  };
}

export function defineRecentPaymentsQuery(userId, kind, providerIds) {
  return {
    queryKey: ['payments', 'recent', kind, providerIds],
    buildSource: (db) =>
      query(
        collection(db, 'payments'),
        where('userId', '==', userId),
        where('kind', '==', kind),
        where('details.providerId', 'in', providerIds),
        orderBy('createdAt', 'desc'),
        limit(RECENT_PAYMENT_COUNT),
      ),
  };
}

export function defineLastPaymentQuery(userId, accountNumber) {
  return {
    queryKey: ['payments', 'last', accountNumber],
    buildSource: (db) =>
      query(
        collection(db, 'payments'),
        where('userId', '==', userId),
        where('details.accountNumber', '==', accountNumber),
        orderBy('createdAt', 'desc'),
        limit(1),
      ),
  };
}

/** `kind` is "topup" or "bill". */
export function defineRecipientsQuery(userId, kind) {
  return {
    queryKey: ['savedRecipients', kind],
    buildSource: (db) =>
      query(
        collection(db, 'savedRecipients'),
        where('userId', '==', userId),
        where('kind', '==', kind),
        orderBy('nickname'),
        limit(MAX_RECIPIENT_COUNT),
      ),
  };
}

function getRecipientRef({ db }, recipient) {
  return doc(db, 'savedRecipients', getRecipientId(recipient));
}

export function saveRecipient(backend, recipient) {
  return runDocumentTransaction(getRecipientRef(backend, recipient), (transaction, { ref }) => {
    transaction.set(ref, recipient);
  });
}

export function deleteRecipient(backend, recipient) {
  return runDocumentTransaction(getRecipientRef(backend, recipient), (transaction, snapshot) => {
    if (snapshot.exists()) transaction.delete(snapshot.ref);
  });
}

export function fetchBill(backend, contract) {
  return callFunction(backend, 'getBill', contract);
}
