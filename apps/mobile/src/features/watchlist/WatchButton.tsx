import { selectionAsync } from 'expo-haptics';

import { useIsWatched } from './queries';
import { createWatchItem, enqueueUnwatch, enqueueWatch } from './watchItems';
import type { ListingCardData } from '../../components/listing/listingText';
import { IconButton } from '../../components/ui/IconButton';
import { useSessionController } from '../../services/session/SessionProvider';
import { useIsSignedIn } from '../../store/session';

export const WATCH_ACTION_NAME = 'watch';

type WatchButtonProps = { listing: ListingCardData; variant?: 'overlay' | 'plain' };

/** The heart. It holds its own state, so a tap renders neither its card nor the list. */
export function WatchButton({ listing, variant = 'overlay' }: WatchButtonProps) {
  const { signIn } = useSessionController();
  const isSignedIn = useIsSignedIn();
  const isWatched = useIsWatched(listing.id) && isSignedIn;

  const toggleWatch = () => {
    if (!isSignedIn) return signIn({ name: WATCH_ACTION_NAME, payload: createWatchItem(listing) });
    void selectionAsync();
    return isWatched ? enqueueUnwatch(listing) : enqueueWatch(createWatchItem(listing));
  };

  return (
    <IconButton
      variant={variant}
      icon={isWatched ? 'heart' : 'heart-outline'}
      color={isWatched ? 'accentText' : 'text'}
      label={`${isWatched ? 'Stop watching' : 'Watch'} ${listing.title}`}
      onPress={() => void toggleWatch()}
    />
  );
}
