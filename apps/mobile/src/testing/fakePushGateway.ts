import type { PushEvent, PushGateway, PushPermission } from '../services/device/push';

type FakePushOptions = {
  permission?: PushPermission;
  /** What the user answers to the permission prompt. */
  promptResult?: 'granted' | 'denied';
  /** The tap that launched the app. */
  launchEvent?: PushEvent;
};

export function createFakePushGateway({
  permission = 'undetermined',
  promptResult = 'granted',
  launchEvent,
}: FakePushOptions = {}) {
  const handlers = new Set<(event: PushEvent) => void>();
  const gateway = {
    register: jest.fn(async () => {
      if (permission === 'undetermined') permission = promptResult;
      return permission === 'granted' ? 'device-token' : null;
    }),
    onReceive(handler) {
      handlers.add(handler);
      if (launchEvent) handler(launchEvent);
      launchEvent = undefined;
      return () => void handlers.delete(handler);
    },
    getPermission: async () => permission,
  } satisfies PushGateway;

  return { ...gateway, emit: (event: PushEvent) => handlers.forEach((handler) => handler(event)) };
}
