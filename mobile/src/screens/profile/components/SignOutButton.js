import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useQueuedItems } from '../../../context/UserContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const signOut = useSignOut();
  const unsentCount = useQueuedItems(({ kind }) => kind !== 'reportDraftDeletion').length;

  return (
    <>
      <Button
        variant="plainDestructive"
        icon="log-out-outline"
        label={t('profile.signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.signOut.title')}
        message={
          unsentCount > 0
            ? t('profile.signOut.unsentMessage', { count: unsentCount })
            : t('profile.signOut.message')
        }
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
