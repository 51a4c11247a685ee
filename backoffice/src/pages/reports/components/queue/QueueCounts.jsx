import { SimpleGrid } from '@mantine/core';
import { DAY_MS, getCaracasDate, getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import {
  defineFirstResponseAverage,
  defineReportQueueQuery,
  defineResolvedReportsQuery,
} from '../../../../api/reports.js';
import { StatCard } from '../../../../components/StatCard.jsx';
import { useAggregates } from '../../../../hooks/useAggregates.js';
import { useCount } from '../../../../hooks/useCount.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatAverageDuration } from '../../statisticFormats.js';

export function QueueCounts() {
  const { t } = useTranslation();
  const todayStartMs = getCaracasDayStart(getCaracasDate(useNow()));
  const weekStartMs = todayStartMs - 6 * DAY_MS;
  const submittedCount = useCount(defineReportQueueQuery({ status: 'submitted' }));
  const inProgressCount = useCount(defineReportQueueQuery({ status: 'in_progress' }));
  const resolvedTodayCount = useCount(defineResolvedReportsQuery(todayStartMs));
  const firstResponse = useAggregates(defineFirstResponseAverage(weekStartMs));

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
      <StatCard label={t('reports.counts.submitted')} value={submittedCount} />
      <StatCard label={t('reports.counts.inProgress')} value={inProgressCount} />
      <StatCard label={t('reports.counts.resolvedToday')} value={resolvedTodayCount} />
      <StatCard
        label={t('reports.counts.firstResponse')}
        value={firstResponse && formatAverageDuration(firstResponse.averageMs)}
      />
    </SimpleGrid>
  );
}
