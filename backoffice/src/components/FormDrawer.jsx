import { Button, Drawer, Group, Stack, Text } from '@mantine/core';
import { useDisclosure, useWindowEvent } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsUploading } from '../hooks/useMediaUpload.js';
import { ErrorAlert } from './ErrorAlert.jsx';
import classes from './FormDrawer.module.css';
import { DiscardDialog, UnsavedChangesGuard } from './UnsavedChangesGuard.jsx';

/**
 * A panel that edits `form` (see `useSchemaForm`) and passes its parsed values to `onSubmit`.
 * Mount it to open it. `mutation` gives it its busy state and error. It waits for uploads, and
 * asks before it discards changes.
 */
export function FormDrawer({
  title,
  form,
  mutation,
  onSubmit,
  onClose,
  submitLabel,
  secondaryAction,
  width = 520,
  children,
}) {
  const { t } = useTranslation();
  const formRef = useRef(null);
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isDiscardDialogOpen, discardDialog] = useDisclosure();
  const isUploading = useIsUploading();
  const hasUnsavedChanges = isDirty || isUploading;
  const hasErrors = Object.keys(errors).length > 0;

  // The form revalidates only the edited field, which leaves the error of a rule over two fields.
  useEffect(() => {
    if (hasErrors) return form.watch(() => form.trigger()).unsubscribe;
  }, [form, hasErrors]);

  function requestClose() {
    // A save cannot be discarded once sent, and its success would close the next form.
    if (mutation.isPending) return;
    if (hasUnsavedChanges) discardDialog.open();
    else onClose();
  }

  // Mantine's `closeOnEscape` would also fire for an Escape in a dialog over the drawer.
  function closeOnEscape({ key, target }) {
    if (key !== 'Escape') return;
    const focusedDialog = target.closest('[role=dialog]');
    const isInOtherDialog = focusedDialog && !focusedDialog.contains(formRef.current);
    const hasOpenDropdown = target.dataset.mantineStopPropagation === 'true';
    if (!isInOtherDialog && !hasOpenDropdown) requestClose();
  }
  useWindowEvent('keydown', closeOnEscape, { capture: true });

  return (
    <>
      <Drawer
        opened
        size={width}
        title={title}
        onClose={requestClose}
        closeOnEscape={false}
        trapFocus={!isDiscardDialogOpen}
        classNames={classes}
      >
        <form
          ref={formRef}
          noValidate
          className={classes.form}
          onSubmit={form.handleSubmit((values) => onSubmit(values))}
        >
          <Stack className={classes.fields}>{children}</Stack>
          <Stack gap="sm" className={classes.footer}>
            <ErrorAlert error={mutation.error} />
            {hasErrors && (
              <Text role="alert" size="sm" c="var(--mapire-error)">
                {t('forms.invalidFields')}
              </Text>
            )}
            <Group gap="sm">
              {secondaryAction}
              <Button
                variant="default"
                size="md"
                ml="auto"
                disabled={mutation.isPending}
                onClick={requestClose}
              >
                {t('common.cancel')}
              </Button>
              <Button type="submit" size="md" loading={mutation.isPending} disabled={isUploading}>
                {submitLabel ?? t('forms.save')}
              </Button>
            </Group>
          </Stack>
        </form>
      </Drawer>
      {isDiscardDialogOpen && <DiscardDialog onDiscard={onClose} onClose={discardDialog.close} />}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
