import { formatTimeAgo } from '@mapire/domain/formats';
import { getProblem } from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { defineReportListQuery } from '../../../api/reports';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { SkeletonRowGroup } from '../../../components/Skeleton';
import { useUserId } from '../../../context/UserContext';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

/** The content of a sheet that picks one of the user's most recent reports. */
export function ReportPicker({ onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const reportsQuery = usePagedQuery(defineReportListQuery(useUserId(), 'all'));

  function startReport() {
    onClose();
    navigation.navigate('NewReport');
  }

  function renderReport(report) {
    const { icon, tone, label } = getProblem(report);
    return (
      <ListRow
        key={report.id}
        icon={icon}
        tone={tone}
        title={label}
        subtitle={`${report.number} · ${formatTimeAgo(report.createdAt, now)}`}
        onPress={() => onSelect(report)}
      />
    );
  }

  if (reportsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="megaphone-outline"
        title={t('reports.empty.all.title')}
        message={t('help.report.noReports')}
        action={{ label: t('reports.newReport'), onPress: startReport }}
      />
    );
  }
  return (
    <QueryContent query={reportsQuery} skeleton={<SkeletonRowGroup count={2} />} isCompact>
      {(reports) => <RowGroup>{reports.map(renderReport)}</RowGroup>}
    </QueryContent>
  );
}
