import { LOCALE } from './locale';

const numberFormat = new Intl.NumberFormat(LOCALE);
const SUFFIX_EXPONENTS: Record<string, number> = { k: 3, m: 6 };
/** An optional currency sign, digits in groups of three or ungrouped, decimals, and k or m. */
const NUMBER_PATTERN = /^(?:(?:AU?|NZ|US)?\$)?\s*(\d{1,3}(?:[,\s]\d{3})+|\d*)(\.\d*)?\s*([km])?$/i;

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `formatCount(1388, 'listing')` is "1,388 listings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "600 hp", or "" for a missing or zero quantity. */
export function formatQuantity(quantity: number | null, unit: string): string {
  return quantity ? `${formatNumber(quantity)} ${unit}` : '';
}

export function formatKilometres(kilometres: number): string {
  return `${formatNumber(kilometres)} km`;
}

export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'Under 1 km' : formatKilometres(Math.round(distanceKm));
}

/**
 * Parses a typed amount such as "$185,000", "185 000" or "450k".
 * Returns null for blank text and NaN for text that is not a non-negative number.
 */
export function parseNumber(text: string): number | null {
  if (text.trim() === '') return null;
  const match = NUMBER_PATTERN.exec(text.trim());
  if (!match) return NaN;
  const [, integerPart = '', fractionPart = '', suffix = ''] = match;
  const exponent = SUFFIX_EXPONENTS[suffix.toLowerCase()] ?? 0;
  // An exponent avoids the rounding error of multiplying: 1.1 * 1000 is not 1100.
  return Number(`${integerPart.replace(/\D/g, '')}${fractionPart}e${exponent}`);
}
