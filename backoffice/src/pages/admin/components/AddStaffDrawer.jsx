import { notifications } from '@mantine/notifications';
import { staffMemberSchema } from '@mapire/domain/admin';
import { useTranslation } from 'react-i18next';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useIsProviderAvailable } from '../../../hooks/useIsProviderAvailable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { RolesField } from './RolesField.jsx';

export function AddStaffDrawer({ onClose }) {
  const { t } = useTranslation();
  const isSmsAvailable = useIsProviderAvailable('smsOtpSender');
  const form = useSchemaForm(staffMemberSchema, { phoneOrEmail: '', roles: [] });
  const addition = useCallable('addStaffMember', {
    onSuccess() {
      notifications.show({ message: t('admin.staff.added') });
      onClose();
    },
  });

  return (
    <FormDrawer
      title={t('admin.staff.add')}
      form={form}
      mutation={addition}
      onSubmit={addition.mutate}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="phoneOrEmail"
        label={t('auth.contactLabel')}
        description={t(isSmsAvailable ? 'admin.staff.contactHint' : 'admin.staff.emailOnlyHint')}
        autoComplete="off"
        data-autofocus
      />
      <RolesField control={form.control} />
    </FormDrawer>
  );
}
