import { CONTACT_FIELD_NAMES } from './contact';
import { findInvalidFields, type ListingErrors } from './rules';
import {
  type FieldName,
  type ListingFormValues,
  LOCATION_FIELDS,
  PRICE_FIELDS,
  toRequestValues,
} from './values';
import type { Catalog } from '../../../services/catalog';
import type { OutboxEntry } from '../../../services/outbox/entries';
import type { ListingChanges } from '../../myListings/ownListing';

/** Fields that the server checks against each other: all of a group is sent, or none of it. */
const FIELD_GROUPS: readonly (readonly string[])[] = [
  ['category', 'subcategory'],
  ['gvm_kg', 'gcm_kg'],
  [...PRICE_FIELDS, 'includes_gst'],
  LOCATION_FIELDS,
];
const TYPED_PRICE_FIELDS: readonly string[] = ['price', 'gst'] satisfies FieldName[];
const PROFILE_FIELDS: readonly string[] = CONTACT_FIELD_NAMES;

function getGroup(name: string): readonly string[] {
  return FIELD_GROUPS.find((group) => group.includes(name)) ?? [name];
}

function filterFields<Values extends object>(values: Values, isKept: (name: string) => boolean) {
  const entries = Object.entries(values).filter(([name]) => isKept(name));
  return Object.fromEntries(entries) as Partial<Values>;
}

function isFieldChanged(name: string, left: Record<string, unknown>, right: typeof left): boolean {
  return JSON.stringify(left[name]) !== JSON.stringify(right[name]);
}

/** The values that differ from `savedValues`. A price and its GST treatment stay together. */
export function findUnsavedValues(values: ListingFormValues, savedValues: ListingFormValues) {
  return filterFields(values, (name) =>
    (TYPED_PRICE_FIELDS.includes(name) ? TYPED_PRICE_FIELDS : [name]).some((member) =>
      isFieldChanged(member, values, savedValues),
    ),
  );
}

/** Returns the request body for the valid changes, and what `savedValues` is once it is queued. */
export function collectChanges(
  values: ListingFormValues,
  savedValues: ListingFormValues,
  catalog: Catalog,
): { changes: ListingChanges; savedValues: ListingFormValues } {
  const errors = findInvalidFields(values, catalog);
  const isSavable = (name: string) =>
    !PROFILE_FIELDS.includes(name) && getGroup(name).every((member) => !(member in errors));
  const nextSavedValues = { ...savedValues, ...filterFields(values, isSavable) };
  const before = toRequestValues(savedValues, catalog);
  const after = toRequestValues(nextSavedValues, catalog);

  const isGroupChanged = (name: string) =>
    getGroup(name).some((member) => isFieldChanged(member, before, after));
  return {
    changes: filterFields(after, (name) => isSavable(name) && isGroupChanged(name)),
    savedValues: nextSavedValues,
  };
}

/** The server's messages for the fields that still hold the value it refused. */
export function findRefusedFields(
  values: ListingFormValues,
  entries: readonly OutboxEntry[],
  catalog: Catalog,
): ListingErrors {
  const requestValues = toRequestValues(values, catalog);
  const errors = entries.flatMap(({ body = {}, refusal }) =>
    Object.entries(refusal?.fieldErrors ?? {})
      .filter(([name]) => name in body)
      .filter(([name]) => !getGroup(name).some((key) => isFieldChanged(key, body, requestValues)))
      .map(([name, message]) => [getGroup(name) === LOCATION_FIELDS ? 'locality' : name, message]),
  );
  return Object.fromEntries(errors);
}
