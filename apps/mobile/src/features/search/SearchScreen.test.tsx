import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../testing/searchFactory';

const getInput = () => screen.getByLabelText('Make, model, type or town');
const createSuggestions = (make: string) => ({
  results: [{ label: make, count: 14, filters: { make: [make] } }],
});

beforeEach(() => mockApi.onGet('/listings').reply(200, createSearchPage()));

it("searches with a suggestion's filters", async () => {
  mockApi.onGet('/search/suggestions').reply(200, createSuggestions('Kenworth'));
  const { user } = await renderWithProviders({ name: 'Search' });

  await user.paste(getInput(), 'ken');
  await user.press(await screen.findByRole('button', { name: 'Kenworth, 14' }));

  expect(getLastResultsQuery()).toMatchObject({ make: ['Kenworth'] });
});

it('ignores a slow response for earlier text', async () => {
  let respondToEarlierText = () => {};
  const earlierResponse = new Promise<[number, unknown]>((resolve) => {
    respondToEarlierText = () => resolve([200, createSuggestions('Mack')]);
  });
  mockApi.onGet('/search/suggestions', { params: { q: 'ma' } }).reply(() => earlierResponse);
  mockApi
    .onGet('/search/suggestions', { params: { q: 'maz' } })
    .reply(200, createSuggestions('Mazda'));
  const { user } = await renderWithProviders({ name: 'Search' });
  await user.paste(getInput(), 'ma');
  await waitFor(() => expect(mockApi.history.get.at(-1)?.params).toEqual({ q: 'ma' }));
  await user.paste(getInput(), 'maz');
  await screen.findByText('Mazda');

  await act(async () => respondToEarlierText());

  expect(screen.queryByText('Mack')).not.toBeOnTheScreen();
  expect(screen.getByText('Mazda')).toBeOnTheScreen();
});

it('lists a submitted text under recent searches', async () => {
  const { user } = await renderWithProviders({ name: 'Search' });
  await user.type(getInput(), 'hiab', { submitEditing: true });

  await user.press(await screen.findByRole('button', { name: 'Search, hiab' }));
  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByText('Recent searches')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'hiab' })).toBeOnTheScreen();
});
