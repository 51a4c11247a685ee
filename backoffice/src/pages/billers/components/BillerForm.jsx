import { NativeSelect } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { BILLER_CATEGORIES, billerFormSchema } from '@mapire/domain/bills';
import { useTranslation } from 'react-i18next';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';

const CATEGORY_OPTIONS = Object.entries(BILLER_CATEGORIES).map(([value, { label }]) => ({
  value,
  label,
}));

/** Edits `biller`, or creates one when it has no `id`. */
export function BillerForm({ biller, onClose }) {
  const { t } = useTranslation();
  const isNew = !biller.id;
  const form = useSchemaForm(billerFormSchema, {
    name: '',
    category: CATEGORY_OPTIONS[0].value,
    contractLabel: t('billers.defaultContractLabel'),
    isContractNumeric: true,
    active: true,
    ...biller,
    billerId: biller.id ?? '',
    contractHint: biller.contractHint ?? '',
  });
  const save = useCallable('saveBiller', {
    onSuccess(_result, { name }) {
      notifications.show({ message: t('billers.saved', { name }) });
      onClose();
    },
  });
  const bindField = (name) => ({ control: form.control, name, label: t(`billers.fields.${name}`) });

  return (
    <FormDrawer
      title={isNew ? t('billers.add') : biller.name}
      form={form}
      mutation={save}
      onSubmit={(values) => save.mutate({ ...values, expectedRevision: biller.revision ?? 0 })}
      onClose={onClose}
    >
      <FormField {...bindField('name')} data-autofocus />
      <FormField {...bindField('category')} component={NativeSelect} data={CATEGORY_OPTIONS} />
      <FormField
        {...bindField('billerId')}
        description={t('billers.fields.billerIdHint')}
        readOnly={!isNew}
        variant={isNew ? 'default' : 'filled'}
      />
      <FormField {...bindField('contractLabel')} />
      <FormField {...bindField('contractHint')} />
      <SwitchField
        {...bindField('isContractNumeric')}
        description={t('billers.fields.isContractNumericHint')}
      />
      <SwitchField {...bindField('active')} />
    </FormDrawer>
  );
}
