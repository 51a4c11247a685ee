import { Badge, Group, Text, UnstyledButton } from '@mantine/core';
import { formatElapsedTime, formatInteger } from '@mapire/domain/formats';
import { formatShortReportArea, getProblem, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoFileTrayOutline } from 'react-icons/io5';
import { defineReportQueueQuery } from '../../../api/reports.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { IconTile } from '../../../components/NamedIcon.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';

// A button, so that the keyboard can open the row: its click bubbles to onRowClick.
function SubjectCell({ report }) {
  const { icon, tone, label } = getProblem(report);
  return (
    <Group component={UnstyledButton} gap="sm" wrap="nowrap">
      <IconTile icon={icon} tone={tone} />
      <div>
        <Text size="sm" fw={600}>
          {label}
        </Text>
        <Text size="xs" c="dimmed">
          {report.number}
        </Text>
      </div>
    </Group>
  );
}

function StatusCell({ report }) {
  const { t } = useTranslation();
  const { label, tone } = REPORT_STATUSES[report.status];
  return (
    <Group gap={6}>
      <Badge color={tone}>{label}</Badge>
      {report.isUrgent && <Badge color="error">{t('reports.marks.urgent')}</Badge>}
      {report.mode !== 'own' && (
        <Badge color="success">
          {t(`reports.marks.${report.mode}`, {
            affectedCount: formatInteger(report.affectedCount),
          })}
        </Badge>
      )}
    </Group>
  );
}

export function QueueTable({ filters, openReportId, onOpenReport }) {
  const { t } = useTranslation();
  const now = useNow();
  const queueQuery = usePagedQuery(defineReportQueueQuery(filters));

  const columns = [
    {
      accessor: 'number',
      title: t('reports.columns.report'),
      render: (report) => <SubjectCell report={report} />,
    },
    { accessor: 'parishId', title: t('reports.columns.area'), render: formatShortReportArea },
    {
      accessor: 'createdAt',
      title: t('reports.columns.age'),
      noWrap: true,
      render: ({ createdAt }) => formatElapsedTime(now - createdAt),
    },
    {
      accessor: 'status',
      title: t('reports.columns.status'),
      render: (report) => <StatusCell report={report} />,
    },
  ];

  return (
    <PagedTable
      query={queueQuery}
      columns={columns}
      highlightedId={openReportId}
      onRowClick={({ record }) => onOpenReport(record.id)}
      emptyState={
        <EmptyState
          icon={IoFileTrayOutline}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      }
    />
  );
}
