import { SimpleGrid } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { OPEN_REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { defineReportQueueQuery } from '../../../api/reports.js';
import { StatCard } from '../../../components/StatCard.jsx';
import { useCount } from '../../../hooks/useCount.js';

function StatusCount({ status }) {
  const { t } = useTranslation();
  const count = useCount(defineReportQueueQuery({ status }));
  return (
    <StatCard
      label={t(`reports.counts.${status}`)}
      value={count === undefined ? undefined : formatInteger(count)}
    />
  );
}

export function QueueCounts() {
  return (
    <SimpleGrid cols={3} spacing="sm">
      {OPEN_REPORT_STATUSES.map((status) => (
        <StatusCount key={status} status={status} />
      ))}
    </SimpleGrid>
  );
}
