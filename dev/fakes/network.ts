import type { Network } from '@/services/network';

import { createEmitter } from './emitter';

export interface FakeNetwork extends Network {
  requestedUrls: string[];
  setConnected: (isConnected: boolean) => void;
}

/** Makes real requests and records them. Without `apiBaseUrl` it starts disconnected, so tests send nothing. */
export function createFakeNetwork(apiBaseUrl?: string): FakeNetwork {
  const connectionChanges = createEmitter<[boolean]>();
  const requestedUrls: string[] = [];
  let isConnected = apiBaseUrl !== undefined;
  return {
    apiBaseUrl: apiBaseUrl ?? 'http://127.0.0.1:8000',
    requestedUrls,
    async fetch(input, init) {
      requestedUrls.push(typeof input === 'string' ? input : input.url);
      if (!isConnected) throw new TypeError('Network request failed');
      return fetch(input, init);
    },
    openWebSocket(url) {
      requestedUrls.push(url);
      if (!isConnected) throw new TypeError('Network request failed');
      return new WebSocket(url);
    },
    subscribe: connectionChanges.subscribe,
    setConnected(value) {
      isConnected = value;
      connectionChanges.emit(value);
    },
  };
}
