import { Text, Title } from '@mantine/core';
import { formatNationalId } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SidePanel } from '../../../components/Page.jsx';
import { AccountActionButton } from './AccountActionButton.jsx';
import { AccountCard } from './AccountCard.jsx';

function FoundAccount({ userId, nationalId, onClose }) {
  const { t } = useTranslation();
  if (!nationalId) {
    return (
      <>
        <Title order={2}>{t('admin.account.label')}</Title>
        <AccountCard userId={userId} />
      </>
    );
  }
  return (
    <>
      <Title order={2} pr="xl">
        {t('admin.accounts.holderOf', { nationalId: formatNationalId(nationalId) })}
      </Title>
      <AccountCard userId={userId} />
      <Text size="sm" c="dimmed">
        {t('admin.accounts.releaseAdvice')}
      </Text>
      <AccountActionButton
        variant="filled"
        functionName="releaseNationalId"
        input={{ userId, nationalId }}
        onDone={onClose}
      />
    </>
  );
}

/** `userId` is null after a search without a match. `nationalId` is the cédula searched for. */
export function AccountPanel({ userId, nationalId, onClose }) {
  const { t } = useTranslation();
  return (
    <SidePanel label={t('admin.account.label')} onClose={onClose}>
      {userId ? (
        <FoundAccount userId={userId} nationalId={nationalId} onClose={onClose} />
      ) : (
        <EmptyState
          icon={IoSearchOutline}
          title={t('admin.accounts.notFoundTitle')}
          message={t('admin.accounts.notFoundMessage')}
        />
      )}
    </SidePanel>
  );
}
