import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../testing/searchFactory';

const createChild = (name: string, count: number) => ({ value: name, label: name, count });
const MAKE_PAGE = {
  count: 43,
  level: 'make',
  children: [createChild('Kenworth', 40), createChild('Isuzu', 3)],
};
const MODEL_PAGE = { count: 40, level: 'model', children: [createChild('T909', 40)] };

async function renderTippers() {
  mockApi.onGet('/browse').reply(({ params }) => [200, params.make ? MODEL_PAGE : MAKE_PAGE]);
  mockApi.onGet('/listings').reply(200, createSearchPage());
  const { user } = await renderWithProviders({
    name: 'BrowseLevel',
    params: { category: 'trucks', subcategory: 'tipper' },
  });
  return async (name: string) => user.press(await screen.findByRole('button', { name }));
}

it('drills down through a make to the results of one model', async () => {
  const pressButton = await renderTippers();

  await pressButton('Kenworth, 40');
  await pressButton('T909, 40');

  expect(getLastResultsQuery()).toEqual({
    subcategory: ['tipper'],
    make_model: ['Kenworth:T909'],
    price_currency: 'AUD',
    page: 1,
  });
});

it('skips the model level for a make with few listings', async () => {
  const pressButton = await renderTippers();

  await pressButton('Isuzu, 3');

  expect(getLastResultsQuery()).toMatchObject({ subcategory: ['tipper'], make: ['Isuzu'] });
});

it('shows the whole level on See all', async () => {
  const pressButton = await renderTippers();

  await pressButton('See all 43 listings');

  expect(getLastResultsQuery()).toEqual({
    subcategory: ['tipper'],
    price_currency: 'AUD',
    page: 1,
  });
});

it('opens one level on a double tap', async () => {
  await renderTippers();
  const row = await screen.findByRole('button', { name: 'Kenworth, 40' });

  fireEvent.press(row);
  fireEvent.press(row);

  await screen.findAllByText('T909');
  expect(navigationRef.getRootState()?.routes).toMatchObject([
    { name: 'Main' },
    { params: { subcategory: 'tipper' } },
    { params: { make: 'Kenworth' } },
  ]);
});
