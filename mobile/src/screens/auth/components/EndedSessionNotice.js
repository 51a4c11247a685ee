import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStoreValue } from '../../../context/StoreContext';
import { sessionStore } from '../../../stores/sessionStore';

const APPEARANCES_BY_REASON = {
  revoked: { icon: 'shield-checkmark-outline', tone: 'primary' },
  deleted: { icon: 'checkmark-circle-outline', tone: 'success' },
};

/** Says why the last session ended, unless it was an ordinary sign-out. */
export function EndedSessionNotice() {
  const { t } = useTranslation();
  const endReason = useStoreValue(sessionStore, (session) => session.endReason);
  const appearance = APPEARANCES_BY_REASON[endReason];
  if (!appearance) return null;

  return (
    <Banner
      {...appearance}
      title={t(`auth.endedSession.${endReason}.title`)}
      message={t(`auth.endedSession.${endReason}.message`)}
    />
  );
}
