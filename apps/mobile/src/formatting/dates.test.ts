import { formatAge, formatMoment } from './dates';

const NOW = new Date(2027, 0, 10, 15, 0);

it.each([
  [new Date(2027, 0, 10, 14, 59, 30), 'Just now'],
  [new Date(2027, 0, 10, 14, 55), '5 min ago'],
  [new Date(2027, 0, 10, 14, 0), '1 hour ago'],
  [new Date(2027, 0, 8, 12, 0), '2 days ago'],
  [new Date(2026, 11, 25, 12, 0), '25 Dec 2026'],
])('formats the age of %s as %s', (date, expected) => {
  expect(formatAge(date, NOW)).toBe(expected);
});

it('omits the date of a moment today', () => {
  expect(formatMoment(new Date(2027, 0, 10, 9, 41), NOW)).toMatch(/^9:41\sam$/);
});

it('includes the date of a moment on another day', () => {
  expect(formatMoment(new Date(2027, 0, 9, 9, 41), NOW)).toMatch(/^9 Jan 2027, 9:41\sam$/);
});
