import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useQueuedItems } from '../../../context/UserContext';

// The other kinds are housekeeping, which the user would not recognise as unsent.
const COMPOSED_WRITE_KINDS = ['report', 'reportPhoto', 'reportComment', 'chatMessage', 'feedback'];

/** A report that is still queued counts as one item with its photos. */
function countUnsentItems(items) {
  return items.filter(({ dependsOn }) => !items.some(({ id }) => id === dependsOn)).length;
}

function UnsentItemsWarning() {
  const { t } = useTranslation();
  const count = countUnsentItems(useQueuedItems(({ kind }) => COMPOSED_WRITE_KINDS.includes(kind)));
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('profile.signOut.unsentTitle', { count })}
      message={t('profile.signOut.unsentMessage', { count })}
    />
  );
}

/** A ConfirmSheet that also warns about unsent items. */
export function SignOutSheet({ children, ...sheetProps }) {
  return (
    <ConfirmSheet {...sheetProps}>
      {children}
      <UnsentItemsWarning />
    </ConfirmSheet>
  );
}
