import { Alert, Anchor, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatDateTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { IoMegaphoneOutline } from 'react-icons/io5';
import { defineOutageNoticeQuery } from '../../../../api/outages.js';
import { ConfirmDialog } from '../../../../components/ConfirmDialog.jsx';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { useCallable } from '../../../../hooks/useCallable.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';

export function PublishedNotice({ outageId, now }) {
  const { t } = useTranslation();
  const { data: notice, error } = useLiveQuery(defineOutageNoticeQuery(outageId));
  const [isConfirming, confirmation] = useDisclosure();
  const removal = useCallable('removeOutageNotice', { onSuccess: confirmation.close });
  if (!notice) return <ErrorAlert error={error} />;

  return (
    <Alert
      role="note"
      color="info"
      title={t('outages.notice.current')}
      icon={<IoMegaphoneOutline size={20} />}
      p="sm"
    >
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {notice.text}
      </Text>
      <Group justify="space-between" mt="xs">
        <Text size="xs" c="dimmed">
          {formatDateTime(notice.publishedAt, now)}
        </Text>
        <Anchor component="button" size="xs" fw={600} onClick={confirmation.open}>
          {t('outages.notice.remove')}
        </Anchor>
      </Group>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('outages.notice.removeTitle')}
          message={t('outages.notice.removeMessage')}
          confirmLabel={t('outages.notice.remove')}
          mutation={removal}
          onConfirm={() => removal.mutate({ outageId })}
          onClose={confirmation.close}
        />
      )}
    </Alert>
  );
}
