import { isDeepStrictEqual } from 'node:util';

import { expect, test } from '@playwright/test';

import { parseBackup } from '@/features/backup/backupFormat';
import { createBackup } from '@/features/backup/createBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { buildOccurrenceChanges, putItem } from '@/features/items/editChanges';
import { getOccurrence, getOccurrenceKey } from '@/features/items/occurrence';
import { selectProfile, updateProfile } from '@/features/settings/profile';
import { selectOutbox } from '@/features/sync/pendingRecords';
import { finishOccurrence } from '@/features/timers/timerActions';
import type { ApiSchemas } from '@/lib/api/client';
import { observeStore } from '@/lib/observeStore';
import { getData, listRecords } from '@/lib/records/queries';
import type { RecordChange } from '@/lib/records/types';
import { DAY_MS, MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, type TestRuntime } from '@dev/testing/createTestRuntime';

import { createDevicePair, getTitle, interceptRequests, restartDevice, syncDevices } from './support/devices';

const getSyncState = (device: TestRuntime) => device.store.getState().sync;

function buildChunkChange(chunkIndex: number) {
  const points = Array.from({ length: 500 }, (_, index) => ({
    lat: 52.5 + index / 1e5,
    lon: 13.4 + chunkIndex / 1e3,
    alt: 34.5,
    t: 1_800_000_000_000 + index * 1000,
    accuracyM: 5,
  }));
  const data = { sessionId: 'run', chunkIndex, segmentIndex: 0, points };
  return { collection: 'trackChunk', id: `run-${chunkIndex}`, data } satisfies RecordChange;
}

/** Changes the stored checkpoint and restarts the device. */
function restartWithCheckpoint(device: TestRuntime, fields: object): Promise<TestRuntime> {
  device.database.writeValue('owner', 'syncCheckpoint', { ...getSyncState(device).checkpoint, ...fields });
  return restartDevice(device);
}

/** Makes pulled records look as if a later release had written the item `itemId`. */
function addUnknownField(device: TestRuntime, itemId: string): void {
  interceptRequests(device, async (request, sendRequest) => {
    if (request.method !== 'GET') return sendRequest();
    const page = (await (await sendRequest()).json()) as ApiSchemas['PullResponse'];
    const records = page.records.map((record) =>
      record.id === itemId ? { ...record, data: { ...record.data, colour: 'red' } } : record,
    );
    return Response.json({ ...page, records });
  });
}

test('five items completed on A are done on both after a stale B syncs', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  const itemIds = ['a', 'b', 'c', 'd', 'e'];
  deviceA.commit(itemIds.map((id) => buildItemChange(id)));
  await syncDevices(deviceA, deviceB);

  itemIds.forEach((id) => deviceA.dispatch(finishOccurrence(id)));
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(itemIds.map((id) => getOccurrence(device.getRecords(), id)?.status)).toEqual(
      Array(5).fill('done'),
    );
  }
});

for (const [name, repeat, occurrenceDate] of [
  ['an item', 'none', null],
  ['one occurrence', 'daily', '2027-01-12'],
] as const) {
  test(`A renames and moves ${name} while B marks it done, and both changes survive`, async () => {
    const [deviceA, deviceB] = await createDevicePair();
    const key = getOccurrenceKey({ itemId: 'call', occurrenceDate });
    const fields = { title: 'Renamed', startDate: '2027-01-20', startTime: '15:00' };
    deviceA.commit([buildItemChange('call', { repeat })]);
    await syncDevices(deviceA, deviceB);

    deviceB.dispatch(finishOccurrence(key));
    deviceA.commit(
      buildOccurrenceChanges(deviceA.getRecords(), getOccurrence(deviceA.getRecords(), key)!, fields),
    );
    await syncDevices(deviceA, deviceB, deviceA);

    for (const device of [deviceA, deviceB]) {
      expect(getOccurrence(device.getRecords(), key)).toMatchObject({ ...fields, status: 'done' });
    }
  });
}

test("a setting changed before a phone's first sync keeps the account's other settings", async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.dispatch(updateProfile({ weightKg: 65.5, wakeTime: '05:00' }));
  await syncDevices(deviceA);
  deviceB.dispatch(updateProfile({ wakeTime: '06:30' }));

  await syncDevices(deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) {
    expect(selectProfile(store.getState())).toMatchObject({ weightKg: 65.5, wakeTime: '06:30' });
  }
});

test('an edit made during a push is pushed afterwards', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('call', { title: 'First' })]);
  const stopIntercepting = interceptRequests(deviceA, (_request, sendRequest) => {
    stopIntercepting();
    deviceA.commit([buildItemChange('call', { title: 'Second' })]);
    return sendRequest();
  });

  await syncDevices(deviceA, deviceA, deviceB);

  expect(getTitle(deviceB, 'call')).toBe('Second');
});

test('an edit from a clock that is a day ahead beats the slightly early stamp before it', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.services.clock.advanceBy(4 * MINUTE_MS);
  deviceA.commit([buildItemChange('call', { title: 'First' })]);
  await syncDevices(deviceA);

  deviceA.services.clock.advanceBy(DAY_MS);
  deviceA.commit([buildItemChange('call', { title: 'Second' })]);
  await syncDevices(deviceA, deviceB);

  expect([getTitle(deviceA, 'call'), getTitle(deviceB, 'call')]).toEqual(['Second', 'Second']);
});

test('a clock that is a day behind stamps with server time after its first sync', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceB.services.clock.advanceBy(-DAY_MS);
  await syncDevices(deviceB);
  deviceA.services.clock.advanceBy(-MINUTE_MS);
  deviceA.commit([buildItemChange('call', { title: 'Earlier' })]);

  deviceB.commit([buildItemChange('call', { title: 'Later' })]);
  await syncDevices(deviceA, deviceB, deviceA);

  expect(getTitle(deviceA, 'call')).toBe('Later');
});

test('routes larger than one request arrive with all their points', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  const changes = Array.from({ length: 200 }, (_, chunkIndex) => buildChunkChange(chunkIndex));
  deviceA.commit(changes);

  await syncDevices(deviceA, deviceB);

  const { database } = await restartDevice(deviceB);
  const points = await Promise.all(changes.map(({ id }) => database.readTrackPoints(id)));
  const expectedPoints = changes.map(({ data }) => data.points);
  expect(isDeepStrictEqual(points, expectedPoints)).toBe(true);
});

test('a first restore reports its progress page by page', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit(Array.from({ length: 2300 }, (_, index) => buildItemChange(`item-${index}`)));
  const recordCounts: (number | undefined)[] = [];
  observeStore(
    deviceB.store,
    (state) => state.sync.progress?.recordCount,
    (recordCount) => recordCounts.push(recordCount),
  );

  await syncDevices(deviceA, deviceB);

  expect(recordCounts).toEqual([1000, 2000, undefined]);
  expect(listRecords(deviceB.getRecords(), 'item')).toHaveLength(2300);
});

test('a rejected record is reported, blocks no other, and is pushed after an edit', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('invalid', { title: 'NUL \u0000' }), buildItemChange('valid')]);

  await syncDevices(deviceA, deviceB);
  expect(getTitle(deviceB, 'valid')).toBe('valid');
  expect(selectOutbox(deviceA.store.getState())).toMatchObject({
    queued: [],
    rejected: [{ record: { id: 'invalid' }, code: 'invalid_record' }],
  });

  deviceA.commit([buildItemChange('invalid', { title: 'Corrected' })]);
  await syncDevices(deviceA, deviceB);
  expect(getTitle(deviceB, 'invalid')).toBe('Corrected');
});

test('a refused push does not hold back the pull', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('fromA')]);
  deviceB.commit([buildItemChange('fromB')]);
  interceptRequests(deviceB, async (request, sendRequest) =>
    request.method === 'POST' ? new Response('Too large', { status: 413 }) : sendRequest(),
  );

  await syncDevices(deviceA, deviceB);

  expect(getTitle(deviceB, 'fromA')).toBe('fromA');
  expect(getSyncState(deviceB).hasFailed).toBe(true);
});

test('a record from a newer release is skipped and reported while the others sync', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('newer'), buildItemChange('known')]);
  addUnknownField(deviceB, 'newer');

  await syncDevices(deviceA, deviceB);

  expect([getTitle(deviceB, 'newer'), getTitle(deviceB, 'known')]).toEqual([undefined, 'known']);
  expect(getSyncState(deviceB)).toMatchObject({ hasFailed: false, checkpoint: { skipped: { cursor: '' } } });
});

test('a skipped record arrives after an update that changes the schemas', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('newer')]);
  addUnknownField(deviceB, 'newer');
  await syncDevices(deviceA, deviceB);

  const skipped = { ...getSyncState(deviceB).checkpoint?.skipped, schemaHash: 0 };
  const updatedDevice = await restartWithCheckpoint(deviceB, { skipped });
  await syncDevices(updatedDevice);

  expect(getTitle(updatedDevice, 'newer')).toBe('newer');
  expect(getSyncState(updatedDevice).checkpoint?.skipped).toBeNull();
});

/** B holds a copy of an item whose latest version, with other notes, it cannot read. */
async function createPairWithUnreadableItem(): Promise<[TestRuntime, TestRuntime]> {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('call')]);
  await syncDevices(deviceA, deviceB);
  deviceA.commit([buildItemChange('call', { notes: 'From A' })]);
  addUnknownField(deviceB, 'call');
  await syncDevices(deviceA, deviceB);
  return [deviceA, deviceB];
}

test('an edit of an older copy keeps the changes that a newer release made', async () => {
  const [deviceA, deviceB] = await createPairWithUnreadableItem();
  const restartedDevice = await restartDevice(deviceB);
  // This server has no `colour` field, so it is removed on the way.
  let pushedColour: unknown;
  const { fetch } = restartedDevice.services.network;
  interceptRequests(restartedDevice, async (request, sendRequest) => {
    if (request.method !== 'POST') return sendRequest();
    const body = JSON.stringify(await request.json(), (name, value: unknown) => {
      if (name !== 'colour') return value;
      pushedColour = value;
    });
    return fetch(new Request(request.url, { method: 'POST', headers: request.headers, body }));
  });

  restartedDevice.commit([buildItemChange('call', { title: 'From B' })]);
  await syncDevices(restartedDevice, deviceA);

  expect(pushedColour).toBe('red');
  expect(getData(deviceA.getRecords(), 'item', 'call')).toMatchObject({ title: 'From B', notes: 'From A' });
});

test('an older copy is replaced after an update that changes the schemas', async () => {
  const [, deviceB] = await createPairWithUnreadableItem();

  const skipped = { ...getSyncState(deviceB).checkpoint?.skipped, schemaHash: 0 };
  const updatedDevice = await restartWithCheckpoint(deviceB, { skipped });
  await syncDevices(updatedDevice);

  expect(getData(updatedDevice.getRecords(), 'item', 'call')?.notes).toBe('From A');
});

test('an invalid cursor makes the device push what the server has lost', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('lost')]);
  interceptRequests(deviceA, async (request, sendRequest) =>
    request.method === 'POST'
      ? Response.json({ rejected: [], superseded: [], serverTime: new Date().toISOString() })
      : sendRequest(),
  );
  await syncDevices(deviceA);

  await syncDevices(await restartWithCheckpoint(deviceA, { cursor: `${'0'.repeat(32)}.1` }), deviceB);

  expect(getTitle(deviceB, 'lost')).toBe('lost');
});

test('a damaged shard is refilled from the server, even if the launch that found it did not sync', async () => {
  const [device] = await createDevicePair();
  device.commit([buildItemChange('call')]);
  await syncDevices(device);
  await device.database.flush();
  await device.services.storage.setItem('kadran/default/records/item/2027-01-11', '{"format');

  const restartedDevice = await restartDevice(await restartDevice(device));
  await syncDevices(restartedDevice);

  expect(getTitle(restartedDevice, 'call')).toBe('call');
});

test('a deletion reaches the other device', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  deviceA.commit([buildItemChange('call')]);
  await syncDevices(deviceA, deviceB);

  deviceB.commit([putItem('call', null)]);
  await syncDevices(deviceB, deviceA);

  expect(getTitle(deviceA, 'call')).toBeUndefined();
});

test('a deleted item and its route that are restored from a backup stay after a sync', async () => {
  const [deviceA, deviceB] = await createDevicePair();
  const chunk = buildChunkChange(0);
  deviceA.commit([buildItemChange('run'), chunk]);
  const backupText = await deviceA.dispatch(createBackup());
  deviceA.commit([putItem('run', null), { ...chunk, data: null }]);
  await syncDevices(deviceA, deviceB);

  await deviceA.dispatch(restoreBackup(await parseBackup(backupText)));
  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(getTitle(device, 'run')).toBe('run');
    expect(await device.database.readTrackPoints(chunk.id)).toHaveLength(500);
  }
});
