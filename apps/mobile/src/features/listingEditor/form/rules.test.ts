import { findInvalidFields, findMediaBlocker, findMissingFields } from './rules';
import { type ListingFormValues, toFormValues } from './values';
import { createCatalog } from '../../../testing/catalogFactory';
import { createOwnListing } from '../../../testing/ownListingFixtures';

type Edits = Partial<ListingFormValues>;

const values = toFormValues(createOwnListing({ ecommerce_enabled: true }));
const findErrors = (edits: Edits) => findInvalidFields({ ...values, ...edits }, createCatalog());

it.each<Edits>([
  { vin: 'W1V44770513858498' },
  { vin: '4071 23' },
  { deposit_amount: '1000' },
  { deposit_amount: '50k' },
  { price: '', deposit_amount: '5000' },
  { price: '100k', gst: 'excluded', deposit_amount: '55,000' },
  { poa: true, price: 'ask me' },
  { category: 'parts', year: '19' },
])('accepts %j', (edits) => {
  expect(findErrors(edits)).toEqual({});
});

it.each<[Edits, string]>([
  [{ year: '19' }, 'year'],
  [{ year: '9999' }, 'year'],
  [{ odometer_km: 'lots' }, 'odometer_km'],
  [{ odometer_km: '10m' }, 'odometer_km'],
  [{ hours: '1.5' }, 'hours'],
  [{ gvm_kg: '26k', gcm_kg: '20k' }, 'gcm_kg'],
  [{ vin: '??' }, 'vin'],
  [{ price: '0' }, 'price'],
  [{ price: 'cheap' }, 'price'],
  [{ price: '100m' }, 'price'],
  [{ deposit_amount: '999.99' }, 'deposit_amount'],
  [{ deposit_amount: '50000.01' }, 'deposit_amount'],
  [{ country: 'other', locality: '' }, 'locality'],
])('rejects %j at %s', (edits, expectedName) => {
  expect(Object.keys(findErrors(edits))).toEqual([expectedName]);
});

it('lists every field that a live listing lacks, in the form’s order', () => {
  const blankValues = { ...values, make: '', model: '', price: '', locality: '', lat: null };

  expect(Object.keys(findMissingFields(blankValues))).toEqual([
    'make',
    'model',
    'price',
    'locality',
  ]);
});

it.each([
  [0, 0, 'Add at least one photo'],
  [2, 1, 'Wait for your uploads to finish'],
  [1, 0, undefined],
])('with %i photos and %i pending, the blocker is %j', (photoCount, pendingCount, expected) => {
  expect(findMediaBlocker({ photoCount, pendingCount }).media).toBe(expected);
});
