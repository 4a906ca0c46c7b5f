import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import { HOUR_MS } from '@/lib/time/localDate';
import { buildEntry } from '@dev/testing/workouts';

import { flattenWorkout, type ExerciseEntry } from './workout';
import { countSetsByMuscle, findBestSet, getCalories, getVolumeKg } from './workoutMetrics';

function buildSets(...entries: ExerciseEntry[]) {
  return flattenWorkout([entries]).map((set) => ({ ...set, sessionId: 'push' }));
}

test('volume leaves out warm-ups, timed sets and assistance weight', () => {
  const sets = buildSets(
    buildEntry('bench-press', [{ isWarmup: true }, { weightKg: 62.5, reps: 8 }]),
    buildEntry('farmers-carry', [{ durationSec: 40 }]),
    buildEntry('assisted-pull-up'),
  );

  expect(getVolumeKg(sets)).toBe(500);
});

test('calories are the mean MET × body weight × hours', () => {
  const sets = buildSets(buildEntry('bench-press'), buildEntry('jump-rope'));

  expect(getCalories(EMPTY_RECORDS, sets, HOUR_MS / 2, 80)).toBe(((6 + 11) / 2) * 80 * 0.5);
});

test('calories without a body weight or sets use 70 kg and general resistance training', () => {
  expect(getCalories(EMPTY_RECORDS, [], HOUR_MS, null)).toBe(3.5 * 70);
});

test('the best set has the highest estimated one-rep max', () => {
  const sets = buildSets(
    buildEntry('squat', [
      { weightKg: 100, reps: 1 },
      { weightKg: 90, reps: 5 },
    ]),
  );

  expect(findBestSet(sets)).toMatchObject({ weightKg: 90 });
});

test('secondary muscles and single sides count half', () => {
  const sets = buildSets(buildEntry('bench-press', [{}, { side: 'L' }]));

  expect([...countSetsByMuscle(EMPTY_RECORDS, sets)]).toEqual([
    ['chest', 1.5],
    ['triceps', 0.75],
    ['deltoids', 0.75],
  ]);
});
