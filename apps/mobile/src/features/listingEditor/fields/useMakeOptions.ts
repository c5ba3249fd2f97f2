import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../../services/api/client';
import { type Catalog, type Category, listMakeOptions } from '../../../services/catalog';

const COMMON_MAKE_COUNT = 10;

/** The category's makes, those with the most listings first, and the rest alphabetically. */
export function useMakeOptions(catalog: Catalog, category: Category, isPickerOpen: boolean) {
  const { data: fetchedMakes } = useQuery({
    queryKey: ['commonMakes', category],
    async queryFn({ signal }) {
      const { makes } = await api.get('/listings/facets', {
        query: { category: [category] },
        signal,
      });
      const rankedMakes = [...makes].sort((left, right) => right.count - left.count);
      return rankedMakes.slice(0, COMMON_MAKE_COUNT).map(({ label }) => label);
    },
    meta: { persist: 'recent' },
  });
  // A response that arrives while the picker is open must not reorder the rows under a finger.
  const [shownMakes, setShownMakes] = useState(fetchedMakes);
  if (!isPickerOpen && shownMakes !== fetchedMakes) setShownMakes(fetchedMakes);

  const commonMakes = shownMakes ?? [];
  const options = listMakeOptions(catalog, category === 'parts' ? undefined : category);
  return [
    ...commonMakes.flatMap((name) => options.filter(({ value }) => value === name)),
    ...options.filter(({ value }) => !commonMakes.includes(value)),
  ];
}
