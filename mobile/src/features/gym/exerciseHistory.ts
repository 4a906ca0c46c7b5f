import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { getData, listRecords, listSessionRecords } from '@/lib/records/queries';
import { getSessionShardName } from '@/lib/records/shardNames';
import type { LiveRecord, Records } from '@/lib/records/types';

import type { SetEntry } from './workout';
import { pickCompletedSets, type WorkoutSet } from './workoutMetrics';

/** The completed sets of one exercise in one workout. */
export interface ExerciseLog {
  sessionId: string;
  startMs: number;
  templateId: string | null;
  sets: WorkoutSet[];
}

/** The logs of each exercise id, newest first. */
export type ExerciseHistory = ReadonlyMap<string, readonly ExerciseLog[]>;

interface HistoryQuery {
  records: Records;
  excludedSessionId: string;
  beforeMs: number;
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** Cached per workout, so that a rebuild of the history reads no set again. */
const groupByExercise = weakMapMemoize((setRecords: readonly LiveRecord<'workoutSet'>[]) => {
  const setsByExerciseId = new Map<string, WorkoutSet[]>();
  for (const set of pickCompletedSets(setRecords)) appendValue(setsByExerciseId, set.exerciseId, set);
  return setsByExerciseId;
});

function buildHistory({ records, excludedSessionId, beforeMs }: HistoryQuery): ExerciseHistory {
  const sessions = listRecords(records, 'workoutSession')
    .map(({ id, data }) => ({
      sessionId: id,
      startMs: Date.parse(getData(records, 'occurrenceStatus', id)?.actualStart ?? data.startedAt),
      templateId: data.templateId,
    }))
    .filter(({ sessionId, startMs }) => sessionId !== excludedSessionId && startMs <= beforeMs)
    .sort((first, second) => second.startMs - first.startMs);

  const history = new Map<string, ExerciseLog[]>();
  for (const { sessionId, startMs, templateId } of sessions) {
    groupByExercise(listSessionRecords(records, 'workoutSet', sessionId)).forEach((sets, exerciseId) =>
      appendValue(history, exerciseId, { sessionId, startMs, templateId, sets }),
    );
  }
  return history;
}

/** Ignores writes to the excluded session, so that logging a set does not rebuild the history. */
function isSameQuery(first: HistoryQuery, second: HistoryQuery): boolean {
  const [firstTables, secondTables] = [first.records.tables, second.records.tables];
  if (first.excludedSessionId !== second.excludedSessionId || first.beforeMs !== second.beforeMs)
    return false;
  if (firstTables.occurrenceStatus !== secondTables.occurrenceStatus) return false;
  if (firstTables.workoutSession.shardNameById !== secondTables.workoutSession.shardNameById) return false;
  const [firstShards, secondShards] = [firstTables.workoutSet.shards, secondTables.workoutSet.shards];
  if (firstShards.size !== secondShards.size) return false;
  const excludedShardName = getSessionShardName(first.excludedSessionId);
  let isSame = true;
  firstShards.forEach((shard, name) => {
    isSame &&= shard === secondShards.get(name) || name === excludedShardName;
  });
  return isSame;
}

/** The workout screen and the template editor can be mounted together. */
const buildCachedHistory = lruMemoize(buildHistory, { equalityCheck: isSameQuery, maxSize: 2 });

/** All workouts that started by `beforeMs`, except `excludedSessionId`. The result keeps its identity. */
export function getExerciseHistory(
  records: Records,
  excludedSessionId = '',
  beforeMs = Infinity,
): ExerciseHistory {
  return buildCachedHistory({ records, excludedSessionId, beforeMs });
}

export function listLastSets(history: ExerciseHistory, exerciseId: string): readonly WorkoutSet[] {
  return history.get(exerciseId)?.[0]?.sets ?? [];
}

/** The set of `lastSets` at the position of `set`, counting warm-ups and each side separately. */
export function findPreviousSet(
  lastSets: readonly WorkoutSet[],
  sets: readonly SetEntry[],
  set: SetEntry,
): WorkoutSet | undefined {
  const isSameType = (other: SetEntry | WorkoutSet) =>
    other.isWarmup === set.isWarmup &&
    other.side === set.side &&
    (other.durationSec === null) === (set.durationSec === null);
  return lastSets.filter(isSameType)[sets.filter(isSameType).indexOf(set)];
}
