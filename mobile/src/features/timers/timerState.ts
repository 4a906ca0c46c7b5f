import { getActualSpan, resolveOccurrence, type Occurrence } from '@/features/items/occurrence';
import { getData, listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD } from '@/lib/records/shardNames';
import type { Records } from '@/lib/records/types';
import { getOverlapMs, type TimeSpan } from '@/lib/time/timeSpan';

export const MAX_ACTIVE_TIMER_COUNT = 2;

/** A stretch of tracked time between pauses. Null `endMs` means that it is still running. */
export interface Interval {
  startMs: number;
  endMs: number | null;
}

/** A running or paused stopwatch. */
export interface ActiveTimer {
  occurrence: Occurrence;
  intervals: Interval[];
  isPaused: boolean;
}

/** Includes the time of a reopened occurrence, which counts again once it is started or done. */
export function getStoredIntervals(records: Records, key: string): Interval[] {
  return (getData(records, 'timer', key)?.intervals ?? []).map(({ startedAt, endedAt }) => ({
    startMs: Date.parse(startedAt),
    endMs: endedAt === null ? null : Date.parse(endedAt),
  }));
}

/** Makes `intervals` start at `startMs` and end at `endMs`, keeping the pauses between the two. */
export function fitIntervals(intervals: Interval[], startMs: number, endMs: number | null): Interval[] {
  const inside = intervals.filter(
    (interval) => interval.startMs < (endMs ?? Infinity) && (interval.endMs ?? Infinity) > startMs,
  );
  if (inside.length === 0) return [{ startMs, endMs }];
  return inside.map((interval, index) => ({
    startMs: index === 0 ? startMs : interval.startMs,
    endMs: index === inside.length - 1 ? endMs : interval.endMs,
  }));
}

/**
 * The time that counts in totals: none for a planned, skipped or estimated occurrence.
 * The status and the timer sync separately, so the status decides where they disagree.
 */
export function getTrackedIntervals(records: Records, occurrence: Occurrence): Interval[] {
  if (occurrence.actualStartMs === null) return [];
  const intervals = getStoredIntervals(records, occurrence.key);
  const actualSpan = getActualSpan(occurrence);
  if (actualSpan) return fitIntervals(intervals, actualSpan.startMs, actualSpan.endMs);
  return intervals.length > 0 ? intervals : [{ startMs: occurrence.actualStartMs, endMs: null }];
}

const ALL_TIME: TimeSpan = { startMs: -Infinity, endMs: Infinity };

/** The tracked time net of pauses; with `range`, only the part inside it. */
export function getElapsedMs(intervals: Interval[], nowMs: number, range = ALL_TIME): number {
  return intervals.reduce(
    (sumMs, { startMs, endMs }) => sumMs + getOverlapMs({ startMs, endMs: endMs ?? nowMs }, range),
    0,
  );
}

export function getActiveTimer(records: Records, occurrence: Occurrence): ActiveTimer | null {
  if (occurrence.status !== 'running') return null;
  const intervals = getTrackedIntervals(records, occurrence);
  return { occurrence, intervals, isPaused: intervals.at(-1)?.endMs !== null };
}

/** Oldest first. Sync can merge more than MAX_ACTIVE_TIMER_COUNT; all are listed. */
export function listActiveTimers(records: Records): ActiveTimer[] {
  return listShard(records, 'occurrenceStatus', GLOBAL_SHARD)
    .flatMap(({ data }) => resolveOccurrence(records, data) ?? [])
    .flatMap((occurrence) => getActiveTimer(records, occurrence) ?? [])
    .sort((first, second) => (first.occurrence.actualStartMs ?? 0) - (second.occurrence.actualStartMs ?? 0));
}

/** A paused timer keeps its slot. */
export function hasFreeTimerSlot(records: Records): boolean {
  return listActiveTimers(records).length < MAX_ACTIVE_TIMER_COUNT;
}
