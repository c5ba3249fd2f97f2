import { object, string } from 'yup';

import { openStackScreen } from '../../navigation/navigationRef';
import type { Schema } from '../../services/api/types';

type TargetType = Schema<'NotificationTarget'>;

export type NotificationLink = Pick<Schema<'Notification'>, 'id' | 'target_type' | 'target_id'>;

const TARGET_OPENERS: Record<TargetType, (targetId: string) => void> = {
  listing: (listingId) => openStackScreen('ListingDetail', { listingId }),
  own_listing: (listingId) => openStackScreen('ListingEditor', { listingId }),
  enquiries: (listingId) => openStackScreen('ListingEnquiries', { listingId }),
  saved_search: (savedSearchId) => openStackScreen('SavedSearch', { savedSearchId }),
  want_to_buy: (requestId) => openStackScreen('WantToBuyDetail', { requestId }),
  stock_import: (stockImportId) => openStackScreen('StockImport', { stockImportId }),
  order: (orderId) => openStackScreen('Order', { orderId }),
};

const pushDataSchema = object({
  notification_id: string().required(),
  target_type: string<TargetType>().required(),
  target_id: string().required(),
}).required();

/** Returns null for a push that the server did not send. */
export function parsePushData(data: unknown): NotificationLink | null {
  if (!pushDataSchema.isValidSync(data, { strict: true })) return null;
  return { id: data.notification_id, target_type: data.target_type, target_id: data.target_id };
}

export function openNotificationTarget({ target_type, target_id }: NotificationLink): void {
  // A newer server may name a target that this version has no screen for.
  if (target_type in TARGET_OPENERS) TARGET_OPENERS[target_type](target_id);
  else openStackScreen('Notifications');
}
