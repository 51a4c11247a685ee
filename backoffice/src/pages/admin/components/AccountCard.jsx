import { Badge, Group, Paper, Stack, Text } from '@mantine/core';
import { formatLongDate } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useAccountSummaries } from '../hooks/useAccountSummaries.js';
import { AccountActionButton } from './AccountActionButton.jsx';
import { AccountName } from './AccountName.jsx';

function LabelledText({ label, children }) {
  return (
    <Paper p="sm" radius="md" bg="var(--mapire-surfaceMuted)">
      <Text size="xs" c="dimmed" fw={600}>
        {label}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {children}
      </Text>
    </Paper>
  );
}

function SuspensionReview({ userId, suspension: { note, appeal } }) {
  const { t } = useTranslation();
  return (
    <>
      <LabelledText label={t('admin.suspensions.text')}>{note}</LabelledText>
      {appeal && <LabelledText label={t('admin.appeals.text')}>{appeal.text}</LabelledText>}
      {appeal?.reply && (
        <LabelledText label={t('admin.appeals.reply')}>{appeal.reply}</LabelledText>
      )}
      <AccountActionButton functionName="reactivateAccount" input={{ userId }} />
      {appeal?.status === 'open' && (
        <AccountActionButton functionName="rejectAppeal" input={{ userId }} isDestructive />
      )}
    </>
  );
}

function AccountStatus({ summary: { id: userId, suspension, createdAt } }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <Group gap="xs">
        <Badge color={suspension ? 'error' : 'success'}>
          {t(suspension ? 'admin.account.suspended' : 'admin.account.active')}
        </Badge>
        <Text size="xs" c="dimmed">
          {t('admin.account.createdAt', { date: formatLongDate(createdAt, now) })}
        </Text>
      </Group>
      {suspension ? (
        <SuspensionReview userId={userId} suspension={suspension} />
      ) : (
        <AccountActionButton functionName="suspendAccount" input={{ userId }} isDestructive />
      )}
    </>
  );
}

/** An account's name and status, with the actions that change the status. */
export function AccountCard({ userId }) {
  const summariesQuery = useAccountSummaries([userId]);
  return (
    <Paper withBorder>
      <QueryContent query={summariesQuery}>
        {(summaries) => (
          <Stack gap="sm" p="md">
            <Text fw={700}>
              <AccountName summariesQuery={summariesQuery} userId={userId} />
            </Text>
            {summaries[userId] && <AccountStatus summary={summaries[userId]} />}
          </Stack>
        )}
      </QueryContent>
    </Paper>
  );
}
