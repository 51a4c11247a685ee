import { Anchor, Grid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { getState } from '@mapire/domain/areas';
import { getCategory } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { ChartCard } from './ChartCard.jsx';
import { ConfirmationChart } from './ConfirmationChart.jsx';
import { DailyDurationChart, DailyReportChart } from './DailyCharts.jsx';
import { RankingChart } from './RankingChart.jsx';

const TOP_STATE_COUNT = 5;

const sortByCount = (groups) =>
  groups.toSorted((first, second) => second.reportCount - first.reportCount);

function StateCard({ states }) {
  const { t } = useTranslation();
  const [isExpanded, { toggle }] = useDisclosure();
  const rows = sortByCount(states)
    .filter(({ reportCount }) => reportCount > 0)
    .map(({ id, reportCount }) => ({ label: getState(id).name, tone: 'primary', reportCount }));

  return (
    <ChartCard
      title={t('dashboard.byState')}
      caption={t('dashboard.byStateCaption')}
      action={
        rows.length > TOP_STATE_COUNT && (
          <Anchor component="button" size="sm" fw={600} aria-expanded={isExpanded} onClick={toggle}>
            {t(isExpanded ? 'dashboard.showFewer' : 'dashboard.showAll')}
          </Anchor>
        )
      }
    >
      <RankingChart rows={isExpanded ? rows : rows.slice(0, TOP_STATE_COUNT)} />
    </ChartCard>
  );
}

/** `statistics` is the result of `getReportStatistics`. */
export function DashboardCharts({ statistics }) {
  const { t } = useTranslation();
  const categoryRows = sortByCount(statistics.categories).map(({ id, reportCount }) => {
    const { label, tone } = getCategory({ category: id });
    return { label, tone, reportCount };
  });

  return (
    <Grid gap="sm">
      <DailyReportChart days={statistics.days} />
      <ConfirmationChart statistics={statistics} />
      <ChartCard title={t('dashboard.byCategory')} caption={t('dashboard.received')}>
        <RankingChart rows={categoryRows} />
      </ChartCard>
      <StateCard states={statistics.states} />
      <DailyDurationChart days={statistics.days} />
    </Grid>
  );
}
