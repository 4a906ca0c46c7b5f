import { putTemplate } from '@/features/gym/templates/templates';
import { flattenWorkout, type ExerciseEntry, type SetEntry, type Workout } from '@/features/gym/workout';
import { pickReference, type Occurrence } from '@/features/items/occurrence';
import type { RecordChange } from '@/lib/records/types';
import { MINUTE_MS, toIsoInstant } from '@/lib/time/localDate';

import type { DemoContext } from './types';

interface DemoExercise {
  exerciseId: string;
  /** The highest values; earlier workouts have lower ones. */
  weightKg: number;
  weightStepKg: number;
  reps: number[];
  durationSec?: number;
  hasWarmup?: boolean;
  isSided?: boolean;
}

const TEMPLATE_ID = 'demo-template';
const TEMPLATE_NAMES = { de: 'Push-Tag', en: 'Push day', tr: 'İtiş günü' };
const SET_INTERVAL_MS = 2.5 * MINUTE_MS;

// prettier-ignore
const DEMO_GROUPS: DemoExercise[][] = [
  [
    { exerciseId: 'bench-press', weightKg: 65, weightStepKg: 2.5, reps: [10, 8, 8], hasWarmup: true },
    { exerciseId: 'one-arm-dumbbell-row', weightKg: 26, weightStepKg: 1, reps: [10, 10, 9], isSided: true },
  ],
  [{ exerciseId: 'overhead-press', weightKg: 40, weightStepKg: 1.25, reps: [8, 8, 6] }],
  [{ exerciseId: 'triceps-pushdown', weightKg: 27.5, weightStepKg: 1.25, reps: [12, 12, 10] }],
  [{ exerciseId: 'plank', weightKg: 0, weightStepKg: 0, reps: [0], durationSec: 90 }],
];

function buildEntry(exercise: DemoExercise, workoutsAgo: number, idPrefix: string): ExerciseEntry {
  const { exerciseId, weightStepKg, hasWarmup, isSided } = exercise;
  // Progress slows down with training age, and each exercise advances in a different workout.
  const stepCount = Math.floor(Math.log2(1 + workoutsAgo + (exerciseId.length % 2)));
  const weightKg = exercise.weightKg - stepCount * weightStepKg;
  const durationSec = exercise.durationSec === undefined ? null : exercise.durationSec - stepCount * 5;
  const sides: SetEntry['side'][] = isSided ? ['L', 'R'] : ['both'];
  const warmupSets = hasWarmup ? [{ side: 'both' as const, reps: 12, weightKg: 30, isWarmup: true }] : [];
  const workingSets = exercise.reps.flatMap((reps) =>
    sides.map((side) => ({ side, reps, weightKg, isWarmup: false })),
  );
  const sets = [...warmupSets, ...workingSets].map((set, index) => ({
    ...set,
    id: `${idPrefix}-${exerciseId}-${index}`,
    durationSec,
    completedAt: null,
  }));
  return { exerciseId, restSec: 90, note: '', sets };
}

function buildWorkout(workoutsAgo: number, idPrefix: string): Workout {
  return DEMO_GROUPS.map((group) => group.map((exercise) => buildEntry(exercise, workoutsAgo, idPrefix)));
}

/** A template, and 17 sets for each gym occurrence. A running one has completed the sets due by `nowMs`. */
export function buildDemoWorkouts(
  occurrences: Occurrence[],
  { nowMs, language }: DemoContext,
): RecordChange[] {
  const gymOccurrences = occurrences.filter(({ kind }) => kind === 'gym');
  const workoutChanges = gymOccurrences.flatMap((occurrence, index): RecordChange[] => {
    const { key, actualStartMs } = occurrence;
    if (actualStartMs === null) return [];
    const sets = flattenWorkout(buildWorkout(gymOccurrences.length - 1 - index, key));
    const session = { startedAt: toIsoInstant(actualStartMs), templateId: TEMPLATE_ID, rest: null };
    return [
      { collection: 'workoutSession', id: key, data: { ...pickReference(occurrence), ...session } },
      ...sets.map(({ id, ...set }, setIndex): RecordChange => {
        const completedAtMs = actualStartMs + (setIndex + 1) * SET_INTERVAL_MS;
        const completedAt = completedAtMs <= nowMs ? toIsoInstant(completedAtMs) : null;
        return { collection: 'workoutSet', id, data: { ...set, sessionId: key, completedAt } };
      }),
    ];
  });
  return [
    putTemplate(TEMPLATE_ID, TEMPLATE_NAMES[language], buildWorkout(0, TEMPLATE_ID)),
    ...workoutChanges,
  ];
}
