import Big from 'big.js';
import { formatAmount, formatSigned } from '../money/index.js';

const MAX_UNCONFIRMED_CHANGE_PCT = 10;

function calculateChangePct(previousUsdToVes, usdToVes) {
  return Big(usdToVes).minus(previousUsdToVes).times(100).div(previousUsdToVes);
}

/** A move of more than 10% can be a typing error, so a person must confirm it. */
export function isLargeRateChange(previousUsdToVes, usdToVes) {
  return calculateChangePct(previousUsdToVes, usdToVes).abs().gt(MAX_UNCONFIRMED_CHANGE_PCT);
}

/** "+0,38%" */
export function formatRateChange(previousUsdToVes, usdToVes) {
  const basisPoints = calculateChangePct(previousUsdToVes, usdToVes).times(100).round().toNumber();
  return `${formatSigned(basisPoints, formatAmount)}%`;
}
