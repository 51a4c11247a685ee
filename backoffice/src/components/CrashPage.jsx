import { Button, Center } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { EmptyState } from './EmptyState.jsx';

/** Replaces a page that threw while rendering, or whose code failed to download. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <Center component="main" mih="100dvh">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button onClick={() => location.reload()}>{t('common.retry')}</Button>
      </EmptyState>
    </Center>
  );
}
