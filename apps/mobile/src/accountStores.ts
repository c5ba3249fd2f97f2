import { clearSubmissions, countUnsentSubmissions } from './features/finance/submissions';
import { unsavedValuesAccountStore } from './features/listingEditor/form/unsavedValues';
import { clearUploads, countUnfinishedUploads } from './features/media/queue/uploadStore';
import { clearRecentSearches } from './features/search/recentSearches';
import { clearStoredDetails } from './features/watchlist/storedDetails';
import { clearOutbox, getOutboxEntries } from './services/outbox/outbox';
import type { AccountStore } from './services/session/sessionController';
import { setSearchOrigin } from './store/searchOrigin';

/** What sign-out clears besides the query cache, and counts when it warns about unsynced changes. */
export const accountStores: AccountStore[] = [
  { clear: clearOutbox, countUnsynced: () => getOutboxEntries().length },
  { clear: clearUploads, countUnsynced: countUnfinishedUploads },
  { clear: clearSubmissions, countUnsynced: countUnsentSubmissions },
  unsavedValuesAccountStore,
  { clear: clearStoredDetails },
  { clear: clearRecentSearches },
  { clear: () => setSearchOrigin(null) },
];
