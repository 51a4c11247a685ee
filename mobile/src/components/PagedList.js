import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { LoadError, QueryContent } from './QueryContent';
import { ScrollContent } from './Screen';

function RowGap() {
  return <View style={styles.rowGap} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  return (
    query.nextPageError && (
      <LoadError error={query.nextPageError} onRetry={query.fetchNextPage} isCompact />
    )
  );
}

/**
 * A FlashList over `usePagedQuery`, with its loading, error, empty and next-page states and pull
 * to refresh. `items` replaces `query.data` as the rows. Other props go to the FlashList.
 */
export function PagedList({
  query,
  items = query.data,
  header,
  skeleton,
  emptyState,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);

  if (!items?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={items}
      // FlashList does not call renderItem again for an item that only changed its index.
      extraData={items}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <QueryContent query={query} skeleton={skeleton} isCompact>
          {() => <NextPageStatus query={query} />}
        </QueryContent>
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
      // By default FlashList would keep a newly inserted first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { paddingBottom: SPACING.md },
  // Leaves room under the last row for a floating button.
  footer: { paddingTop: SPACING.md, paddingBottom: SIZES.control + SPACING.xl },
  rowGap: { height: SPACING.md },
});
