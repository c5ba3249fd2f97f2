import type { LocalListing } from '../../myListings/ownListing';
import { findMissingFields, type ListingErrors } from '../form/rules';
import { getUnsavedValues } from '../form/unsavedValues';
import { LOCATION_FIELDS, PRICE_FIELDS, toFormValues } from '../form/values';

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

/** A draft that lacks only photos, as an imported one usually does, opens on them. */
export function getInitialStep(listing: LocalListing): Step {
  const unfinishedFields = {
    ...findMissingFields(toFormValues(listing)),
    ...getUnsavedValues(listing.id),
  };
  const lacksOnlyPhotos = listing.photo_count === 0 && Object.keys(unfinishedFields).length === 0;
  return lacksOnlyPhotos && listing.syncState !== 'refused' ? 'Photos' : 'Details';
}
