import type { ListingErrors } from '../form/rules';
import { LOCATION_FIELDS, PRICE_FIELDS } from '../form/values';

export const STEPS = ['Details', 'Photos', 'Price', 'Review'] as const;
export type Step = (typeof STEPS)[number];
export type ErrorName = keyof ListingErrors;

const PRICE_STEP_FIELDS: readonly ErrorName[] = [...PRICE_FIELDS, ...LOCATION_FIELDS];

export function getFieldStep(name: ErrorName): Step {
  if (name === 'media') return 'Photos';
  if (name === 'seller_name' || name === 'seller_phone') return 'Review';
  return PRICE_STEP_FIELDS.includes(name) ? 'Price' : 'Details';
}

/** The errors in the order of their steps. */
export function listErrors(errors: ListingErrors) {
  const items = Object.entries(errors).map(([name, message]) => ({
    name: name as ErrorName,
    message,
    step: getFieldStep(name as ErrorName),
  }));
  return STEPS.flatMap((step) => items.filter((item) => item.step === step));
}
