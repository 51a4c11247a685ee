import {
  buildReportLink,
  canWithdrawReport,
  formatShortReportArea,
  getCategory,
  getCommentRefusalReason,
  getProblem,
  REPORT_STATUSES,
} from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../components/CardHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconText } from '../../components/IconText';
import { PushPrompt } from '../../components/PushPrompt';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SIZES } from '../../constants/theme';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { CommentBar } from './components/detail/CommentBar';
import { LinkedReportRow } from './components/detail/LinkedReportRow';
import { ReportAgainRow } from './components/detail/ReportAgainRow';
import { ReportSkeleton } from './components/detail/ReportSkeleton';
import { ReportSummary } from './components/detail/ReportSummary';
import { ReportTimeline } from './components/detail/ReportTimeline';
import { Resolution } from './components/detail/Resolution';
import { ShareReportButton } from './components/detail/ShareReportButton';
import { WithdrawButton } from './components/detail/WithdrawButton';
import { OutageSummary } from './components/OutageSummary';
import { useReportDetail } from './hooks/useReportDetail';
import { useTimelineScroll } from './hooks/useTimelineScroll';

function ReportContent({ report, eventsQuery, onTimelineLayout }) {
  const { t } = useTranslation();
  const { icon, tone, label } = getProblem(report);

  return (
    <>
      <CardHeader
        icon={icon}
        tone={tone}
        iconSize={SIZES.control}
        title={label}
        titleVariant="title"
        subtitle={`${getCategory(report).label} · ${formatShortReportArea(report)}`}
        badge={REPORT_STATUSES[report.status]}
      />
      {report.followUpOf && <LinkedReportRow report={report} linkField="followUpOf" />}
      {report.isOpen && <OutageSummary report={report} />}
      {report.status === 'resolved' && <Resolution report={report} />}
      <ReportTimeline report={report} eventsQuery={eventsQuery} onLayout={onTimelineLayout} />
      {report.status === 'submitted' && <PushPrompt message={t('reports.pushPrompt')} />}
      {report.status === 'rejected' && <ReportAgainRow report={report} />}
      <ReportSummary report={report} />
      {getCommentRefusalReason(report) === 'report_awaiting_note' && (
        <IconText icon="chatbubble-outline">{t('errors.report_awaiting_note')}</IconText>
      )}
      {canWithdrawReport(report) && <WithdrawButton reportId={report.id} />}
    </>
  );
}

export function ReportDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { reportQuery, eventsQuery, refreshDetail } = useReportDetail(reportId);
  const report = reportQuery.data;
  const { scrollRef, measureTimeline, scrollToTimelineEnd } = useTimelineScroll();
  const canComment = report && !getCommentRefusalReason(report);
  useMarkReadWhileFocused(buildReportLink(reportId));

  const notFoundState = (
    <EmptyState
      icon="search-outline"
      title={t('reports.detail.notFoundTitle')}
      message={t('reports.detail.notFoundMessage')}
      action={{
        label: t('reports.confirmation.viewReports'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Reports' }),
      }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={report?.number ?? t('reports.detail.fallbackTitle')}
          actions={report && <ShareReportButton report={report} />}
        />
      }
      footer={canComment && <CommentBar report={report} onSent={scrollToTimelineEnd} />}
    >
      <ScrollContent ref={scrollRef} onRefresh={refreshDetail}>
        <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
          {() =>
            report ? (
              <ReportContent
                report={report}
                eventsQuery={eventsQuery}
                onTimelineLayout={measureTimeline}
              />
            ) : (
              notFoundState
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
