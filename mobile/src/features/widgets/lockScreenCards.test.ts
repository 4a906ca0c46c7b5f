import { skipCurrentPhase } from '@/features/focus/focusActions';
import { buildAdjustRestChanges, buildSkipRestChanges } from '@/features/gym/workoutSession';
import { pauseTimer, startTimer } from '@/features/timers/timerActions';
import { listActiveTimers } from '@/features/timers/timerState';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { toSampleMs } from '@dev/testing/widgetSample';
import { buildEntry, startWorkout } from '@dev/testing/workouts';

import { buildLockScreenContent } from './widgetContent';
import { buildWidgetSnapshot } from './widgetSnapshot';

function buildContent({ store, services }: TestRuntime) {
  const nowMs = services.clock.getNow();
  return buildLockScreenContent(buildWidgetSnapshot(store.getState(), nowMs), nowMs);
}

/** Starts a workout and completes its first set, which starts a rest of 90 seconds. */
function startRest(runtime: TestRuntime) {
  const session = startWorkout(runtime, 'push', [[buildEntry('bench-press', [{}, {}])]]);
  session.toggleSets(0);
  return session.readOccurrence();
}

/** Four rounds of 25 minutes with breaks of 5, from 09:00. */
async function createFocusRuntime() {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('report', { kind: 'focus' })]);
  runtime.dispatch(startTimer('report'));
  return runtime;
}

test('the current event counts down and goes stale at its end', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T10:10' });
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: {
      cards: [{ title: 'call', clock: { type: 'countdown', endMs: toSampleMs('10:30') } }],
      staleCards: [],
    },
    staleAtMs: toSampleMs('10:30'),
  });
});

test('a future event is scheduled but not shown', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: { cards: [] },
    cards: [{ visibleFromMs: toSampleMs('10:00') }],
  });
});

test('shortly before an event, the Live Activity counts down to it and then becomes the event', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T09:50' });
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: {
      cards: [{ caption: 'Next · 10:00 – 10:30', clock: { endMs: toSampleMs('10:00') } }],
      staleCards: [{ caption: '10:00 – 10:30', clock: { endMs: toSampleMs('10:30') } }],
    },
    staleAtMs: toSampleMs('10:00'),
  });
});

test('an event across midnight has one card', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('party', { startTime: '23:00', durationMin: 180 })]);
  expect(buildContent(runtime).cards).toHaveLength(1);
});

describe('gym rest', () => {
  test('the countdown is replaced by the stopwatch without the app', async () => {
    const runtime = await createTestRuntime();
    startRest(runtime);
    const endMs = toSampleMs('09:00') + 90 * SECOND_MS;
    expect(buildContent(runtime)).toMatchObject({
      activity: {
        cards: [{ caption: 'Rest', clock: { type: 'countdown', endMs }, url: 'kadran:///session/push' }],
        staleCards: [{ clock: { type: 'stopwatch', baseMs: toSampleMs('09:00') } }],
      },
      staleAtMs: endMs,
    });
  });

  test('an extended rest keeps its card id and delays the stopwatch', async () => {
    const runtime = await createTestRuntime();
    const occurrence = startRest(runtime);
    const [restCard] = buildContent(runtime).cards;
    runtime.commit(buildAdjustRestChanges(runtime.getRecords(), occurrence, 30, toSampleMs('09:00')));
    expect(buildContent(runtime).cards).toMatchObject([
      { id: restCard?.id, visibleUntilMs: toSampleMs('09:02') },
      { visibleFromMs: toSampleMs('09:02') },
    ]);
  });

  test('a skipped rest leaves only the stopwatch', async () => {
    const runtime = await createTestRuntime();
    const occurrence = startRest(runtime);
    runtime.commit(buildSkipRestChanges(runtime.getRecords(), occurrence));
    expect(buildContent(runtime).cards).toMatchObject([{ clock: { type: 'stopwatch' }, visibleFromMs: 0 }]);
  });

  test('the countdown precedes a stopwatch that started earlier', async () => {
    const runtime = await createTestRuntime();
    runtime.commit([buildItemChange('office')]);
    runtime.dispatch(startTimer('office', toSampleMs('08:00')));
    startRest(runtime);
    expect(buildContent(runtime).activity.cards).toMatchObject([{ caption: 'Rest' }, { title: 'office' }]);
  });
});

describe('focus rounds', () => {
  test('a round is replaced by its break without the app', async () => {
    expect(buildContent(await createFocusRuntime())).toMatchObject({
      activity: {
        cards: [{ caption: 'Round 1 of 4', clock: { endMs: toSampleMs('09:25') } }],
        staleCards: [{ caption: 'Break', clock: { endMs: toSampleMs('09:30') } }],
      },
      staleAtMs: toSampleMs('09:25'),
    });
  });

  test('each round and break has a card, followed by the stopwatch', async () => {
    const { cards } = buildContent(await createFocusRuntime());
    const startTimes = ['09:00', '09:25', '09:30', '09:55', '10:00', '10:25', '10:30', '10:55'];
    expect(cards.map(({ visibleFromMs }) => visibleFromMs)).toEqual(
      startTimes.map((time) => toSampleMs(time)),
    );
  });

  test('a skipped round starts the break at once', async () => {
    const runtime = await createFocusRuntime();
    runtime.services.clock.advanceBy(10 * MINUTE_MS);
    for (const { occurrence } of listActiveTimers(runtime.getRecords()))
      runtime.dispatch(skipCurrentPhase(occurrence));
    expect(buildContent(runtime).activity.cards).toMatchObject([
      { caption: 'Break', clock: { startMs: toSampleMs('09:10'), endMs: toSampleMs('09:15') } },
    ]);
  });

  test('a pause removes the countdowns, and resuming delays them by its length', async () => {
    const runtime = await createFocusRuntime();
    runtime.services.clock.advanceBy(10 * MINUTE_MS);
    runtime.dispatch(pauseTimer('report'));
    expect(buildContent(runtime).cards).toMatchObject([{ caption: 'Paused', clock: { text: '10:00' } }]);
    runtime.services.clock.advanceBy(7 * MINUTE_MS);
    runtime.dispatch(startTimer('report'));
    expect(buildContent(runtime).staleAtMs).toBe(toSampleMs('09:32'));
  });
});

test('the Live Activity’s state stays under 4 kB with the longest titles', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T10:10' });
  const ids = Array.from({ length: 5 }, () => crypto.randomUUID());
  runtime.commit(ids.map((id) => buildItemChange(id, { title: '😀'.repeat(60), repeat: 'daily' })));
  ids.slice(0, 2).forEach((id) => runtime.dispatch(startTimer(`${id}_2027-01-11`)));
  // The props are stored as a JSON string inside JSON.
  const state = JSON.stringify({
    name: 'NowActivity',
    props: JSON.stringify(buildContent(runtime).activity),
  });
  expect(Buffer.byteLength(state)).toBeLessThan(3800);
});
