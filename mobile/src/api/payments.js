import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend';
import { runDocumentTransaction } from './firestore';

const MAX_LISTED_CARD_COUNT = 4;

/** Most recently used first. */
export function defineSavedCardsQuery(userId) {
  return {
    queryKey: ['savedCards'],
    buildSource: (db) =>
      query(
        collection(db, 'savedCards'),
        where('userId', '==', userId),
        orderBy('lastUsedAt', 'desc'),
        limit(MAX_LISTED_CARD_COUNT),
      ),
  };
}

export function deleteSavedCard({ db }, savedCardId) {
  return runDocumentTransaction(doc(db, 'savedCards', savedCardId), (transaction, snapshot) => {
    if (snapshot.exists()) transaction.delete(snapshot.ref);
  });
}

export function sendPaymentRequest(backend, { functionName, requestId, input }) {
  return callFunction(backend, functionName, { ...input, requestId });
}

export function expirePaymentRequest(backend, { functionName, requestId }) {
  return callFunction(backend, 'expirePaymentRequest', { functionName, requestId });
}

export function checkPayment(backend, paymentId) {
  return callFunction(backend, 'checkPayment', { paymentId });
}
