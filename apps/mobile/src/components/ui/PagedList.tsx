import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './Banner';
import { QueryBanner, QueryFallback, type QueryState } from './QueryView';
import { Spinner } from './Spinner';
import { useRefreshControl } from './useRefreshControl';
import { flattenPages, type Page } from '../../services/query/pagination';
import { spacing } from '../../theme/theme';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'extraData' | 'onEndReached' | 'onScroll' | 'onViewableItemsChanged'
> & {
  ref?: Ref<FlashListRef<Item>>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  empty: ReactNode;
  /** Names the content in the offline banner. */
  subject?: string;
  /** Extra space below the last item, for a floating button. */
  bottomClearance?: number;
};

type QueryListProps<Item> = ListProps<Item> & {
  query: QueryState;
  items: readonly Item[];
  getKey: (item: Item) => string;
  footer?: ReactNode;
};

/** A virtualised list with pull to refresh and the loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  header,
  footer,
  skeleton,
  empty,
  subject,
  bottomClearance = 0,
  ...props
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg + bottomClearance;
  // FlashList ignores `flexGrow` on its content, so a centred message needs a height.
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const fallbackHeight = Math.max(0, listHeight - headerHeight - paddingBottom);
  const isLoaded = query.data !== undefined;

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <QueryBanner query={query} subject={subject} />
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View style={{ minHeight: fallbackHeight }}>
          {isLoaded ? empty : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<>{footer}</>}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      refreshControl={refreshControl}
      // The default keeps the old first item in view, which hides an item added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      {...props}
    />
  );
}

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The props that make a QueryList load the next page of `query` near its end. */
export function getNextPageProps<Item>(query: PagedQuery<Item>) {
  const loadNextPage = () => void query.fetchNextPage();
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const failureBanner = query.isFetchNextPageError && (
    <Banner
      tone="error"
      message="We couldn’t load more."
      action={{ label: 'Try again', onPress: loadNextPage }}
    />
  );

  return {
    // The footer reports a failed next page, so the banner at the top must not.
    query: query.isFetchNextPageError ? { ...query, error: null } : query,
    onEndReached: canLoadNextPage ? loadNextPage : undefined,
    footer: query.isFetchingNextPage ? (
      <Spinner label="Loading more" style={styles.spinner} />
    ) : (
      failureBanner
    ),
  };
}

type PagedListProps<Item> = ListProps<Item> & { query: PagedQuery<Item> };

/** A QueryList of an infinite query's items. */
export function PagedList<Item extends { id: string }>({ query, ...props }: PagedListProps<Item>) {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  return (
    <QueryList items={items} getKey={(item) => item.id} {...getNextPageProps(query)} {...props} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  item: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
