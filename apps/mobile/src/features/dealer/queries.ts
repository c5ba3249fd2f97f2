import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { pageNumberOptions } from '../../services/query/pagination';

export function useDealerPage(dealerId: string) {
  return useQuery({
    queryKey: ['dealer', dealerId],
    queryFn: ({ signal }) =>
      api.get('/dealers/{dealer_id}', { path: { dealer_id: dealerId }, signal }),
    meta: { persist: 'recent' },
  });
}

type StockSearch = { dealerId: string; searchText: string; category?: Schema<'Category'> };

/** Without a category, the stock is the dealer’s vehicles and trailers. */
export function useDealerStock({ dealerId, searchText, category }: StockSearch) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: ['dealer-stock', dealerId, searchText, category],
    queryFn: ({ pageParam, signal }) =>
      api.get('/listings', {
        query: {
          dealer_id: dealerId,
          q: searchText,
          category: category && [category],
          page: pageParam,
        },
        signal,
      }),
    placeholderData: keepPreviousData,
    meta: { persist: 'recent' },
  });
}
