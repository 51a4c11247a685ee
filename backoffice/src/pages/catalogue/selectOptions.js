import { PRODUCT_CATEGORY_LABELS } from '@mapire/domain/catalogue';

export const CATEGORY_OPTIONS = Object.entries(PRODUCT_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Sorts again, because Firestore orders by code point, which puts "Ávila" after "Zulia". */
export function buildMerchantOptions(merchants) {
  return merchants
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label, 'es'));
}
