import { Badge, VisuallyHidden } from '@mantine/core';
import { formatShortReportArea, getProblem, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { defineReportQueueQuery } from '../../../../api/reports.js';
import { PagedTable } from '../../../../components/PagedTable.jsx';
import { useNow } from '../../../../hooks/useNow.js';
import { usePagedQuery } from '../../../../hooks/usePagedQuery.js';
import { AgeBadge } from '../AgeBadge.jsx';
import { ProblemCell } from '../ProblemCell.jsx';
import { EmptyQueue } from './EmptyQueue.jsx';
import { ReportMarks } from './ReportMarks.jsx';

export function QueueTable({
  filters,
  openReportId,
  onOpenReport,
  selectedReports,
  onSelectionChange,
}) {
  const { t } = useTranslation();
  const now = useNow();
  const queueQuery = usePagedQuery(defineReportQueueQuery(filters));
  const hasOpenReports = queueQuery.data?.some(({ isOpen }) => isOpen);

  const columns = [
    {
      accessor: 'number',
      title: t('reports.columns.report'),
      render: (report) => <ProblemCell problem={getProblem(report)} subtitle={report.number} />,
    },
    { accessor: 'parishId', title: t('reports.columns.area'), render: formatShortReportArea },
    {
      accessor: 'createdAt',
      title: t('reports.columns.age'),
      noWrap: true,
      render: (report) => <AgeBadge report={report} now={now} />,
    },
    {
      accessor: 'status',
      title: t('reports.columns.status'),
      render: ({ status }) => (
        <Badge color={REPORT_STATUSES[status].tone}>{REPORT_STATUSES[status].label}</Badge>
      ),
    },
    {
      accessor: 'marks',
      title: <VisuallyHidden>{t('reports.columns.marks')}</VisuallyHidden>,
      render: (report) => <ReportMarks report={report} />,
    },
  ];

  return (
    <PagedTable
      query={queueQuery}
      columns={columns}
      horizontalSpacing={hasOpenReports ? 'xs' : 'md'}
      highlightedId={openReportId}
      onRowClick={({ record }) => onOpenReport(record.id)}
      selectedRecords={hasOpenReports ? selectedReports : undefined}
      onSelectedRecordsChange={onSelectionChange}
      isRecordSelectable={({ isOpen }) => isOpen}
      selectionTrigger="cell"
      selectionColor="brand.0"
      selectionCheckboxProps={{ radius: 'sm' }}
      allRecordsSelectionCheckboxProps={{ 'aria-label': t('reports.selection.selectPage') }}
      getRecordSelectionCheckboxProps={({ number }) => ({
        'aria-label': t('reports.selection.select', { number }),
      })}
      emptyState={<EmptyQueue filters={filters} />}
    />
  );
}
