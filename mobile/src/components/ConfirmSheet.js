import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';

function Confirmation({ message, confirmLabel, cancelLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  const action = useAction(onConfirm, { onSuccess: onClose });
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorBanner error={action.error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={action.isPending}
        onPress={action.run}
      />
      <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** Asks before a destructive action. It closes when `onConfirm` resolves, and shows its error. */
export function ConfirmSheet({ isOpen, onClose, title, ...confirmationProps }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Confirmation {...confirmationProps} onClose={onClose} />
    </Sheet>
  );
}
