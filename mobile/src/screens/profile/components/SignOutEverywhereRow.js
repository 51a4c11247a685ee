import { useTranslation } from 'react-i18next';
import { signOutEverywhere } from '../../../api/accounts';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSaveState } from '../../../context/StoreContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { endSession, sessionStore } from '../../../stores/sessionStore';
import { SignOutSheet } from './SignOutSheet';

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  const sheet = useDisclosure();

  async function revokeSessions() {
    await signOutEverywhere(backend);
    await saveSession((session) => endSession(session, 'revoked'));
  }

  return (
    <>
      <ListRow
        icon="phone-portrait"
        tone="neutral"
        title={t('profile.signOutEverywhere.action')}
        subtitle={t('profile.signOutEverywhere.rowHint')}
        onPress={sheet.open}
      />
      <SignOutSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.signOutEverywhere.title')}
        message={t('profile.signOutEverywhere.message')}
        confirmLabel={t('profile.signOutEverywhere.confirm')}
        onConfirm={revokeSessions}
      >
        <Banner icon="key-outline" message={t('profile.signOutEverywhere.theftAdvice')} />
      </SignOutSheet>
    </>
  );
}
