import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { Schema } from '../../services/api/types';
import { createDealerProfile, createProfile } from '../../testing/accounts';
import { killApp } from '../../testing/killApp';
import { createMedia, createPickedFiles, mockUploadApi } from '../../testing/mediaFixtures';
import { createValidationError, mockApi } from '../../testing/mockApi';
import {
  createOwnListing,
  getSentListingValues,
  mockOwnListings,
} from '../../testing/ownListingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { updateActivity } from '../media/queue/activityStore';
import { MAX_ERROR_COUNT } from '../media/queue/retries';
import { addUploads, getUploads } from '../media/queue/uploadStore';

async function renderEditor(listingId: string, signedInAs = createDealerProfile(), isNew = false) {
  const { user, services } = await renderWithProviders(
    { name: 'ListingEditor', params: { listingId, isNew } },
    { signedInAs },
  );
  await screen.findByRole('button', { name: 'Close' });
  return {
    services,
    openStep: async (name: string) => user.press(await screen.findByRole('tab', { name })),
    press: async (name: string | RegExp, role = 'button') =>
      user.press(await screen.findByRole(role, { name })),
    fill: async (label: string, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}

async function openListing(
  overrides: Partial<Schema<'OwnListingDetail'>> = {},
  profile = createDealerProfile(),
) {
  const listing = createOwnListing(overrides);
  mockOwnListings([listing]);
  return { listing, ...(await renderEditor(listing.id, profile)) };
}

function openNewListing(profile = createDealerProfile()) {
  mockOwnListings([]);
  return renderEditor('new-id', profile, true);
}

const waitForSentValues = (expected: object) =>
  waitFor(() => expect(getSentListingValues().at(-1)).toMatchObject(expected));
const countPublications = () =>
  mockApi.history.post.filter(({ url }) => url?.endsWith('/publish')).length;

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
    const errorBody = createValidationError({ stock_number: 'K1 is in use' });
    mockApi.onPatch(/^\/me\/listings\/[\w-]+$/).reply(400, errorBody);

    await fill('Stock number', 'K1');

    await waitFor(() =>
      expect(screen.getByLabelText('Stock number')).toHaveProp('accessibilityHint', 'K1 is in use'),
    );
  });

  it('drops the values of a refused write that is discarded', async () => {
    const { fill, press } = await openListing({ stock_number: 'K0' });
    const errorBody = createValidationError({ stock_number: 'K1 is in use' });
    mockApi.onPatch(/^\/me\/listings\/[\w-]+$/).reply(400, errorBody);
    await fill('Stock number', 'K1');

    await press('Discard');
    await press('Discard change');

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

describe('publishing', () => {
  it('links a blocker to its field', async () => {
    const { openStep, press } = await openListing({ price: null });
    await openStep('Review');

    await press(/^Add a price, or choose POA/);

    await waitFor(() =>
      expect(screen.getByLabelText('Asking price')).toHaveProp(
        'accessibilityHint',
        'Add a price, or choose POA',
      ),
    );
  });

  it('is blocked by a pending upload', async () => {
    const media = [createMedia('done'), createMedia('pending', { upload_state: 'pending' })];
    const { openStep, press } = await openListing({ media });
    await openStep('Review');

    await press('Publish');

    expect(await screen.findByText('You can’t publish yet')).toBeOnTheScreen();
    expect(countPublications()).toBe(0);
  });

  it('does not wait for an upload that is shown as failed', async () => {
    const { listing, openStep, press } = await openListing();
    await openStep('Review');
    act(() => {
      addUploads({ listingId: listing.id, type: 'photo', order: 1 }, createPickedFiles(1));
      updateActivity(getUploads()[0]!.id, { errorCount: MAX_ERROR_COUNT });
    });
    await screen.findByText('1 upload failed and won’t be shown.');

    await press('Publish');

    await waitFor(() => expect(countPublications()).toBe(1));
  });

  it('offers a retry when an upload fails while the publication waits for it', async () => {
    const { listing, openStep, press } = await openListing();
    mockUploadApi();
    await openStep('Review');
    await act(async () => {
      addUploads({ listingId: listing.id, type: 'photo', order: 1 }, createPickedFiles(1));
      updateActivity(getUploads()[0]!.id, { notBefore: Infinity });
    });
    await press('Publish when ready');
    await screen.findByText('Goes live after its uploads');
    act(() => updateActivity(getUploads()[0]!.id, { errorCount: MAX_ERROR_COUNT }));

    await press('Try again');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
  });

  it('first saves a missing phone number to the profile', async () => {
    const { openStep, press, fill } = await openListing({}, createProfile({ phone: '' }));
    mockApi.onPatch('/me').reply(200, createProfile());
    await openStep('Review');

    await fill('Phone', '0491570006');
    await press('Publish');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
    expect(mockApi.history.patch[0]?.data).toBe('{"phone":"0491 570 006"}');
  });

  it('returns to the review when the server refuses', async () => {
    const { openStep, press } = await openListing();
    mockApi.onPost(/\/publish$/).reply(400, createValidationError({ media: 'Still processing' }));
    await openStep('Review');

    await press('Publish');

    expect(await screen.findByText('Still processing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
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
