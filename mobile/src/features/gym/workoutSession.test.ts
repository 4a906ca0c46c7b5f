import { finishOccurrence, pauseTimer } from '@/features/timers/timerActions';
import { listTimerPhases } from '@/features/timers/timerPhases';
import { listStoredRecords } from '@/lib/records/queries';
import { getDataSchema } from '@/lib/records/schemas';
import { SECOND_MS } from '@/lib/time/localDate';
import { createTestRuntime, restartRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { buildEntry, openWorkout, startWorkout } from '@dev/testing/workouts';

import { findNextSet } from './setOrder';
import { isCompleted } from './workout';
import { updateSets } from './workoutEdits';
import { buildAdjustRestChanges, buildSkipRestChanges, buildWorkoutChanges } from './workoutSession';

const KEY = 'push';
const benchPress = buildEntry('bench-press', [{}, {}]);
const row = buildEntry('one-arm-dumbbell-row', [{ side: 'L' }, { side: 'R' }, { side: 'L' }, { side: 'R' }]);

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

const getNow = () => runtime.services.clock.getNow();
const listPhases = () => listTimerPhases(runtime.getRecords(), getNow());
const listRemainingSec = () => listPhases().map(({ endMs }) => (endMs - getNow()) / SECOND_MS);

test('five sets and the rest timer survive an app kill', async () => {
  startWorkout(runtime, KEY, [[buildEntry('squat', [{}, {}, {}, {}, {}])]]).toggleSets(0, 1, 2, 3, 4);
  runtime.services.clock.advanceBy(30 * SECOND_MS);

  runtime = await restartRuntime(runtime);

  expect(openWorkout(runtime, KEY).readSets().filter(isCompleted)).toHaveLength(5);
  expect(listRemainingSec()).toEqual([60]);
});

test('a completed set starts one rest phase that names the next set', () => {
  startWorkout(runtime, KEY, [[benchPress]]).toggleSets(0);

  expect(listPhases()).toMatchObject([{ alertBody: 'Next: Bench Press, Set 2', endMs: getNow() + 90_000 }]);
});

test('Skip cancels the rest', () => {
  const session = startWorkout(runtime, KEY, [[benchPress]]);
  session.toggleSets(0);

  runtime.commit(buildSkipRestChanges(runtime.getRecords(), session.readOccurrence()));

  expect(listPhases()).toEqual([]);
});

test.each([
  { elapsedSec: 0, offsetSec: 15, expected: [105] },
  { elapsedSec: 0, offsetSec: -15, expected: [75] },
  { elapsedSec: 80, offsetSec: -15, expected: [] },
])('$offsetSec s after $elapsedSec s of rest leaves $expected', ({ elapsedSec, offsetSec, expected }) => {
  const session = startWorkout(runtime, KEY, [[benchPress]]);
  session.toggleSets(0);
  runtime.services.clock.advanceBy(elapsedSec * SECOND_MS);

  runtime.commit(buildAdjustRestChanges(runtime.getRecords(), session.readOccurrence(), offsetSec, getNow()));

  expect(listRemainingSec()).toEqual(expected);
});

test('reopening the set that started the rest cancels it', () => {
  startWorkout(runtime, KEY, [[benchPress]]).toggleSets(0, 0);

  expect(listPhases()).toEqual([]);
});

test('a rest time of zero starts no rest', () => {
  startWorkout(runtime, KEY, [[{ ...benchPress, restSec: 0 }]]).toggleSets(0);

  expect(listPhases()).toEqual([]);
});

test('a superset alternates between its exercises and rests after each round', () => {
  const session = startWorkout(runtime, KEY, [[benchPress, row]]);
  const steps = session.readSets().map(() => {
    const nextId = findNextSet(session.readWorkout())?.id;
    const setIndex = session.readSets().findIndex(({ id }) => id === nextId);
    runtime.services.clock.advanceBy(SECOND_MS);
    session.toggleSets(setIndex);
    return listPhases().length > 0 ? `${setIndex} rest` : `${setIndex}`;
  });

  expect(steps).toEqual(['0', '2', '3 rest', '1', '4', '5 rest']);
});

test('a warm-up in a superset is a round of its own', () => {
  startWorkout(runtime, KEY, [[buildEntry('bench-press', [{ isWarmup: true }, {}]), row]]).toggleSets(0);

  expect(listPhases()).toMatchObject([{ alertBody: 'Next: Bench Press, Set 1' }]);
});

test('the next set follows the exercise last worked on', () => {
  startWorkout(runtime, KEY, [[benchPress], [row]]).toggleSets(2, 3);

  expect(listPhases()[0]?.alertBody).toMatch(/Row, Set 2 left$/);
});

test('completing a set resumes a paused workout', () => {
  const session = startWorkout(runtime, KEY, [[benchPress]]);
  runtime.dispatch(pauseTimer(KEY));

  session.toggleSets(0);

  expect(listRemainingSec()).toEqual([90]);
});

test('a set logged after the workout leaves it done, without a rest', () => {
  const session = startWorkout(runtime, KEY, [[benchPress]]);
  runtime.dispatch(finishOccurrence(KEY));

  session.toggleSets(0);

  expect(session.readOccurrence().status).toBe('done');
  expect(session.readSets().map(isCompleted)).toEqual([true, false]);
  expect(listPhases()).toEqual([]);
});

test('editing one set writes one record', () => {
  const session = startWorkout(runtime, KEY, [[benchPress], [row]]);
  const workout = updateSets(session.readWorkout(), ['push/bench-press/1'], { reps: 8 });

  const changes = buildWorkoutChanges(runtime.getRecords(), session.readOccurrence(), workout);

  expect(changes).toMatchObject([{ id: 'push/bench-press/1', data: { reps: 8 } }]);
});

test('every record of a workout matches the sync schema', () => {
  startWorkout(runtime, KEY, [[benchPress, row]]).toggleSets(0, 2, 3);

  const invalidRecords = listStoredRecords(runtime.getRecords()).filter(
    ({ collection, data }) => !getDataSchema(collection).safeParse(data).success,
  );

  expect(invalidRecords).toEqual([]);
});
