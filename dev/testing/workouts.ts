import { toggleSet } from '@/features/gym/setActions';
import { listSets, type ExerciseEntry, type SetEntry, type Workout } from '@/features/gym/workout';
import { buildWorkoutChanges, getWorkout } from '@/features/gym/workoutSession';
import { getOccurrence } from '@/features/items/occurrence';
import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import type { Item } from '@/lib/records/types';
import { DAY_MS } from '@/lib/time/localDate';

import { buildItemChange, type TestRuntime } from './createTestRuntime';

/** Sets default to 60 kg × 10, with the ids `<exerciseId>/<index>`. */
export function buildEntry(exerciseId: string, sets: Partial<SetEntry>[] = [{}]): ExerciseEntry {
  const defaults = { weightKg: 60, reps: 10, durationSec: null, isWarmup: false, completedAt: null };
  return {
    exerciseId,
    restSec: 90,
    note: '',
    sets: sets.map((fields, index) => ({
      ...defaults,
      side: 'both',
      id: `${exerciseId}/${index}`,
      ...fields,
    })),
  };
}

/** Drives the workout of the one-off item `key`. */
export function openWorkout(runtime: TestRuntime, key: string) {
  function readOccurrence() {
    const occurrence = getOccurrence(runtime.getRecords(), key);
    if (!occurrence) throw new Error(`No occurrence has key=${key}.`);
    return occurrence;
  }
  const readWorkout = () => getWorkout(runtime.getRecords(), readOccurrence());
  return {
    readOccurrence,
    readWorkout,
    readSets: () => listSets(readWorkout()),
    saveWorkout: (workout: Workout) =>
      runtime.commit(buildWorkoutChanges(runtime.getRecords(), readOccurrence(), workout)),
    /** Toggles the sets at `setIndexes`, counted over the whole workout. */
    toggleSets(...setIndexes: number[]) {
      for (const setIndex of setIndexes) {
        const set = listSets(readWorkout())[setIndex];
        if (!set) throw new Error(`No set has setIndex=${setIndex}.`);
        runtime.dispatch(toggleSet(key, set));
      }
    },
  };
}

/** Starts a gym item. Set ids are prefixed with `key`, so that several workouts can coexist. */
export function startWorkout(
  runtime: TestRuntime,
  key: string,
  workout: Workout,
  fields: Partial<Item> = {},
) {
  runtime.commit([buildItemChange(key, { kind: 'gym', ...fields })]);
  runtime.dispatch(startTimer(key));
  const session = openWorkout(runtime, key);
  const prefixSetIds = (entry: ExerciseEntry) => ({
    ...entry,
    sets: entry.sets.map((set) => ({ ...set, id: `${key}/${set.id}` })),
  });
  if (workout.length > 0) session.saveWorkout(workout.map((group) => group.map(prefixSetIds)));
  return session;
}

/** Completes every set of `workout`, finishes it and advances the clock by a day. */
export function logWorkout(runtime: TestRuntime, key: string, workout: Workout, fields: Partial<Item> = {}) {
  const session = startWorkout(runtime, key, workout, fields);
  session.toggleSets(...session.readSets().keys());
  runtime.dispatch(finishOccurrence(key));
  runtime.services.clock.advanceBy(DAY_MS);
  return session;
}
