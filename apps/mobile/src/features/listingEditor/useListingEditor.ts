import { useRef } from 'react';

import { findContactErrors, listMissingContactFields, toProfileChanges } from './form/contact';
import { summarizeMedia } from './form/mediaSummary';
import { findMediaBlocker } from './form/rules';
import { toFormValues, toRequestValues } from './form/values';
import { useListingForm } from './useListingForm';
import { useToast } from '../../components/ui/Toast';
import type { Schema } from '../../services/api/types';
import type { Catalog } from '../../services/catalog';
import { type Profile, useProfileSaver } from '../account/queries';
import { useListingMedia } from '../media/useListingMedia';
import { enqueueCreation, enqueuePublication } from '../myListings/listingRequests';
import { buildTitle, isLive, type LocalListing } from '../myListings/ownListing';

export type ListingEditorOptions = {
  listing: LocalListing;
  /** Undefined while the listing's media has not been loaded on this device. */
  media: Schema<'Media'>[] | undefined;
  catalog: Catalog;
  profile: Profile;
  /** True until the draft's creation is queued, so that an untouched form leaves no draft. */
  isNew: boolean;
  onCreate: () => void;
  onPublish: () => void;
};

/** The form of an open listing, which submits by publishing a draft or saving a live listing. */
export function useListingEditor(options: ListingEditorOptions) {
  const { listing, media, catalog, profile, isNew, onCreate, onPublish } = options;
  const saveProfile = useProfileSaver();
  const showToast = useToast();
  const isCreated = useRef(!isNew);
  const isListingLive = isLive(listing);
  const contactFields = isListingLive ? [] : listMissingContactFields(profile);

  const { photos, videos, coverUri } = useListingMedia(listing.id, media ?? []);
  const { photoCount, failedCount, pendingElsewhereCount, isUploading } = summarizeMedia(
    [...photos, ...videos],
    media ? 0 : listing.photo_count,
  );

  function createDraft() {
    if (isCreated.current) return;
    isCreated.current = true;
    void enqueueCreation(listing, toRequestValues(toFormValues(listing), catalog));
    onCreate();
  }

  const listingForm = useListingForm({
    listing,
    catalog,
    onEdit: createDraft,
    findOtherErrors: (values) => ({
      ...(!isListingLive && findMediaBlocker({ photoCount, pendingCount: pendingElsewhereCount })),
      ...findContactErrors(values, contactFields),
    }),
    async onSubmit(values, { setValues }) {
      if (isListingLive) return showToast({ message: 'Changes saved' });
      if (contactFields.length > 0) await saveProfile(toProfileChanges(values, contactFields));
      await setValues({ ...values, seller_name: '', seller_phone: '' });
      const title = buildTitle(toRequestValues(values, catalog));
      await enqueuePublication({ ...listing, title }, { isDeferred: isUploading });
      onPublish();
    },
  });

  return {
    ...listingForm,
    createDraft,
    contactFields,
    failedUploadCount: failedCount,
    isUploading,
    listingWithMedia: {
      ...listing,
      photo_url: media ? coverUri : (listing.photo_url ?? coverUri),
      photo_count: photoCount,
      video_count: media ? videos.length : listing.video_count,
    },
  };
}
