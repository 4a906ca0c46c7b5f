// App stores in Node that sync with the real server. They sync only when a test calls `syncDevices`.
import { loadAccount, startSession } from '@/features/account/sessionActions';
import { requestEmailCode, verifyEmailCode } from '@/features/account/signInRequests';
import { syncRecords } from '@/features/sync/syncRecords';
import { getData } from '@/lib/records/queries';
import { createFakeClock } from '@dev/fakes/clock';
import type { FakeOptions } from '@dev/fakes/createFakeServices';
import { createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';

import { createEmail, readCode } from './account';
import { API_URL } from './environment';

export type Interceptor = (request: Request, sendRequest: () => Promise<Response>) => Promise<Response>;

export async function createDevice(options: FakeOptions = {}): Promise<TestRuntime> {
  // Follows real time, as the server does. `advanceBy` skews it.
  const skew = createFakeClock('1970-01-01T00:00Z');
  const clock = { ...skew, getNow: () => Date.now() + skew.getNow() };
  const device = await createTestRuntime({ apiBaseUrl: API_URL, clock, ...options });
  await device.dispatch(loadAccount());
  return device;
}

export async function restartDevice({ database, services }: TestRuntime): Promise<TestRuntime> {
  await database.flush();
  return createDevice({ storage: services.storage, clock: services.clock });
}

export async function signInDevice(device: TestRuntime, email: string): Promise<void> {
  await device.dispatch(requestEmailCode(email));
  const session = await device.dispatch(verifyEmailCode(email, await readCode(email)));
  await device.dispatch(startSession(session));
}

export async function createSignedInDevice(email: string): Promise<TestRuntime> {
  const device = await createDevice();
  await signInDevice(device, email);
  return device;
}

/** Two devices of one new account. */
export async function createDevicePair(): Promise<[TestRuntime, TestRuntime]> {
  const email = createEmail();
  return [await createSignedInDevice(email), await createSignedInDevice(email)];
}

/** Syncs one device after the other. */
export async function syncDevices(...devices: TestRuntime[]): Promise<void> {
  for (const device of devices) await device.dispatch(syncRecords());
}

/** Passes the device's requests through `interceptor` until the returned function is called. */
export function interceptRequests(
  { services: { network } }: TestRuntime,
  interceptor: Interceptor,
): () => void {
  const { fetch } = network;
  network.fetch = (input, init) => {
    const request = new Request(input);
    return interceptor(request.clone(), () => fetch(request, init));
  };
  return () => void (network.fetch = fetch);
}

export function getTitle(device: TestRuntime, itemId: string): string | undefined {
  return getData(device.getRecords(), 'item', itemId)?.title;
}
