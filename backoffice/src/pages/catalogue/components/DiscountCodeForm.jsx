import { Select, SimpleGrid } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { notifications } from '@mantine/notifications';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { buildDiscountCodeFormValues, discountCodeFormSchema } from '../forms/discountCodeForm.js';
import { DiscountCodeOrders } from './DiscountCodeOrders.jsx';

const DISCOUNT_KINDS = ['percentage', 'amount'];
const DATE_FIELD_PROPS = {
  component: DatePickerInput,
  valueFormat: 'DD/MM/YYYY',
  leftSection: <IoCalendarOutline aria-hidden size={18} />,
  leftSectionPointerEvents: 'none',
};
const AMOUNT_FIELD_PROPS = { inputMode: 'decimal', leftSection: '$' };

/** `savedDocument` is null for a new code. */
export function DiscountCodeForm({ savedDocument: discountCode, onClose }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.codes' });
  const now = useNow();
  const isNew = !discountCode;
  const expectedRevision = discountCode?.revision ?? 0;
  const form = useSchemaForm(
    discountCodeFormSchema,
    buildDiscountCodeFormValues(discountCode, now),
  );
  const discountKind = useWatch({ control: form.control, name: 'discountKind' });
  const save = useCallable('saveDiscountCode', {
    onSuccess(_result, { code }) {
      notifications.show({ message: t('saved', { code }) });
      onClose();
    },
  });
  const getFieldProps = (name) => ({ control: form.control, name, label: t(`fields.${name}`) });

  return (
    <FormDrawer
      title={isNew ? t('create') : t('edit', { code: discountCode.code })}
      form={form}
      mutation={save}
      onSubmit={(fields) => save.mutate({ ...fields, expectedRevision })}
      onClose={onClose}
    >
      {isNew && (
        <FormField
          {...getFieldProps('code')}
          description={t('codeHint')}
          styles={{ input: { textTransform: 'uppercase' } }}
          data-autofocus
        />
      )}
      <SimpleGrid cols={2}>
        <FormField
          {...getFieldProps('discountKind')}
          component={Select}
          data={DISCOUNT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          allowDeselect={false}
        />
        {discountKind === 'percentage' && (
          <FormField {...getFieldProps('pctOff')} inputMode="numeric" rightSection="%" />
        )}
        {discountKind === 'amount' && (
          <FormField {...getFieldProps('amountOffUsdCents')} {...AMOUNT_FIELD_PROPS} />
        )}
        <FormField {...getFieldProps('validFrom')} {...DATE_FIELD_PROPS} />
        <FormField {...getFieldProps('validTo')} {...DATE_FIELD_PROPS} />
        <FormField {...getFieldProps('maxUses')} inputMode="numeric" />
        <FormField {...getFieldProps('perUserLimit')} inputMode="numeric" />
      </SimpleGrid>
      <FormField {...getFieldProps('minTotalUsdCents')} {...AMOUNT_FIELD_PROPS} />
      <SwitchField {...getFieldProps('active')} description={t('activeHint')} />
      {!isNew && <DiscountCodeOrders code={discountCode.code} />}
    </FormDrawer>
  );
}
