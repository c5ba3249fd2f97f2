import { LOCALE } from './locale';
import { formatCount } from './numbers';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type DateInput = string | number | Date;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "10 Jan 2027". */
export function formatDate(date: DateInput): string {
  return new Date(date).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** "9:41 am", with a no-break space. */
function formatTime(date: DateInput): string {
  const time = new Date(date).toLocaleTimeString(LOCALE, { hour: 'numeric', minute: '2-digit' });
  return time.replace(/\s/, '\u00A0');
}

/** "9:41 am" today, and "10 Jan 2027, 9:41 am" on another day. */
export function formatMoment(date: DateInput, now = new Date()): string {
  const isToday = new Date(date).toDateString() === now.toDateString();
  return isToday ? formatTime(date) : `${formatDate(date)}, ${formatTime(date)}`;
}

/** "Just now", "5 min ago", "3 hours ago", "2 days ago", and the date after a week. */
export function formatAge(date: DateInput, now = new Date()): string {
  const ageMs = now.getTime() - new Date(date).getTime();
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  if (ageMs < 7 * DAY_MS) return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
  return formatDate(date);
}
