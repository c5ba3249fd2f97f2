import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { UploadProgress } from './UploadProgress';
import { ListingCard } from '../../components/listing/ListingCard';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsOnline } from '../../services/query/useIsOnline';
import { PROFILE_RESOURCE_KEY } from '../account/queries';
import { useUploadProgress } from '../media/useListingMedia';
import type { LocalListing } from '../myListings/ownListing';
import { createNewListingParams, useListingActions } from '../myListings/useListingActions';

const RESULTS = {
  live: {
    icon: 'checkmark',
    tone: 'success',
    title: 'Your listing is live',
    message: 'Buyers can find it now, in the app and on the website.',
  },
  sending: {
    icon: 'cloud-upload-outline',
    tone: 'accent',
    title: 'Publishing…',
    message: 'You don’t have to wait on this screen.',
  },
  uploading: {
    icon: 'cloud-upload-outline',
    tone: 'accent',
    title: 'Goes live after its uploads',
    message: 'Keep Haulyard open, and carry on with the next one if you like.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Waiting to sync',
    message: 'It goes live the next time Haulyard is open with a connection.',
  },
} as const;

export function PublishResult({ listing }: { listing: LocalListing }) {
  const navigation = useNavigation();
  const closeEditor = () => navigation.goBack();
  const { viewListing, shareListing } = useListingActions(listing, closeEditor);
  const isActive = listing.status === 'active';
  const onlineResult = listing.isPublishDeferred ? RESULTS.uploading : RESULTS.sending;
  const pendingResult = useIsOnline() ? onlineResult : RESULTS.offline;
  const localCoverUri = useUploadProgress(listing.id)?.coverUri ?? null;
  const { icon, tone, title, message } = isActive ? RESULTS.live : pendingResult;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen
      leading="close"
      footer={
        <Row wrap>
          <Button
            fill
            variant="secondary"
            label="List another"
            onPress={() => navigation.navigate('ListingEditor', createNewListingParams())}
          />
          <Button fill label="Done" onPress={closeEditor} />
        </Row>
      }
    >
      <OutboxRefusals resourceKeyPrefix={PROFILE_RESOURCE_KEY} />
      <HeroCard>
        <IconTile icon={icon} tone={tone} size={48} />
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Stack>
        {listing.isPublishDeferred && <UploadProgress listingId={listing.id} />}
        {isActive && (
          <Row wrap>
            <Button
              fill
              compact
              variant="secondary"
              icon="eye-outline"
              label="View"
              onPress={viewListing}
            />
            <Button
              fill
              compact
              variant="secondary"
              icon="share-outline"
              label="Share"
              onPress={shareListing}
            />
          </Row>
        )}
      </HeroCard>
      <ListingCard
        isStatic
        listing={{ ...listing, photo_url: listing.photo_url ?? localCoverUri }}
      />
    </Screen>
  );
}
