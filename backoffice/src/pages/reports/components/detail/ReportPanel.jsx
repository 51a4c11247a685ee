import { Stack, Text } from '@mantine/core';
import { getCategory, getProblem } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { defineReportQuery } from '../../../../api/reports.js';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { SidePanel } from '../../../../components/Page.jsx';
import { QueryContent } from '../../../../components/QueryContent.jsx';
import { useCallableQuery } from '../../../../hooks/useCallableQuery.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { ProblemHeader } from '../ProblemHeader.jsx';
import { ReporterFacts } from './ReporterFacts.jsx';
import { ReportFacts } from './ReportFacts.jsx';
import { ReportPhotos } from './ReportPhotos.jsx';
import { ReportTimeline } from './ReportTimeline.jsx';
import { ResolutionAlerts } from './ResolutionAlerts.jsx';
import { ResponseForm } from './ResponseForm.jsx';

function ReportDetails({ report, onOpenReport }) {
  const reporterQuery = useCallableQuery(
    'getReporter',
    { reportId: report.id },
    { staleTime: 'static' },
  );
  const subtitleParts = [report.number, getCategory(report).label, reporterQuery.data?.shortName];

  return (
    <>
      <ProblemHeader
        problem={getProblem(report)}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      />
      <ResolutionAlerts report={report} onOpenReport={onOpenReport} />
      {report.description && (
        <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
          {report.description}
        </Text>
      )}
      <ReportPhotos photoUrls={report.photoUrls} />
      <Stack gap={8}>
        <ReportFacts report={report} />
        <ReporterFacts reportId={report.id} query={reporterQuery} />
      </Stack>
      <ReportTimeline reportId={report.id} />
    </>
  );
}

export function ReportPanel({ reportId, onOpenReport, onBulkChange, onClose }) {
  const { t } = useTranslation();
  const reportQuery = useLiveQuery(defineReportQuery(reportId));

  return (
    <SidePanel label={t('reports.detail.label')} onClose={onClose}>
      <QueryContent query={reportQuery}>
        {(report) =>
          report ? (
            <>
              <ReportDetails report={report} onOpenReport={onOpenReport} />
              <ResponseForm report={report} onBulkChange={onBulkChange} />
            </>
          ) : (
            <EmptyState
              icon={IoSearchOutline}
              title={t('reports.detail.notFoundTitle')}
              message={t('reports.detail.notFoundMessage')}
            />
          )
        }
      </QueryContent>
    </SidePanel>
  );
}
