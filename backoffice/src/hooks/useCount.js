import { defineCount } from '../api/firestore.js';
import { useAggregates } from './useAggregates.js';

/** Counts the documents of a query definition, for `formatCount`. Undefined until it is known. */
export function useCount(definition) {
  return useAggregates(defineCount(definition))?.count;
}
