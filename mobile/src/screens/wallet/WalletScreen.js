import { getCaracasDate } from '@mapire/domain/time';
import { WALLET_TRANSACTION_TYPES } from '@mapire/domain/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineWalletTransactionsQuery } from '../../api/wallet';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { NextInstalmentCard } from '../../components/orders/NextInstalmentCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowGroup } from '../../components/Skeleton';
import { WalletCard } from '../../components/wallet/WalletCard';
import { SPACING } from '../../constants/theme';
import { useSaveState, useStoreValue } from '../../context/StoreContext';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { walletStore } from '../../stores/walletStore';
import { NoTransactions } from './components/NoTransactions';
import { TransactionRow } from './components/TransactionRow';

const FILTERS = ['all', ...WALLET_TRANSACTION_TYPES];

// A list without items would remount its header, and scroll the selected filter out of view.
const EMPTY_LIST_ITEM = { id: 'empty' };

function isSameDay(first, second) {
  return Boolean(second) && getCaracasDate(first.createdAt) === getCaracasDate(second.createdAt);
}

export function WalletScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const isHidden = useStoreValue(walletStore, (state) => state.isBalanceHidden);
  const saveWalletState = useSaveState(walletStore);
  const transactionsQuery = usePagedQuery(defineWalletTransactionsQuery(useUserId(), filter));
  const transactions = transactionsQuery.data;

  function renderItem({ item, index }) {
    if (item === EMPTY_LIST_ITEM)
      return transactions ? <NoTransactions filter={filter} /> : <View />;
    return (
      <TransactionRow
        transaction={item}
        isFirstOfDay={!isSameDay(item, transactions[index - 1])}
        isLastOfDay={!isSameDay(item, transactions[index + 1])}
        isAmountHidden={isHidden}
      />
    );
  }

  const visibilityButton = (
    <IconButton
      icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(isHidden ? 'wallet.showBalance' : 'wallet.hideBalance')}
      onPress={() => saveWalletState({ isBalanceHidden: !isHidden })}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <WalletCard isStatic />
      <NextInstalmentCard />
      <View style={styles.edgeToEdge}>
        <ChipGroup
          isScrollable
          label={t('wallet.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`wallet.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
    </View>
  );

  return (
    <Screen header={<ScreenHeader title={t('wallet.title')} actions={visibilityButton} />}>
      <PagedList
        query={transactionsQuery}
        items={transactions?.length ? transactions : [EMPTY_LIST_ITEM]}
        header={listHeader}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListHeaderComponentStyle={null}
        skeleton={<SkeletonRowGroup count={4} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
  edgeToEdge: { marginHorizontal: -SPACING.lg },
});
