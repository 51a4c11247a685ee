import { Group, Text, Title } from '@mantine/core';
import { getCategory, getProblem } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { defineReportQuery } from '../../../api/reports.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { IconTile } from '../../../components/NamedIcon.jsx';
import { SidePanel } from '../../../components/Page.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { ReportFacts } from './ReportFacts.jsx';
import { ReportPhotos } from './ReportPhotos.jsx';
import { ReportTimeline } from './ReportTimeline.jsx';
import { StatusChange } from './StatusChange.jsx';

function ReportContent({ report }) {
  const { icon, tone, label } = getProblem(report);
  return (
    <>
      <Group gap="sm" wrap="nowrap" pr="xl">
        <IconTile icon={icon} tone={tone} size={48} />
        <div>
          <Title order={2}>{label}</Title>
          <Text size="xs" c="dimmed">{`${report.number} · ${getCategory(report).label}`}</Text>
        </div>
      </Group>
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {report.description}
      </Text>
      <ReportPhotos photoUrls={report.photoUrls} />
      <ReportFacts report={report} />
      <ReportTimeline reportId={report.id} />
      <StatusChange report={report} />
    </>
  );
}

export function ReportPanel({ reportId, onClose }) {
  const { t } = useTranslation();
  const reportQuery = useLiveQuery(defineReportQuery(reportId));

  return (
    <SidePanel label={t('reports.detail.label')} onClose={onClose}>
      <QueryContent query={reportQuery}>
        {(report) =>
          report ? (
            <ReportContent report={report} />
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
