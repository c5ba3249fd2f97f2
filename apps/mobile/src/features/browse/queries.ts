import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Category } from '../../services/catalog';

/** A position in the drill-down. Each later part requires the earlier ones. */
export type BrowsePath = { category?: Category; subcategory?: string; make?: string };

export function useBrowsePage(path: BrowsePath) {
  return useQuery({
    queryKey: ['browse', path],
    queryFn: ({ signal }) => api.get('/browse', { query: path, signal }),
    meta: { persist: path.category ? 'recent' : true },
  });
}
