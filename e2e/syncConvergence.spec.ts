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

const SEEDS = [1, 20_270_111, 987_654_321];
/** The stores are compared after each round, before later writes can hide a lost one. */
const ROUND_COUNT = 10;
const STEPS_PER_ROUND = 30;
const ITEM_COUNT = 20;
const FAULT_RATE = 0.2;

type Version = RecordStamp & { id: string; data: unknown };

/** Three devices that edit, delete, restart, change their clocks and sync at once over a failing network. */
async function createScenario(seed: number, maxSkewMs: number) {
  const getRandom = createRandom(seed);
  const getRandomIndex = (count: number) => Math.floor(getRandom() * count);
  const devices: TestRuntime[] = [];
  const writtenVersions: Version[] = [];
  const acceptedVersions: Version[] = [];
  const rejectionCodes = new Set<string>();
  let hasFaults = true;
  const drawFault = () => hasFaults && getRandom() < FAULT_RATE;

  function writeItem(device: TestRuntime, id = `item-${getRandomIndex(ITEM_COUNT)}`): void {
    const fields = {
      title: `Write ${writtenVersions.length}`,
      startDate: addDays('2027-01-01', getRandomIndex(60)),
    };
    device.commit([getRandom() < 0.2 ? putItem(id, null) : buildItemChange(id, fields)]);
    writtenVersions.push(getStoredRecord(device.getRecords(), 'item', id)!);
  }

  function injectFaults(device: TestRuntime): TestRuntime {
    interceptRequests(device, async (request, sendRequest) => {
      if (drawFault()) throw new TypeError('The request was lost.');
      const response = await sendRequest();
      if (request.method === 'POST') {
        const { records } = (await request.json()) as ApiSchemas['PushRequest'];
        const { rejected } = (await response.clone().json()) as ApiSchemas['PushResponse'];
        acceptedVersions.push(...records.filter((record) => !rejected.some(({ id }) => id === record.id)));
        rejected.forEach(({ code }) => rejectionCodes.add(code));
        records.filter(drawFault).forEach(({ id }) => writeItem(device, id));
      }
      if (drawFault()) throw new TypeError('The reply was lost.');
      return response;
    });
    return device;
  }

  async function runStep(): Promise<void> {
    const deviceIndex = getRandomIndex(devices.length);
    const device = devices[deviceIndex]!;
    const { clock, network } = device.services;
    const skewMs = Math.round((getRandom() * 2 - 1) * maxSkewMs);
    const choice = getRandom();
    if (choice < 0.5) writeItem(device);
    else if (choice < 0.7) await syncDevices(device);
    else if (choice < 0.8) await Promise.all(devices.map((other) => syncDevices(other)));
    else if (choice < 0.86) network.setConnected(false);
    else if (choice < 0.94) clock.advanceBy(Date.now() + skewMs - clock.getNow());
    else devices[deviceIndex] = injectFaults(await restartDevice(device));
  }

  /** Runs random steps, then lets every device sync twice without faults. */
  async function runRound(): Promise<void> {
    hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex += 1) await runStep();
    hasFaults = false;
    devices.forEach(({ services }) => services.network.setConnected(true));
    await syncDevices(...devices, ...devices);
  }

  const email = createEmail();
  while (devices.length < 3) devices.push(injectFaults(await createSignedInDevice(email)));
  return { devices, writtenVersions, acceptedVersions, rejectionCodes, runRound };
}

/** The expected items, computed without the app's merge code. */
function getWinningData(versions: Version[]): Record<string, unknown> {
  const getOrder = ({ updatedAt, deviceId }: Version) => `${updatedAt} ${deviceId}`;
  const sorted = [...versions].sort((first, second) => (getOrder(first) < getOrder(second) ? -1 : 1));
  const dataById = new Map(sorted.map(({ id, data }) => [id, data]));
  return Object.fromEntries([...dataById].filter(([, data]) => data !== null));
}

function expectConvergence(devices: TestRuntime[], versions: Version[]): void {
  for (const records of devices.map((device) => device.getRecords())) {
    const dataById = Object.fromEntries(listRecords(records, 'item').map(({ id, data }) => [id, data]));
    expect(dataById).toEqual(getWinningData(versions));
    expect(listPendingRecords(records.tables)).toEqual([]);
  }
}

for (const seed of SEEDS) {
  test(`three stores converge on the newest write of each item, seed ${seed}`, async () => {
    const { devices, writtenVersions, runRound } = await createScenario(seed, 2 * MINUTE_MS);

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await runRound();
      expectConvergence(devices, writtenVersions);
    }
  });

  test(`three stores converge when clocks jump by days and records are restamped, seed ${seed}`, async () => {
    const { devices, acceptedVersions, rejectionCodes, runRound } = await createScenario(seed, 3 * DAY_MS);

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await runRound();
      expectConvergence(devices, acceptedVersions);
    }
    expect([...rejectionCodes]).toEqual(['future_timestamp']);
  });
}
