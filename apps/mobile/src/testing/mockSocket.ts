import { act } from '@testing-library/react-native';

/** Replaces the global WebSocket. It stays connecting until a test acts as the server. */
export class MockSocket {
  static instances: MockSocket[] = [];

  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    MockSocket.instances.push(this);
  }
}

Object.assign(globalThis, { WebSocket: MockSocket });

afterEach(() => {
  MockSocket.instances = [];
});

export function getLatestSocket(): MockSocket {
  const socket = MockSocket.instances.at(-1);
  if (!socket) throw new Error('The app has opened no socket; is the test signed in?');
  return socket;
}

export async function sendServerMessage(message: object): Promise<void> {
  await act(async () => getLatestSocket().onmessage?.({ data: JSON.stringify(message) }));
}

/** Announces a change to `topic`, as the server's `publish_change` does. */
export function publishChange(topic: string): Promise<void> {
  return sendServerMessage({ type: 'changed', topic });
}
