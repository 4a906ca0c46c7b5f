import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Network {
  /** Empty in a release without a server. Requests to the API then fail without being sent. */
  apiBaseUrl: string;
  fetch: (input: Request | string, init?: RequestInit) => Promise<Response>;
  openWebSocket: (url: string) => WebSocket;
  /** Calls `listener` when the phone gains or loses its connection, and once if it is offline already. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** A release uses EXPO_PUBLIC_API_URL. A development build uses the computer that serves its bundle. */
function getApiBaseUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  const metroHostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return metroHostname ? `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}` : '';
}

/** Expo would resolve a relative URL against an origin of its own choice. */
function assertAbsoluteUrl(url: string): void {
  if (url.startsWith('/')) throw new TypeError(`Cannot request ${url}: EXPO_PUBLIC_API_URL is not set.`);
}

export function createDeviceNetwork(): Network {
  return {
    apiBaseUrl: getApiBaseUrl(),
    async fetch(input, init) {
      assertAbsoluteUrl(typeof input === 'string' ? input : input.url);
      return fetch(input, init);
    },
    openWebSocket(url) {
      assertAbsoluteUrl(url);
      return new WebSocket(url);
    },
    subscribe(listener) {
      // The system reports only changes, so a launch in airplane mode would go unnoticed.
      let needsInitialState = true;
      void getNetworkStateAsync().then(({ isConnected }) => {
        if (needsInitialState && isConnected === false) listener(false);
      });
      const subscription = addNetworkStateListener(({ isConnected }) => {
        needsInitialState = false;
        listener(isConnected === true);
      });
      return () => {
        needsInitialState = false;
        subscription.remove();
      };
    },
  };
}
