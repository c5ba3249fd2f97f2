import type { FinanceRequest } from './formValues';
import type { SecureStorage } from '../../services/device/secureStorage';
import { defineStoredValue } from '../../services/storedValue';

export type StoredApplication = { request: FinanceRequest; listingTitle: string; currency: string };

// Each application has its own key, because the keychain may refuse a value above 2 KB.
const INDEX_KEY = 'haulyard.finance-applications';
const storedListingIds = defineStoredValue<string[]>(INDEX_KEY, { version: 1 });

function getStoredApplication(listingId: string) {
  return defineStoredValue<StoredApplication>(`${INDEX_KEY}.${listingId}`, { version: 1 });
}

async function readListingIds(storage: SecureStorage): Promise<string[]> {
  return (await storedListingIds.read(storage)) ?? [];
}

export async function readApplications(storage: SecureStorage): Promise<StoredApplication[]> {
  const listingIds = await readListingIds(storage);
  const applications = await Promise.all(
    listingIds.map((id) => getStoredApplication(id).read(storage)),
  );
  return applications.filter((application) => application !== null);
}

/** Replaces any stored application for the same listing. */
export async function writeApplication(storage: SecureStorage, application: StoredApplication) {
  const listingId = application.request.listing_id;
  // The index goes first, so that an interruption leaves no personal data that it does not list.
  const listingIds = new Set([...(await readListingIds(storage)), listingId]);
  await storedListingIds.write(storage, [...listingIds]);
  await getStoredApplication(listingId).write(storage, application);
}

export async function removeApplication(storage: SecureStorage, listingId: string) {
  await getStoredApplication(listingId).remove(storage);
  const otherIds = (await readListingIds(storage)).filter((id) => id !== listingId);
  await storedListingIds.write(storage, otherIds);
}
