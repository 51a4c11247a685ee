import {
  buildInstalmentSchedule,
  calculateCashback,
  calculatePaidAmount,
  calculatePointsEarned,
  calculateRefund,
  getPaymentDeadline,
} from '@mapire/domain/orders';
import { addPayment, hasPendingPayment } from './paymentModel.js';

// The amounts come from the domain's pure functions, which have their own tests. The model decides
// which of them apply, when, and how many times.

const isReversed = ({ status }) => ['cancelled', 'refunded'].includes(status);

export function listCodeUses({ orders }, code) {
  return orders.filter((order) => order.discountCode === code && !isReversed(order));
}

function changeStock(model, { items }, sign) {
  for (const { id, qty } of items) model.stockByProductId[id] += sign * qty;
}

export function markOrderPaid(model, order) {
  order.status = 'paid';
  if (order.instalmentCount) {
    order.unpaidInstalments = buildInstalmentSchedule({ ...order, paidAt: model.now });
  }
}

export function addOrder(model, fields) {
  const order = {
    ...fields,
    status: 'pending_payment',
    createdAt: model.now,
    payments: [],
    unpaidInstalments: [],
    cashbackCreditedUsdCents: 0,
    pointsCredited: 0,
  };
  order.customer.balanceUsdCents -= order.walletUsedUsdCents;
  order.customer.points -= order.pointsRedeemed;
  changeStock(model, order, -1);
  model.orders.push(order);
  return order;
}

export function creditRewards(order) {
  if (order.status !== 'delivered') return;
  const cashbackCreditedUsdCents = calculateCashback(order.items, calculatePaidAmount(order));
  const pointsCredited = calculatePointsEarned(order.items);
  order.customer.balanceUsdCents += cashbackCreditedUsdCents - order.cashbackCreditedUsdCents;
  order.customer.points += pointsCredited - order.pointsCredited;
  Object.assign(order, { cashbackCreditedUsdCents, pointsCredited });
}

/** A payment that is approved after the order's reversal is returned whole instead of applied. */
export function addOrderPayment(model, order, payment, applyPayment) {
  function onApproved(summary) {
    if (!isReversed(order)) {
      order.payments.push(summary);
      applyPayment();
    } else if (summary.method === 'card') order.customer.chargedVesCents -= summary.amountVesCents;
    else order.customer.balanceUsdCents += summary.amountUsdCents;
  }
  return addPayment(model, payment, { onApproved });
}

export function reverseOrder(model, order, status) {
  const { customer } = order;
  const refund = calculateRefund(order, customer);
  customer.balanceUsdCents += refund.walletUsdCents - refund.reversedCashbackUsdCents;
  customer.points += refund.points - refund.reversedPoints;
  for (const { vesCents } of refund.cardRefunds) customer.chargedVesCents -= vesCents;
  if (!['dispatched', 'delivered'].includes(order.status)) changeStock(model, order, 1);
  Object.assign(order, { status, unpaidInstalments: [] });
}

export function cancelExpiredOrders(model) {
  model.orders
    .filter((order) => order.status === 'pending_payment' && !hasPendingPayment(model, order.id))
    .filter((order) => model.now >= getPaymentDeadline(order))
    .forEach((order) => reverseOrder(model, order, 'cancelled'));
}
