import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  estimateOneRepMaxKg,
  findBestSet,
  pickCompletedSets,
  type WorkoutSet,
} from '@/features/gym/workoutMetrics';
import { groupBy } from '@/lib/groupBy';
import { listSessionRecords } from '@/lib/records/queries';
import type { LiveRecord, Records } from '@/lib/records/types';
import type { LocalDate } from '@/lib/time/localDate';

import type { DoneEntry } from '../doneEntry';

export type ExerciseMeasure = 'oneRepMax' | 'duration' | 'reps';

export interface ExerciseProgress {
  exerciseId: string;
  bestSet: WorkoutSet;
  /** The best set of each workout, newest first. */
  workouts: { date: LocalDate; set: WorkoutSet }[];
}

const listBestSets = weakMapMemoize((setRecords: readonly LiveRecord<'workoutSet'>[]): WorkoutSet[] =>
  [...groupBy(pickCompletedSets(setRecords), ({ exerciseId }) => exerciseId).values()].flatMap(
    (sets) => findBestSet(sets) ?? [],
  ),
);

/** `history` is newest first, so the most recently trained exercises come first. */
export function listExerciseProgress(records: Records, history: DoneEntry[]): ExerciseProgress[] {
  const results = history.flatMap(({ date, occurrence }) =>
    listBestSets(listSessionRecords(records, 'workoutSet', occurrence.key)).map((set) => ({ date, set })),
  );
  return [...groupBy(results, ({ set }) => set.exerciseId)].flatMap(([exerciseId, workouts]) => {
    const bestSet = findBestSet(workouts.map(({ set }) => set));
    return bestSet ? { exerciseId, bestSet, workouts } : [];
  });
}

export function getExerciseMeasure(bestSet: WorkoutSet): ExerciseMeasure {
  if (estimateOneRepMaxKg(bestSet) > 0) return 'oneRepMax';
  return bestSet.durationSec === null ? 'reps' : 'duration';
}

export function getSetValue(measure: ExerciseMeasure, set: WorkoutSet): number {
  if (measure === 'oneRepMax') return estimateOneRepMaxKg(set);
  return measure === 'duration' ? (set.durationSec ?? 0) : set.reps;
}
