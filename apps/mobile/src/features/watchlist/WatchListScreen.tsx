import { useWatchList } from './queries';
import {
  enqueueUnwatch,
  enqueueWatch,
  getWatchResourceKey,
  WATCH_RESOURCE_PREFIX,
  type WatchItem,
} from './watchItems';
import { WatchListRow } from './WatchListRow';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useToast } from '../../components/ui/Toast';
import { formatCount } from '../../formatting/numbers';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function WatchListScreen() {
  const { query, items, queuedResourceKeys } = useWatchList();
  const showToast = useToast();
  const hasItems = useIsSignedIn() && items.length > 0;

  const removeItem = (item: WatchItem) => {
    void enqueueUnwatch(item.listing);
    showToast({
      message: 'Removed from your watch list',
      action: { label: 'Undo', onPress: () => void enqueueWatch(item) },
    });
  };

  return (
    <Screen
      title="Watch list"
      subtitle={hasItems ? formatCount(items.length, 'listing') : undefined}
      scroll={false}
    >
      <SignInGate
        icon="heart-outline"
        title="Keep an eye on the good ones"
        message="Watch listings on all your devices, and hear when a price drops."
      >
        <QueryList
          query={query}
          items={items}
          extraData={queuedResourceKeys}
          subject="your watch list"
          getKey={({ listing }) => listing.id}
          header={<OutboxRefusals resourceKeyPrefix={WATCH_RESOURCE_PREFIX} />}
          skeleton={<ListingRowSkeleton />}
          renderItem={(item) => (
            <WatchListRow
              // A recycled row would otherwise keep the previous item's swipe offset.
              key={item.listing.id}
              item={item}
              isQueued={queuedResourceKeys.has(getWatchResourceKey(item.listing.id))}
              onRemove={() => removeItem(item)}
            />
          )}
          empty={
            <StatusMessage
              icon="heart-outline"
              title="Nothing on your watch list"
              message="Tap the heart on a listing to keep it here and hear when its price drops."
              action={{ label: 'Browse listings', onPress: () => openDrawerScreen('Browse') }}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
