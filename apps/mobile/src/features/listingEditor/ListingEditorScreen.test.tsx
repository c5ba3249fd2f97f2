import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createProfile } from '../../testing/accounts';
import { killApp } from '../../testing/killApp';
import { openListing, openNewListing, renderEditor } from '../../testing/listingEditor';
import { createValidationError, mockApi } from '../../testing/mockApi';
import { getSentListingValues } from '../../testing/ownListingFixtures';

// A picker's list renders its rows on a timer that would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForSentValues = (expected: object) =>
  waitFor(() => expect(getSentListingValues().at(-1)).toMatchObject(expected));

function refuseStockNumber() {
  const errorBody = createValidationError({ stock_number: 'K1 is in use' });
  mockApi.onPatch(/^\/me\/listings\/[\w-]+$/).reply(400, errorBody);
}

describe('a new listing', () => {
  it('creates no draft until something is entered', async () => {
    const { press } = await openNewListing();
    await screen.findByText('Saves as you type');

    await press('Close');

    expect(getSentListingValues()).toEqual([]);
  });

  it('starts at the dealer’s yard', async () => {
    const { fill } = await openNewListing();

    await fill('Year', '2019');

    await waitForSentValues({ year: 2019 });
    expect(getSentListingValues()[0]).toMatchObject({
      id: 'new-id',
      street_address: '14 Saleyard Road',
    });
  });

  it('leads from body type to make to a typed model', async () => {
    const { press, fill } = await openNewListing();

    await press('Body type');
    await press('Tipper', 'radio');
    await press('Kenworth', 'radio');
    await fill('Search or type your own', 'W925');
    await press('Use “W925”');

    await waitForSentValues({ model: 'W925' });
    expect(await screen.findByText('Kenworth W925')).toBeOnTheScreen();
  });

  it('offers the body types as soon as a category is chosen', async () => {
    const { press } = await openNewListing();

    await press('Trailers', 'radio');

    expect(screen.getByRole('heading', { name: 'Body type' })).toBeOnTheScreen();
  });

  it('keeps the order of the open make picker when the common makes arrive', async () => {
    let sendResponse: (response: [number, object]) => void;
    mockApi
      .onGet('/listings/facets')
      .reply(() => new Promise((resolve) => (sendResponse = resolve)));
    const { press } = await openNewListing();
    await press('Make');

    await act(async () => sendResponse([200, { makes: [{ label: 'Volvo', count: 9 }] }]));

    const [firstMake] = screen.getAllByRole('radio', { name: /^(Isuzu|Volvo)$/ });
    expect(firstMake).toHaveAccessibleName('Isuzu');
  });

  it('moves the focus to the kilometres after the year’s last digit', async () => {
    const { fill } = await openNewListing();

    await fill('Year', '2018');

    expect(jest.mocked(TextInput.prototype.focus).mock.contexts).toMatchObject([
      { props: { 'aria-label': 'Kilometres' } },
    ]);
  });

  it('shows a part’s fields in place of a vehicle’s', async () => {
    const { press } = await openNewListing();

    await press('Parts', 'radio');

    expect(screen.getByLabelText('Part number')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Kilometres')).toBeNull();
  });
});

describe('a draft', () => {
  it.each([
    ['Photos', { photo_count: 0, media: [] }],
    ['Details', { photo_count: 0, media: [], model: '' }],
    ['Details', {}],
  ])('opens on %s with %j', async (expectedStep, overrides) => {
    await openListing(overrides);

    expect(await screen.findByRole('tab', { name: expectedStep })).toBeSelected();
  });

  it('saves the registration expiry', async () => {
    const { press } = await openListing();

    await press('Registration expires');
    fireEvent(screen.getByTestId('date-picker'), 'select', '2027-08-31');

    await waitForSentValues({ registration_expires_on: '2027-08-31' });
  });

  it('keeps an invalid value, with its error, across a restart', async () => {
    const { listing, fill } = await openListing();
    await fill('Kilometres', 'about 600');

    killApp();
    await renderEditor(listing.id);

    expect(await screen.findByDisplayValue('about 600')).toBeOnTheScreen();
    expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
    expect(getSentListingValues()).toEqual([]);
  });

  it('shows the server’s refusal under its field', async () => {
    const { fill } = await openListing();
    refuseStockNumber();

    await fill('Stock number', 'K1');

    await waitFor(() =>
      expect(screen.getByLabelText('Stock number')).toHaveProp('accessibilityHint', 'K1 is in use'),
    );
  });

  it('adds no card above the field that shows a refusal', async () => {
    const { fill } = await openListing();
    refuseStockNumber();

    await fill('Stock number', 'K1');

    await screen.findByText('Not saved');
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  it('shows no toast over the field that shows a refusal', async () => {
    const { fill } = await openListing();
    refuseStockNumber();

    await fill('Stock number', 'K1');

    await screen.findByText('Not saved');
    expect(screen.queryByText(/^Not saved: /)).toBeNull();
  });

  it('drops the values of a refused write that is discarded', async () => {
    const { fill, press, openStep } = await openListing({ stock_number: 'K0' });
    refuseStockNumber();
    await fill('Stock number', 'K1');
    await openStep('Review');

    await press('Discard');
    await press('Discard change');

    await openStep('Details');
    expect(await screen.findByDisplayValue('K0')).toBeOnTheScreen();
  });

  it('queues the device position without a connection', async () => {
    const { services, openStep, press } = await openListing();
    const coordinates = { lat: -27.56, lng: 151.95 };
    services.location.requestPosition.mockResolvedValue({ status: 'granted', coordinates });
    await openStep('Price');
    act(() => services.connectivity.setOnline(false));

    await press('Use current location');
    await screen.findByText('Waiting to sync');
    act(() => services.connectivity.setOnline(true));

    await waitForSentValues({ ...coordinates, locality: '', street_address: '' });
  });

  it('leads to the settings when location access is refused', async () => {
    const { services, openStep, press } = await openListing();
    await openStep('Price');

    await press('Use current location');
    await screen.findByText(/Location is off/);
    await press('Settings');

    expect(services.linkOpener.openSettings).toHaveBeenCalled();
  });

  it('does not ask a private seller for a street', async () => {
    const { openStep } = await openListing({}, createProfile());

    await openStep('Price');

    expect(screen.queryByLabelText('Street address')).toBeNull();
  });

  it('hides online payment for a currency that has no gateway', async () => {
    const { openStep, press } = await openListing();
    await openStep('Price');
    expect(screen.getByLabelText('Take payment online')).toBeOnTheScreen();

    await press('USD', 'radio');

    expect(screen.queryByLabelText('Take payment online')).toBeNull();
  });
});

describe('an active listing', () => {
  it('sends only the price that is saved', async () => {
    const { openStep, press, fill } = await openListing({ status: 'active' });
    await openStep('Price');
    await fill('Asking price', '9');
    await openStep('Review');
    await openStep('Price');
    await fill('Asking price', '90000');

    await press('Save changes');

    await screen.findByText('Live');
    expect(getSentListingValues().map(({ price }) => price)).toEqual(['90000.00']);
  });

  it('cannot be saved without a price', async () => {
    const { openStep, press, fill } = await openListing({ status: 'active' });
    await openStep('Price');
    await fill('Asking price', '');

    await press('Save changes');

    expect(await screen.findByText('Add a price, or choose POA')).toBeOnTheScreen();
    expect(getSentListingValues()).toEqual([]);
  });

  it('restores its values when the changes are discarded', async () => {
    const { press, fill } = await openListing({ status: 'active', description: 'Tidy' });
    await fill('Description', 'Rough');

    await press('Discard');
    await press('Discard changes');

    expect(await screen.findByText('Live')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tidy');
  });
});

it('gives the reason why staff removed a listing', async () => {
  await openListing({ status: 'removed', removal_reason: 'Wrong photos.' });

  expect(await screen.findByText(/Wrong photos\./)).toBeOnTheScreen();
});
