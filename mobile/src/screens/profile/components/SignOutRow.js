import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSignOut } from '../../../hooks/useSignOut';
import { SignOutSheet } from './SignOutSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('profile.signOut.action')}
        onPress={sheet.open}
      />
      <SignOutSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
