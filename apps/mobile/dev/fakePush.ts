import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import { api, getServerUrl } from '../src/services/api/client';
import type { PushEvent, PushGateway, PushPermission } from '../src/services/device/push';

const POLL_INTERVAL_MS = 2000;
/** Setting the stored permission to `denied` shows the app as a user who refused sees it. */
const PERMISSION_KEY = 'fakePush.permission';
const TOKEN_KEY = 'fakePush.token';
const DELIVERED_COUNT_KEY = 'fakePush.deliveredCount';

const handlers = new Set<(event: PushEvent) => void>();

function emit(event: PushEvent): void {
  handlers.forEach((handler) => handler(event));
}

/** Emits a push about the newest listing, without the server's worker. */
export async function emitScriptedPush(type: PushEvent['type'] = 'received'): Promise<void> {
  const [listing] = (await api.get('/listings')).results;
  if (!listing) throw new Error('emitScriptedPush requires at least one active listing');
  emit({
    type,
    title: 'New match',
    body: listing.title,
    data: { notification_id: randomUUID(), target_type: 'listing', target_id: listing.id },
  });
}

/** Emits what the dev server has sent to this device's token since the last call. */
async function emitServerPushes(): Promise<void> {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  if (!token) return;
  const response = await axios
    .get<{ pushes: Omit<PushEvent, 'type'>[] }>(`${getServerUrl()}/dev/pushes/${token}`, {
      timeout: POLL_INTERVAL_MS,
    })
    // An unreachable server keeps its pushes for a later poll.
    .catch(() => null);
  if (!response) return;

  const { pushes } = response.data;
  const deliveredCount = Number(await AsyncStorage.getItem(DELIVERED_COUNT_KEY));
  await AsyncStorage.setItem(DELIVERED_COUNT_KEY, String(pushes.length));
  for (const push of pushes.slice(deliveredCount)) emit({ ...push, type: 'received' });
}

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

/** Grants permission without a prompt, and shows the pushes that apps/api/dev/push.py records. */
export const fakePush: PushGateway = {
  async register() {
    if ((await getPermission()) === 'denied') return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return token;
  },

  onReceive(handler) {
    handlers.add(handler);
    const timer = setInterval(() => void emitServerPushes(), POLL_INTERVAL_MS);
    return () => {
      handlers.delete(handler);
      clearInterval(timer);
    };
  },

  getPermission,
};
