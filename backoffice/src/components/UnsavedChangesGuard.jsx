import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog.jsx';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/**
 * Asks before another page, a reload or closing the tab discards the user's changes. The router
 * takes one blocker at a time, so mount one guard per page.
 */
export function UnsavedChangesGuard({ hasUnsavedChanges }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      hasUnsavedChanges && currentLocation.pathname !== nextLocation.pathname,
  );

  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
