import type { FinanceRequest } from './formValues';
import type { SecureStorage } from '../../services/device/secureStorage';

export type StoredApplication = { request: FinanceRequest; listingTitle: string; currency: string };

// Each application has its own key, because the keychain may refuse a value above 2 KB.
const INDEX_KEY = 'haulyard.finance-applications';

function getApplicationKey(listingId: string): string {
  return `${INDEX_KEY}.${listingId}`;
}

async function readListingIds(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]');
}

export async function readApplications(storage: SecureStorage): Promise<StoredApplication[]> {
  const listingIds = await readListingIds(storage);
  const texts = await Promise.all(listingIds.map((id) => storage.getItem(getApplicationKey(id))));
  return texts.flatMap((text) => (text ? [JSON.parse(text)] : []));
}

/** Replaces any stored application for the same listing. */
export async function writeApplication(storage: SecureStorage, application: StoredApplication) {
  const listingId = application.request.listing_id;
  // The index goes first, so that an interruption leaves no personal data that it does not list.
  const listingIds = new Set([...(await readListingIds(storage)), listingId]);
  await storage.setItem(INDEX_KEY, JSON.stringify([...listingIds]));
  await storage.setItem(getApplicationKey(listingId), JSON.stringify(application));
}

export async function removeApplication(storage: SecureStorage, listingId: string) {
  await storage.removeItem(getApplicationKey(listingId));
  const otherIds = (await readListingIds(storage)).filter((id) => id !== listingId);
  await storage.setItem(INDEX_KEY, JSON.stringify(otherIds));
}
