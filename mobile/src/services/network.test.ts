import Constants from 'expo-constants';

import { createDeviceNetwork } from './network';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo/virtual/env', () => ({ env: {} }));

const setHostUri = (hostUri: string | undefined) => Object.assign(Constants.expoConfig!, { hostUri });

test('a development build uses the computer that serves its bundle', () => {
  setHostUri('192.0.2.7:8081');

  expect(createDeviceNetwork().apiBaseUrl).toBe('http://192.0.2.7:8000');
});

test('a release without EXPO_PUBLIC_API_URL sends no API request', async () => {
  setHostUri(undefined);
  const sendRequest = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const network = createDeviceNetwork();

  await expect(network.fetch(`${network.apiBaseUrl}/sources/clubs`)).rejects.toThrow('EXPO_PUBLIC_API_URL');
  expect(() => network.openWebSocket(`${network.apiBaseUrl}/sync/changes`)).toThrow('EXPO_PUBLIC_API_URL');
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a new subscriber learns that the phone is offline', async () => {
  const isConnected = await new Promise((resolve) => createDeviceNetwork().subscribe(resolve));

  expect(isConnected).toBe(false);
});

test('a subscriber that unsubscribes at once is not called', async () => {
  const listener = jest.fn();

  createDeviceNetwork().subscribe(listener)();
  await new Promise((resolve) => setTimeout(resolve));

  expect(listener).not.toHaveBeenCalled();
});
