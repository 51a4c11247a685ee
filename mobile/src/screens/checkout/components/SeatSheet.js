import { stadiumSeatSchema } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { useSaveState } from '../../../context/StoreContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { checkoutStore } from '../../../stores/checkoutStore';

const EMPTY_SEAT = { sector: '', row: '', seat: '' };
const MIN_FIELD_WIDTH = 80;
const FIELD_NAMES = Object.keys(EMPTY_SEAT);

/** Edits the remembered seat. Keep it mounted while closed, so that Back loses no typed text. */
export function SeatSheet({ isOpen, onClose, savedSeat }) {
  const { t } = useTranslation();
  const saveCheckout = useSaveState(checkoutStore);
  const { control, handleSubmit, setFocus } = useSchemaForm(
    stadiumSeatSchema,
    savedSeat ?? EMPTY_SEAT,
  );

  const saveSeat = handleSubmit((stadiumSeat) => {
    saveCheckout({ stadiumSeat });
    onClose();
  });

  function renderField(name, index) {
    const nextName = FIELD_NAMES[index + 1];
    return (
      <FormTextField
        key={name}
        control={control}
        name={name}
        label={t(`checkout.seat.fields.${name}.label`)}
        placeholder={t(`checkout.seat.fields.${name}.placeholder`)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (nextName ? setFocus(nextName) : saveSeat())}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('checkout.seat.title')}
      footer={<Button label={t('checkout.seat.save')} onPress={saveSeat} />}
    >
      <AppText color="textSecondary">{t('checkout.seat.instructions')}</AppText>
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>{FIELD_NAMES.map(renderField)}</FieldRow>
    </Sheet>
  );
}
