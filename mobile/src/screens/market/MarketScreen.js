import { MARKET_FILTERS } from '@mapire/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { CartButton } from './components/CartButton';
import { NoProducts } from './components/grid/NoProducts';
import { ProductGrid } from './components/grid/ProductGrid';

const SEARCH_DEBOUNCE_MS = 350;

const FILTER_OPTIONS = Object.entries(MARKET_FILTERS).map(([value, { label }]) => ({
  value,
  label,
}));

export function MarketScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);

  const actions = (
    <>
      <IconButton
        icon="cube-outline"
        label={t('market.orders')}
        onPress={() => navigation.navigate('Orders')}
      />
      <CartButton />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('market.title')} actions={actions} />}>
      <SearchField
        label={t('market.search')}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <ChipGroup
        isScrollable
        label={t('market.filterLabel')}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <ProductGrid
        filter={filter}
        searchText={searchText}
        emptyState={
          <NoProducts
            searchText={searchText}
            isFiltered={filter !== 'all'}
            onClearFilter={() => setFilter('all')}
            onClearSearch={() => setTypedText('')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
