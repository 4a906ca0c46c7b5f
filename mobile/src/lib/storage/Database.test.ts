import { getDayPlan } from '@/features/items/dayPlan';
import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { listActiveTimers } from '@/features/timers/timerState';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData, listRecords } from '@/lib/records/queries';
import { DAY_MS } from '@/lib/time/localDate';
import { createRuntime } from '@/shell/runtime';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakeStorage } from '@dev/fakes/storage';
import {
  buildItemChange,
  createTestRuntime,
  restartRuntime,
  type TestRuntime,
} from '@dev/testing/createTestRuntime';

const THIS_WEEK_KEY = 'kadran/default/records/item/2027-01-11';

let textByKey: Map<string, string>;
let app: TestRuntime;
beforeEach(async () => {
  textByKey = new Map();
  app = await createTestRuntime({ storage: createFakeStorage(textByKey) });
});
afterEach(() => jest.useRealTimers());

function listItemIds({ store }: Pick<TestRuntime, 'store'>) {
  return listRecords(store.getState().records, 'item')
    .map(({ id }) => id)
    .sort();
}

/** A new runtime on the same storage, with only the launch shards loaded. */
async function launchWithoutHistory() {
  await app.database.flush();
  const runtime = createRuntime(
    createFakeServices({ storage: app.services.storage, clock: app.services.clock }),
  );
  await runtime.waitUntilReady();
  return runtime;
}

test('records are there after a restart', async () => {
  app.commit([buildItemChange('recent'), buildItemChange('old', { startDate: '2022-05-05' })]);

  expect(listItemIds(await restartRuntime(app))).toEqual(['old', 'recent']);
});

test('an edit writes only its own shard', async () => {
  app.commit([buildItemChange('recent'), buildItemChange('old', { startDate: '2022-05-05' })]);
  await app.database.flush();
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  app.commit([buildItemChange('recent', { title: 'Renamed' })]);
  await app.database.flush();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([THIS_WEEK_KEY]);
});

test('launch leaves old shards for the history load', async () => {
  app.commit([buildItemChange('recent'), buildItemChange('old', { startDate: '2022-05-05' })]);

  expect(listItemIds(await launchWithoutHistory())).toEqual(['recent']);
});

test('launch shows an old open to-do, and not its finished neighbour', async () => {
  const fields = { type: 'todo', startDate: '2026-05-05' } as const;
  app.commit([buildItemChange('open', fields), buildItemChange('finished', fields)]);
  app.dispatch(finishOccurrence('finished'));
  app.services.clock.advanceBy(60 * DAY_MS);

  const { store } = await launchWithoutHistory();

  const entries = getDayPlan(store.getState().records, '2027-03-12', app.services.clock.getNow());
  expect(entries.map(({ occurrence }) => occurrence.key)).toEqual(['open']);
});

test('launch has a timer that was started months ago', async () => {
  app.commit([buildItemChange('forgotten')]);
  app.dispatch(startTimer('forgotten'));
  app.services.clock.advanceBy(90 * DAY_MS);

  const { store } = await launchWithoutHistory();

  expect(listActiveTimers(store.getState().records)).toHaveLength(1);
});

test('a write to a shard that is not loaded yet keeps its other records', async () => {
  app.commit([buildItemChange('first', { startDate: '2022-05-05' })]);
  const runtime = await launchWithoutHistory();

  runtime.store.dispatch(commitChanges([buildItemChange('second', { startDate: '2022-05-05' })]));
  await runtime.database.flush();

  expect(listItemIds(await restartRuntime(app))).toEqual(['first', 'second']);
});

test.each([0, 1, 2, 3])('two items that swap shards survive a kill after %i writes', async (writeCount) => {
  app.commit([
    buildItemChange('a', { startDate: '2027-02-01' }),
    buildItemChange('b', { startDate: '2027-03-01' }),
  ]);
  await app.database.flush();
  const setItem = jest.spyOn(app.services.storage, 'setItem').mockImplementation(async (key, text) => {
    if (setItem.mock.calls.length <= writeCount) textByKey.set(key, text);
  });

  app.commit([
    buildItemChange('a', { startDate: '2027-03-01' }),
    buildItemChange('b', { startDate: '2027-02-01' }),
  ]);
  await app.database.flush();

  expect(listItemIds(await createTestRuntime({ storage: createFakeStorage(textByKey) }))).toEqual(['a', 'b']);
});

test('a failed write is reported and retried', async () => {
  await app.database.flush();
  jest.useFakeTimers();
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full.'));

  app.commit([buildItemChange('a')]);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.store.getState().storage.hasWriteFailed).toBe(true);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.store.getState().storage.hasWriteFailed).toBe(false);
  expect(textByKey.has(THIS_WEEK_KEY)).toBe(true);
});

test('an unreadable shard is reported and kept under a backup key', async () => {
  textByKey.set(THIS_WEEK_KEY, '{"formatVersion":1,"val');

  app = await restartRuntime(app);
  app.commit([buildItemChange('a')]);
  await app.database.flush();

  expect(app.store.getState().storage.hasDamagedData).toBe(true);
  expect(textByKey.get(`damaged/${THIS_WEEK_KEY}/0`)).toBe('{"formatVersion":1,"val');
});

test('one invalid record does not hide the others in its shard', async () => {
  app.commit([buildItemChange('valid'), buildItemChange('invalid', { startTime: '25:00' })]);

  expect(listItemIds(await restartRuntime(app))).toEqual(['valid']);
});

test('data in a newer format blocks the app and is left untouched', async () => {
  await app.database.flush();
  textByKey.set(THIS_WEEK_KEY, '{"formatVersion":2,"value":"anything"}');
  const expectedEntries = [...textByKey];

  const { store, loadStorage, database } = createRuntime(
    createFakeServices({ storage: app.services.storage }),
  );
  await loadStorage();
  store.dispatch(commitChanges([buildItemChange('a')]));

  await expect(database.flush()).rejects.toThrow('formatVersion 2');
  expect(store.getState().storage.loadState).toBe('newerFormat');
  expect([...textByKey]).toEqual(expectedEntries);
});

test('track points are stored but not held in memory', async () => {
  const points = [{ lat: 52.5, lon: 13.4, alt: null, t: 1, accuracyM: 5 }];
  app.commit([
    {
      collection: 'trackChunk',
      id: 'chunk',
      data: { sessionId: 'run', chunkIndex: 0, segmentIndex: 0, points },
    },
  ]);

  app = await restartRuntime(app);

  expect(getData(app.getRecords(), 'trackChunk', 'chunk')?.points).toEqual([]);
  expect(await app.database.readTrackPoints('chunk')).toEqual(points);
});
