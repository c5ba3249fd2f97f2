import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import type { ListingDetail } from './queries';
import type { Schema } from '../../services/api/types';
import { setSearchOrigin } from '../../store/searchOrigin';
import { createPublicSeller, serveListingDetail } from '../../testing/listingDetailFactory';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderListing(overrides: Partial<ListingDetail> = {}) {
  const listing = serveListingDetail(overrides);
  const result = await renderWithProviders({
    name: 'ListingDetail',
    params: { listingId: listing.id },
  });
  await screen.findByRole('heading', { name: listing.title });
  return { ...result, listing };
}

function createMedia(type: 'photo' | 'video') {
  const url = `https://media.test/${type}`;
  return { id: type, type, url, gallery_url: url, width: 4, height: 3 } as Schema<'Media'>;
}

it('shows the price with its ex-GST figure', async () => {
  await renderListing({ price: '379500.00', price_ex_gst: '345000.00' });

  expect(screen.getByText('AUD inc GST · $345,000 ex GST')).toBeOnTheScreen();
});

it('shows by how much the price came down', async () => {
  await renderListing({ price: '379500.00', previous_price: '390500.00' });

  expect(screen.getByText('Down $11,000')).toBeOnTheScreen();
});

it('measures the distance across the 180th meridian', async () => {
  setSearchOrigin({ lat: -41.2866, lng: 174.7756, label: 'Wellington', source: 'typed' });

  await renderListing({ lat: -43.95, lng: -176.56 });

  expect(screen.getByText(/768 km away/)).toBeOnTheScreen();
});

it('opens the dialler with the seller’s number', async () => {
  const { user, services } = await renderListing();

  await user.press(screen.getByRole('button', { name: 'Call' }));

  expect(services.linkOpener.open).toHaveBeenCalledWith('tel:+61255501042');
});

it('shows the number on a device that cannot call', async () => {
  const { user, services } = await renderListing();
  services.linkOpener.open.mockResolvedValue(false);

  await user.press(screen.getByRole('button', { name: 'Call' }));

  expect(await screen.findByText(/The number is \+61255501042/)).toBeOnTheScreen();
});

it('offers no call when the seller has no phone number', async () => {
  await renderListing({ seller: createPublicSeller({ phone: '' }) });

  expect(screen.queryByRole('button', { name: 'Call' })).not.toBeOnTheScreen();
});

it('opens the platform’s maps app at the coordinates, labelled with the address', async () => {
  const { user, services } = await renderListing({
    street_address: 'Lot 2 (rear)',
    lat: -32.2168,
    lng: 148.6246,
  });

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  const label = 'Lot%202%20%28rear%29%2C%20Dubbo%2C%20NSW';
  expect(services.linkOpener.open).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?ll=-32.2168,148.6246&q=${label}`,
      android: `geo:-32.2168,148.6246?q=-32.2168,148.6246(${label})`,
    }),
  );
});

it.each([
  ['AU', 'https://www.ppsr.gov.au'],
  ['NZ', 'https://ppsr.companiesoffice.govt.nz'],
] as const)('copies the VIN and opens the PPSR of %s', async (country, expectedUrl) => {
  const { user, services } = await renderListing({ country, vin: '6F5000000KA000001' });

  await user.press(screen.getByRole('button', { name: 'Copy VIN and check the PPSR' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('6F5000000KA000001');
  expect(services.linkOpener.open).toHaveBeenCalledWith(expectedUrl);
});

it('shares the website address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, listing } = await renderListing();

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(JSON.stringify(share.mock.calls)).toContain(listing.web_url);
});

it.each(['sold', 'removed'] as const)('says that a listing is %s', async (status) => {
  await renderListing({ status });

  expect(screen.getByText(`This listing has been ${status}.`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
});

describe('price guide', () => {
  beforeEach(() => {
    mockApi.onGet(/price-guide$/).reply(200, {
      price_guide: {
        count: 14,
        currency: 'AUD',
        price_min: '318000',
        price_lower_quartile: '360000',
        price_median: '404000',
        price_upper_quartile: '440000',
        price_max: '489000',
        year_min: 2017,
        year_max: 2021,
        filters: {},
      },
    });
  });

  it('compares the price with the median asking price', async () => {
    await renderListing({ price: '379500.00' });

    expect(await screen.findByText('6% below median')).toBeOnTheScreen();
    expect(screen.getByText(/^Asking prices of 14 used Kenworth T909/)).toBeOnTheScreen();
  });

  it('extends its scale to a price above every comparable', async () => {
    await renderListing({ price: '550000.00' });

    expect(await screen.findByText('$550k')).toBeOnTheScreen();
    expect(screen.queryByText('$489k')).not.toBeOnTheScreen();
  });
});

it('makes a long description selectable only once it is expanded', async () => {
  const description = 'Fresh service. '.repeat(50);
  const { user } = await renderListing({ description });
  expect(screen.getByText(description)).toHaveProp('selectable', false);

  await user.press(screen.getByRole('button', { name: 'Read more' }));

  expect(screen.getByText(description)).toHaveProp('selectable', true);
});

it('opens a photo at full size', async () => {
  const { user } = await renderListing({ media: [createMedia('photo')] });

  await user.press(screen.getByRole('button', { name: 'Photo 1 of 1' }));

  expect(await screen.findByLabelText('Photo 1 of 1, full size')).toBeOnTheScreen();
});

it('plays the video', async () => {
  const { user } = await renderListing({ media: [createMedia('photo'), createMedia('video')] });

  await user.press(screen.getByRole('button', { name: 'Watch video' }));

  expect(await screen.findByTestId('video')).toBeOnTheScreen();
});

it('says so when the listing does not exist', async () => {
  await renderWithProviders({ name: 'ListingDetail', params: { listingId: 'missing' } });

  expect(await screen.findByText('We couldn’t find that listing')).toBeOnTheScreen();
});
