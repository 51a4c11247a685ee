import { Badge, Group, Paper, Stack, Text } from '@mantine/core';
import { formatLongDate } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useAccountSummaries } from '../hooks/useAccountSummaries.js';
import { AccountActionButton } from './AccountActionButton.jsx';
import { AccountName } from './AccountName.jsx';

function AccountStatus({ summary: { id, isSuspended, suspensionNote, createdAt }, children }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <Group gap="xs">
        <Badge color={isSuspended ? 'error' : 'success'}>
          {t(isSuspended ? 'admin.account.suspended' : 'admin.account.active')}
        </Badge>
        <Text size="xs" c="dimmed">
          {t('admin.account.createdAt', { date: formatLongDate(createdAt, now) })}
        </Text>
      </Group>
      {isSuspended && (
        <Text size="sm">{t('admin.account.suspensionNote', { suspensionNote })}</Text>
      )}
      {children}
      <AccountActionButton
        functionName={isSuspended ? 'reactivateAccount' : 'suspendAccount'}
        input={{ userId: id }}
        isDestructive={!isSuspended}
      />
    </>
  );
}

/** An account's name and status, with its suspension button after the actions in `children`. */
export function AccountCard({ userId, children }) {
  const summariesQuery = useAccountSummaries([userId]);
  return (
    <Paper withBorder>
      <QueryContent query={summariesQuery}>
        {(summaries) => (
          <Stack gap="sm" p="md">
            <Text fw={700}>
              <AccountName summariesQuery={summariesQuery} userId={userId} />
            </Text>
            {summaries[userId] && (
              <AccountStatus summary={summaries[userId]}>{children}</AccountStatus>
            )}
          </Stack>
        )}
      </QueryContent>
    </Paper>
  );
}
