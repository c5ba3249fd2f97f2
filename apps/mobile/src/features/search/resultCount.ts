import { formatNumber } from '../../formatting/numbers';

/** "64", or "10,000+" when the server stopped counting. */
export function formatResultCount(result: { count: number; is_count_capped: boolean }): string {
  return `${formatNumber(result.count)}${result.is_count_capped ? '+' : ''}`;
}
