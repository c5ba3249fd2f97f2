import { collectChanges, findUnsavedValues } from './changes';
import { type ListingFormValues, toFormValues } from './values';
import { createCatalog } from '../../../testing/catalogFactory';
import { createOwnListing } from '../../../testing/ownListingFixtures';

const savedValues = toFormValues(
  createOwnListing({ ecommerce_enabled: true, deposit_amount: '5000.00', gvm_kg: 26_000 }),
);

function collectEdits(edits: Partial<ListingFormValues>) {
  return collectChanges({ ...savedValues, ...edits }, savedValues, createCatalog());
}

it('sends only the changed field', () => {
  expect(collectEdits({ description: 'Tidy' }).changes).toEqual({ description: 'Tidy' });
});

it('sends nothing for another spelling of the same number', () => {
  expect(collectEdits({ price: '100k' }).changes).toEqual({});
});

it.each(['$185,000', '185 000', '185k'])('sends %j with the whole price group', (price) => {
  expect(collectEdits({ price }).changes).toEqual({
    price: '185000.00',
    poa: false,
    currency: 'AUD',
    includes_gst: true,
    ecommerce_enabled: true,
    deposit_amount: '5000.00',
  });
});

it.each([
  ['AUD', '185000', '203500.00'],
  ['NZD', '185000', '212750.00'],
  ['AUD', '10000.05', '11000.06'],
] as const)('adds GST in %s to %s', (currency, price, expectedPrice) => {
  expect(collectEdits({ currency, price, gst: 'excluded' }).changes.price).toBe(expectedPrice);
});

it.each([{ poa: true }, { currency: 'USD' }] as const)('turns payment off for %j', (edits) => {
  expect(collectEdits(edits).changes).toMatchObject({
    ecommerce_enabled: false,
    deposit_amount: null,
  });
});

it('sends a USD price without GST', () => {
  expect(collectEdits({ currency: 'USD', gst: 'excluded' }).changes).toMatchObject({
    price: '100000.00',
    includes_gst: false,
  });
});

it('holds back a price that contradicts the deposit, and sends the rest', () => {
  const edits = { price: '9', description: 'Tidy' };

  const result = collectEdits(edits);

  expect(result.changes).toEqual({ description: 'Tidy' });
  expect(findUnsavedValues({ ...savedValues, ...edits }, result.savedValues)).toEqual({
    price: '9',
    gst: 'included',
  });
});

it('sends the whole location when the street changes', () => {
  expect(collectEdits({ street_address: '2 Mill Road' }).changes).toMatchObject({
    street_address: '2 Mill Road',
    locality: 'Dubbo',
    postcode: '2830',
    lat: savedValues.lat,
  });
});

it('clears the vehicle fields of a listing that becomes a part', () => {
  expect(collectEdits({ category: 'parts', subcategory: '' }).changes).toMatchObject({
    category: 'parts',
    year: null,
    odometer_km: null,
    gvm_kg: null,
    transmission: '',
  });
});

it('leaves out a specification without a value', () => {
  const { changes } = collectEdits({ specs: { Engine: 'X15', Cab: ' ' } });

  expect(changes).toEqual({ specs: { Engine: 'X15' } });
});
