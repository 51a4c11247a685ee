import { Group, Progress, Stack, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { EmptyChart } from './ChartCard.jsx';

/** One horizontal bar per `{ label, tone, reportCount }` of `rows`, which are largest first. */
export function RankingChart({ rows }) {
  const { t } = useTranslation();
  if (rows.length === 0) return <EmptyChart>{t('dashboard.noData')}</EmptyChart>;

  return (
    <Stack role="list" gap="sm">
      {rows.map(({ label, tone, reportCount }) => (
        <div key={label} role="listitem">
          <Group justify="space-between" wrap="nowrap" mb={4}>
            <Text size="sm">{label}</Text>
            <Text size="sm" fw={700}>
              {formatInteger(reportCount)}
            </Text>
          </Group>
          <Progress
            aria-hidden
            color={`var(--mapire-${tone})`}
            value={(100 * reportCount) / rows[0].reportCount}
          />
        </div>
      ))}
    </Stack>
  );
}
