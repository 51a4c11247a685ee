import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';

export function defineWalletQuery(userId) {
  return {
    queryKey: ['wallet', 'totals'],
    isEssential: true,
    buildSource: (db) => doc(db, 'wallets', userId),
  };
}

/** `filter` is "all" or a transaction type. */
export function defineWalletTransactionsQuery(userId, filter) {
  return {
    queryKey: ['wallet', 'transactions', filter],
    buildSource: (db) =>
      query(
        collection(db, 'walletTxns'),
        where('userId', '==', userId),
        ...(filter === 'all' ? [] : [where('type', '==', filter)]),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: ({ createdAt, id }) => [new Date(createdAt), id],
  };
}
