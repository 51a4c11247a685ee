import { readDocument } from '@mapire/domain/documents';

export function getPaymentRef({ db }, paymentId) {
  return db.doc(`payments/${paymentId}`);
}

export async function getPayment(context, paymentId) {
  return readDocument(await getPaymentRef(context, paymentId).get());
}

export function updatePayment(transaction, context, payment, changes) {
  transaction.update(getPaymentRef(context, payment.id), { ...changes, updatedAt: context.now });
}

/** Returns the wallet entry, without amounts, that lists the charge of `payment`. */
export function buildChargeEntry({ paymentKinds }, { id, kind, title, subtitle, deepLink }) {
  const type = paymentKinds[kind].walletEntryType ?? 'spend';
  return { id: `${id}_charge`, type, refId: id, title, subtitle, deepLink };
}

/** Returns the wallet entry, without amounts, that lists the refund of `payment`. */
export function buildRefundEntry({ id, title, deepLink }) {
  return {
    id: `${id}_refund`,
    type: 'refund',
    refId: id,
    title: 'Reembolso',
    subtitle: title,
    deepLink,
  };
}
