import { weakMapMemoize } from '@reduxjs/toolkit';

import type { ExerciseHistory, ExerciseLog } from './exerciseHistory';
import { estimateOneRepMaxKg, getLoadKg, type MeasuredSet, type WorkoutSet } from './workoutMetrics';

/** Zero where the metric does not apply to the set. */
const MEASURE_BY_METRIC = {
  weight: getLoadKg,
  oneRepMax: estimateOneRepMaxKg,
  reps: (set: MeasuredSet) => (set.weightKg === 0 && set.durationSec === null ? set.reps : 0),
  duration: (set: MeasuredSet) => set.durationSec ?? 0,
};

export type RecordMetric = keyof typeof MEASURE_BY_METRIC;
const METRICS = Object.keys(MEASURE_BY_METRIC) as RecordMetric[];

/** Floating-point error must not turn an equal one-rep max into a record. */
const TOLERANCE = 1e-6;

export interface PersonalRecord<LoggedSet = WorkoutSet> {
  metric: RecordMetric;
  value: number;
  set: LoggedSet;
}

/** The first completed working set that reaches the highest value of each metric. */
function listBests<LoggedSet extends MeasuredSet>(sets: readonly LoggedSet[]): PersonalRecord<LoggedSet>[] {
  const countedSets = sets.filter(({ completedAt, isWarmup }) => completedAt !== null && !isWarmup);
  return METRICS.flatMap((metric) => {
    let best: PersonalRecord<LoggedSet> | undefined;
    for (const set of countedSets) {
      const value = MEASURE_BY_METRIC[metric](set);
      if (value > (best?.value ?? 0)) best = { metric, value, set };
    }
    return best ?? [];
  });
}

/** The standing records in the logs of one exercise. */
export const listExerciseRecords = weakMapMemoize((logs: readonly ExerciseLog[]) =>
  listBests(logs.flatMap(({ sets }) => sets)),
);

/** The records in `history` that `sets` beat. A first result sets the baseline and is not a record. */
export function listNewRecords<LoggedSet extends MeasuredSet>(
  history: ExerciseHistory,
  sets: readonly LoggedSet[],
): PersonalRecord<LoggedSet>[] {
  return [...new Set(sets.map(({ exerciseId }) => exerciseId))].flatMap((exerciseId) => {
    const logs = history.get(exerciseId);
    const standingRecords = logs ? listExerciseRecords(logs) : [];
    return listBests(sets.filter((set) => set.exerciseId === exerciseId)).filter(({ metric, value }) =>
      standingRecords.some((record) => record.metric === metric && value > record.value + TOLERANCE),
    );
  });
}
