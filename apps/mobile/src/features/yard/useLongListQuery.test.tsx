import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE, useLongListQuery } from './useLongListQuery';
import { flattenPages } from '../../services/query/pagination';

const PAGE_COUNT = 10;

let items: { id: string; version: number }[];

const fetchPage = jest.fn(async (pageNumber: number) => ({
  count: items.length,
  next: pageNumber * PAGE_SIZE < items.length ? 'next' : null,
  results: items.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
}));
const getFetchedPageNumbers = () => fetchPage.mock.calls.map(([pageNumber]) => pageNumber);

/** Loads every page, and leaves the viewport on page 8. */
async function renderScrolledList() {
  items = Array.from({ length: PAGE_COUNT * PAGE_SIZE }, (_, id) => ({ id: `${id}`, version: 1 }));
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(
    () => useLongListQuery({ queryKey: ['items'], fetchPage, subscribed: true, meta: {} }),
    { wrapper: (props) => <QueryClientProvider client={client} {...props} /> },
  );
  const scrollToPage = (pageNumber: number) =>
    act(async () =>
      result.current.onViewableItemsChanged({
        viewableItems: [{ index: (pageNumber - 1) * PAGE_SIZE }],
      }),
    );
  await waitFor(() => expect(result.current.query.isSuccess).toBe(true));
  while (result.current.query.hasNextPage) await act(() => result.current.query.fetchNextPage());
  await scrollToPage(8);
  fetchPage.mockClear();
  return {
    scrollToPage,
    reportEmptyViewport: () =>
      act(async () => result.current.onViewableItemsChanged({ viewableItems: [] })),
    invalidateList: () => act(() => client.invalidateQueries()),
    getItems: () => flattenPages(result.current.query.data),
  };
}

it('refetches only the first page and the pages in the viewport', async () => {
  const { invalidateList } = await renderScrolledList();

  await invalidateList();

  expect(getFetchedPageNumbers()).toEqual([1, 8, 9]);
});

it('keeps the items of the skipped pages', async () => {
  const { invalidateList, getItems } = await renderScrolledList();

  await invalidateList();

  expect(getItems()).toEqual(items);
});

it('refetches a skipped page when it scrolls into the viewport', async () => {
  const { invalidateList, scrollToPage, getItems } = await renderScrolledList();
  items = items.map((item) => ({ ...item, version: 2 }));
  await invalidateList();

  await scrollToPage(4);

  await waitFor(() => expect(getItems()[3 * PAGE_SIZE]?.version).toBe(2));
});

it('fetches each skipped page once, however often it scrolls into the viewport', async () => {
  const { invalidateList, scrollToPage } = await renderScrolledList();
  await invalidateList();
  fetchPage.mockClear();

  for (const pageNumber of [7, 6, 7, 8]) await scrollToPage(pageNumber);

  expect(getFetchedPageNumbers()).toEqual([7, 6]);
});

it('keeps its position when the list reports an empty viewport', async () => {
  const { invalidateList, reportEmptyViewport } = await renderScrolledList();
  await reportEmptyViewport();

  await invalidateList();

  expect(getFetchedPageNumbers()).toEqual([1, 8, 9]);
});

it('shows the new version of an item that moved from a skipped page', async () => {
  const { invalidateList, getItems } = await renderScrolledList();
  const movedItem = { id: '70', version: 2 };
  items = [movedItem, ...items.filter(({ id }) => id !== movedItem.id)];

  await invalidateList();

  expect(getItems()[0]).toEqual(movedItem);
});

it('requests no page past the end of a list that shrank', async () => {
  const { invalidateList } = await renderScrolledList();
  items = items.slice(0, PAGE_SIZE + 1);

  await invalidateList();

  expect(getFetchedPageNumbers()).toEqual([1]);
});
