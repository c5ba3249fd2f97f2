import { useProfileSync } from './features/account/queries';
import { useFinanceSender } from './features/finance/useFinanceSender';
import { useDeviceOriginRefresh } from './features/location/deviceOrigin';
import { useMediaEditSync } from './features/media/mediaEdits';
import { useUploadQueue } from './features/media/queue/useUploadQueue';
import { useListingSync } from './features/myListings/useListingSync';
import { usePushTokenSync } from './features/notifications/pushRegistration';
import { usePushEvents } from './features/notifications/usePushEvents';
import { useCheckoutResume } from './features/orders/checkoutResume';
import { useWatchListSync } from './features/watchlist/useWatchListSync';
import { useLiveUpdates } from './services/live/useLiveUpdates';
import { useOutboxSender } from './services/outbox/useOutboxSender';
import { useRefusalToasts } from './services/outbox/useRefusalToasts';
import { useSessionEffects } from './services/session/useSessionEffects';

/** Runs the hooks that last as long as the app. It is inside every provider, and draws nothing. */
export function AppEffects() {
  useSessionEffects();
  useOutboxSender();
  useRefusalToasts();
  useLiveUpdates();
  useProfileSync();
  useWatchListSync();
  useDeviceOriginRefresh();
  useListingSync();
  useUploadQueue();
  useMediaEditSync();
  useFinanceSender();
  useCheckoutResume();
  usePushEvents();
  usePushTokenSync();
  return null;
}
