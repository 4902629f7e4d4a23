import { useEffect, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { useThemeColors } from '../styles/theme';
import { spacing } from '../styles/tokens';
import NextPageStatus from './NextPageStatus';
import QueryFallback from './QueryFallback';

function getItemId(item) {
  return item.id;
}

function ItemGap() {
  return <View style={styles.gap} />;
}

/**
 * Returns the list's onEndReached handler. FlatList reports the end once, so a request
 * that arrives during a refetch is kept until the refetch is over.
 */
function useNextPageRequest({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  isError,
  fetchNextPage,
}) {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      fetchNextPage();
    }
  }, [isRequested, isFetching, fetchNextPage]);

  return () => setIsRequested(hasNextPage && !isFetchingNextPage && !isError);
}

/**
 * A virtualised list with every state of a usePaginatedQuery result. `fallback`
 * is shown until the first page has loaded, and `footer` follows the last page.
 */
export default function PaginatedList({
  query,
  data = query.items,
  skeleton,
  fallback = <QueryFallback query={query} skeleton={skeleton} />,
  nextPageSkeleton,
  empty,
  header,
  footer,
  hasGaps = false,
  onRefresh = query.refetchFirstPage,
  contentContainerStyle,
  ...listProps
}) {
  const colors = useThemeColors();
  const requestNextPage = useNextPageRequest(query);
  // Not query.isRefetching: a background refetch must not show the spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listEnd = query.hasNextPage ? (
    <NextPageStatus query={query} skeleton={nextPageSkeleton} />
  ) : (
    footer
  );

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={data}
      keyExtractor={getItemId}
      ItemSeparatorComponent={hasGaps ? ItemGap : undefined}
      ListHeaderComponent={header || null}
      ListEmptyComponent={query.data === undefined ? fallback : empty}
      ListFooterComponent={(data.length > 0 && listEnd) || null}
      ListFooterComponentStyle={styles.footer}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={handleRefresh}
          colors={[colors.brandStroke]}
          tintColor={colors.brandStroke}
          progressBackgroundColor={colors.card}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  gap: { height: spacing.md },
  footer: { marginTop: spacing.md },
});
