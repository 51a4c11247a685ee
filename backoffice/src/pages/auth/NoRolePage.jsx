import { Button } from '@mantine/core';
import { formatContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { IoLockClosedOutline } from 'react-icons/io5';
import { endAuthSession } from '../../api/accounts.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { useDependencies } from '../../hooks/useDependencies.js';
import { AuthLayout } from './AuthLayout.jsx';

export function NoRolePage({ account }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  return (
    <AuthLayout>
      <EmptyState
        icon={IoLockClosedOutline}
        title={t('auth.noRoleTitle')}
        message={t('auth.noRoleMessage', {
          contact: formatContact(account.email ?? account.phone),
        })}
      >
        <Button variant="outline" onClick={() => endAuthSession(backend)}>
          {t('auth.changeContact')}
        </Button>
      </EmptyState>
    </AuthLayout>
  );
}
