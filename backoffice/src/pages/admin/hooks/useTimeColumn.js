import { formatDateTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow.js';

/** Returns the table column that shows the time in `accessor`. */
export function useTimeColumn(accessor = 'createdAt') {
  const { t } = useTranslation();
  const now = useNow();
  return {
    accessor,
    title: t('admin.date'),
    noWrap: true,
    width: 170,
    render: (record) => formatDateTime(record[accessor], now),
  };
}
