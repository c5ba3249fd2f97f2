import { screen, waitFor } from '@testing-library/react-native';

import { createCatalog } from '../../testing/catalogFactory';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../testing/searchFactory';

beforeEach(() => {
  mockApi.onGet('/catalog').reply(200, createCatalog());
  mockApi.onGet('/parts').reply(200, createSearchPage());
});

it('searches by keyword, part number, fits-make and condition', async () => {
  const { user } = await renderWithProviders({ name: 'Parts' });
  await screen.findByTestId('listing-row');

  await user.paste(screen.getByLabelText('Part name or keyword'), 'turbo');
  await user.paste(screen.getByLabelText('Part number'), 'HE451-VE');
  await user.press(screen.getByRole('checkbox', { name: 'Used' }));
  await user.press(screen.getByRole('button', { name: 'Fits make' }));
  await user.press(screen.getByRole('checkbox', { name: 'Kenworth' }));

  await waitFor(() =>
    expect(getLastResultsQuery('/parts')).toMatchObject({
      q: 'turbo',
      part_number: 'HE451-VE',
      condition: ['used'],
      fits_make: ['Kenworth'],
    }),
  );
});

it('does not send a part number that is only separators', async () => {
  const { user } = await renderWithProviders({ name: 'Parts' });

  await user.paste(screen.getByLabelText('Part number'), '- ');
  await user.press(screen.getByRole('checkbox', { name: 'New' }));

  await waitFor(() =>
    expect(getLastResultsQuery('/parts')).toEqual({
      condition: ['new'],
      price_currency: 'AUD',
      page: 1,
    }),
  );
});
