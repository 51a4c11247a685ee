import { PRODUCT_CATEGORY_LABELS } from './products.js';

const CATEGORY_FILTERS = Object.entries(PRODUCT_CATEGORY_LABELS).map(([category, label]) => [
  category,
  { label, fields: { category } },
]);

/** Each filter of the Market, with the field values that its products have. */
export const MARKET_FILTERS = {
  all: { label: 'Todo', fields: {} },
  ...Object.fromEntries(CATEGORY_FILTERS),
  financing: { label: 'En cuotas', fields: { financingEligible: true } },
  stadium: { label: 'Estadio', fields: { stadiumEligible: true } },
};

/** Evaluates the Market's server query on a saved product. `filter` is a key of MARKET_FILTERS. */
export function matchesMarketQuery(product, filter, searchTerms) {
  return (
    Object.entries(MARKET_FILTERS[filter].fields).every(
      ([field, value]) => product[field] === value,
    ) && searchTerms.every((term) => product.searchTokens[term] === true)
  );
}
