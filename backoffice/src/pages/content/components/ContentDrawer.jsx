import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { PREVIEW_LAYOUT_WIDTH, PreviewLayout } from '../../../components/PreviewLayout.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';

/**
 * A FormDrawer with the fields (`children`) beside the publication switch and a live `preview`.
 * `functionNames` is `{ save, delete? }`, and `idInput` is the ID field that both receive.
 */
export function ContentDrawer({
  title,
  form,
  savedDocument,
  functionNames,
  idInput,
  publicationHint,
  preview,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [isDeleteDialogOpen, deleteDialog] = useDisclosure();

  function closeWithMessage(message) {
    notifications.show({ message });
    onClose();
  }

  const save = useCallable(functionNames.save, {
    onSuccess: (_result, input) => closeWithMessage(t('content.saved', { title: input.title })),
  });
  const deletion = useCallable(functionNames.delete, {
    onSuccess: () => closeWithMessage(t('content.deleted', { title: savedDocument.title })),
  });
  const expectedRevision = savedDocument?.revision ?? 0;

  return (
    <>
      <FormDrawer
        width={PREVIEW_LAYOUT_WIDTH}
        title={title}
        form={form}
        mutation={save}
        onSubmit={(values) => save.mutate({ ...values, ...idInput, expectedRevision })}
        onClose={onClose}
        secondaryAction={
          savedDocument &&
          functionNames.delete && (
            <Button variant="subtle" color="error" size="md" onClick={deleteDialog.open}>
              {t('content.delete')}
            </Button>
          )
        }
      >
        <PreviewLayout
          preview={preview}
          settings={
            <SwitchField
              control={form.control}
              name="isPublished"
              label={t('content.publish')}
              description={publicationHint ?? t('content.draftHint')}
            />
          }
        >
          {children}
        </PreviewLayout>
      </FormDrawer>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={t('content.deleteTitle', { title: savedDocument.title })}
          message={t('content.deleteMessage')}
          confirmLabel={t('content.confirmDelete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate(idInput)}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
