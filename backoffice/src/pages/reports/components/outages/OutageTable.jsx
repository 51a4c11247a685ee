import { Badge, Button, Text } from '@mantine/core';
import { getState } from '@mapire/domain/areas';
import { formatInteger } from '@mapire/domain/formats';
import { formatShortReportArea, getProblem, getSubcategory } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoLayersOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { defineOutageListQuery, defineOutageNoticeQuery } from '../../../../api/outages.js';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { PagedTable } from '../../../../components/PagedTable.jsx';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { useNow } from '../../../../hooks/useNow.js';
import { usePagedQuery } from '../../../../hooks/usePagedQuery.js';
import { AgeBadge } from '../AgeBadge.jsx';
import { ProblemCell } from '../ProblemCell.jsx';

function AreaCell({ outage }) {
  return (
    <>
      {formatShortReportArea(outage)}
      <Text size="xs" c="dimmed">
        {getState(outage.stateId).name}
      </Text>
    </>
  );
}

function NoticeCell({ outageId }) {
  const { t } = useTranslation();
  const notice = useLiveQuery(defineOutageNoticeQuery(outageId)).data;
  if (notice === undefined) return null;
  return (
    <Badge color={notice ? 'success' : 'neutral'}>
      {t(notice ? 'outages.hasNotice' : 'outages.hasNoNotice')}
    </Badge>
  );
}

export function OutageTable({ filters, openOutageId, onOpenOutage }) {
  const { t } = useTranslation();
  const now = useNow();
  const outagesQuery = usePagedQuery(defineOutageListQuery(filters));

  const columns = [
    {
      accessor: 'problemType',
      render: (outage) => (
        <ProblemCell problem={getProblem(outage)} subtitle={getSubcategory(outage).label} />
      ),
    },
    { accessor: 'parishId', render: (outage) => <AreaCell outage={outage} /> },
    {
      accessor: 'peopleCount',
      textAlign: 'right',
      render: ({ peopleCount }) => <b>{formatInteger(peopleCount)}</b>,
    },
    {
      accessor: 'reportCount',
      textAlign: 'right',
      render: ({ reportCount }) => formatInteger(reportCount),
    },
    {
      accessor: 'startedAt',
      textAlign: 'right',
      noWrap: true,
      render: ({ startedAt }) => (
        <AgeBadge report={{ isOpen: true, createdAt: startedAt }} now={now} />
      ),
    },
    { accessor: 'notice', width: 100, render: ({ id }) => <NoticeCell outageId={id} /> },
  ].map((column) => ({ ...column, title: t(`outages.columns.${column.accessor}`) }));

  return (
    <PagedTable
      query={outagesQuery}
      columns={columns}
      horizontalSpacing="xs"
      highlightedId={openOutageId}
      onRowClick={({ record }) => onOpenOutage(record.id)}
      emptyState={
        <EmptyState
          icon={IoLayersOutline}
          title={t('outages.emptyTitle')}
          message={t('outages.emptyMessage')}
        >
          {Object.values(filters).some(Boolean) && (
            <Button component={Link} to="/outages">
              {t('outages.showAll')}
            </Button>
          )}
        </EmptyState>
      }
    />
  );
}
