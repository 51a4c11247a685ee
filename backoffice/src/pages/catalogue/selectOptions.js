import { PRODUCT_CATEGORY_LABELS } from '@mapire/domain/catalogue';

export const CATEGORY_OPTIONS = Object.entries(PRODUCT_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function buildMerchantOptions(merchants) {
  return merchants.map(({ id, name }) => ({ value: id, label: name }));
}
