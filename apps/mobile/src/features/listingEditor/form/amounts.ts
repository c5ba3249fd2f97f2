import { formatNumber, parseNumber } from '../../../formatting/numbers';
import { roundToCents, toCents } from '../../../formatting/prices';
import type { Schema } from '../../../services/api/types';

type Currency = Schema<'Currency'>;

/** `excluded`: the typed price is before GST. `none`: the sale carries no GST. */
export type GstTreatment = 'included' | 'excluded' | 'none';
type TypedPrice = { price: string; gst: GstTreatment; currency: Currency };

export const GST_PERCENTAGES: Partial<Record<Currency, number>> = { AUD: 10, NZD: 15 };

/** Returns null for blank text, NaN for text that is no number, and otherwise whole cents. */
export function parseAmount(text: string): number | null {
  const amount = parseNumber(text);
  return amount === null ? null : roundToCents(amount);
}

/** The text of an input that holds `value`: "185,000", "92.50" or "". */
export function formatInputText(value: string | number | null): string {
  if (value === null) return '';
  const [wholePart, cents] = Number(value).toFixed(2).split('.');
  return `${formatNumber(Number(wholePart))}${cents === '00' ? '' : `.${cents}`}`;
}

/** The total that a buyer pays. The phone adds GST itself, to check the deposit offline. */
export function calculateTotalPrice({ price, gst, currency }: TypedPrice): number | null {
  const amount = parseAmount(price);
  if (amount === null || gst !== 'excluded') return amount;
  return Math.round((toCents(amount) * (100 + (GST_PERCENTAGES[currency] ?? 0))) / 100) / 100;
}

export function subtractGst(totalPrice: number, currency: Currency): number {
  return Math.round((toCents(totalPrice) * 100) / (100 + (GST_PERCENTAGES[currency] ?? 0))) / 100;
}

/** The smallest and largest deposits in whole cents that the server accepts. */
export function calculateDepositRange(totalPrice: number, limits: Schema<'CatalogLimits'>) {
  const scalePrice = (fraction: number) => (toCents(totalPrice) * toCents(fraction)) / 100;
  return {
    minDeposit: Math.ceil(scalePrice(limits.min_deposit_fraction)) / 100,
    maxDeposit: Math.floor(scalePrice(limits.max_deposit_fraction)) / 100,
  };
}
