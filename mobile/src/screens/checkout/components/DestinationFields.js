import {
  formatSeat,
  formatZone,
  FULFILMENT_LABELS,
  getFulfilmentRefusalReason,
} from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { OptionCards } from '../../../components/OptionCards';
import { FULFILMENT_ICONS } from '../../../components/orders/fulfilmentIcons';
import { AddressSheet } from './AddressSheet';
import { SeatSheet } from './SeatSheet';
import { StoreRow } from './StoreRow';

function AddressRow({ deliveryAddress, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Icon name="location-outline" />}
      title={deliveryAddress ? formatZone(deliveryAddress) : t('checkout.address.add')}
      subtitle={deliveryAddress?.address ?? t('checkout.address.addHint')}
      onPress={onPress}
    />
  );
}

function SeatRow({ stadiumSeat, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Icon name="ticket-outline" />}
      title={stadiumSeat ? formatSeat(stadiumSeat) : t('checkout.seat.add')}
      subtitle={t(stadiumSeat ? 'checkout.seat.checkHint' : 'checkout.seat.addHint')}
      onPress={onPress}
    />
  );
}

/** Says how to get a fulfilment that some of the products would have on their own. */
function FulfilmentHints({ cart }) {
  const { t } = useTranslation();
  const hasStadiumProduct = cart.products.some(({ stadiumEligible }) => stadiumEligible);
  const refusalReasons = [
    getFulfilmentRefusalReason('delivery', cart),
    hasStadiumProduct && getFulfilmentRefusalReason('stadium', cart),
  ];
  return refusalReasons.filter(Boolean).map((reason) => (
    <IconText key={reason} icon="information-circle-outline">
      {t(`errors.${reason}`)}
    </IconText>
  ));
}

function DestinationRows({ checkout }) {
  const { t } = useTranslation();
  const { cart, choices, destination, destinationSheet: sheet, updateChoices } = checkout;
  const { fulfilment, deliveryAddress, stadiumSeat } = destination;
  const isDelivery = fulfilment === 'delivery';

  return (
    <>
      <RowGroup>
        {isDelivery && <AddressRow deliveryAddress={deliveryAddress} onPress={sheet.open} />}
        {fulfilment === 'stadium' && <SeatRow stadiumSeat={stadiumSeat} onPress={sheet.open} />}
        {destination.storeChoices.map(({ merchant, store }) => (
          <StoreRow
            key={merchant.id}
            merchant={merchant}
            store={store}
            isForService={isDelivery}
            onChange={(storeId) =>
              updateChoices({ storeIds: { ...choices.storeIds, [merchant.id]: storeId } })
            }
          />
        ))}
      </RowGroup>
      {isDelivery && deliveryAddress && !destination.isComplete && (
        <FieldError message={t('errors.zone_not_covered')} />
      )}
      <FulfilmentHints cart={cart} />
    </>
  );
}

export function DestinationFields({ checkout }) {
  const { t } = useTranslation();
  const { cart, destination, destinationSheet: sheet, updateChoices } = checkout;
  const { fulfilment, errorReason } = destination;
  const storeCount = cart.merchants.flatMap(({ stores }) => stores).length;
  const options = destination.offeredFulfilments.map((value) => ({
    value,
    icon: FULFILMENT_ICONS[value],
    title: FULFILMENT_LABELS[value],
    subtitle: t(`checkout.destination.hints.${value}`, { count: storeCount }),
  }));
  const hasOtherOption = options.some(({ value }) => value !== fulfilment);

  return (
    <>
      {hasOtherOption && (
        <OptionCards
          label={t('checkout.destination.title')}
          options={options}
          value={fulfilment}
          onChange={(value) => updateChoices({ fulfilment: value })}
        />
      )}
      {errorReason ? (
        <FieldError
          message={t('checkout.destination.chooseAnother', { cause: t(`errors.${errorReason}`) })}
        />
      ) : (
        <DestinationRows checkout={checkout} />
      )}
      <AddressSheet
        isOpen={fulfilment === 'delivery' && sheet.isOpen}
        onClose={sheet.close}
        savedAddress={destination.deliveryAddress}
        coverage={cart.coverage}
      />
      <SeatSheet
        isOpen={fulfilment === 'stadium' && sheet.isOpen}
        onClose={sheet.close}
        savedSeat={destination.stadiumSeat}
      />
    </>
  );
}
