import { useNavigation } from '@react-navigation/native';

import { ListingCard } from '../../components/listing/ListingCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { getResourceKey, type LocalListing } from '../myListings/ownListing';
import { useListingActions } from '../myListings/useListingActions';

/** A sold or removed listing, which cannot be edited. */
export function ClosedListing({ listing }: { listing: LocalListing }) {
  const navigation = useNavigation();
  const actions = useListingActions(listing, () => navigation.goBack());
  const isSold = listing.status === 'sold';
  const isWaiting = listing.syncState === 'waiting';
  const removalMessage = listing.removal_reason
    ? `Haulyard staff removed this listing: ${listing.removal_reason}`
    : 'You deleted this listing.';

  return (
    <Screen
      leading="close"
      compact
      title={listing.title}
      subtitle={isWaiting ? 'Waiting to sync' : undefined}
      footer={
        (isSold || listing.removal_reason !== '') && (
          <>
            {actions.copyErrorMessage && <Banner tone="error" message={actions.copyErrorMessage} />}
            <Row wrap>
              <Button
                fill
                variant="destructiveOutline"
                label="Delete"
                onPress={actions.deleteListing}
              />
              {isSold && (
                <Button
                  fill
                  label="Relist"
                  disabled={isWaiting}
                  busy={actions.isCopying}
                  onPress={actions.copyListing}
                />
              )}
            </Row>
          </>
        )
      }
    >
      {isSold ? (
        <Banner message="This one is sold. To sell it again, relist it as a new draft." />
      ) : (
        <Banner tone="error" message={removalMessage} />
      )}
      <OutboxRefusals resourceKey={getResourceKey(listing.id)} />
      <ListingCard isStatic listing={listing} />
    </Screen>
  );
}
