import { formatPhoneInput } from './phoneMask';

it.each([
  ['0491570006', '0491 570 006'],
  ['(02) 5550-1234', '02 5550 1234'],
  ['0211234567', '021 123 4567'],
  ['+61491570006', '+61 491 570 006'],
  ['+12025550123', '+12025550123'],
  ['0491 ', '0491'],
])('formats %j as %j', (text, expected) => {
  expect(formatPhoneInput(text)).toBe(expected);
});
