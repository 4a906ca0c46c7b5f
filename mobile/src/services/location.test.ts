import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createDeviceLocationTracker } from './location';

jest.mock('expo-location', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** Runs the location task with `body`, and returns the fixes that reach the handler. */
async function runLocationTask(body: object): Promise<unknown[]> {
  const receivedFixes: unknown[] = [];
  createDeviceLocationTracker().setFixHandler(async (fixes) => void receivedFixes.push(...fixes));
  await (defineTask as jest.Mock).mock.lastCall[1](body);
  return receivedFixes;
}

test.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'undetermined', ios: { accuracy: 'reduced' } }, 'undetermined'],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'denied', android: { accuracy: 'none' } }, 'denied'],
])('the permission %j is %s access', async (permission, expectedAccess) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await createDeviceLocationTracker().getAccess()).toBe(expectedAccess);
});

test.each([
  [34, 3, 34],
  [0, 3, 0],
  [34, -1, null],
  [0, 0, null],
])('altitude %d with accuracy %d becomes %p', async (altitude, altitudeAccuracy, expectedAltitude) => {
  const coords = { latitude: 52.5, longitude: 13.4, accuracy: 5, altitude, altitudeAccuracy };

  expect(await runLocationTask({ data: { locations: [{ coords, timestamp: 1000 }] }, error: null })).toEqual([
    { lat: 52.5, lon: 13.4, alt: expectedAltitude, t: 1000, accuracyM: 5 },
  ]);
});

test('a task error delivers no fixes', async () => {
  expect(await runLocationTask({ data: null, error: { code: 0, message: 'No fix.' } })).toEqual([]);
});
