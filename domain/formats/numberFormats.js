import { sanitizeLine } from '../text/index.js';

/** "1.240" */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Parses a non-negative integer with optional thousands separators, or returns null. */
export function parseInteger(text) {
  const line = sanitizeLine(text);
  if (!/^(\d+|[1-9]\d{0,2}([., ]\d{3})+)$/.test(line)) return null;
  const value = Number(line.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}
