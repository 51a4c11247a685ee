import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

const NEXT_PATHS_BY_FILTER = {
  all: '/new-report',
  reports: '/reports',
  orders: '/orders',
  payments: '/wallet',
  instalments: '/orders',
};

export function EmptyInbox({ filter }) {
  const { t } = useTranslation();
  const openPath = useLinkTo();
  return (
    <EmptyState
      icon="notifications-outline"
      title={t(`inbox.empty.${filter}.title`)}
      message={t(`inbox.empty.${filter}.message`)}
      action={{
        label: t(`inbox.empty.${filter}.action`),
        onPress: () => openPath(NEXT_PATHS_BY_FILTER[filter]),
      }}
    />
  );
}
