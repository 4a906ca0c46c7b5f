import type { Slug } from 'react-native-body-highlighter';

import exerciseRows from './exercises.json';
import { MET_CATEGORIES, type MetCategory } from './metCategories';

/** The regions of the muscle map that an exercise can train. */
export const MUSCLES = [
  'neck',
  'trapezius',
  'deltoids',
  'chest',
  'upper-back',
  'lower-back',
  'biceps',
  'triceps',
  'forearm',
  'abs',
  'obliques',
  'gluteal',
  'quadriceps',
  'hamstring',
  'adductors',
  'calves',
  'tibialis',
] as const satisfies readonly Slug[];

export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'bodyweight',
  'band',
  'other',
] as const;

export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

export interface BuiltInExercise {
  /** Stored in sets and templates, so it must never change. */
  id: string;
  names: Record<'en' | 'de' | 'tr', string>;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  equipment: Equipment;
  metCategory: MetCategory;
  met: number;
  /** Whether a set can be done with the left or the right side alone. */
  isSided: boolean;
  /** Whether a set is measured in seconds instead of repetitions. */
  isTimed: boolean;
}

/**
 * The translations and the assignments of muscles and MET categories are model-labelled.
 * A JSON import widens the unions to `string`; the catalog's test checks their values.
 */
export const BUILT_IN_EXERCISES: readonly BuiltInExercise[] = (
  exerciseRows as Omit<BuiltInExercise, 'met'>[]
).map((row) => ({ ...row, met: MET_CATEGORIES[row.metCategory].met }));

const exercisesById = new Map(BUILT_IN_EXERCISES.map((exercise) => [exercise.id, exercise]));

export function findBuiltInExercise(id: string): BuiltInExercise | undefined {
  return exercisesById.get(id);
}
