import { addLateRefund, isOrderReversed } from '@mapire/domain/orders';
import { formatCardName } from '@mapire/domain/payments';
import { notifyLateDecline, notifyPayer } from '../payments/paymentNotifications.js';
import { openWallet } from '../wallet/wallet.js';
import { creditRewards } from './creditRewards.js';
import { findOrder, getInstalmentRef, updateOrder } from './orderDocuments.js';
import { markOrderPaid } from './orderStatus.js';

/** Returns the entry of `order.payments` for an approved payment. It holds no card token. */
function summarizePayment({ id, method, card, details, amountUsdCents, amountVesCents, rateUsed }) {
  const cardName = card && formatCardName(card);
  const instalmentIndex = details.instalmentIndex ?? null;
  return { id, method, cardName, instalmentIndex, amountUsdCents, amountVesCents, rateUsed };
}

/**
 * Returns the payment module's hooks. `applyPayment(transaction, context, order, payment)` runs on
 * approval, with the payment already in `order.payments`, unless the order was reversed meanwhile.
 */
function createPaymentKind(applyPayment) {
  return {
    async onApproved(transaction, context, payment) {
      const order = await findOrder(transaction, context, payment.orderId);
      const summary = summarizePayment(payment);
      const payments = [...order.payments, summary];
      if (isOrderReversed(order)) {
        const refund = addLateRefund(order.refund, summary);
        updateOrder(transaction, context, order, { payments, refund, pendingPaymentId: null });
        return { shouldRefund: true };
      }
      const effects = await applyPayment(transaction, context, { ...order, payments }, payment);
      updateOrder(transaction, context, order, { payments, pendingPaymentId: null });
      return effects;
    },

    onDeclined(transaction, context, payment) {
      const { orderId, declineReason } = payment;
      updateOrder(transaction, context, { id: orderId }, { pendingPaymentId: null, declineReason });
      return notifyLateDecline(transaction, context, payment);
    },
  };
}

function applyOrderPayment(transaction, context, order) {
  return { notificationIds: [markOrderPaid(transaction, context, order)] };
}

async function applyInstalmentPayment(transaction, context, order, payment) {
  if (order.status === 'delivered') {
    const wallet = await openWallet(transaction, context, order.userId);
    updateOrder(transaction, context, order, creditRewards(wallet, order));
  }
  const { instalmentIndex } = payment.details;
  transaction.update(getInstalmentRef(context, order.id, instalmentIndex), {
    status: 'paid',
    paidAt: context.now,
  });
  return notifyPayer(transaction, context, payment, {
    title: payment.subtitle,
    body: `Recibimos tu cuota ${instalmentIndex} de ${order.instalmentCount}.`,
  });
}

export const ORDER_PAYMENT_KINDS = {
  order: createPaymentKind(applyOrderPayment),
  instalment: createPaymentKind(applyInstalmentPayment),
};
