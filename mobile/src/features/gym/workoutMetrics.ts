import { listSessionRecords } from '@/lib/records/queries';
import type { LiveRecord, RecordData, Records } from '@/lib/records/types';
import { HOUR_MS } from '@/lib/time/localDate';

import type { Muscle } from './catalog/exerciseCatalog';
import { DEFAULT_MET } from './catalog/metCategories';
import { getExercise, type Exercise } from './exercises';

export type WorkoutSet = RecordData<'workoutSet'>;
export type MeasuredSet = Omit<WorkoutSet, 'sessionId'>;
export type SetCountByMuscle = ReadonlyMap<Muscle, number>;

/** Used for calories until the profile has a weight. */
export const FALLBACK_BODY_WEIGHT_KG = 70;

/** The logged weight of this exercise is a counterweight, so it is no load. */
const ASSISTED_EXERCISE_ID = 'assisted-pull-up';

export function pickCompletedSets(setRecords: readonly LiveRecord<'workoutSet'>[]): WorkoutSet[] {
  return setRecords
    .map(({ data }) => data)
    .filter(({ completedAt }) => completedAt !== null)
    .sort((first, second) => first.orderIndex - second.orderIndex);
}

/** The completed sets of one workout, in order. `sessionId` is the occurrence key. */
export function listCompletedSets(records: Records, sessionId: string): WorkoutSet[] {
  return pickCompletedSets(listSessionRecords(records, 'workoutSet', sessionId));
}

export function listWorkingSets(sets: readonly WorkoutSet[]): WorkoutSet[] {
  return sets.filter(({ isWarmup }) => !isWarmup);
}

export function getLoadKg({ exerciseId, weightKg }: MeasuredSet): number {
  return exerciseId === ASSISTED_EXERCISE_ID ? 0 : weightKg;
}

/** The sum of load × reps, without warm-up and timed sets. */
export function getVolumeKg(sets: readonly WorkoutSet[]): number {
  return listWorkingSets(sets)
    .filter(({ durationSec }) => durationSec === null)
    .reduce((sumKg, set) => sumKg + getLoadKg(set) * set.reps, 0);
}

/** MET × body weight × hours, with the mean MET of `sets`. */
export function getCalories(
  records: Records,
  sets: readonly WorkoutSet[],
  durationMs: number,
  bodyWeightKg: number | null,
): number {
  const metSum = sets.reduce((sum, { exerciseId }) => sum + getExercise(records, exerciseId).met, 0);
  const met = sets.length > 0 ? metSum / sets.length : DEFAULT_MET;
  return met * (bodyWeightKg ?? FALLBACK_BODY_WEIGHT_KG) * (durationMs / HOUR_MS);
}

/** Epley's formula. Zero for a timed set or one without load. */
export function estimateOneRepMaxKg(set: MeasuredSet): number {
  if (set.durationSec !== null || set.reps === 0) return 0;
  return set.reps === 1 ? getLoadKg(set) : getLoadKg(set) * (1 + set.reps / 30);
}

/** The working set of one exercise with the highest estimated one-rep max, then duration, then reps. */
export function findBestSet(sets: readonly WorkoutSet[]): WorkoutSet | undefined {
  return listWorkingSets(sets).sort(
    (first, second) =>
      estimateOneRepMaxKg(second) - estimateOneRepMaxKg(first) ||
      (second.durationSec ?? 0) - (first.durationSec ?? 0) ||
      second.reps - first.reps,
  )[0];
}

/** What one set of `exercise` counts for each muscle: 1 for a primary and 0.5 for a secondary one. */
export function weighMuscles({ primaryMuscles, secondaryMuscles }: Exercise): SetCountByMuscle {
  return new Map([
    ...primaryMuscles.map((muscle): [Muscle, number] => [muscle, 1]),
    ...secondaryMuscles.map((muscle): [Muscle, number] => [muscle, 0.5]),
  ]);
}

/** Working sets per muscle, highest first. A one-sided set counts half. */
export function countSetsByMuscle(records: Records, sets: readonly WorkoutSet[]): SetCountByMuscle {
  const setCountByMuscle = new Map<Muscle, number>();
  for (const { exerciseId, side } of listWorkingSets(sets)) {
    weighMuscles(getExercise(records, exerciseId)).forEach((weight, muscle) =>
      setCountByMuscle.set(
        muscle,
        (setCountByMuscle.get(muscle) ?? 0) + (side === 'both' ? weight : weight / 2),
      ),
    );
  }
  return new Map([...setCountByMuscle].sort((first, second) => second[1] - first[1]));
}
