import { findGameInProgress } from '../catalogue/merchants.js';
import { isService } from '../catalogue/products.js';

export const FULFILMENT_LABELS = { delivery: 'Delivery', pickup: 'Retiro', stadium: 'Estadio' };

function getStadiumRefusalReason({ products, merchants, now }) {
  const [merchant, ...otherMerchants] = merchants;
  const isEligible =
    merchant.stadiumPartner &&
    otherMerchants.length === 0 &&
    products.every(({ stadiumEligible }) => stadiumEligible);
  if (!isEligible) return 'stadium_not_eligible';
  return findGameInProgress(merchant, now) ? null : 'stadium_no_game';
}

/** Returns why a cart is not offered `fulfilment`, or null. `merchants` are those of `products`. */
export function getFulfilmentRefusalReason(fulfilment, { products, merchants, now }) {
  if (fulfilment === 'stadium') return getStadiumRefusalReason({ products, merchants, now });
  return fulfilment === 'delivery' && products.every(isService) ? 'delivery_not_eligible' : null;
}

/** Returns the merchants at which the buyer picks a store: all for pickup, else those of services. */
export function listMerchantsNeedingStore(fulfilment, { products, merchants }) {
  const storeProducts = fulfilment === 'pickup' ? products : products.filter(isService);
  return merchants.filter(({ id }) => storeProducts.some(({ merchantId }) => merchantId === id));
}
