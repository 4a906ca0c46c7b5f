import { definitions } from '@/lib/records/schemas';
import type { RecordData } from '@/lib/records/types';

import type { WorkoutSet } from './workoutMetrics';

export type TemplateSet = RecordData<'template'>['sets'][number];
export type SetValues = Pick<TemplateSet, 'weightKg' | 'reps' | 'durationSec'>;

/** A set of a workout or a template, with the fields of its exercise and superset. */
export type FlatSet = Omit<WorkoutSet, 'sessionId'> & { id: string };
export type SetEntry = Omit<FlatSet, 'exerciseId' | 'orderIndex' | 'supersetGroup' | 'restSec' | 'note'>;

/** An exercise appears once in a workout and has at least one set. */
export interface ExerciseEntry extends Pick<FlatSet, 'exerciseId' | 'restSec' | 'note'> {
  sets: SetEntry[];
}

/** One exercise, or the exercises of a superset. */
export type ExerciseGroup = ExerciseEntry[];
export type Workout = ExerciseGroup[];

export const MAX_SET_COUNT = definitions.Template.properties.sets.maxItems;
export const MAX_DURATION_SEC = Math.max(
  ...definitions.TemplateSet.properties.durationSec.anyOf.map((option) => option.maximum ?? 0),
);

/** Each exercise has its own range of `orderIndex`, so that adding a set rewrites no other exercise's records. */
const ORDER_INDEX_STRIDE = 1000;

export function pickSetValues({ weightKg, reps, durationSec }: SetValues): SetValues {
  return { weightKg, reps, durationSec };
}

export function hasValues({ reps, durationSec }: SetValues): boolean {
  return (durationSec ?? reps) > 0;
}

export function isCompleted(set: SetEntry): boolean {
  return set.completedAt !== null;
}

export function isTimedEntry({ sets }: ExerciseEntry): boolean {
  return sets.some(({ durationSec }) => durationSec !== null);
}

export function isSidedEntry({ sets }: ExerciseEntry): boolean {
  return sets.some(({ side }) => side !== 'both');
}

export function listSets(workout: Workout): SetEntry[] {
  return workout.flat().flatMap(({ sets }) => sets);
}

export function groupSets(flatSets: readonly FlatSet[]): Workout {
  const workout: Workout = [];
  const entryByExerciseId = new Map<string, ExerciseEntry>();
  let previousSupersetGroup: number | null = null;
  const sortedSets = [...flatSets].sort(
    (first, second) => first.orderIndex - second.orderIndex || (first.id < second.id ? -1 : 1),
  );
  for (const { exerciseId, restSec, note, supersetGroup, orderIndex, ...set } of sortedSets) {
    let entry = entryByExerciseId.get(exerciseId);
    if (!entry) {
      entry = { exerciseId, restSec, note, sets: [] };
      entryByExerciseId.set(exerciseId, entry);
      if (supersetGroup === null || supersetGroup !== previousSupersetGroup) workout.push([]);
      workout.at(-1)?.push(entry);
      previousSupersetGroup = supersetGroup;
    }
    entry.sets.push(set);
  }
  return workout;
}

export function flattenWorkout(workout: Workout): FlatSet[] {
  return workout
    .flatMap((group, groupIndex) =>
      group.map((entry) => ({ ...entry, supersetGroup: group.length > 1 ? groupIndex : null })),
    )
    .flatMap(({ sets, ...entryFields }, entryIndex) =>
      sets.map((set, setIndex) => ({
        ...entryFields,
        ...set,
        orderIndex: entryIndex * ORDER_INDEX_STRIDE + setIndex,
      })),
    );
}
