import { convertUsdToVes } from '../money/index.js';
import { sumBy } from './sumBy.js';

function calculateCardRefund({ amountUsdCents, amountVesCents, rateUsed }, withheldUsdCents) {
  if (withheldUsdCents === amountUsdCents) return 0;
  return amountVesCents - convertUsdToVes(withheldUsdCents, rateUsed);
}

/**
 * Returns what cancelling or refunding `order` gives back. Credited cashback and points are taken
 * from `wallet`. What it no longer holds is withheld: from the dollars first, then from each card
 * payment at its own rate. Without `wallet`, nothing is withheld.
 */
export function calculateRefund(order, wallet = { balanceUsdCents: Infinity, points: Infinity }) {
  const { cashbackCreditedUsdCents, pointsCredited, pointsRedeemed, walletUsedUsdCents } = order;
  const reversedCashbackUsdCents = Math.min(cashbackCreditedUsdCents, wallet.balanceUsdCents);
  const reversedPoints = Math.min(pointsCredited, wallet.points + pointsRedeemed);
  const shortfallUsdCents =
    cashbackCreditedUsdCents - reversedCashbackUsdCents + (pointsCredited - reversedPoints);

  let withheldUsdCents = 0;
  function withholdShare(paidUsdCents) {
    const shareUsdCents = Math.min(paidUsdCents, shortfallUsdCents - withheldUsdCents);
    withheldUsdCents += shareUsdCents;
    return shareUsdCents;
  }
  const listPayments = (method) => order.payments.filter((payment) => payment.method === method);

  const walletShareUsdCents = walletUsedUsdCents - withholdShare(walletUsedUsdCents);
  const walletRefunds = listPayments('wallet').map(({ id, amountUsdCents }) => ({
    paymentId: id,
    usdCents: amountUsdCents - withholdShare(amountUsdCents),
  }));
  const cardRefunds = listPayments('card').map((payment) => ({
    paymentId: payment.id,
    cardName: payment.cardName,
    vesCents: calculateCardRefund(payment, withholdShare(payment.amountUsdCents)),
  }));

  return {
    cardRefunds,
    walletRefunds,
    walletUsdCents: walletShareUsdCents + sumBy(walletRefunds, ({ usdCents }) => usdCents),
    points: pointsRedeemed,
    reversedCashbackUsdCents,
    reversedPoints,
    withheldUsdCents,
  };
}

/** Adds to `refund` a payment that was approved after the reversal, and is therefore returned whole. */
export function addLateRefund(
  refund,
  { id: paymentId, method, cardName, amountUsdCents, amountVesCents },
) {
  if (method === 'card') {
    const cardRefund = { paymentId, cardName, vesCents: amountVesCents };
    return { ...refund, cardRefunds: [...refund.cardRefunds, cardRefund] };
  }
  return {
    ...refund,
    walletRefunds: [...refund.walletRefunds, { paymentId, usdCents: amountUsdCents }],
    walletUsdCents: refund.walletUsdCents + amountUsdCents,
  };
}
