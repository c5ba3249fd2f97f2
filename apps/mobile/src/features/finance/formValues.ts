import * as yup from 'yup';

import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { formatNumber } from '../../formatting/numbers';
import type { Schema } from '../../services/api/types';

export type FinanceRequest = Schema<'FinanceApplicationCreateRequest'>;

export type FinanceValues = {
  amount: number | null;
  deposit: number | null;
  term_months: number;
  name: string;
  phone: string;
  email: string;
  business_type: Schema<'BusinessType'> | null;
  business_number: string;
  consent: boolean;
};

const MIN_AMOUNT = 1_000;
const MAX_AMOUNT = 5_000_000;
const AMOUNT_MESSAGE = `Enter an amount from ${formatNumber(MIN_AMOUNT)} to ${formatNumber(MAX_AMOUNT)}`;
const DEFAULT_TERM_MONTHS = 60;
/** Blank, an 11-digit ABN or a 13-digit NZBN. The server verifies the check digits. */
const BUSINESS_NUMBER_PATTERN = /^(\d{11}|\d{13})?$/;

export const TERM_OPTIONS = [12, 24, 36, 48, 60, 72, 84].map((months) => ({
  value: months,
  label: String(months),
}));

export const BUSINESS_TYPE_OPTIONS = [
  { value: 'sole_trader', label: 'Sole trader' },
  { value: 'company', label: 'Company' },
] as const;

export const financeSchema = yup.object({
  amount: yup
    .number()
    .required(AMOUNT_MESSAGE)
    .min(MIN_AMOUNT, AMOUNT_MESSAGE)
    .max(MAX_AMOUNT, AMOUNT_MESSAGE),
  deposit: yup
    .number()
    .nullable()
    .test(
      'within-amount',
      'The deposit can’t be more than the loan amount',
      (deposit, { parent }) => !(deposit && parent.amount && deposit > parent.amount),
    ),
  name: yup.string().trim().required('Enter your name'),
  phone: yup.string().required('Enter your phone number'),
  email: yup.string().trim().required('Enter your email').email('Enter a valid email address'),
  business_type: yup.string().required('Choose a business type'),
  business_number: yup
    .string()
    .test('digit-count', 'An ABN has 11 digits and an NZBN has 13', (text = '') =>
      BUSINESS_NUMBER_PATTERN.test(text.replace(/[\s-]/g, '')),
    ),
  consent: yup.boolean().isTrue('We need your consent to send this application'),
});

export function createInitialValues(
  price: string | null,
  profile: Schema<'Profile'> | undefined,
): FinanceValues {
  return {
    amount: price === null ? null : Number(price),
    deposit: null,
    term_months: DEFAULT_TERM_MONTHS,
    name: profile?.name ?? '',
    phone: formatPhoneInput(profile?.phone ?? ''),
    email: profile?.email ?? '',
    business_type: null,
    business_number: '',
    consent: false,
  };
}

export function buildRequestBody(
  values: FinanceValues,
  ids: { id: string; listing_id: string },
): FinanceRequest {
  const { amount, business_type } = values;
  if (amount === null || business_type === null) {
    throw new Error('buildRequestBody requires values that passed financeSchema');
  }
  return {
    ...values,
    ...ids,
    business_type,
    amount: amount.toFixed(2),
    deposit: (values.deposit ?? 0).toFixed(2),
  };
}

export function convertToValues(request: FinanceRequest): FinanceValues {
  return {
    amount: Number(request.amount),
    deposit: Number(request.deposit),
    term_months: request.term_months,
    name: request.name,
    phone: request.phone,
    email: request.email,
    business_type: request.business_type,
    business_number: request.business_number ?? '',
    consent: request.consent,
  };
}
