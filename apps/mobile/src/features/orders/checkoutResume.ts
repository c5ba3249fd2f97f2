import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';

import type { Order } from './queries';
import { navigationRef, openStackScreen } from '../../navigation/navigationRef';
import { reportError } from '../../services/crashReports';
import { defineStoredValue } from '../../services/storedValue';
import { getIsSignedIn } from '../../store/session';

export const storedOrderId = defineStoredValue<string>('haulyard.open-checkout', { version: 1 });

/**
 * Stores the id of a pending purchase for as long as its screen is open. The system may kill the
 * app while the buyer is in the browser, and then the cleanup does not run and the id remains.
 */
export function useCheckoutMarker(order: Order | undefined): void {
  const orderId = order?.role === 'buyer' && order.status === 'pending' ? order.id : null;

  useEffect(() => {
    if (!orderId) return;
    storedOrderId.write(AsyncStorage, orderId).catch(reportError);
    return () => void storedOrderId.remove(AsyncStorage).catch(reportError);
  }, [orderId]);
}

async function resumeCheckout(): Promise<void> {
  const orderId = await storedOrderId.read(AsyncStorage);
  if (!orderId) return;
  await storedOrderId.remove(AsyncStorage);
  // A link or a notification that launched the app has chosen its own screen.
  if (getIsSignedIn() && navigationRef.getCurrentRoute()?.name === 'Home') {
    openStackScreen('Order', { orderId });
  }
}

/** At launch, reopens the order that the buyer was paying when the app stopped. Mount it once. */
export function useCheckoutResume(): void {
  useEffect(() => void resumeCheckout().catch(reportError), []);
}
