import { Button, Center, Group } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { useLocation, useNavigate } from 'react-router';
import { EmptyState } from './EmptyState.jsx';

/** Replaces a page that threw while rendering, or whose code failed to download. */
export function CrashPage() {
  const { t } = useTranslation();
  const { online } = useNetwork();
  const navigate = useNavigate();
  // The router gives the first location of a tab the key "default".
  const canGoBack = useLocation().key !== 'default';

  return (
    <Center component="main" mih="100dvh">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Group gap="sm">
          {canGoBack && (
            <Button variant="default" onClick={() => navigate(-1)}>
              {t('crash.back')}
            </Button>
          )}
          <Button disabled={!online} onClick={() => location.reload()}>
            {t('common.retry')}
          </Button>
        </Group>
      </EmptyState>
    </Center>
  );
}
