import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import {
  findLastResults,
  getCurrentPage,
  type SearchEndpoint,
  type SearchResultsQuery,
} from './queries';
import { formatResultCount } from './resultCount';
import type { SearchPage, SearchRequest } from './searchParams';
import { Banner } from '../../components/ui/Banner';
import { PagedList, QueryList } from '../../components/ui/PagedList';
import { isQueryOffline } from '../../components/ui/QueryView';
import { Skeleton } from '../../components/ui/Skeleton';
import { Spinner } from '../../components/ui/Spinner';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { flattenPages } from '../../services/query/pagination';

type SearchResult = SearchPage['results'][number];

type ResultsListProps = {
  endpoint: SearchEndpoint;
  request: SearchRequest;
  query: SearchResultsQuery;
  renderItem: (listing: SearchResult) => ReactElement;
  sortButton: ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
  bottomClearance?: number;
};

/** A search's count and listings. When it cannot run offline, the last results take its place. */
export function ResultsList({
  endpoint,
  request,
  query,
  sortButton,
  ...listProps
}: ResultsListProps) {
  const queryClient = useQueryClient();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const currentPage = getCurrentPage(query);
  const requestKey = JSON.stringify(request);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [requestKey]);

  if (!currentPage && isQueryOffline(query)) {
    const lastResults = findLastResults(queryClient, endpoint);
    return (
      <QueryList
        query={{
          ...query,
          data: lastResults?.data,
          dataUpdatedAt: lastResults?.dataUpdatedAt ?? 0,
        }}
        items={flattenPages(lastResults?.data)}
        getKey={(listing) => listing.id}
        subject="your last results"
        {...listProps}
      />
    );
  }

  const shownPage = query.data?.pages[0];
  const correctedQuery = currentPage?.interpretation?.corrected_query;
  const isAwaitingFirstResults = query.isFetching && !currentPage && !shownPage?.count;

  return (
    <PagedList
      ref={listRef}
      query={query}
      header={
        <>
          {correctedQuery && (
            <Banner icon="search-outline" message={`Showing results for “${correctedQuery}”`} />
          )}
          {isAwaitingFirstResults && <Skeleton width={96} height={22} />}
          {shownPage && shownPage.count > 0 && (
            <Row justify="space-between">
              <Row>
                <Text variant="bodyStrong" role="heading" accessibilityLiveRegion="polite">
                  {formatResultCount(shownPage)} for sale
                </Text>
                {!currentPage && <Spinner label="Updating" />}
              </Row>
              {sortButton}
            </Row>
          )}
        </>
      }
      {...listProps}
      empty={isAwaitingFirstResults ? listProps.skeleton : listProps.empty}
    />
  );
}
