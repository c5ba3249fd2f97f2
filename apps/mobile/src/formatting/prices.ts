import { getHomeCurrency, LOCALE } from './locale';
import { formatNumber } from './numbers';

const FOREIGN_SYMBOLS: Record<string, string> = { AUD: 'A$', NZD: 'NZ$', USD: 'US$' };
const centsFormat = new Intl.NumberFormat(LOCALE, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** "$" for the user's own currency; otherwise "A$", "NZ$" or "US$". */
export function getCurrencySymbol(currency: string): string {
  return currency === getHomeCurrency() ? '$' : (FOREIGN_SYMBOLS[currency] ?? `${currency} `);
}

/** "$379,500" or "NZ$92.50". `amount` is a number or the API's decimal string. */
export function formatPrice(amount: string | number, currency: string): string {
  const value = Number(amount);
  const digits = Number.isInteger(value) ? formatNumber(value) : centsFormat.format(value);
  return `${getCurrencySymbol(currency)}${digits}`;
}

/** "$380k", "$8.5k" or "$1.25m", for map pins and chart labels. */
export function formatCompactPrice(amount: string | number, currency: string): string {
  const value = Number(Number(amount).toPrecision(3));
  const symbol = getCurrencySymbol(currency);
  if (value >= 1_000_000) return `${symbol}${value / 1_000_000}m`;
  if (value >= 1_000) return `${symbol}${value / 1_000}k`;
  return `${symbol}${value}`;
}

type PricedListing = { price?: string | null; currency: string; poa?: boolean };

export function formatListingPrice({ price, currency, poa }: PricedListing): string {
  if (poa) return 'POA';
  return price ? formatPrice(price, currency) : 'No price yet';
}

export function toCents(amount: string | number): number {
  return Math.round(Number(amount) * 100);
}

export function roundToCents(amount: number): number {
  return toCents(amount) / 100;
}
