import { notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { buildMerchantFormValues, merchantFormSchema } from '../forms/merchantForm.js';
import { GamesSection, StoresSection } from './MerchantSections.jsx';

/** `savedDocument` is null for a new merchant. */
export function MerchantForm({ id: merchantId, savedDocument: merchant, onClose }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.merchants' });
  const expectedRevision = merchant?.revision ?? 0;
  const form = useSchemaForm(merchantFormSchema, buildMerchantFormValues(merchant));
  const save = useCallable('saveMerchant', {
    onSuccess(_result, { name }) {
      notifications.show({ message: t('saved', { name }) });
      onClose();
    },
  });

  return (
    <FormDrawer
      title={t(merchant ? 'edit' : 'create')}
      form={form}
      mutation={save}
      onSubmit={(fields) => save.mutate({ ...fields, merchantId, expectedRevision })}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label={t('name')} data-autofocus />
      <StoresSection control={form.control} />
      <SwitchField
        control={form.control}
        name="stadiumPartner"
        label={t('stadiumPartner')}
        description={t('stadiumPartnerHint')}
      />
      <GamesSection control={form.control} />
    </FormDrawer>
  );
}
