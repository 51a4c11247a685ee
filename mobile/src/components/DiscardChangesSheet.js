import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user leaves a screen whose form `hasChanges`. `sheetProps` replace the texts. */
export function DiscardChangesSheet({ hasChanges, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('profile.discardChanges.title')}
      message={t('profile.discardChanges.message')}
      confirmLabel={t('profile.discardChanges.confirm')}
      cancelLabel={t('profile.discardChanges.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      {...sheetProps}
    />
  );
}
