import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';

export interface Network {
  apiBaseUrl: string;
  fetch: (input: Request | string, init?: RequestInit) => Promise<Response>;
  openWebSocket: (url: string) => WebSocket;
  /** Calls `listener` when the phone gains or loses its connection. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** A release uses EXPO_PUBLIC_API_URL. A development build uses the computer that serves its bundle. */
function getApiBaseUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  const metroHostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

export function createDeviceNetwork(): Network {
  return {
    apiBaseUrl: getApiBaseUrl(),
    fetch: (input, init) => fetch(input, init),
    openWebSocket: (url) => new WebSocket(url),
    subscribe(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
      return () => subscription.remove();
    },
  };
}
