import { RefusalError } from '@mapire/domain/errors';
import {
  requireAllowedDownPayment,
  buildOrderItems,
  calculateCartAmounts,
  calculateCashbackPct,
  calculateOrderTotals,
  getFinancingRefusalReason,
} from '@mapire/domain/orders';
import { requireConfirmedAmount } from '../payments/createPayment.js';

function requireFinancingAllowed({ input, now }, { products, nextInstalment }, totalUsdCents) {
  const cart = { items: products, totalUsdCents, nextInstalment, now };
  const refusalReason = getFinancingRefusalReason(cart);
  if (refusalReason)
    throw new RefusalError(refusalReason, 'financing is not offered for this cart');
  requireAllowedDownPayment({ ...input.financing, totalUsdCents });
}

function calculateConfirmedTotals(context, cart) {
  const { pointsRedeemed, walletUsedUsdCents, financing, paymentChoice } = context.input;
  const { products: items, discountCode, usdToVes } = cart;

  // The total comes first: a new price also moves the limits of the points and the down payment.
  const totalUsdCents =
    calculateCartAmounts({ items, discountCode }).discountedUsdCents - pointsRedeemed;
  requireConfirmedAmount(
    context,
    'totalUsdCents',
    context.input.confirmedTotalUsdCents,
    totalUsdCents,
  );
  if (financing) requireFinancingAllowed(context, cart, totalUsdCents);

  const totals = calculateOrderTotals({
    items,
    discountCode,
    pointsRedeemed,
    walletUsedUsdCents,
    downPaymentUsdCents: financing?.downPaymentUsdCents,
    usdToVes,
  });
  const confirmedCardVesCents = paymentChoice?.amountVesCents ?? 0;
  requireConfirmedAmount(context, 'cardVesCents', confirmedCardVesCents, totals.cardVesCents);
  requireConfirmedAmount(
    context,
    'walletUsedUsdCents',
    walletUsedUsdCents,
    totals.walletUsedUsdCents,
  );
  return totals;
}

/** Returns the order's items and amounts, or refuses when they are not the confirmed ones. */
export function priceOrder(context, cart) {
  const { financing, discountCode } = context.input;
  const { lineTotalsUsdCents, ...totals } = calculateConfirmedTotals(context, cart);
  const items = buildOrderItems(cart, lineTotalsUsdCents);
  return {
    ...totals,
    items,
    discountCode,
    rateUsed: cart.usdToVes,
    cashbackPct: calculateCashbackPct(items),
    financed: Boolean(financing),
    downPaymentUsdCents: financing?.downPaymentUsdCents ?? null,
    instalmentCount: financing?.instalmentCount ?? 0,
  };
}
