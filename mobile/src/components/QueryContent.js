import { getRefusal, translateError } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/** A failed load with its cause and Retry. `isCompact` suits one section of a screen. */
export function LoadError({ error, onRetry, isCompact = false }) {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  const icon = getRefusal(error) ? 'alert-circle-outline' : 'cloud-offline-outline';
  const message = translateError(t, error);
  const action = { label: t('common.retry'), onPress: retry.run, isBusy: retry.isPending };

  if (isCompact) return <Banner tone="neutral" icon={icon} message={message} actions={[action]} />;
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={t('common.loadFailed')}
      message={message}
      action={action}
    />
  );
}

/** Renders `children(data)` once `query` has data, saved or fresh; until then `skeleton` or the error. */
export function QueryContent({ query, skeleton, isCompact, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <LoadError error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  return skeleton;
}
