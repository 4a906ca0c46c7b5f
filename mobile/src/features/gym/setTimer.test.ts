import { pauseTimer, startTimer } from '@/features/timers/timerActions';
import { listTimerPhases } from '@/features/timers/timerPhases';
import { SECOND_MS } from '@/lib/time/localDate';
import { createTestRuntime, restartRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { buildEntry, startWorkout } from '@dev/testing/workouts';

import { startSetTimer } from './setActions';
import { buildSetDeletions } from './workoutSession';

const KEY = 'core';
const SET_ID = 'core/plank/0';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

const advanceClock = (seconds: number) => runtime.services.clock.advanceBy(seconds * SECOND_MS);
const listPhases = () => listTimerPhases(runtime.getRecords(), runtime.services.clock.getNow());

function startPlank(durationSec: number) {
  const session = startWorkout(runtime, KEY, [
    [buildEntry('plank', [{ durationSec }])],
    [buildEntry('crunch')],
  ]);
  runtime.dispatch(startSetTimer(KEY, SET_ID));
  return session;
}

test('the alert of a timed set survives an app kill', async () => {
  startPlank(60);
  const endMs = runtime.services.clock.getNow() + 60 * SECOND_MS;

  runtime = await restartRuntime(runtime);

  expect(listPhases()).toMatchObject([{ endMs, alertTitle: 'Time’s up', alertBody: 'Plank, Set 1' }]);
});

test.each([
  { targetSec: 60, elapsedSec: 45, expectedSec: 45 },
  { targetSec: 60, elapsedSec: 80, expectedSec: 60 },
  { targetSec: 0, elapsedSec: 80, expectedSec: 80 },
  { targetSec: 0, elapsedSec: 0, expectedSec: 1 },
])(
  'a set of $targetSec s completed after $elapsedSec s logs $expectedSec s',
  ({ targetSec, elapsedSec, expectedSec }) => {
    const session = startPlank(targetSec);
    advanceClock(elapsedSec);

    session.toggleSets(0);

    expect(session.readSets()[0]?.durationSec).toBe(expectedSec);
  },
);

test('reopening a timed set does not restart its timer', () => {
  startPlank(60).toggleSets(0, 0);

  expect(listPhases()).toEqual([]);
});

test('completing another set keeps the timer and starts no rest', () => {
  startPlank(60).toggleSets(1);

  expect(listPhases()).toMatchObject([{ label: 'Plank, Set 1' }]);
});

test('a pause cancels the timer', () => {
  startPlank(60);
  runtime.dispatch(pauseTimer(KEY));
  advanceClock(10);

  runtime.dispatch(startTimer(KEY));

  expect(listPhases()).toEqual([]);
});

test('deleting the set cancels its timer', () => {
  startPlank(60);

  runtime.commit(buildSetDeletions([SET_ID]));

  expect(listPhases()).toEqual([]);
});
