import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from './api/client';
import type { Schema } from './api/types';

export type Catalog = Schema<'Catalog'>;
export type Category = Schema<'Category'>;

/** Shorter than the catalog's labels, so that the three choices share a line. */
export const COUNTRY_OPTIONS = [
  { value: 'AU', label: 'Australia' },
  { value: 'NZ', label: 'New Zealand' },
  { value: 'other', label: 'Other' },
] as const;

const STALE_TIME_MS = 60 * 60 * 1000;

export const catalogOptions = queryOptions({
  queryKey: ['catalog'],
  queryFn: ({ signal }) => api.get('/catalog', { signal }),
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
  meta: { persist: true },
});

/** The categories, makes, models, regions, choices and limits. Stored for offline use. */
export function useCatalog() {
  return useQuery(catalogOptions);
}

export function findCategory(catalog: Catalog | undefined, slug: string | undefined) {
  return catalog?.categories.find((category) => category.slug === slug);
}

export function findSubcategory(catalog: Catalog | undefined, slug: string | undefined) {
  return catalog?.categories
    .flatMap((category) => category.subcategories)
    .find((subcategory) => subcategory.slug === slug);
}

/** The makes as picker options, of one category or of all. */
export function listMakeOptions(catalog: Catalog | undefined, category?: Category) {
  return (catalog?.makes ?? [])
    .filter((make) => !category || make.categories.includes(category))
    .map(({ name }) => ({ value: name, label: name }));
}

/** One make's models as picker options, of one category or of all. */
export function listModelOptions(
  catalog: Catalog | undefined,
  makeName: string,
  category?: Category,
) {
  return (catalog?.makes.find((make) => make.name === makeName)?.models ?? [])
    .filter((model) => !category || model.categories.includes(category))
    .map(({ name }) => ({ value: name, label: name }));
}
