import { useDeviceOriginRefresh } from './features/location/deviceOrigin';
import { useProfileSync } from './features/account/queries';
import { useMediaEditSync } from './features/media/mediaEdits';
import { useUploadQueue } from './features/media/queue/useUploadQueue';
import { useFinanceSender } from './features/finance/useFinanceSender';
import { useCheckoutResume } from './features/orders/checkoutResume';
import { useLiveUpdates } from './services/live/useLiveUpdates';
import { useOutboxSender } from './services/outbox/useOutboxSender';
import { useRefusalToasts } from './services/outbox/useRefusalToasts';
import { useSessionEffects } from './services/session/useSessionEffects';
import { usePushTokenSync } from './features/notifications/pushRegistration';
import { usePushEvents } from './features/notifications/usePushEvents';
import { useListingSync } from './features/myListings/useListingSync';
import { useWatchListSync } from './features/watchlist/useWatchListSync';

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
