import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineOrderListQuery, ORDER_LIST_FILTER_NAMES } from '../../api/orders';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { NextInstalmentCard } from '../../components/orders/NextInstalmentCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useUserId } from '../../context/UserContext';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { OrderCard } from './components/OrderCard';

const renderOrder = ({ item }) => <OrderCard order={item} />;

export function OrderListScreen({ navigation }) {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const [filterName, setFilterName] = useState('all');
  const ordersQuery = usePagedQuery(defineOrderListQuery(useUserId(), filterName));
  const filterOptions = ORDER_LIST_FILTER_NAMES.map((value) => ({
    value,
    label: t(`orders.filters.${value}`),
  }));

  const openMarketAction = {
    label: t('orders.openMarket'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Market' }),
  };
  const emptyState = (
    <EmptyState
      icon="cube-outline"
      title={t(`orders.empty.${filterName}.title`)}
      message={t(`orders.empty.${filterName}.message`)}
      action={isSuspended ? undefined : openMarketAction}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('orders.title')} />}>
      <ChipGroup
        isScrollable
        label={t('orders.filterLabel')}
        options={filterOptions}
        value={filterName}
        onChange={setFilterName}
      />
      <PagedList
        key={filterName}
        query={ordersQuery}
        renderItem={renderOrder}
        header={<NextInstalmentCard />}
        skeleton={<SkeletonCards count={4} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
