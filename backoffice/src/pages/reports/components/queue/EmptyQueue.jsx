import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone, IoFileTrayOutline, IoSearchOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState } from '../../../../components/EmptyState.jsx';

/** Says why the queue shows nothing: no open report, an unknown number, or the filters. */
export function EmptyQueue({ filters: { status, ...otherFilters } }) {
  const { t } = useTranslation();
  const { number } = otherFilters;
  const isFiltered = status !== 'open' || Object.values(otherFilters).some(Boolean);

  if (!isFiltered) {
    return (
      <EmptyState
        icon={IoCheckmarkDone}
        tone="success"
        title={t('reports.empty.noneOpenTitle')}
        message={t('reports.empty.noneOpenMessage')}
      />
    );
  }

  return (
    <EmptyState
      icon={number ? IoSearchOutline : IoFileTrayOutline}
      title={t(number ? 'reports.empty.numberTitle' : 'reports.empty.filtersTitle', { number })}
      message={t(number ? 'reports.empty.numberMessage' : 'reports.empty.filtersMessage')}
    >
      <Button component={Link} to="/reports">
        {t('reports.empty.showOpen')}
      </Button>
    </EmptyState>
  );
}
