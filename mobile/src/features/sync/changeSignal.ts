import { SECOND_MS } from '@/lib/time/localDate';
import type { Network } from '@/services/network';

import { getRetryDelayMs } from './backoff';

const INVALID_SESSION_CLOSE_CODE = 4401;
/** The server sends a frame at least every 45 s. A half-open connection reports no close event. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;

interface ChangeSignalHandlers {
  /** Receives the server's current cursor, or null for a malformed frame. */
  onCursor: (cursor: string | null) => void;
  onDisconnect: () => void;
  onInvalidSession: () => void;
}

function parseCursor(frame: string): string | null {
  try {
    return (JSON.parse(frame) as { cursor?: string }).cursor ?? null;
  } catch {
    return null;
  }
}

/** Keeps a WebSocket to /sync/changes open, reconnecting with backoff. Returns the unsubscribe function. */
export function subscribeToChanges(
  network: Network,
  token: string,
  handlers: ChangeSignalHandlers,
): () => void {
  let socket: WebSocket | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimeout(callback: () => void, delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timeoutId);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    replaceTimeout(openSocket, getRetryDelayMs(failureCount));
    handlers.onDisconnect();
  }

  function openSocket(): void {
    try {
      socket = network.openWebSocket(`${network.apiBaseUrl.replace(/^http/, 'ws')}/sync/changes`);
    } catch {
      scheduleReconnect();
      return;
    }
    replaceTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      replaceTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
      handlers.onCursor(parseCursor(data));
    };
    socket.onclose = ({ code }) => {
      if (code === INVALID_SESSION_CLOSE_CODE) handlers.onInvalidSession();
      else scheduleReconnect();
    };
  }

  openSocket();
  return closeSocket;
}
