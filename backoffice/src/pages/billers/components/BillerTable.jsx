import { Badge } from '@mantine/core';
import { BILLER_CATEGORIES } from '@mapire/domain/bills';
import { useTranslation } from 'react-i18next';
import { IoReceiptOutline } from 'react-icons/io5';
import { BILLERS_QUERY } from '../../../api/payments.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { IconTile } from '../../../components/NamedIcon.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { TitleCell } from '../../../components/TitleCell.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';

function renderName({ name, category }) {
  const { icon, tone, label } = BILLER_CATEGORIES[category];
  return <TitleCell leading={<IconTile icon={icon} tone={tone} />} title={name} subtitle={label} />;
}

export function BillerTable({ editedBillerId, onEdit }) {
  const { t } = useTranslation();
  const billersQuery = usePagedQuery(BILLERS_QUERY);

  const renderStatus = ({ active }) => (
    <Badge color={active ? 'success' : 'neutral'}>
      {t(active ? 'billers.visible' : 'billers.hidden')}
    </Badge>
  );
  const columns = [
    { accessor: 'name', title: t('billers.fields.name'), render: renderName },
    { accessor: 'id', title: t('billers.fields.billerId') },
    { accessor: 'contractLabel', title: t('billers.fields.contractLabel') },
    { accessor: 'active', title: t('billers.status'), render: renderStatus },
  ];

  return (
    <PagedTable
      query={billersQuery}
      columns={columns}
      highlightedId={editedBillerId}
      onRowClick={({ record }) => onEdit(record)}
      emptyState={
        <EmptyState
          icon={IoReceiptOutline}
          title={t('billers.emptyTitle')}
          message={t('billers.emptyMessage')}
        />
      }
    />
  );
}
