import { Button, Skeleton, Stack } from '@mantine/core';
import { translateError } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { EmptyState } from './EmptyState.jsx';

export function SkeletonRows({ count = 5 }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} p="md">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={44} />
      ))}
    </Stack>
  );
}

/** Renders `children(data)` once `query` has data; until then a skeleton or the error. */
export function QueryContent({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <SkeletonRows />;

  return (
    <EmptyState
      icon={IoCloudOfflineOutline}
      tone="warning"
      title={t('common.loadFailed')}
      message={translateError(t, query.error)}
    >
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
    </EmptyState>
  );
}
