import { useState } from 'react';

import { ClosedListing } from './ClosedListing';
import { EditorSkeleton } from './EditorSkeleton';
import { useAreUnsavedValuesRestored } from './form/unsavedValues';
import { ListingForm } from './ListingForm';
import { PublishResult } from './PublishResult';
import { getInitialStep } from './steps/steps';
import { useEditedListing } from './useEditedListing';
import { QueryFallback, type QueryState } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { type Catalog, useCatalog } from '../../services/catalog';
import { useIsSignedIn } from '../../store/session';
import { type Profile, useProfile } from '../account/queries';
import { SignInGate } from '../account/SignInGate';
import { isLive, isOpen } from '../myListings/ownListing';

type EditorScreenProps = StackScreenProps<'ListingEditor'>;

export function ListingEditorScreen(props: EditorScreenProps) {
  const isSignedIn = useIsSignedIn();
  const profileQuery = useProfile();
  const catalogQuery = useCatalog();
  const areUnsavedValuesRestored = useAreUnsavedValuesRestored();

  if (!isSignedIn || !profileQuery.data) return <EditorFallback query={profileQuery} />;
  if (!catalogQuery.data || !areUnsavedValuesRestored) {
    return <EditorFallback query={catalogQuery} />;
  }
  return (
    <ListingEditor
      key={props.route.params.listingId}
      profile={profileQuery.data}
      catalog={catalogQuery.data}
      {...props}
    />
  );
}

function EditorFallback({ query }: { query: QueryState }) {
  return (
    <Screen leading="close" title="Your listing">
      <SignInGate
        icon="pricetags-outline"
        title="Sign in to edit your listing"
        message="Your listings and drafts are kept with your account."
      >
        <QueryFallback query={query} skeleton={<EditorSkeleton />} />
      </SignInGate>
    </Screen>
  );
}

function ListingEditor(props: EditorScreenProps & { profile: Profile; catalog: Catalog }) {
  const { navigation, route, profile, catalog } = props;
  const isNew = Boolean(route.params.isNew);
  const { query, listing, media } = useEditedListing(route.params.listingId, isNew, profile);
  const [isPublishRequested, setIsPublishRequested] = useState(false);

  if (!listing) return <EditorFallback query={query} />;
  if (!isOpen(listing)) return <ClosedListing listing={listing} />;
  if (isPublishRequested && isLive(listing) && listing.syncState !== 'refused') {
    return <PublishResult listing={listing} />;
  }
  return (
    <ListingForm
      {...{ listing, media, catalog, profile, isNew }}
      // A refused publication returns to the step that lists what blocks it.
      initialStep={isPublishRequested ? 'Review' : getInitialStep(listing)}
      onCreate={() => navigation.setParams({ isNew: undefined })}
      onPublish={() => setIsPublishRequested(true)}
    />
  );
}
