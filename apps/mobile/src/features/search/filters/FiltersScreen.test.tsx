import { screen } from '@testing-library/react-native';

import type { Facets } from './types';
import { createCatalog } from '../../../testing/catalogFactory';
import { mockApi } from '../../../testing/mockApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../../testing/searchFactory';
import type { SearchParams } from '../searchParams';

function createFacets({ make }: SearchParams): Facets {
  return {
    count: make ? 9 : 23,
    subcategories: [
      { value: 'tipper', label: 'Tipper', count: 20 },
      { value: 'tipper_trailer', label: 'Tipper', count: 3 },
    ],
    makes: [
      { value: 'Volvo', label: 'Volvo', count: 14 },
      { value: 'Kenworth', label: 'Kenworth', count: 9 },
    ],
    models: [{ make: 'Kenworth', value: 'Kenworth:T909', label: 'T909', count: 4 }],
    conditions: [],
    regions: [],
  };
}

const renderFilters = (params: SearchParams = {}) =>
  renderWithProviders({ name: 'Filters', params });
const findChip = (name: string) => screen.findByRole('checkbox', { name });
const findShowButton = () => screen.findByRole('button', { name: /^Show/ });

beforeEach(() => {
  mockApi.onGet('/catalog').reply(200, createCatalog());
  mockApi.onGet('/listings').reply(200, createSearchPage());
  mockApi.onGet('/listings/facets').reply(({ params }) => [200, createFacets(params)]);
});

it('updates the count on the button as filters change', async () => {
  const { user } = await renderFilters();
  await screen.findByText('Show 23 listings');

  await user.press(await findChip('Kenworth, 9'));

  expect(await screen.findByText('Show 9 listings')).toBeOnTheScreen();
});

it('combines one model of a make with any model of another', async () => {
  const { user } = await renderFilters();

  await user.press(await findChip('Kenworth, 9'));
  await user.press(await findChip('T909, 4'));
  await user.press(await findChip('Volvo, 14'));
  await user.press(await findShowButton());

  expect(getLastResultsQuery()).toMatchObject({ make: ['Volvo'], make_model: ['Kenworth:T909'] });
});

it('reads an abbreviated price', async () => {
  const { user } = await renderFilters();

  await user.paste(await screen.findByLabelText('Price, maximum'), '450k');
  await user.press(await findShowButton());

  expect(getLastResultsQuery()).toMatchObject({ price_max: '450000' });
});

it('refuses a minimum above the maximum', async () => {
  const { user } = await renderFilters({ price_max: '100000' });

  await user.paste(await screen.findByLabelText('Price, minimum'), '200000');

  expect(screen.getByText('The minimum is above the maximum')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check the price range' })).toBeDisabled();
});

it('keeps a selected make that nothing matches, with a count of zero', async () => {
  await renderFilters({ make: ['Mack'] });

  expect(await findChip('Mack, 0')).toBeChecked();
});

it('resets the filters but not the sort', async () => {
  const { user } = await renderFilters({ make: ['Volvo'], sort: 'year' });

  await user.press(screen.getByRole('button', { name: 'Reset' }));
  await user.press(await findShowButton());

  expect(getLastResultsQuery()).toEqual({ sort: 'year', price_currency: 'AUD', page: 1 });
});

it('tells a trailer body from the truck body of the same name', async () => {
  await renderFilters();

  expect(await findChip('Tipper, 20')).toBeOnTheScreen();
  expect(await findChip('Tipper trailer, 3')).toBeOnTheScreen();
});

it('shows no count on a selected make when counting fails', async () => {
  mockApi.onGet('/listings/facets').reply(500);

  await renderFilters({ make: ['Mack'] });

  await screen.findByText('We can’t count listings right now.');
  expect(await findChip('Mack')).toHaveTextContent('Mack', { exact: true });
});
