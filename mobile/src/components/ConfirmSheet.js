import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { SheetModal, SheetPanel } from './Sheet';

/** Asks before a destructive action. It closes when `onConfirm` resolves, and shows its error. */
export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const action = useAction(onConfirm, { onSuccess: onClose });
  return (
    <SheetPanel onClose={onClose} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorBanner error={action.error} />
      <View style={styles.buttons}>
        <Button
          variant="destructive"
          label={confirmLabel}
          isBusy={action.isPending}
          onPress={action.run}
        />
        <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </SheetPanel>
  );
}

export function ConfirmSheet({ isOpen, onClose, ...panelProps }) {
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose}>
      <ConfirmPanel onClose={onClose} {...panelProps} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
