import { describeListing, getListingBadge, type ListingCardData } from './listingText';
import { createListingCard } from '../../testing/listingFactory';

const REDUCED = { price: '90000.00', previous_price: '100000.00' };

it.each<[Partial<ListingCardData>, string | undefined]>([
  [REDUCED, 'Price drop'],
  [{ ...REDUCED, deposit_paid: true }, 'Deposit paid'],
  [{ ...REDUCED, deposit_paid: true, status: 'sold' }, 'Sold'],
  [{ price: '100000.00', previous_price: '90000.00' }, undefined],
])('gives a listing with %j the badge %s', (values, expectedLabel) => {
  expect(getListingBadge(createListingCard(values))?.label).toBe(expectedLabel);
});

it('includes the badge in a card’s accessible name', () => {
  expect(describeListing(createListingCard({ deposit_paid: true }))).toContain('Deposit paid');
});
