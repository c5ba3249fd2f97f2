import { calculateMonthlyRepayment } from './repayments';

it.each([
  { annualRatePercent: 8, balloon: 0, expected: 4055.28 },
  { annualRatePercent: 8, balloon: 60_000, expected: 3238.7 },
  { annualRatePercent: 0, balloon: 60_000, expected: 2333.33 },
])(
  'repays 200,000 over 60 months at $annualRatePercent% with balloon $balloon',
  ({ expected, ...terms }) => {
    expect(calculateMonthlyRepayment({ principal: 200_000, termMonths: 60, ...terms })).toBe(
      expected,
    );
  },
);
