import { isZoneCovered, listCoverageZones } from '@mapire/domain/catalogue';
import { deliveryAddressSchema, formatZone } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/PickerField';
import { Sheet } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { useSaveState } from '../../../context/StoreContext';
import { useFormField, useSchemaForm } from '../../../hooks/useSchemaForm';
import { checkoutStore } from '../../../stores/checkoutStore';
import { ZoneSearch } from './ZoneSearch';

const EMPTY_ADDRESS = { zone: null, neighbourhood: null, address: '' };

function ZoneFields({ control, coverage }) {
  const { t } = useTranslation();
  const zoneField = useFormField(control, 'zone');
  const neighbourhoodField = useFormField(control, 'neighbourhood');
  const options = listCoverageZones(coverage)
    .sort((first, second) => first.name.localeCompare(second.name, 'es'))
    .map(({ id: zone }) => {
      const neighbourhood = zone === zoneField.value ? neighbourhoodField.value : null;
      return { value: zone, label: formatZone({ zone, neighbourhood }) };
    });

  function selectZone(zone, neighbourhood = null) {
    neighbourhoodField.onChange(neighbourhood);
    zoneField.onChange(zone);
  }

  return (
    <>
      <ZoneSearch coverage={coverage} onSelect={selectZone} />
      <PickerField
        label={t('checkout.address.zone')}
        placeholder={t('checkout.address.zonePlaceholder')}
        options={options}
        value={zoneField.value}
        onChange={selectZone}
        error={zoneField.error}
      />
    </>
  );
}

/** Edits the remembered address. Keep it mounted while closed, so that Back loses no typed text. */
export function AddressSheet({ isOpen, onClose, savedAddress, coverage }) {
  const { t } = useTranslation();
  const saveCheckout = useSaveState(checkoutStore);
  const coveredAddressSchema = deliveryAddressSchema.refine(
    ({ zone }) => isZoneCovered(coverage, zone),
    { path: ['zone'], error: 'zone_not_covered' },
  );
  const { control, handleSubmit } = useSchemaForm(
    coveredAddressSchema,
    savedAddress ?? EMPTY_ADDRESS,
  );

  const saveAddress = handleSubmit((deliveryAddress) => {
    saveCheckout({ deliveryAddress });
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('checkout.address.title')}
      footer={<Button label={t('checkout.address.save')} onPress={saveAddress} />}
    >
      <ZoneFields control={control} coverage={coverage} />
      <FormTextField
        control={control}
        name="address"
        label={t('checkout.address.street')}
        placeholder={t('checkout.address.streetPlaceholder')}
        autoComplete="street-address"
        multiline
      />
    </Sheet>
  );
}
