import { SimpleGrid } from '@mantine/core';
import { getCaracasDate, getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { defineReportQueueQuery, defineResolvedReportsQuery } from '../../../../api/reports.js';
import { CountCard } from '../../../../components/CountCard.jsx';
import { StatCard } from '../../../../components/StatCard.jsx';
import { useNow } from '../../../../hooks/useNow.js';
import { useReportStatistics } from '../../hooks/useReportStatistics.js';
import { formatAverageDuration } from '../../statisticFormats.js';

const FIRST_RESPONSE_DAY_COUNT = 7;

function FirstResponseCard() {
  const { t } = useTranslation();
  const { data: statistics, isError } = useReportStatistics(FIRST_RESPONSE_DAY_COUNT);
  const average = statistics && formatAverageDuration(statistics.averageFirstResponseMs);
  return <StatCard label={t('reports.counts.firstResponse')} value={isError ? null : average} />;
}

export function QueueCounts() {
  const { t } = useTranslation();
  const todayStartMs = getCaracasDayStart(getCaracasDate(useNow()));

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
      <CountCard
        label={t('reports.counts.submitted')}
        definition={defineReportQueueQuery({ status: 'submitted' })}
      />
      <CountCard
        label={t('reports.counts.inProgress')}
        definition={defineReportQueueQuery({ status: 'in_progress' })}
      />
      <CountCard
        label={t('reports.counts.resolvedToday')}
        definition={defineResolvedReportsQuery(todayStartMs)}
      />
      <FirstResponseCard />
    </SimpleGrid>
  );
}
