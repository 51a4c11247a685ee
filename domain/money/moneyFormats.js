import { formatInteger, padTwoDigits } from '../formats/index.js';

const MINUS_SIGN = '−';

function formatWithSymbol(symbol, cents) {
  return `${cents < 0 ? MINUS_SIGN : ''}${symbol}${formatAmount(Math.abs(cents))}`;
}

/** "1.234,56", which `parseAmount` reads back. `cents` is not negative. */
export function formatAmount(cents) {
  return `${formatInteger(Math.floor(cents / 100))},${padTwoDigits(cents % 100)}`;
}

/** "Bs. 1.234,56" */
export function formatVes(vesCents) {
  return formatWithSymbol('Bs. ', vesCents);
}

/** "Bs. 2.000", with decimals only when there are any. */
export function formatShortVes(vesCents) {
  return formatVes(vesCents).replace(/,00$/, '');
}

/** "$10,00" or "−$10,00" */
export function formatUsd(usdCents) {
  return formatWithSymbol('$', usdCents);
}

/** "Ref. $10,00" */
export function formatUsdReference(usdCents) {
  return `Ref. ${formatUsd(usdCents)}`;
}

/** Prefixes `formatValue(|value|)` with its sign: "+$1,00", "−200". */
export function formatSigned(value, formatValue) {
  return `${value < 0 ? MINUS_SIGN : '+'}${formatValue(Math.abs(value))}`;
}

/** Formats the decimal string "950.7704" as "Bs. 950,7704", with four decimals or two. */
export function formatRate(usdToVes) {
  const [units, decimals = ''] = usdToVes.split('.');
  return `Bs. ${formatInteger(units)},${decimals.padEnd(4, '0').replace(/00$/, '')}`;
}
