/** Ends a signed-out session on the server, which otherwise keeps pushing to this device. */
import { api } from '../api/client';
import type { SecureStorage } from '../device/secureStorage';
import { defineStoredValue } from '../storedValue';

const storedRefreshToken = defineStoredValue<string>('haulyard.pending-revocation', { version: 1 });

export function queueRevocation(storage: SecureStorage, refreshToken: string): Promise<void> {
  return storedRefreshToken.write(storage, refreshToken);
}

export async function sendQueuedRevocation(storage: SecureStorage): Promise<void> {
  const refreshToken = await storedRefreshToken.read(storage);
  if (refreshToken === null) return;
  await api.post('/auth/sign-out', { body: { refresh_token: refreshToken } });
  await storedRefreshToken.remove(storage);
}
