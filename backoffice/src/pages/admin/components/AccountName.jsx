import { Skeleton } from '@mantine/core';
import { formatContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';

/** Names the account `userId` from `summariesQuery`, a result of `useAccountSummaries`. */
export function AccountName({ summariesQuery, userId }) {
  const { t } = useTranslation();
  const summary = summariesQuery.data?.[userId];

  if (summary === null) return t('admin.account.deleted');
  // A name is self-declared, so staff are named by their verified contact.
  if (summary?.staffContact) return formatContact(summary.staffContact);
  if (summary) return summary.fullName ?? t('admin.account.withoutProfile');
  if (summariesQuery.error) return t('admin.account.nameUnavailable');
  return <Skeleton component="span" display="inline-block" height={14} width={120} />;
}
