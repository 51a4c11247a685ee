import { Button, Image, Paper, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatDateTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow.js';

// The file can be offensive, so it loads only when the admin asks for it.
function ReportedMedia({ kind, mediaUrl }) {
  const { t } = useTranslation();
  const [isShown, { open: showMedia }] = useDisclosure();

  if (!isShown) {
    return (
      <Button variant="default" onClick={showMedia}>
        {t(`admin.abuse.showMedia.${kind}`)}
      </Button>
    );
  }
  if (kind === 'image') return <Image src={mediaUrl} alt={t('admin.abuse.photo')} radius="md" />;
  if (kind === 'video') return <video src={mediaUrl} controls width="100%" />;
  return <audio src={mediaUrl} controls />;
}

export function ReportedMessage({ message: { kind, body, mediaUrl, sentAt } }) {
  const now = useNow();
  return (
    <Paper p="md" bg="var(--mapire-surfaceMuted)">
      <Stack gap="xs">
        {mediaUrl && <ReportedMedia kind={kind} mediaUrl={mediaUrl} />}
        {body && (
          <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
            {body}
          </Text>
        )}
        <Text size="xs" c="dimmed" ta="right">
          {formatDateTime(sentAt, now)}
        </Text>
      </Stack>
    </Paper>
  );
}
