import { Button, Paper, SegmentedControl, SimpleGrid } from '@mantine/core';
import { STATISTICS_DAY_COUNTS } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoStatsChartOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { z } from 'zod';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryContent } from '../../components/QueryContent.jsx';
import { StatCard } from '../../components/StatCard.jsx';
import { useUrlState } from '../../hooks/useUrlState.js';
import { DashboardCharts } from './components/dashboard/DashboardCharts.jsx';
import { DashboardSkeleton } from './components/dashboard/DashboardSkeleton.jsx';
import { useReportStatistics } from './hooks/useReportStatistics.js';
import { buildCountValues, formatAverageDuration, formatShare } from './statisticFormats.js';

const urlSchema = z.object({
  dayCount: z.coerce.number().pipe(z.literal(STATISTICS_DAY_COUNTS)).catch(14),
});

function Statistics({ statistics }) {
  const { t } = useTranslation();
  const { reportCount, resolvedCount, fixedCount, notFixedCount } = statistics;
  const answerCount = fixedCount + notFixedCount;

  if (reportCount === 0) {
    return (
      <Paper withBorder>
        <EmptyState
          icon={IoStatsChartOutline}
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
        >
          <Button component={Link} to="/reports">
            {t('dashboard.openQueue')}
          </Button>
        </EmptyState>
      </Paper>
    );
  }

  return (
    <>
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
        <StatCard
          label={t('dashboard.received')}
          value={reportCount}
          caption={t('dashboard.resolvedCount', buildCountValues(resolvedCount))}
        />
        <StatCard
          label={t('dashboard.firstResponse')}
          value={formatAverageDuration(statistics.averageFirstResponseMs)}
          caption={t('dashboard.firstResponseCaption')}
        />
        <StatCard
          label={t('dashboard.resolution')}
          value={formatAverageDuration(statistics.averageResolutionMs)}
          caption={t('dashboard.resolutionCaption')}
        />
        <StatCard
          label={t('dashboard.confirmedFixed')}
          value={formatShare(fixedCount, answerCount)}
          caption={t('dashboard.answerCount', buildCountValues(answerCount))}
        />
      </SimpleGrid>
      <DashboardCharts statistics={statistics} />
    </>
  );
}

export default function DashboardPage() {
  const { t } = useTranslation();
  const [{ dayCount }, updateUrl] = useUrlState(urlSchema);
  const statisticsQuery = useReportStatistics(dayCount);

  return (
    <Page
      title={t('dashboard.title')}
      actions={
        <SegmentedControl
          aria-label={t('dashboard.period')}
          color="brand"
          radius="xl"
          withItemsBorders={false}
          data={STATISTICS_DAY_COUNTS.map((value) => ({
            value,
            label: t('dashboard.days', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={(value) => updateUrl({ dayCount: value })}
        />
      }
    >
      {statisticsQuery.isPending ? (
        <DashboardSkeleton />
      ) : (
        <QueryContent query={statisticsQuery}>
          {(statistics) => <Statistics statistics={statistics} />}
        </QueryContent>
      )}
    </Page>
  );
}
