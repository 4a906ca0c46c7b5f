import { commitChanges } from '@/lib/records/commitChanges';
import { listRecords } from '@/lib/records/queries';
import type { TrackPoint } from '@/lib/records/types';
import { createRuntime, type Runtime } from '@/shell/runtime';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

const OLD_DATE = { startDate: '2022-05-05' };
/** Each test starts its second operation after each of these numbers of microtasks. */
const MICROTASK_COUNTS = Array.from({ length: 60 }, (_, index) => index);

async function waitForMicrotasks(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await Promise.resolve();
}

function listItemIds({ store }: Runtime): string[] {
  return listRecords(store.getState().records, 'item')
    .map(({ id }) => id)
    .sort();
}

/** The namespaces `default` and `other` each hold one old item, named after them. No history is loaded. */
async function launchWithOldItems(): Promise<Runtime> {
  const { commit, database, services } = await createTestRuntime();
  for (const namespace of ['other', 'default']) {
    await database.openNamespace(namespace);
    commit([buildItemChange(namespace, OLD_DATE)]);
  }
  await database.flush();
  const runtime = createRuntime(createFakeServices({ storage: services.storage }));
  await runtime.waitUntilReady();
  return runtime;
}

async function readItemIds(runtime: Runtime, namespace: string): Promise<string[]> {
  await runtime.database.openNamespace(namespace);
  await runtime.database.loadHistory();
  return listItemIds(runtime);
}

test('an edit during a flush keeps the other records of a shard that is not loaded', async () => {
  for (const microtaskCount of MICROTASK_COUNTS) {
    const runtime = await launchWithOldItems();

    void runtime.database.flush();
    await waitForMicrotasks(microtaskCount);
    runtime.store.dispatch(commitChanges([buildItemChange('added', OLD_DATE)]));

    expect(await readItemIds(runtime, 'default')).toEqual(['added', 'default']);
  }
});

test('an edit during a namespace switch is saved in the namespace that was on screen', async () => {
  for (const microtaskCount of MICROTASK_COUNTS) {
    const runtime = await launchWithOldItems();

    void runtime.database.openNamespace('other');
    await waitForMicrotasks(microtaskCount);
    const { namespace } = runtime.store.getState().device;
    runtime.store.dispatch(commitChanges([buildItemChange('added', OLD_DATE)]));

    const otherNamespace = namespace === 'default' ? 'other' : 'default';
    expect(await readItemIds(runtime, namespace)).toEqual(['added', namespace]);
    expect(await readItemIds(runtime, otherNamespace)).toEqual([otherNamespace]);
  }
});

test('a history load that outlasts a namespace switch adds no record of the former namespace', async () => {
  const runtime = await launchWithOldItems();
  const { database, services } = runtime;
  const { multiGet } = services.storage;
  const namespaceSwitch = database.openNamespace('other');
  jest.spyOn(services.storage, 'multiGet').mockImplementation(async (keys) => {
    if (keys[0]?.startsWith('kadran/default/')) await namespaceSwitch;
    return multiGet(keys);
  });

  await database.loadHistory();

  expect(listItemIds(runtime)).toEqual(['other']);
});

test('a subscriber can read the points of the chunk that triggered it', async () => {
  const { commit, database, store } = await createTestRuntime();
  const points = [{ lat: 52.5, lon: 13.4, alt: null, t: 1, accuracyM: 5 }];
  const reads: Promise<TrackPoint[]>[] = [];
  store.subscribe(() => reads.push(database.readTrackPoints('chunk')));

  const data = { sessionId: 'run', chunkIndex: 0, segmentIndex: 0, points };
  commit([{ collection: 'trackChunk', id: 'chunk', data }]);

  expect(await reads[0]).toEqual(points);
});
