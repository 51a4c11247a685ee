import { calculateWalletDebit, formatShortVes, formatUsdReference } from '@mapire/domain/money';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/Field';
import { OptionCards } from '../../../components/OptionCards';
import { SaveRecipientButton } from '../../../components/payment/SaveRecipientButton';
import { PickerField } from '../../../components/PickerField';
import { FormTextField } from '../../../components/TextField';
import { useFormField } from '../../../hooks/useSchemaForm';

const OPERATOR_OPTIONS = Object.entries(OPERATOR_NAMES).map(([value, label]) => ({ value, label }));

function AmountField({ form, usdToVes }) {
  const { t } = useTranslation();
  const { error } = useFormField(form.control, 'amountVesCents');
  const { operatorId, amountVesCents } = form.values;
  const label = t('topups.amount');

  if (!operatorId) return <Field label={label} hint={t('topups.amountHint')} />;
  if (form.offeredAmounts.length === 0) {
    const message = t('topups.operatorPaused', { operator: OPERATOR_NAMES[operatorId] });
    return <Banner tone="warning" icon="alert-circle-outline" message={message} />;
  }

  const options = form.offeredAmounts.map((value) => ({
    value,
    title: formatShortVes(value),
    subtitle: usdToVes && formatUsdReference(calculateWalletDebit(value, usdToVes)),
  }));
  return (
    <Field label={label} error={error}>
      <OptionCards
        label={label}
        options={options}
        value={amountVesCents}
        onChange={form.pickAmount}
      />
    </Field>
  );
}

/** `form` comes from `useTopupForm`. */
export function TopupFields({ form, usdToVes }) {
  const { t } = useTranslation();
  const operatorField = useFormField(form.control, 'operatorId');
  const { phoneNumber, operatorId } = form.values;

  return (
    <>
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label={t('topups.number')}
        placeholder={t('topups.numberPlaceholder')}
        onChangeText={form.changePhoneText}
        onBlur={form.formatPhoneText}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        trailing={
          phoneNumber && (
            <SaveRecipientButton
              isCompact
              kind="topup"
              providerId={operatorId}
              accountNumber={phoneNumber}
            />
          )
        }
      />
      <PickerField
        label={t('topups.operator')}
        placeholder={t('topups.operatorPlaceholder')}
        options={OPERATOR_OPTIONS}
        value={operatorId}
        error={operatorField.error}
        onChange={operatorField.onChange}
      />
      <AmountField form={form} usdToVes={usdToVes} />
    </>
  );
}
