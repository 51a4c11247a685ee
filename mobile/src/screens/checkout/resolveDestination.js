import { isZoneCovered } from '@mapire/domain/catalogue';
import {
  FULFILMENT_LABELS,
  getFulfilmentRefusalReason,
  listMerchantsNeedingStore,
} from '@mapire/domain/orders';

/**
 * Returns where the order goes. A chosen fulfilment or store that is no longer offered gives way
 * to the first one that is. `isComplete` is false while the address or the seat is missing.
 */
export function resolveDestination(cart, choices, { deliveryAddress, stadiumSeat }) {
  const offeredFulfilments = Object.keys(FULFILMENT_LABELS).filter(
    (name) => !getFulfilmentRefusalReason(name, cart),
  );
  const fulfilment =
    offeredFulfilments.find((name) => name === choices.fulfilment) ?? offeredFulfilments[0];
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
    isComplete: isCompleteByFulfilment[fulfilment],
    storeChoices: listMerchantsNeedingStore(fulfilment, cart).map((merchant) => ({
      merchant,
      store:
        merchant.stores.find(({ id }) => id === choices.storeIds[merchant.id]) ??
        merchant.stores[0],
    })),
  };
}
