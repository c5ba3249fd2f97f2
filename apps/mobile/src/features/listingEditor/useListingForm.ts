import type { FormikConfig } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { collectChanges, findRefusedFields, findUnsavedValues } from './form/changes';
import { findInvalidFields, findMissingFields, type ListingErrors } from './form/rules';
import { getUnsavedValues, storeUnsavedValues } from './form/unsavedValues';
import { type ListingFormValues, toFormValues } from './form/values';
import { useForm } from '../../components/ui/form/useForm';
import type { Catalog } from '../../services/catalog';
import { useOutboxEntries } from '../../services/outbox/outbox';
import { enqueueChanges } from '../myListings/listingRequests';
import { getResourceKey, isLive, type LocalListing } from '../myListings/ownListing';

const AUTOSAVE_DELAY_MS = 700;

type ListingFormOptions = {
  listing: LocalListing;
  catalog: Catalog;
  /** Called on each edit, before anything is queued. */
  onEdit: () => void;
  /** Rules beyond the listing's own fields that block submission. */
  findOtherErrors: (values: ListingFormValues) => ListingErrors;
  /** Called after valid values were submitted and queued. */
  onSubmit: FormikConfig<ListingFormValues>['onSubmit'];
};

function toTouchedFields(errors: ListingErrors) {
  return Object.fromEntries(Object.keys(errors).map((name) => [name, true]));
}

/**
 * The editor's form. Every edit is stored on the device at once. A draft's valid edits are then
 * queued automatically, and a live listing's only on submission.
 */
export function useListingForm(options: ListingFormOptions) {
  const { listing, catalog, onEdit, findOtherErrors, onSubmit } = options;
  const entries = useOutboxEntries(getResourceKey(listing.id));
  /** The values that the server or the outbox already holds. */
  const savedValues = useRef(toFormValues(listing));
  const [initialValues] = useState(() => ({
    ...toFormValues(listing),
    ...getUnsavedValues(listing.id),
  }));

  const findRejectedFields = (values: ListingFormValues) => ({
    ...findRefusedFields(values, entries, catalog),
    ...findInvalidFields(values, catalog),
  });
  const findErrors = (values: ListingFormValues): ListingErrors => ({
    ...findOtherErrors(values),
    ...findMissingFields(values),
    ...findRejectedFields(values),
  });

  async function queueChanges(values: ListingFormValues) {
    const result = collectChanges(values, savedValues.current, catalog);
    savedValues.current = result.savedValues;
    // Storage writes run in order, so the outbox holds the values before the store drops them.
    const queueing =
      Object.keys(result.changes).length > 0 && enqueueChanges(listing, result.changes);
    storeUnsavedValues(listing.id, findUnsavedValues(values, result.savedValues));
    await queueing;
  }

  const form = useForm({
    initialValues,
    validate: findErrors,
    apiFieldNames: { name: 'seller_name', phone: 'seller_phone' },
    async onSubmit(values, helpers) {
      await queueChanges(values);
      await onSubmit(values, helpers);
    },
  });

  const saveDraft = async () => {
    if (listing.status === 'draft' && !isLive(listing)) await queueChanges(form.values);
  };
  const scheduleSave = useDebouncedCallback(saveDraft, AUTOSAVE_DELAY_MS, { flushOnExit: true });

  const handleValuesChange = useEffectEvent(() => {
    const unsavedValues = findUnsavedValues(form.values, savedValues.current);
    storeUnsavedValues(listing.id, unsavedValues);
    if (Object.keys(unsavedValues).length === 0) return;
    onEdit();
    void scheduleSave();
  });
  useEffect(() => handleValuesChange(), [form.values]);

  /** Shows the errors of invalid and refused values, in fields that the seller never left too. */
  function revealRejectedFields() {
    const touchedFields = toTouchedFields(findRejectedFields(form.values));
    void form.setTouched({ ...form.touched, ...touchedFields }, true);
  }

  function loadListing(unsavedValues: Partial<ListingFormValues> = {}) {
    savedValues.current = toFormValues(listing);
    const values = { ...savedValues.current, ...unsavedValues };
    form.resetForm({ values, touched: toTouchedFields(findRejectedFields(values)) });
    void form.validateForm(values);
  }

  // An emptied outbox means that a refused write was discarded, and its values go with it.
  const handleRefusalChange = useEffectEvent(() =>
    entries.length > 0 ? revealRejectedFields() : loadListing(getUnsavedValues(listing.id)),
  );
  const refusalCount = entries.filter((entry) => entry.refusal).length;
  useEffect(() => handleRefusalChange(), [refusalCount]);

  // The form opens on a stored version. It takes a newer one until the seller starts typing.
  const handleListingChange = useEffectEvent(() => {
    const hasEdits = form.dirty || Object.keys(getUnsavedValues(listing.id)).length > 0;
    const hasNewValues = Object.keys(findUnsavedValues(toFormValues(listing), form.values)).length;
    if (!hasEdits && hasNewValues) loadListing();
  });
  useEffect(() => handleListingChange(), [listing.updated_at]);

  return {
    form,
    errors: findErrors(form.values),
    saveDraft,
    revealRejectedFields,
    discardChanges: () => loadListing(),
  };
}
