import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { Page } from '../../services/query/pagination';
import type { QueryMeta } from '../../services/query/queryClient';

/** Fixed by the API. A cached page's length can differ, because local writes add and remove items. */
export const PAGE_SIZE = 20;

/** `isStale` marks a page that the last refetch skipped. */
type CachedPage<Item> = Page<Item> & { isStale?: boolean };
type CachedPages<Item> = InfiniteData<CachedPage<Item>, number>;

type ViewabilityChange = { viewableItems: { index: number | null }[] };

type LongListOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (pageNumber: number, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  subscribed: boolean;
  meta: QueryMeta;
};

/** A stale page can still hold the old version of an item that has moved to a refetched page. */
function dropMovedItems<Item extends { id: string }>(data: CachedPages<Item>): CachedPages<Item> {
  const freshItems = data.pages.flatMap((page) => (page.isStale ? [] : page.results));
  const freshIds = new Set(freshItems.map(({ id }) => id));
  const pages = data.pages.map((page) =>
    page.isStale ? { ...page, results: page.results.filter(({ id }) => !freshIds.has(id)) } : page,
  );
  return { ...data, pages };
}

/** A stale page's `next` can point past the end, so the first page's `count` limits it. */
function getNextPageNumber(lastPage: Page<unknown>, pages: Page<unknown>[], pageNumber: number) {
  const itemCount = pages[0]?.count ?? 0;
  return lastPage.next && pageNumber * PAGE_SIZE < itemCount ? pageNumber + 1 : undefined;
}

/** Replaces one page of the list. As a query it retries, waits offline, and aborts on a new page. */
function useStalePageFetch<Item>(pageNumber: number | undefined, options: LongListOptions<Item>) {
  const { queryKey: listKey, fetchPage, subscribed } = options;
  useQuery({
    queryKey: ['stalePage', listKey, pageNumber],
    queryFn:
      pageNumber === undefined
        ? skipToken
        : async ({ client, signal }) => {
            const page = await fetchPage(pageNumber, signal);
            client.setQueryData<CachedPages<Item>>(
              listKey,
              (data) =>
                data && {
                  ...data,
                  pages: data.pages.map((other, index) =>
                    index === pageNumber - 1 ? page : other,
                  ),
                },
              { updatedAt: client.getQueryState(listKey)?.dataUpdatedAt },
            );
            return null;
          },
    staleTime: 0,
    subscribed,
  });
}

/**
 * An infinite query for a list of thousands. A plain one refetches every loaded page in sequence;
 * this refetches the first page and those in the viewport, and the others when they scroll into it.
 * Pass `onViewableItemsChanged` to the list.
 */
export function useLongListQuery<Item extends { id: string }>({
  fetchPage,
  ...options
}: LongListOptions<Item>) {
  const [topPageNumber, setTopPageNumber] = useState(1);
  const isInViewport = (pageNumber: number) =>
    pageNumber === topPageNumber || pageNumber === topPageNumber + 1;

  const query = useInfiniteQuery({
    ...options,
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
    async queryFn({ client, queryKey, pageParam, signal }): Promise<CachedPage<Item>> {
      const cachedPage = client.getQueryData<CachedPages<Item>>(queryKey)?.pages[pageParam - 1];
      const canSkip = cachedPage && pageParam > 1 && !isInViewport(pageParam);
      return canSkip ? { ...cachedPage, isStale: true } : fetchPage(pageParam, signal);
    },
    select: dropMovedItems<Item>,
    placeholderData: keepPreviousData,
  });

  const isSettled = query.fetchStatus === 'idle' && !query.isPlaceholderData;
  const stalePageNumber = [topPageNumber, topPageNumber + 1].find(
    (pageNumber) => isSettled && query.data?.pages[pageNumber - 1]?.isStale,
  );
  useStalePageFetch(stalePageNumber, { fetchPage, ...options });

  function onViewableItemsChanged({ viewableItems }: ViewabilityChange) {
    // The list reports no items during a fast scroll.
    const topIndex = viewableItems[0]?.index ?? null;
    if (topIndex !== null) setTopPageNumber(Math.floor(topIndex / PAGE_SIZE) + 1);
  }

  return { query, onViewableItemsChanged };
}
