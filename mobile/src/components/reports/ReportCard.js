import { formatTimeAgo } from '@mapire/domain/formats';
import {
  countCompletedSteps,
  getProblem,
  REPORT_PROGRESS_STEPS,
  REPORT_STATUSES,
} from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedItems } from '../../context/UserContext';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconText } from '../IconText';
import { StepProgress } from '../StepProgress';

export const ReportCard = memo(function ReportCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const refusedItems = useQueuedItems(({ groupId, refusal }) => groupId === report.id && refusal);
  const { icon, tone, label } = getProblem(report);
  const status = REPORT_STATUSES[report.status];

  return (
    <Card
      aria-label={`${label}, ${report.number}, ${status.label}`}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      <CardHeader
        icon={icon}
        tone={tone}
        title={label}
        subtitle={`${report.number} · ${formatTimeAgo(report.createdAt, now)}`}
        badge={status}
      />
      <StepProgress
        stepCount={REPORT_PROGRESS_STEPS.length}
        completedCount={countCompletedSteps(report.status)}
        color={report.isOpen ? 'primary' : status.tone}
      />
      {report.followUpOf && (
        <IconText icon="repeat">
          {t('reports.links.followUpOf.title', { number: report.followUpOf.number })}
        </IconText>
      )}
      {report.lastNote && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {t('reports.quotedNote', { note: report.lastNote })}
        </AppText>
      )}
      {report.status === 'resolved' && report.isFixed === null && (
        <IconText icon="help-circle" color="primary" weight="semibold">
          {t('reports.resolution.reminder')}
        </IconText>
      )}
      {refusedItems.length > 0 && (
        <IconText icon="alert-circle" color="error">
          {t('reports.hasRefusedItems')}
        </IconText>
      )}
    </Card>
  );
});
