import { formatCompactPrice, formatListingPrice, formatPrice } from './prices';

it.each([
  ['379500.00', 'AUD', '$379,500'],
  ['92000.00', 'NZD', 'NZ$92,000'],
  ['89.50', 'USD', 'US$89.50'],
])('formats %s %s for an Australian user as %s', (amount, currency, expected) => {
  expect(formatPrice(amount, currency)).toBe(expected);
});

it.each([
  [850, '$850'],
  [8500, '$8.5k'],
  [379_500, '$380k'],
  [999_900, '$1m'],
  [1_250_000, '$1.25m'],
])('abbreviates %d as %s', (amount, expected) => {
  expect(formatCompactPrice(amount, 'AUD')).toBe(expected);
});

it('shows POA in place of a price', () => {
  expect(formatListingPrice({ poa: true, price: null, currency: 'AUD' })).toBe('POA');
});
