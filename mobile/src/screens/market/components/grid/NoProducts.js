import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/EmptyState';

/** The grid's empty state. Its action widens the query: first the filter, then the search. */
export function NoProducts({ searchText, isFiltered, onClearFilter, onClearSearch }) {
  const { t } = useTranslation();

  if (searchText !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('market.empty.search.title', { searchText })}
        message={t('market.empty.search.message')}
        action={
          isFiltered
            ? { label: t('market.searchAll'), onPress: onClearFilter }
            : { label: t('market.showAll'), onPress: onClearSearch }
        }
      />
    );
  }

  const cause = isFiltered ? 'filter' : 'catalogue';
  return (
    <EmptyState
      icon="storefront-outline"
      title={t(`market.empty.${cause}.title`)}
      message={t(`market.empty.${cause}.message`)}
      action={isFiltered && { label: t('market.showAll'), onPress: onClearFilter }}
    />
  );
}
