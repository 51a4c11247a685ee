import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from './ErrorAlert.jsx';

/** Asks before an action. Mount it to open it. `mutation` gives it its busy state and error. */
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
  return (
    <Modal
      opened
      centered
      withCloseButton={false}
      radius="lg"
      padding="lg"
      title={
        <Text span fz="h2" fw={700}>
          {title}
        </Text>
      }
      onClose={onClose}
    >
      <Stack>
        <Text size="sm">{message}</Text>
        {children}
        <ErrorAlert error={mutation?.error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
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
