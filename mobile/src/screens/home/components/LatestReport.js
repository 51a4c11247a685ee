import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { ReportCard } from '../../../components/reports/ReportCard';
import { UnsentReportCard } from '../../../components/reports/UnsentReportCard';
import { Section } from '../../../components/Section';
import { SkeletonCards } from '../../../components/Skeleton';
import { useUnsentReports } from '../../../hooks/useUnsentReports';

function NoReportsCard() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="megaphone"
        tone="orange"
        title={t('home.latestReport.emptyTitle')}
        subtitle={t('home.latestReport.emptyMessage')}
      />
    </RowGroup>
  );
}

export function LatestReport({ reportsQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unsentReport] = useUnsentReports(reportsQuery.data);
  const sentReport = reportsQuery.data?.[0];
  const isUnsentLatest = unsentReport && unsentReport.savedAt > (sentReport?.createdAt ?? 0);
  const viewAllAction = {
    label: t('home.latestReport.viewAll'),
    onPress: () => navigation.navigate('Reports'),
  };

  return (
    <Section
      title={t('home.latestReport.title')}
      action={(sentReport || unsentReport) && viewAllAction}
    >
      {isUnsentLatest ? (
        <UnsentReportCard report={unsentReport} />
      ) : (
        <QueryContent query={reportsQuery} skeleton={<SkeletonCards count={1} />} isCompact>
          {() => (sentReport ? <ReportCard report={sentReport} /> : <NoReportsCard />)}
        </QueryContent>
      )}
    </Section>
  );
}
