import { useWatchList } from './queries';
import { getWatchResourceKey, WATCH_RESOURCE_PREFIX } from './watchItems';
import { WatchListRow } from './WatchListRow';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { formatCount } from '../../formatting/numbers';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function WatchListScreen() {
  const { query, items, queuedResourceKeys } = useWatchList();
  const isSignedIn = useIsSignedIn();
  const hasItems = isSignedIn && items.length > 0;

  return (
    <Screen
      title="Watch list"
      subtitle={hasItems ? formatCount(items.length, 'listing') : undefined}
      scroll={!isSignedIn}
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
