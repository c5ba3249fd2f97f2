import type { ListingCardData } from '../components/listing/listingText';
import type { Schema } from '../services/api/types';

let listingCount = 0;

export function createListingCard(overrides: Partial<ListingCardData> = {}): ListingCardData {
  listingCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(listingCount).padStart(12, '0')}`,
    title: '2019 Kenworth T909',
    status: 'active',
    category: 'trucks',
    subcategory: 'prime_mover',
    make: 'Kenworth',
    model: 'T909',
    year: 2019,
    condition: 'used',
    odometer_km: 612_400,
    hours: null,
    axle_configuration: '6x4',
    transmission: 'manual_constant_mesh',
    part_number: '',
    price: '379500.00',
    previous_price: null,
    poa: false,
    currency: 'AUD',
    includes_gst: true,
    deposit_paid: false,
    locality: 'Dubbo',
    region: 'NSW',
    seller_type: 'dealer',
    is_verified: false,
    photo_url: 'https://haulyard.test/media/card.jpg',
    placeholder: '',
    photo_count: 6,
    video_count: 0,
    ...overrides,
  };
}

export function createListingDetail(
  overrides: Partial<Schema<'ListingDetail'>> = {},
): Schema<'ListingDetail'> {
  const card = createListingCard();
  return {
    ...card,
    kind: 'vehicle',
    subcategory_label: 'Prime mover',
    variant: '',
    description: '',
    gvm_kg: null,
    gcm_kg: null,
    atm_kg: null,
    power_hp: null,
    vin: '',
    stock_number: '',
    registration_expires_on: null,
    fits_makes: [],
    specs: {},
    price_ex_gst: '345000.00',
    price_changed_at: null,
    ecommerce_enabled: false,
    deposit_amount: null,
    country: 'AU',
    postcode: '2830',
    street_address: '',
    lat: -32.2312,
    lng: 148.6213,
    published_at: '2027-01-01T00:00:00Z',
    updated_at: '2027-01-01T00:00:00Z',
    web_url: `https://haulyard.test/listings/2019-kenworth-t909/${card.id}`,
    media: [],
    seller: {
      id: 'seller-1',
      type: 'private',
      name: 'Casey Doyle',
      phone: '+61491570157',
      dealer: null,
      stock_count: null,
      is_viewer: false,
      is_blocked: false,
    },
    ...overrides,
  };
}
