import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoLockClosedOutline } from 'react-icons/io5';
import { endAuthSession } from '../../api/accounts.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { useDependencies } from '../../hooks/useDependencies.js';
import { AuthLayout } from './AuthLayout.jsx';

/** `reason` is "noRole", whose text names `contact`, or a session status other than "active". */
export function NoAccessPage({ reason, contact }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  return (
    <AuthLayout>
      <EmptyState
        icon={IoLockClosedOutline}
        title={t(`auth.noAccess.${reason}.title`)}
        message={t(`auth.noAccess.${reason}.message`, { contact })}
      >
        <Button variant="outline" onClick={() => endAuthSession(backend)}>
          {t(reason === 'revoked' ? 'auth.signInAgain' : 'auth.changeContact')}
        </Button>
      </EmptyState>
    </AuthLayout>
  );
}
