import { formatCount } from '../../formatting/numbers';
import { formatPrice } from '../../formatting/prices';
import { joinDetails } from '../../formatting/text';
import type { Schema } from '../../services/api/types';

/** What the buyer and a dealer both see of a request. */
export type RequestSummary = Omit<Schema<'WantToBuy'>, 'response_count'>;

const DAY_MS = 24 * 60 * 60 * 1000;
const WHOLE_COUNTRY_LABELS: Record<Schema<'Country'>, string> = {
  AU: 'Anywhere in Australia',
  NZ: 'Anywhere in New Zealand',
  other: 'Overseas',
};

export function describeYears({ year_from: from, year_to: to }: RequestSummary): string | null {
  if (from && to) return from === to ? String(from) : `${from}–${to}`;
  if (from) return `${from} or newer`;
  return to ? `${to} or older` : null;
}

export function describeBudget({ max_price, currency }: RequestSummary): string | null {
  return max_price ? `Up to ${formatPrice(max_price, currency)}` : null;
}

export function describeRegion({ region, country }: RequestSummary): string {
  return region || WHOLE_COUNTRY_LABELS[country];
}

/** "2015–2020 · Up to $350,000 · NSW". */
export function describeCriteria(request: RequestSummary): string {
  return joinDetails([describeYears(request), describeBudget(request), describeRegion(request)]);
}

/** "Closed", "Expired" or "12 days left". */
export function describeStatus({ status, expires_at }: RequestSummary, now = new Date()): string {
  if (status === 'closed') return 'Closed';
  if (status === 'expired') return 'Expired';
  const dayCount = Math.round((new Date(expires_at).getTime() - now.getTime()) / DAY_MS);
  return dayCount < 1 ? 'Ends soon' : `${formatCount(dayCount, 'day')} left`;
}
