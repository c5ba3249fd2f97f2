import { GST_PERCENTAGES } from './form/amounts';
import { pickLocation } from './form/values';
import { getHomeCurrency } from '../../formatting/locale';
import type { Profile } from '../account/queries';
import type { OwnListing } from '../myListings/ownListing';

const CURRENCIES_BY_COUNTRY = { AU: 'AUD', NZ: 'NZD', other: 'USD' } as const;

const NO_LOCATION = {
  country: '',
  region: '',
  locality: '',
  postcode: '',
  street_address: '',
  lat: null,
  lng: null,
} as const;

/** A new draft before the server has it. A dealer's starts at the yard, priced with GST. */
export function createEmptyDraft(id: string, { dealer }: Profile): OwnListing {
  const currency = dealer ? CURRENCIES_BY_COUNTRY[dealer.country] : getHomeCurrency();
  const createdAt = new Date().toISOString();
  return {
    id,
    title: '',
    status: 'draft',
    category: 'trucks',
    kind: 'vehicle',
    subcategory: '',
    make: '',
    model: '',
    variant: '',
    year: null,
    condition: 'used',
    description: '',
    odometer_km: null,
    hours: null,
    gvm_kg: null,
    gcm_kg: null,
    atm_kg: null,
    power_hp: null,
    axle_configuration: '',
    transmission: '',
    vin: '',
    stock_number: '',
    registration_expires_on: null,
    part_number: '',
    fits_makes: [],
    specs: {},
    price: null,
    price_ex_gst: null,
    previous_price: null,
    poa: false,
    currency,
    includes_gst: dealer !== null && currency in GST_PERCENTAGES,
    ecommerce_enabled: false,
    deposit_amount: null,
    deposit_paid: false,
    ...NO_LOCATION,
    ...(dealer && { ...pickLocation(dealer), country: dealer.country }),
    seller_type: dealer ? 'dealer' : 'private',
    is_verified: dealer?.is_verified ?? false,
    photo_url: null,
    placeholder: '',
    photo_count: 0,
    video_count: 0,
    web_url: '',
    stats: { view_count: 0, call_count: 0, enquiry_count: 0, watcher_count: 0 },
    removal_reason: '',
    created_at: createdAt,
    updated_at: createdAt,
    published_at: null,
    price_changed_at: null,
  };
}
