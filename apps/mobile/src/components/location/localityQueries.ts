import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getHomeCountry } from '../../formatting/locale';
import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import type { Coordinates } from '../../services/device/location';

export type Locality = Schema<'Locality'>;

export const MIN_LOCALITY_QUERY_LENGTH = 2;

/** The towns and regions that match a postcode or name, the user's own country first. */
export function useLocalitySearch(searchText: string) {
  return useQuery({
    queryKey: ['localities', searchText],
    queryFn: async ({ signal }) => {
      const query = { q: searchText, country: getHomeCountry() };
      return (await api.get('/localities', { query, signal })).results;
    },
    enabled: searchText.length >= MIN_LOCALITY_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** Resolves to null outside Australia and New Zealand. */
export async function fetchNearestLocality(coordinates: Coordinates): Promise<Locality | null> {
  const { results } = await api.get('/localities', { query: coordinates });
  return results[0] ?? null;
}
