import Big from 'big.js';

function roundToCents(amount, roundingMode) {
  return amount.round(0, roundingMode).toNumber();
}

/** Rounds half up. `usdCents` can be an unrounded Big, so that a total is rounded only once. */
export function convertUsdToVes(usdCents, usdToVes) {
  return roundToCents(Big(usdCents).times(usdToVes), Big.roundHalfUp);
}

/** Rounds half up. It is for display: money moves by the two wallet conversions below. */
export function convertVesToUsd(vesCents, usdToVes) {
  return roundToCents(Big(vesCents).div(usdToVes), Big.roundHalfUp);
}

/** Returns the USD cents that the wallet pays for `vesCents`, rounded up. */
export function calculateWalletDebit(vesCents, usdToVes) {
  return roundToCents(Big(vesCents).div(usdToVes), Big.roundUp);
}

/** Returns the USD cents that the wallet receives for `vesCents` paid by card, rounded down. */
export function calculateWalletCredit(vesCents, usdToVes) {
  return roundToCents(Big(vesCents).div(usdToVes), Big.roundDown);
}

/** Returns the VES cents of one unit after its discount. */
export function calculateVesPrice({ priceUsdCents, discountPct, usdToVes }) {
  const exactUsdCents = Big(priceUsdCents)
    .times(100 - discountPct)
    .div(100);
  return convertUsdToVes(exactUsdCents, usdToVes);
}

/** Returns `pct` percent of `cents`, rounded half up. */
export function calculatePercentage(cents, pct) {
  return roundToCents(Big(cents).times(pct).div(100), Big.roundHalfUp);
}
