import { roundToCents } from '../../formatting/prices';

type LoanTerms = {
  /** The amount borrowed, after the deposit. */
  principal: number;
  annualRatePercent: number;
  termMonths: number;
  /** The lump sum that is still owed after the last repayment. */
  balloon: number;
};

/** The level repayment, in arrears, that leaves `balloon` owing at the end of the term. */
export function calculateMonthlyRepayment({
  principal,
  annualRatePercent,
  termMonths,
  balloon,
}: LoanTerms): number {
  const monthlyRate = annualRatePercent / 100 / 12;
  if (monthlyRate === 0) return roundToCents((principal - balloon) / termMonths);
  const discountFactor = (1 + monthlyRate) ** -termMonths;
  return roundToCents(
    ((principal - balloon * discountFactor) * monthlyRate) / (1 - discountFactor),
  );
}
