import type { ListingErrors } from './rules';
import type { ListingFormValues } from './values';
import type { Profile, ProfileChanges } from '../../account/queries';

const CONTACT_FIELDS = {
  seller_name: { profileName: 'name', message: 'Enter your name' },
  seller_phone: { profileName: 'phone', message: 'Enter the full number that buyers can call' },
} as const;

/** An NZ landline with its area code. Offline, the server's full check comes after publishing. */
const MIN_PHONE_DIGIT_COUNT = 9;

export type ContactFieldName = keyof typeof CONTACT_FIELDS;
export const CONTACT_FIELD_NAMES: ContactFieldName[] = ['seller_name', 'seller_phone'];

/** What buyers need and the profile lacks. A dealer's listings show the business's details. */
export function listMissingContactFields(profile: Profile): ContactFieldName[] {
  if (profile.dealer) return [];
  return CONTACT_FIELD_NAMES.filter((name) => !profile[CONTACT_FIELDS[name].profileName]);
}

export function findContactErrors(
  values: ListingFormValues,
  names: ContactFieldName[],
): ListingErrors {
  const isComplete = {
    seller_name: values.seller_name.trim() !== '',
    seller_phone: values.seller_phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  };
  const incompleteNames = names.filter((name) => !isComplete[name]);
  return Object.fromEntries(incompleteNames.map((name) => [name, CONTACT_FIELDS[name].message]));
}

export function toProfileChanges(
  values: ListingFormValues,
  names: ContactFieldName[],
): ProfileChanges {
  return Object.fromEntries(names.map((name) => [CONTACT_FIELDS[name].profileName, values[name]]));
}
