import { isZoneCovered } from '@mapire/domain/catalogue';
import {
  FULFILMENT_LABELS,
  getFulfilmentRefusalReason,
  listMerchantsNeedingStore,
} from '@mapire/domain/orders';

/**
 * Returns where the order goes. `errorReason` is set when the chosen fulfilment is no longer
 * offered, and `isComplete` is false while the address or the seat is missing.
 */
export function resolveDestination(cart, choices, { deliveryAddress, stadiumSeat }) {
  const offeredFulfilments = Object.keys(FULFILMENT_LABELS).filter(
    (name) => !getFulfilmentRefusalReason(name, cart),
  );
  const fulfilment = choices.fulfilment ?? offeredFulfilments[0];
  const isCompleteByFulfilment = {
    delivery: deliveryAddress !== null && isZoneCovered(cart.coverage, deliveryAddress.zone),
    pickup: true,
    stadium: stadiumSeat !== null,
  };

  return {
    offeredFulfilments,
    fulfilment,
    deliveryAddress,
    stadiumSeat,
    errorReason: getFulfilmentRefusalReason(fulfilment, cart),
    isComplete: isCompleteByFulfilment[fulfilment],
    storeChoices: listMerchantsNeedingStore(fulfilment, cart).map((merchant) => ({
      merchant,
      store:
        merchant.stores.find(({ id }) => id === choices.storeIds[merchant.id]) ??
        merchant.stores[0],
    })),
  };
}
