import { buildDoneChanges } from '@/features/timers/timerChanges';
import { DAY_MS, HOUR_MS } from '@/lib/time/localDate';
import { createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { buildEntry, logWorkout, startWorkout } from '@dev/testing/workouts';

import { findPreviousSet, getExerciseHistory, listLastSets } from './exerciseHistory';
import { listNewRecords } from './personalRecords';
import type { SetEntry } from './workout';
import { updateSets } from './workoutEdits';
import { listCompletedSets } from './workoutMetrics';
import { getEarlierHistory } from './workoutSession';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

const logSquats = (key: string, ...sets: Partial<SetEntry>[]) =>
  logWorkout(runtime, key, [[buildEntry('squat', sets)]]);
const listLastWeights = () =>
  listLastSets(getExerciseHistory(runtime.getRecords()), 'squat').map(({ weightKg }) => weightKg);

function listRecordMetrics({ readOccurrence }: ReturnType<typeof logSquats>) {
  const [records, occurrence] = [runtime.getRecords(), readOccurrence()];
  const sets = listCompletedSets(records, occurrence.key);
  return listNewRecords(getEarlierHistory(records, occurrence), sets).map(({ metric }) => metric);
}

test('last time is the latest workout with a completed set of the exercise', () => {
  logSquats('first', { weightKg: 70 });
  logSquats('second', { weightKg: 75 });
  startWorkout(runtime, 'abandoned', [[buildEntry('squat', [{ weightKg: 200 }])]]);

  expect(listLastWeights()).toEqual([75]);
});

test('last time follows corrected actual times', () => {
  logSquats('first', { weightKg: 70 });
  const second = logSquats('second', { weightKg: 75 });
  expect(listLastWeights()).toEqual([75]);
  const startMs = runtime.services.clock.getNow() - 10 * DAY_MS;

  runtime.commit(buildDoneChanges(second.readOccurrence(), [{ startMs, endMs: startMs + HOUR_MS }]));

  expect(listLastWeights()).toEqual([70]);
});

test('last time follows a corrected set', () => {
  const session = logSquats('first', { weightKg: 700 });
  expect(listLastWeights()).toEqual([700]);

  session.saveWorkout(updateSets(session.readWorkout(), ['first/squat/0'], { weightKg: 70 }));

  expect(listLastWeights()).toEqual([70]);
});

test('logging a set does not rebuild the history', () => {
  logSquats('first', {});
  const session = startWorkout(runtime, 'second', [[buildEntry('squat')]]);
  const history = getEarlierHistory(runtime.getRecords(), session.readOccurrence());

  session.toggleSets(0);

  expect(getEarlierHistory(runtime.getRecords(), session.readOccurrence())).toBe(history);
});

test('a set is matched to last time by side, apart from warm-ups', () => {
  logSquats('first', { isWarmup: true, side: 'R', reps: 20 }, { side: 'L', reps: 9 }, { side: 'R', reps: 8 });
  const lastSets = listLastSets(getExerciseHistory(runtime.getRecords()), 'squat');
  const { sets } = buildEntry('squat', [{ side: 'R' }, { side: 'L' }, { side: 'R' }]);

  expect(sets.map((set) => findPreviousSet(lastSets, sets, set)?.reps)).toEqual([8, 9, undefined]);
});

test('a first workout sets no record', () => {
  expect(listRecordMetrics(logSquats('first', {}))).toEqual([]);
});

test.each<[string, Partial<SetEntry>, Partial<SetEntry>, string[]]>([
  ['the same values', {}, {}, []],
  ['more weight', {}, { weightKg: 65 }, ['weight', 'oneRepMax']],
  ['more reps', {}, { reps: 11 }, ['oneRepMax']],
  ['a heavy single', {}, { weightKg: 70, reps: 1 }, ['weight']],
  ['a heavier warm-up', {}, { weightKg: 65, isWarmup: true }, []],
  ['more bodyweight reps', { weightKg: 0 }, { weightKg: 0, reps: 12 }, ['reps']],
  ['a longer time', { durationSec: 45 }, { durationSec: 50 }, ['duration']],
])('records for %s', (_name, firstSet, secondSet, expectedMetrics) => {
  logSquats('first', firstSet);

  expect(listRecordMetrics(logSquats('second', secondSet))).toEqual(expectedMetrics);
});

test('a workout keeps its record after a later one beats it', () => {
  logSquats('first', {});
  const second = logSquats('second', { reps: 11 });
  logSquats('third', { reps: 12 });

  expect(listRecordMetrics(second)).toEqual(['oneRepMax']);
});
