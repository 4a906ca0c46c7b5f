import { expect, test } from '@playwright/test';

import { putItem } from '@/features/items/editChanges';
import { listPendingRecords } from '@/features/sync/pendingRecords';
import type { ApiSchemas } from '@/lib/api/client';
import { getStoredRecord, listRecords } from '@/lib/records/queries';
import type { RecordStamp } from '@/lib/records/types';
import { addDays, DAY_MS, MINUTE_MS } from '@/lib/time/localDate';
import { createRandom } from '@dev/demo/random';
import { buildItemChange, type TestRuntime } from '@dev/testing/createTestRuntime';

import { createEmail } from './support/account';
import { createSignedInDevice, interceptRequests, restartDevice, syncDevices } from './support/devices';

const STEP_COUNT = 250;
const ITEM_COUNT = 30;
const SEEDS = [1, 20_270_111, 987_654_321];

type Version = RecordStamp & { id: string; data: unknown };

/** The expected result, computed without the app's merge code. */
function getWinningData(versions: Version[]): Record<string, unknown> {
  const getOrder = ({ updatedAt, deviceId }: Version) => `${updatedAt} ${deviceId}`;
  const sorted = [...versions].sort((first, second) => (getOrder(first) < getOrder(second) ? -1 : 1));
  const dataById = new Map(sorted.map(({ id, data }) => [id, data]));
  return Object.fromEntries([...dataById].filter(([, data]) => data !== null));
}

function getItemData(device: TestRuntime): Record<string, unknown> {
  return Object.fromEntries(listRecords(device.getRecords(), 'item').map(({ id, data }) => [id, data]));
}

/** Three devices edit, delete, restart, change their clocks and sync at once over a failing network. */
async function runScenario(seed: number, maxSkewMs: number) {
  const getRandom = createRandom(seed);
  const getRandomIndex = (count: number) => Math.floor(getRandom() * count);
  const email = createEmail();
  const writtenVersions: Version[] = [];
  const acceptedVersions: Version[] = [];
  const rejectionCodes = new Set<string>();
  let failureRate = 0.2;

  function writeItem(device: TestRuntime): void {
    const id = `item-${getRandomIndex(ITEM_COUNT)}`;
    const fields = {
      title: `Write ${writtenVersions.length}`,
      startDate: addDays('2027-01-01', getRandomIndex(60)),
    };
    device.commit([getRandom() < 0.2 ? putItem(id, null) : buildItemChange(id, fields)]);
    writtenVersions.push(getStoredRecord(device.getRecords(), 'item', id)!);
  }

  function injectFaults(device: TestRuntime): TestRuntime {
    interceptRequests(device, async (request, sendRequest) => {
      if (getRandom() < failureRate) throw new TypeError('The request was lost.');
      const response = await sendRequest();
      if (request.method === 'POST') {
        const { records } = (await request.json()) as ApiSchemas['PushRequest'];
        const { rejected } = (await response.clone().json()) as ApiSchemas['PushResponse'];
        acceptedVersions.push(...records.filter((record) => !rejected.some(({ id }) => id === record.id)));
        rejected.forEach(({ code }) => rejectionCodes.add(code));
      }
      if (getRandom() < failureRate) writeItem(device);
      if (getRandom() < failureRate) throw new TypeError('The reply was lost.');
      return response;
    });
    return device;
  }

  const devices: TestRuntime[] = [];
  while (devices.length < 3) devices.push(injectFaults(await createSignedInDevice(email)));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const deviceIndex = getRandomIndex(devices.length);
    const device = devices[deviceIndex]!;
    const { clock, network } = device.services;
    const choice = getRandom();
    if (choice < 0.5) writeItem(device);
    else if (choice < 0.7) await syncDevices(device);
    else if (choice < 0.8) await Promise.all(devices.map((other) => syncDevices(other)));
    else if (choice < 0.88) network.setConnected(getRandom() < 0.5);
    else if (choice < 0.96)
      clock.advanceBy(Date.now() + Math.round((getRandom() * 2 - 1) * maxSkewMs) - clock.getNow());
    else devices[deviceIndex] = injectFaults(await restartDevice(device));
  }

  failureRate = 0;
  devices.forEach(({ services }) => services.network.setConnected(true));
  await syncDevices(...devices, ...devices);
  const restartedDevices = await Promise.all(devices.map(restartDevice));
  return { devices: [...devices, ...restartedDevices], writtenVersions, acceptedVersions, rejectionCodes };
}

function expectConvergence(devices: TestRuntime[], versions: Version[]): void {
  for (const device of devices) {
    expect(getItemData(device)).toEqual(getWinningData(versions));
    expect(listPendingRecords(device.getRecords().tables)).toEqual([]);
  }
}

for (const seed of SEEDS) {
  test(`three stores converge on the newest write of each item, seed ${seed}`, async () => {
    const { devices, writtenVersions } = await runScenario(seed, 2 * MINUTE_MS);

    expectConvergence(devices, writtenVersions);
  });

  test(`three stores converge when clocks jump by days and records are restamped, seed ${seed}`, async () => {
    const { devices, acceptedVersions, rejectionCodes } = await runScenario(seed, 3 * DAY_MS);

    expect([...rejectionCodes]).toEqual(['future_timestamp']);
    expectConvergence(devices, acceptedVersions);
  });
}
