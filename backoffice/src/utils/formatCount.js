import { MAX_AGGREGATED_COUNT } from '@mapire/domain/documents';
import { formatInteger } from '@mapire/domain/formats';

export const NO_VALUE = '—';

/** Formats an aggregation of `documentCount` documents. "+" marks one that reached its limit. */
export function formatAggregate(value, documentCount) {
  return formatInteger(value) + (documentCount >= MAX_AGGREGATED_COUNT ? '+' : '');
}

/** Formats a result of `useCount`: "999" or "1.000+". */
export function formatCount(count) {
  return formatAggregate(count, count);
}
