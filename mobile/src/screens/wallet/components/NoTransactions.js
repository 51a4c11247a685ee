import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

const MARKET_ACTION = { labelKey: 'wallet.goToMarket', path: '/market' };

const ACTIONS_BY_FILTER = {
  all: MARKET_ACTION,
  cashback: MARKET_ACTION,
  spend: MARKET_ACTION,
  topup: { labelKey: 'topups.title', path: '/topup' },
  bill: { labelKey: 'bills.title', path: '/bills' },
};

export function NoTransactions({ filter }) {
  const { t } = useTranslation();
  const openPath = useLinkTo();
  const action = ACTIONS_BY_FILTER[filter];
  return (
    <EmptyState
      icon="wallet-outline"
      title={t(`wallet.empty.${filter}.title`)}
      message={t(`wallet.empty.${filter}.message`)}
      action={action && { label: t(action.labelKey), onPress: () => openPath(action.path) }}
    />
  );
}
