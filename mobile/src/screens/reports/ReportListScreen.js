import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineReportListQuery } from '../../api/reports';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { HelpButton } from '../../components/HelpButton';
import { PagedList } from '../../components/PagedList';
import { ReportCard } from '../../components/reports/ReportCard';
import { UnsentReportCard } from '../../components/reports/UnsentReportCard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUnsentReports } from '../../hooks/useUnsentReports';

const FILTERS = ['all', 'open', 'closed', 'drafts'];

// Drafts exist only on the phone, so their list has nothing to load.
const NO_SERVER_REPORTS = { data: [] };

const getRowType = (report) => (report.stage ? 'unsent' : 'sent');

function renderReport({ item: report }) {
  return getRowType(report) === 'unsent' ? (
    <UnsentReportCard report={report} />
  ) : (
    <ReportCard report={report} />
  );
}

export function ReportListScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const serverFilter = filter === 'drafts' ? 'all' : filter;
  const reportsQuery = usePagedQuery(defineReportListQuery(useUserId(), serverFilter));
  const unsentReports = useUnsentReports(reportsQuery.data);

  const listQuery = filter === 'drafts' ? NO_SERVER_REPORTS : reportsQuery;
  const items = [...(serverFilter === 'all' ? unsentReports : []), ...(listQuery.data ?? [])];
  const hasQueuedReport = unsentReports.some(({ stage }) => stage === 'queued');

  return (
    <Screen
      header={<TabHeader title={t('reports.title')} actions={<HelpButton />} />}
      offlineMessage={hasQueuedReport ? t('reports.offlineMessage') : undefined}
    >
      <ChipGroup
        isScrollable
        label={t('reports.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`reports.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={listQuery}
        items={items}
        renderItem={renderReport}
        getItemType={getRowType}
        skeleton={<SkeletonCards count={4} />}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t(`reports.empty.${filter}.title`)}
            message={t(`reports.empty.${filter}.message`)}
          />
        }
      />
      <FloatingButton
        icon="add"
        label={t('reports.newReport')}
        onPress={() => navigation.navigate('NewReport')}
      />
    </Screen>
  );
}
