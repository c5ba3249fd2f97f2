import { useState } from 'react';

import type { FinanceValues } from './formValues';
import { calculateMonthlyRepayment } from './repayments';
import { HeroCard } from '../../components/ui/Card';
import { INVALID_NUMBER_MESSAGE, NumberInput } from '../../components/ui/NumberInput';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatPrice, getCurrencySymbol, roundToCents } from '../../formatting/prices';

const EXAMPLE_RATE_PERCENT = 8;
const MAX_RATE_PERCENT = 50;

function findRateError(ratePercent: number | null): string | undefined {
  const isValid = ratePercent !== null && ratePercent <= MAX_RATE_PERCENT;
  return isValid ? undefined : `Enter 0 to ${MAX_RATE_PERCENT}`;
}

function findBalloonError(balloon: number | null, principal: number): string | undefined {
  if (Number.isNaN(balloon)) return INVALID_NUMBER_MESSAGE;
  return balloon && balloon > principal ? 'More than you’re borrowing' : undefined;
}

type RepaymentEstimateProps = { values: FinanceValues; currency: string };

/** The rate and balloon only shape the estimate. They are not part of the application. */
export function RepaymentEstimate({ values, currency }: RepaymentEstimateProps) {
  const [ratePercent, setRatePercent] = useState<number | null>(EXAMPLE_RATE_PERCENT);
  const [balloon, setBalloon] = useState<number | null>(null);

  const principal = roundToCents((values.amount ?? 0) - (values.deposit ?? 0));
  const rateError = findRateError(ratePercent);
  const balloonError = findBalloonError(balloon, principal);
  const repayment =
    principal > 0 && !rateError && !balloonError
      ? calculateMonthlyRepayment({
          principal,
          annualRatePercent: ratePercent ?? 0,
          termMonths: values.term_months,
          balloon: balloon ?? 0,
        })
      : null;

  return (
    <HeroCard>
      <Stack accessible gap="xs" aria-live="polite">
        <Text variant="label" color="secondary">
          Estimated repayment
        </Text>
        <Row wrap align="baseline">
          <Text variant="display" color={repayment === null ? 'secondary' : 'accentText'}>
            {repayment === null ? '–' : formatPrice(repayment, currency)}
          </Text>
          <Text color="secondary">a month</Text>
        </Row>
        <Text variant="caption" color="secondary">
          {repayment === null
            ? 'Check the figures to see an estimate'
            : `Borrowing ${formatPrice(principal, currency)} over ${values.term_months} months`}
        </Text>
      </Stack>
      <Row gap="md">
        <NumberInput
          fill
          decimal
          label="Yearly rate"
          suffix="%"
          value={ratePercent}
          onChange={setRatePercent}
          error={rateError}
        />
        <NumberInput
          fill
          label="Balloon"
          prefix={getCurrencySymbol(currency)}
          placeholder="0"
          value={balloon}
          onChange={setBalloon}
          error={balloonError}
        />
      </Row>
      <Text variant="caption" color="secondary">
        An estimate only, without fees. It isn’t a quote, and the lender sets your rate.
      </Text>
    </HeroCard>
  );
}
