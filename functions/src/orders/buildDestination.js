import { findGameInProgress, isZoneCovered } from '@mapire/domain/catalogue';
import { RefusalError } from '@mapire/domain/errors';
import { getFulfilmentRefusalReason, listMerchantsNeedingStore } from '@mapire/domain/orders';

// Staff can edit or remove a store, so the order keeps a copy.
function copyChosenStore(merchant, storeChoices) {
  const storeId = storeChoices.find(({ merchantId }) => merchantId === merchant.id)?.storeId;
  const store = merchant.stores.find(({ id }) => id === storeId);
  if (!store) {
    throw new RefusalError('store_not_found', `merchant ${merchant.id} has no store ${storeId}`);
  }
  return { ...store, merchantId: merchant.id, merchantName: merchant.name };
}

function getCoveredAddress({ deliveryAddress }, coverage) {
  if (!isZoneCovered(coverage, deliveryAddress.zone)) {
    throw new RefusalError('zone_not_covered', `zone ${deliveryAddress.zone} is not covered`);
  }
  return deliveryAddress;
}

/** Returns the order's fields that say where it goes, or refuses the requested fulfilment. */
export function buildDestination({ input, now }, { products, merchants, coverage }) {
  const { fulfilment } = input;
  const refusalReason = getFulfilmentRefusalReason(fulfilment, { products, merchants, now });
  if (refusalReason) {
    throw new RefusalError(refusalReason, `fulfilment ${fulfilment} is not offered for this cart`);
  }

  const isSeatOrder = fulfilment === 'stadium';
  const stores = listMerchantsNeedingStore(fulfilment, { products, merchants }).map((merchant) =>
    copyChosenStore(merchant, input.stores),
  );
  return {
    fulfilment,
    ...(fulfilment === 'delivery'
      ? getCoveredAddress(input, coverage)
      : { zone: null, neighbourhood: null, address: null }),
    stores,
    storeId: stores[0]?.id ?? null,
    isSeatOrder,
    stadiumSeat: isSeatOrder ? input.stadiumSeat : null,
    gameName: isSeatOrder ? findGameInProgress(merchants[0], now).name : null,
  };
}
