import type { ListingCardData } from '../components/listing/listingText';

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
