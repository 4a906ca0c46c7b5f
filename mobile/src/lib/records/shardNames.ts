import { DAY_MS, fromEpochDay, getWeekStart, toEpochDay, type LocalDate } from '@/lib/time/localDate';

import type { RecordData, StoredRecord } from './types';

/** Holds the records that can affect any day, and all records of the small collections. */
export const GLOBAL_SHARD = 'global';

/** The longest planned length, and the longest actual span that is kept in a weekly shard. */
export const MAX_SPAN_DAYS = 7;

/** Weekly shards are named by their Monday. An instant counts by the date in its text, in any zone. */
function getWeekShardName(dateOrInstant: string): string {
  return getWeekStart(dateOrInstant.slice(0, 10));
}

export function listWeekShardNames(fromDate: LocalDate, toDate: LocalDate): string[] {
  const shardNames: string[] = [];
  for (let day = toEpochDay(getWeekStart(fromDate)); day <= toEpochDay(toDate); day += 7) {
    shardNames.push(fromEpochDay(day));
  }
  return shardNames;
}

/** Workout sets and track chunks are stored with the other records of their session. */
export function getSessionShardName(sessionId: string): string {
  return `session-${sessionId}`;
}

function getStatusShardName(status: RecordData<'occurrenceStatus'>, updatedAt: string): string {
  const { actualStart, actualEnd } = status;
  const spanMs = actualStart && actualEnd ? Date.parse(actualEnd) - Date.parse(actualStart) : 0;
  if (status.status === 'running' || spanMs > MAX_SPAN_DAYS * DAY_MS) return GLOBAL_SHARD;
  return getWeekShardName(actualEnd ?? status.occurrenceDate ?? status.completedDate ?? updatedAt);
}

/** Part of the storage format: changing a record's shard needs a new format version and a migration. */
export function getShardName(record: StoredRecord): string {
  if (record.data === null) return `deleted-${getWeekShardName(record.updatedAt)}`;
  switch (record.collection) {
    case 'item':
      return record.data.repeat === 'none' ? getWeekShardName(record.data.startDate) : GLOBAL_SHARD;
    case 'occurrenceOverride':
      return getWeekShardName(record.data.plan?.startDate ?? record.data.occurrenceDate);
    case 'occurrenceStatus':
      return getStatusShardName(record.data, record.updatedAt);
    case 'timer':
      return getWeekShardName(record.data.intervals[0]?.startedAt ?? record.updatedAt);
    case 'trackSession':
    case 'workoutSession':
    case 'readingLog':
    case 'focusRun':
      return getWeekShardName(record.data.startedAt);
    case 'trackChunk':
    case 'workoutSet':
      return getSessionShardName(record.data.sessionId);
    default:
      return GLOBAL_SHARD;
  }
}
