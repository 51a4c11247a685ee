import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { justificationSchema } from '@mapire/domain/admin';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';

function JustificationDialog({ functionName, input, isDestructive, onDone, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(justificationSchema, { note: '' });
  const mutation = useCallable(functionName, {
    onSuccess() {
      notifications.show({ message: t(`admin.actions.${functionName}.done`) });
      onClose();
      onDone?.();
    },
  });

  return (
    <ConfirmDialog
      title={t(`admin.actions.${functionName}.title`)}
      message={t(`admin.actions.${functionName}.message`)}
      confirmLabel={t(`admin.actions.${functionName}.confirm`)}
      isDestructive={isDestructive}
      mutation={mutation}
      onConfirm={handleSubmit(({ note }) => mutation.mutate({ ...input, note }))}
      onClose={onClose}
    >
      <FormField
        component={Textarea}
        control={control}
        name="note"
        label={t('admin.actions.note')}
        description={t('admin.actions.noteHint', { context: functionName })}
        rows={3}
        data-autofocus
      />
    </ConfirmDialog>
  );
}

/** A button that asks for a justification, and then calls `functionName` with it and `input`. */
export function AccountActionButton({ variant = 'outline', ...dialogProps }) {
  const { t } = useTranslation();
  const [isDialogOpen, dialog] = useDisclosure();
  const { functionName, isDestructive } = dialogProps;

  return (
    <>
      <Button variant={variant} color={isDestructive ? 'error' : undefined} onClick={dialog.open}>
        {t(`admin.actions.${functionName}.label`)}
      </Button>
      {isDialogOpen && <JustificationDialog {...dialogProps} onClose={dialog.close} />}
    </>
  );
}
