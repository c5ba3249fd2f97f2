import type { InfiniteData } from '@tanstack/react-query';

export type Page<Item> = { count: number; next?: string | null; results: Item[] };

/** Spread into `useInfiniteQuery`, whose `queryFn` then sends `pageParam` as `page`. */
export const pageNumberOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: { next?: string | null }, _pages: unknown, pageNumber: number) =>
    lastPage.next ? pageNumber + 1 : undefined,
};

/** The items of all pages, each once: a row added between two requests shifts the later pages. */
export function flattenPages<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.results) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export async function fetchAllPages<Item>(
  fetchPage: (page: number) => Promise<Page<Item>>,
  { maxPageCount = Infinity } = {},
): Promise<Item[]> {
  const items: Item[] = [];
  for (let page = 1; page <= maxPageCount; page += 1) {
    const { results, next } = await fetchPage(page);
    items.push(...results);
    if (!next) break;
  }
  return items;
}
