import { buildDeletion } from '@/features/items/deleteChanges';
import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { finishOccurrence, pauseTimer, startTimer } from '@/features/timers/timerActions';
import {
  buildCorrectionChanges,
  buildDoneChanges,
  buildRunningChanges,
} from '@/features/timers/timerChanges';
import { stampChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import { recordsMerged } from '@/lib/records/recordsSlice';
import type { RecordChange, TrackPoint } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import type { LocationAccess } from '@/services/location';
import { createRuntime } from '@/shell/runtime';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { flushPromises } from '@dev/testing/createReminderRuntime';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';

import { PAUSE_STANDBY_MS, startTracking } from './startTracking';
import { gpsStatusChanged } from './trackingSlice';
import { listTrackChunks, putTrackSession, readTrackChunks } from './trackRecords';

const KEY = 'run';
const METERS_PER_DEGREE = 111_319.49;

const getSession = (runtime: TestRuntime) => getData(runtime.getRecords(), 'trackSession', KEY);
const getRun = (runtime: TestRuntime) => getOccurrence(runtime.getRecords(), KEY) as Occurrence;
const getGpsStatus = (runtime: TestRuntime) => runtime.store.getState().tracking.gpsStatus;

async function createTrackingRuntime(): Promise<TestRuntime> {
  const runtime = await createTestRuntime();
  startTracking(runtime);
  runtime.commit([buildItemChange(KEY, { kind: 'run' })]);
  await flushPromises();
  return runtime;
}

async function startRun(dialogAnswer: LocationAccess = 'granted'): Promise<TestRuntime> {
  const runtime = await createTrackingRuntime();
  runtime.services.location.dialogAnswer = dialogAnswer;
  runtime.dispatch(startTimer(KEY));
  await flushPromises();
  return runtime;
}

async function finishRun(runtime: TestRuntime): Promise<void> {
  runtime.dispatch(finishOccurrence(KEY));
  await flushPromises();
}

async function pullChanges(runtime: TestRuntime, changes: RecordChange[]): Promise<void> {
  const nowMs = runtime.services.clock.getNow();
  runtime.dispatch(recordsMerged(stampChanges(runtime.getRecords(), changes, nowMs, 'other-phone')));
  await flushPromises();
}

/** Advances the clock and returns the fixes of a run along the equator at 05:00 per kilometre. */
function generateFixes(
  { services }: Pick<TestRuntime, 'services'>,
  fromM: number,
  durationSec: number,
): TrackPoint[] {
  const startMs = services.clock.getNow();
  services.clock.advanceBy(durationSec * 1000);
  return Array.from({ length: durationSec + 1 }, (_, second) => ({
    lat: 0,
    lon: (fromM + second / 0.3) / METERS_PER_DEGREE,
    alt: 30,
    t: startMs + second * 1000,
    accuracyM: 5,
  }));
}

function recordFixes(
  runtime: Pick<TestRuntime, 'services'>,
  fromM: number,
  durationSec: number,
): Promise<void> {
  return runtime.services.location.emitFixes(generateFixes(runtime, fromM, durationSec));
}

async function countSavedPoints({ database, getRecords }: TestRuntime): Promise<number> {
  const chunks = await readTrackChunks(database, listTrackChunks(getRecords(), KEY));
  return chunks.flatMap(({ data }) => data.points).length;
}

describe('recording', () => {
  test('1 km, a pause with 300 m of movement, and 1 km give two splits of 5:00', async () => {
    const runtime = await startRun();
    await recordFixes(runtime, 0, 300);
    runtime.dispatch(pauseTimer(KEY));
    await runtime.services.location.emitFixes(generateFixes(runtime, 1000, 90).slice(1));
    runtime.dispatch(startTimer(KEY));
    await recordFixes(runtime, 1300, 300);
    await finishRun(runtime);

    expect(getSession(runtime)).toMatchObject({
      distanceM: 2000,
      splits: [
        { km: 1, sec: 300 },
        { km: 2, sec: 300 },
      ],
    });
  });

  test('batches that arrive out of order are all saved and counted', async () => {
    const runtime = await startRun();
    const fixes = generateFixes(runtime, 0, 300);
    await runtime.services.location.emitFixes(fixes.slice(150).reverse());
    await runtime.services.location.emitFixes(fixes.slice(0, 150));
    await finishRun(runtime);

    expect(getSession(runtime)?.distanceM).toBe(1000);
  });

  test('a cached fix from before the start and a fix worse than 50 m are not saved', async () => {
    const runtime = await startRun();
    const fix = { lat: 0, lon: 0, alt: null, t: runtime.services.clock.getNow(), accuracyM: 50 };
    await runtime.services.location.emitFixes([{ ...fix, t: fix.t - 1 }, { ...fix, accuracyM: 51 }, fix]);

    expect(await countSavedPoints(runtime)).toBe(1);
  });

  test('Done saves the fixes since the last save', async () => {
    const runtime = await startRun();
    await recordFixes(runtime, 0, 60);
    await runtime.services.location.emitFixes(generateFixes(runtime, 200, 5).slice(1));
    await finishRun(runtime);

    expect(await countSavedPoints(runtime)).toBe(66);
  });

  test('each kilometre plays one haptic cue', async () => {
    const runtime = await startRun();
    await runtime.services.location.replayTrace(750);

    expect(runtime.services.haptics.playedEffects).toEqual(['alert', 'alert']);
  });

  test('a background launch continues the route and saves it before the task ends', async () => {
    const { services: previous } = await startRun();
    await recordFixes({ services: previous }, 0, 300);
    const services = createFakeServices({ storage: previous.storage });
    services.clock.advanceBy(300_000);
    services.system.setForeground(false);
    Object.assign(services.location, { access: 'granted', isStarted: true });
    startTracking(createRuntime(services));
    await recordFixes({ services }, 1000, 300);

    const reopened = await createTestRuntime({ storage: services.storage });
    expect(getSession(reopened)?.distanceM).toBe(2000);
  });

  test('the live track is updated only in the foreground', async () => {
    const runtime = await startRun();
    const getLiveDistanceM = () => runtime.store.getState().tracking.liveTrackByKey[KEY]?.distanceM;
    runtime.services.system.setForeground(false);
    await recordFixes(runtime, 0, 300);
    const backgroundDistanceM = getLiveDistanceM();
    runtime.services.system.setForeground(true);
    await flushPromises();

    expect([backgroundDistanceM, getLiveDistanceM()]).toEqual([0, 1000]);
  });

  test('deleting the item mid-run writes no further records', async () => {
    const runtime = await startRun();
    await recordFixes(runtime, 0, 60);
    runtime.commit(buildDeletion(runtime.getRecords(), getRun(runtime), 'all').changes);
    await recordFixes(runtime, 200, 60);

    expect([getSession(runtime), await countSavedPoints(runtime)]).toEqual([null, 0]);
  });
});

describe('corrections', () => {
  test('an earlier end trims the route', async () => {
    const runtime = await startRun();
    const startMs = runtime.services.clock.getNow();
    await recordFixes(runtime, 0, 900);
    await finishRun(runtime);
    runtime.commit(
      buildCorrectionChanges(runtime.getRecords(), getRun(runtime), startMs, startMs + 5 * MINUTE_MS),
    );
    await flushPromises();

    expect(getSession(runtime)).toMatchObject({ distanceM: 1000, splits: [{ km: 1, sec: 300 }] });
  });

  test('a later start trims a route that is still recording', async () => {
    const runtime = await startRun();
    const startMs = runtime.services.clock.getNow();
    await recordFixes(runtime, 0, 900);
    runtime.commit(
      buildCorrectionChanges(runtime.getRecords(), getRun(runtime), startMs + 10 * MINUTE_MS, null),
    );
    await flushPromises();

    expect(runtime.store.getState().tracking.liveTrackByKey[KEY]?.distanceM).toBe(1000);
  });

  test('a typed distance is kept after a correction of the times', async () => {
    const runtime = await startRun();
    const startMs = runtime.services.clock.getNow();
    await recordFixes(runtime, 0, 900);
    await finishRun(runtime);
    runtime.commit([
      putTrackSession(runtime.getRecords(), getRun(runtime), { distanceM: 4200, isDistanceManual: true }),
      ...buildCorrectionChanges(runtime.getRecords(), getRun(runtime), startMs, startMs + 5 * MINUTE_MS),
    ]);
    await flushPromises();

    expect(getSession(runtime)?.distanceM).toBe(4200);
  });
});

describe('receiver', () => {
  test('stops on Done', async () => {
    const runtime = await startRun();
    await finishRun(runtime);

    expect(runtime.services.location.isStarted).toBe(false);
  });

  test('stops when a pause exceeds PAUSE_STANDBY_MS', async () => {
    const runtime = await startRun();
    runtime.dispatch(pauseTimer(KEY));
    await recordFixes(runtime, 0, PAUSE_STANDBY_MS / 1000);

    expect(runtime.services.location.isStarted).toBe(false);
  });

  test('keeps recording when a pause ends in the background', async () => {
    const runtime = await startRun();
    runtime.services.system.setForeground(false);
    runtime.dispatch(pauseTimer(KEY));
    await flushPromises();
    runtime.services.clock.advanceBy(MINUTE_MS);
    runtime.dispatch(startTimer(KEY));
    await recordFixes(runtime, 0, 300);

    expect(getSession(runtime)?.distanceM).toBe(1000);
  });

  test.each(['denied', 'approximate', 'disabled'] as const)('stays off if access is %s', async (access) => {
    const runtime = await startRun(access);

    expect([getGpsStatus(runtime), runtime.services.location.isStarted]).toEqual([access, false]);
  });

  test('starts when the user returns from allowing access', async () => {
    const runtime = await startRun('denied');
    runtime.services.location.access = 'granted';
    runtime.services.system.setForeground(true);
    await flushPromises();

    expect(runtime.services.location.isStarted).toBe(true);
  });

  test('asks again at the next run after a one-time grant has expired', async () => {
    const runtime = await startRun();
    await finishRun(runtime);
    runtime.services.location.access = 'denied';
    runtime.dispatch(startTimer(KEY));
    await flushPromises();

    expect(getGpsStatus(runtime)).toBe('on');
  });

  test('does not ask again during the run in which access was denied', async () => {
    const runtime = await startRun('denied');
    const requestAccess = jest.spyOn(runtime.services.location, 'requestAccess');
    runtime.services.system.setForeground(true);
    await flushPromises();

    expect(requestAccess).not.toHaveBeenCalled();
  });

  test('reports that location was turned off during the run', async () => {
    const runtime = await startRun();
    runtime.services.location.access = 'disabled';
    runtime.services.system.setForeground(true);
    await flushPromises();

    expect(getGpsStatus(runtime)).toBe('disabled');
  });

  test('starts on a retry', async () => {
    const runtime = await startRun('disabled');
    runtime.services.location.access = 'granted';
    runtime.dispatch(gpsStatusChanged('unknown'));
    await flushPromises();

    expect(runtime.services.location.isStarted).toBe(true);
  });
});

describe('two phones', () => {
  const reference = { itemId: KEY, occurrenceDate: null };

  test('a timer from another phone does not record this one, even if it is resumed here', async () => {
    const runtime = await createTrackingRuntime();
    const startMs = runtime.services.clock.getNow();
    await pullChanges(runtime, buildRunningChanges(reference, [{ startMs, endMs: startMs }]));
    runtime.dispatch(startTimer(KEY));
    await flushPromises();

    expect([runtime.services.location.access, getSession(runtime)]).toEqual(['undetermined', null]);
  });

  test('Done from another phone stops the receiver and trims the route to its time', async () => {
    const runtime = await startRun();
    const startMs = runtime.services.clock.getNow();
    await recordFixes(runtime, 0, 400);
    await pullChanges(runtime, buildDoneChanges(reference, [{ startMs, endMs: startMs + 5 * MINUTE_MS }]));

    expect([runtime.services.location.isStarted, getSession(runtime)?.distanceM]).toEqual([false, 1000]);
  });
});
