import { expect, test } from '@playwright/test';

import { deleteAccount, selectAccount, signOut } from '@/features/account/sessionActions';
import { buildItemChange, type TestRuntime } from '@dev/testing/createTestRuntime';

import { createEmail, listServerTitles } from './support/account';
import {
  createSignedInDevice,
  getTitle,
  interceptRequests,
  restartDevice,
  signInDevice,
  syncDevices,
} from './support/devices';

const getSession = (device: TestRuntime) => device.store.getState().sync.session!;

async function switchAccount(device: TestRuntime, email: string): Promise<void> {
  await device.dispatch(signOut(getSession(device)));
  await signInDevice(device, email);
}

test('a session and its pending records survive a restart', async () => {
  const email = createEmail();
  const device = await createSignedInDevice(email);
  device.commit([buildItemChange('call')]);

  await syncDevices(await restartDevice(device));

  expect(await listServerTitles(email)).toEqual(['call']);
});

test('a reply that arrives after an account switch is discarded', async () => {
  const [firstEmail, secondEmail] = [createEmail(), createEmail()];
  const [source, device] = [await createSignedInDevice(firstEmail), await createSignedInDevice(firstEmail)];
  source.commit([buildItemChange('private')]);
  const stopIntercepting = interceptRequests(device, async (_request, sendRequest) => {
    stopIntercepting();
    const response = await sendRequest();
    await switchAccount(device, secondEmail);
    return response;
  });

  await syncDevices(source, device, device);

  expect(getTitle(device, 'private')).toBeUndefined();
  expect(device.store.getState().sync.checkpoint?.userId).toBe(getSession(device).userId);
});

test('the second account stays on screen after a restart', async () => {
  const device = await createSignedInDevice(createEmail());
  device.commit([buildItemChange('first')]);
  await switchAccount(device, createEmail());
  device.commit([buildItemChange('second')]);

  const restartedDevice = await restartDevice(device);

  expect([getTitle(restartedDevice, 'first'), getTitle(restartedDevice, 'second')]).toEqual([
    undefined,
    'second',
  ]);
  expect(getSession(restartedDevice)).toEqual(getSession(device));
});

test('the records of a deleted account are adopted by an account with another address', async () => {
  const device = await createSignedInDevice(createEmail());
  device.commit([buildItemChange('call')]);
  await syncDevices(device);
  await device.dispatch(deleteAccount(getSession(device)));

  const email = createEmail();
  await signInDevice(device, email);
  await syncDevices(device);

  expect(await listServerTitles(email)).toEqual(['call']);
});

test('another device of a deleted account keeps its records and backs them up after a new sign-up', async () => {
  const email = createEmail();
  const [deviceA, deviceB] = [await createSignedInDevice(email), await createSignedInDevice(email)];
  deviceB.commit([buildItemChange('call')]);
  await syncDevices(deviceB);

  await deviceA.dispatch(deleteAccount(getSession(deviceA)));
  await syncDevices(deviceB);
  expect(selectAccount(deviceB.store.getState()).signInState).toBe('expired');

  await signInDevice(deviceB, email);
  await syncDevices(deviceB);
  expect(await listServerTitles(email)).toEqual(['call']);
});
