import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { NoResultsState } from './EmptyState';
import { Notice } from './Notice';
import { QueryFallback, type QueryState } from './QueryView';
import { useContentStyle } from './screenContext';
import { CardListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** A plain or an infinite TanStack Query result. */
export interface PagedQuery extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery;
  /** The loaded pages, flattened. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** Shown when the query has loaded and there are no items. */
  empty: ReactNode;
  /** When not blank, an empty list shows NoResultsState instead of `empty`. */
  searchText?: string;
  skeleton?: ReactNode;
  /** Content that scrolls with the items, in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Space between items. Pass 0 for TimelineItem rows. */
  gap?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with pull-to-refresh, paging, and loading, error, offline and empty states. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  getKey,
  empty,
  searchText = '',
  skeleton = <CardListSkeleton />,
  header,
  footer,
  gap = spacing.md,
  ref,
}: PagedListProps<Item>): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query);
  const loadedEmptyState = searchText.trim() ? <NoResultsState searchText={searchText} /> : empty;

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle') {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={index > 0 && { paddingTop: gap }}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.empty}>
          {query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : loadedEmptyState}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator accessible accessibilityLabel="Loading more" color={colors.primary} />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Notice tone="danger" message={query.error?.message} action={{ label: 'Retry', onPress: loadNextPage }} />
          )}
          {footer}
        </View>
      }
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Android's default detaches clipped views, which breaks the text selection, text fields and sheets inside them.
      removeClippedSubviews={false}
    />
  );
}

const styles = StyleSheet.create({
  // A container gap would also separate the list's virtualization spacers and skew its offsets.
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
