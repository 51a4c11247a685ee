import Big from 'big.js';
import { RefusalError } from '../errors/index.js';
import { calculatePercentage, convertUsdToVes } from '../money/index.js';
import { sumBy } from './sumBy.js';

function calculateExactLineAmount({ priceUsdCents, discountPct, qty }) {
  return new Big(priceUsdCents)
    .times(100 - discountPct)
    .times(qty)
    .div(100);
}

/** Rounds `exactAmounts` to integers that add up to `totalCents`. A tie favours the first. */
function allocateByLargestRemainder(exactAmounts, totalCents) {
  const shares = exactAmounts.map((amount, index) => ({
    index,
    cents: amount.round(0, Big.roundDown).toNumber(),
    remainder: amount.mod(1),
  }));
  const unallocatedCents = totalCents - sumBy(shares, ({ cents }) => cents);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder.cmp(first.remainder) || first.index - second.index)
    .slice(0, unallocatedCents);
  return shares.map((share) => share.cents + (roundedUpShares.includes(share) ? 1 : 0));
}

function calculateDiscount(subtotalUsdCents, discountCode) {
  if (!discountCode) return 0;
  if (!discountCode.pctOff) return Math.min(discountCode.amountOffUsdCents ?? 0, subtotalUsdCents);
  return calculatePercentage(subtotalUsdCents, discountCode.pctOff);
}

/**
 * Returns the amounts that need neither a rate nor a way to pay. Each item holds `priceUsdCents`,
 * `discountPct` and `qty`. `exactSubtotal` is a decimal string of unrounded USD cents.
 */
export function calculateCartAmounts({ items, discountCode = null }) {
  const exactLineAmounts = items.map(calculateExactLineAmount);
  const exactSubtotal = exactLineAmounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
  const subtotalUsdCents = exactSubtotal.round(0, Big.roundHalfUp).toNumber();
  const discountUsdCents = calculateDiscount(subtotalUsdCents, discountCode);
  const discountedUsdCents = subtotalUsdCents - discountUsdCents;
  return {
    exactSubtotal: exactSubtotal.toFixed(),
    lineTotalsUsdCents: allocateByLargestRemainder(exactLineAmounts, subtotalUsdCents),
    subtotalUsdCents,
    discountUsdCents,
    discountedUsdCents,
    maxPointsRedeemed: Math.floor(discountedUsdCents / 2),
  };
}

/**
 * Returns every amount of an order. One point is one cent. `walletUsedUsdCents` is reduced to the
 * amount due now, and the bolívar amounts are null when `usdToVes` is.
 */
export function calculateOrderTotals({
  items,
  discountCode,
  pointsRedeemed = 0,
  walletUsedUsdCents = 0,
  downPaymentUsdCents = null,
  usdToVes,
}) {
  const { exactSubtotal, discountedUsdCents, maxPointsRedeemed, ...cartAmounts } =
    calculateCartAmounts({ items, discountCode });
  if (pointsRedeemed > maxPointsRedeemed) {
    throw new RefusalError(
      'points_over_limit',
      `pointsRedeemed ${pointsRedeemed} is above the maximum ${maxPointsRedeemed}`,
    );
  }

  const convertAmount = (usdCents) => (usdToVes ? convertUsdToVes(usdCents, usdToVes) : null);
  const totalUsdCents = discountedUsdCents - pointsRedeemed;
  // The unrounded subtotal makes one unit cost exactly the bolívares on its product page.
  const exactTotal = new Big(exactSubtotal).minus(cartAmounts.discountUsdCents + pointsRedeemed);
  const totalVesCents = convertAmount(totalUsdCents === 0 ? 0 : exactTotal);
  const dueNowUsdCents = downPaymentUsdCents ?? totalUsdCents;
  const cardUsdCents = Math.max(0, dueNowUsdCents - walletUsedUsdCents);

  return {
    ...cartAmounts,
    pointsRedeemed,
    totalUsdCents,
    totalVesCents,
    dueNowUsdCents,
    walletUsedUsdCents: dueNowUsdCents - cardUsdCents,
    cardUsdCents,
    cardVesCents: cardUsdCents === totalUsdCents ? totalVesCents : convertAmount(cardUsdCents),
  };
}

/** Returns the totals of a placed order at `usdToVes`. Its dollar amounts do not change. */
export function repriceOrder(order, usdToVes) {
  const discountCode = { amountOffUsdCents: order.discountUsdCents };
  return calculateOrderTotals({ ...order, discountCode, usdToVes });
}

/** Returns the USD cents that the wallet and the approved payments of a placed order have paid. */
export function calculatePaidAmount({ walletUsedUsdCents, payments }) {
  return walletUsedUsdCents + sumBy(payments, ({ amountUsdCents }) => amountUsdCents);
}

export function calculateOwedAmount(order) {
  return order.totalUsdCents - calculatePaidAmount(order);
}
