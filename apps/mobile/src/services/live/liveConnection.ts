import { getServerUrl } from '../api/client';
import { calculateBackoffMs } from '../backoff';
import { reportError } from '../crashReports';
import type { TokenManager } from '../session/tokenManager';

const SOCKET_PATH = '/api/v1/live';
/** The server's close code for a token that is invalid or has expired. */
const UNAUTHORIZED_CLOSE_CODE = 4401;

type ServerMessage = { type: 'ready' } | { type: 'changed'; topic: string };

type LiveConnectionOptions = {
  tokenManager: TokenManager;
  /** Called on each connection. Changes made before it were not announced. */
  onReady: () => void;
  onChange: (topic: string) => void;
};

/** Keeps the socket open, reconnecting with backoff, until the returned function is called. */
export function openLiveConnection({ tokenManager, onReady, onChange }: LiveConnectionOptions) {
  let socket: WebSocket | undefined;
  let isClosed = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(): void {
    failureCount += 1;
    if (!isClosed) reconnectTimer = setTimeout(connect, calculateBackoffMs(failureCount));
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'changed') return onChange(message.topic);
    failureCount = 0;
    onReady();
  }

  function openSocket(accessToken: string): void {
    socket = new WebSocket(`${getServerUrl().replace(/^http/, 'ws')}${SOCKET_PATH}`);
    socket.onopen = () => socket?.send(JSON.stringify({ access_token: accessToken }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = async ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE && !isClosed) {
        await tokenManager.replaceAccessToken(accessToken).catch(reportError);
      }
      scheduleReconnect();
    };
  }

  async function connect(): Promise<void> {
    try {
      const accessToken = await tokenManager.getAccessToken();
      if (accessToken && !isClosed) openSocket(accessToken);
    } catch (error) {
      reportError(error);
      scheduleReconnect();
    }
  }

  void connect();

  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
