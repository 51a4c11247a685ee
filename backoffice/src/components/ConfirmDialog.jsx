import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from './ErrorAlert.jsx';

/**
 * Asks before an action. Mount it to open it. `mutation` gives it its busy state and error. With
 * fields as `children`, only its buttons close it, so that a stray click discards no text.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  // A sent request cannot be cancelled, and its error must not reappear the next time.
  function cancelAction() {
    if (mutation?.isPending) return;
    mutation?.reset();
    onClose();
  }

  return (
    <Modal
      opened
      withCloseButton={false}
      closeOnClickOutside={!children}
      closeOnEscape={!children}
      title={title}
      onClose={cancelAction}
    >
      <Stack>
        <Text size="sm">{message}</Text>
        {children}
        <ErrorAlert error={mutation?.error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" disabled={mutation?.isPending} onClick={cancelAction}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            color={isDestructive ? 'error' : undefined}
            loading={mutation?.isPending}
            onClick={() => onConfirm()}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
