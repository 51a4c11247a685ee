import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { formatAccountContact } from '@mapire/domain/accounts';
import { staffMemberSchema } from '@mapire/domain/admin';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { RolesField } from './RolesField.jsx';

const rolesFormSchema = staffMemberSchema.pick({ roles: true });

export function EditStaffDrawer({ account, onClose }) {
  const { t } = useTranslation();
  const [isRemoving, removalDialog] = useDisclosure();
  const form = useSchemaForm(rolesFormSchema, { roles: account.roles });
  const contact = formatAccountContact(account);

  function closeWithMessage(message) {
    notifications.show({ message });
    onClose();
  }
  const update = useCallable('setStaffRoles', {
    onSuccess: () => closeWithMessage(t('admin.staff.saved')),
  });
  const removal = useCallable('setStaffRoles', {
    onSuccess: () => closeWithMessage(t('admin.staff.removed')),
  });

  return (
    <>
      <FormDrawer
        title={contact}
        form={form}
        mutation={update}
        onSubmit={({ roles }) => update.mutate({ userId: account.id, roles })}
        onClose={onClose}
        secondaryAction={
          <Button variant="subtle" color="error" size="md" onClick={removalDialog.open}>
            {t('admin.staff.remove')}
          </Button>
        }
      >
        <RolesField control={form.control} />
      </FormDrawer>
      {isRemoving && (
        <ConfirmDialog
          isDestructive
          title={t('admin.staff.removeTitle')}
          message={t('admin.staff.removeMessage', { contact })}
          confirmLabel={t('admin.staff.removeConfirm')}
          mutation={removal}
          onConfirm={() => removal.mutate({ userId: account.id, roles: [] })}
          onClose={removalDialog.close}
        />
      )}
    </>
  );
}
