import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { BlockerList } from './BlockerList';
import { ListingPreview } from './ListingPreview';
import { type ErrorName, listErrors } from './steps';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { FieldCard } from '../../../components/ui/form/FieldCard';
import { PhoneField, TextField } from '../../../components/ui/form/fields';
import { useScrollIntoView } from '../../../components/ui/ScrollBody';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../formatting/numbers';
import type { Catalog } from '../../../services/catalog';
import { isLive, type LocalListing } from '../../myListings/ownListing';
import type { ContactFieldName } from '../form/contact';
import type { ListingErrors } from '../form/rules';
import { UploadProgress } from '../UploadProgress';

type ReviewStepProps = {
  listing: LocalListing;
  catalog: Catalog;
  errors: ListingErrors;
  blockedSubmitCount: number;
  contactFields: ContactFieldName[];
  failedUploadCount: number;
  isUploading: boolean;
  onSelectError: (name: ErrorName) => void;
};

export function ReviewStep(props: ReviewStepProps) {
  const { listing, catalog, errors, contactFields, failedUploadCount, onSelectError } = props;
  const { blockedSubmitCount } = props;
  const isReady =
    Object.keys(errors).length === 0 && contactFields.length === 0 && !isLive(listing);
  const blockers = listErrors(errors).filter(({ step }) => step !== 'Review');
  const blockersRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();

  useEffect(() => {
    if (blockedSubmitCount > 0 && blockersRef.current) scrollIntoView?.(blockersRef.current);
  }, [scrollIntoView, blockedSubmitCount]);

  return (
    <>
      {blockers.length > 0 && (
        <View ref={blockersRef} collapsable={false}>
          <BlockerList
            blockers={blockers}
            isLive={isLive(listing)}
            wasSubmitted={blockedSubmitCount > 0}
            onSelect={onSelectError}
          />
        </View>
      )}
      {failedUploadCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(failedUploadCount, 'upload')} failed and won’t be shown.`}
          action={{ label: 'Fix', onPress: () => onSelectError('media') }}
        />
      )}
      {contactFields.length > 0 && <ContactCard fieldNames={contactFields} />}
      {props.isUploading && !isLive(listing) && (
        <Card>
          <UploadProgress listingId={listing.id} />
          <Text variant="caption" color="secondary">
            It can’t go live until the uploads finish, but you don’t have to wait for them.
          </Text>
        </Card>
      )}
      {isReady && !props.isUploading && (
        <Banner tone="success" message="Ready to publish. You can still edit it afterwards." />
      )}
      <ListingPreview listing={listing} catalog={catalog} />
    </>
  );
}

function ContactCard({ fieldNames }: { fieldNames: ContactFieldName[] }) {
  return (
    <FieldCard title="How buyers reach you">
      {fieldNames.includes('seller_name') && (
        <TextField
          name="seller_name"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={100}
        />
      )}
      {fieldNames.includes('seller_phone') && <PhoneField name="seller_phone" label="Phone" />}
      <Text variant="caption" color="secondary">
        Shown on your listings and saved to your profile. Your email stays private.
      </Text>
    </FieldCard>
  );
}
