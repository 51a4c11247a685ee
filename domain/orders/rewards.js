import Big from 'big.js';
import { sumBy } from './sumBy.js';

const sumLineTotals = (items) => sumBy(items, (item) => item.lineTotalUsdCents);
const sumWeightedPcts = (items) =>
  sumBy(items, (item) => item.lineTotalUsdCents * item.cashbackPct);

/** Returns the average `cashbackPct` of `items`, weighted by `lineTotalUsdCents`. */
export function calculateCashbackPct(items) {
  const subtotalUsdCents = sumLineTotals(items);
  return subtotalUsdCents === 0 ? 0 : sumWeightedPcts(items) / subtotalUsdCents;
}

/**
 * Returns the cashback in USD cents once `paidUsdCents` has been paid for `items`. It divides
 * last, because the weighted average can be a recurring decimal.
 */
export function calculateCashback(items, paidUsdCents) {
  const subtotalUsdCents = sumLineTotals(items);
  if (subtotalUsdCents === 0) return 0;
  return new Big(paidUsdCents)
    .times(sumWeightedPcts(items))
    .div(subtotalUsdCents * 100)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

export function calculatePointsEarned(items) {
  return sumBy(items, ({ pointsEarned, qty }) => pointsEarned * qty);
}
