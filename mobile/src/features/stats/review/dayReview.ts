import { getPlannedSpan, type Occurrence } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import type { ActivityKind, Records } from '@/lib/records/types';
import { MINUTE_MS, type LocalDate } from '@/lib/time/localDate';
import {
  getDaySpan,
  getOverlapMs,
  splitAtMidnight,
  type MinuteRange,
  type TimeSpan,
} from '@/lib/time/timeSpan';

import { listComparedOccurrences } from '../planComparison';

/** Smaller differences are not named. */
const MIN_DIFFERENCE_MS = 5 * MINUTE_MS;
const MAX_DIFFERENCE_COUNT = 5;

export interface ReviewArc extends MinuteRange {
  kind: ActivityKind;
}

export interface Difference {
  occurrence: Occurrence;
  type: 'longer' | 'shorter' | 'later' | 'earlier' | 'skipped' | 'missed' | 'open';
  durationMs: number;
}

export interface DayReview {
  plannedMs: number;
  actualMs: number;
  plannedArcs: ReviewArc[];
  actualArcs: ReviewArc[];
  /** Largest first. */
  differences: Difference[];
  /** Done without a timer, so they are missing from the actual ring. */
  estimatedCount: number;
}

/** The change in length, or the shift of the start if that is larger. Compares whole items, not their part of a day. */
function findDifference(records: Records, occurrence: Occurrence, nowMs: number): Difference | null {
  const { status, durationMin, actualStartMs } = occurrence;
  const plannedSpan = getPlannedSpan(occurrence);
  const actualMs = getElapsedMs(getTrackedIntervals(records, occurrence), nowMs);
  if (!plannedSpan || durationMin === null) return { occurrence, type: 'open', durationMs: actualMs };

  const plannedMs = durationMin * MINUTE_MS;
  if (status === 'skipped') return { occurrence, type: 'skipped', durationMs: plannedMs };
  if (status === 'planned' && plannedSpan.endMs <= nowMs)
    return { occurrence, type: 'missed', durationMs: plannedMs };
  if (actualStartMs === null) return null;

  // A running item can still reach its planned length.
  const extraMs = status === 'running' ? Math.max(0, actualMs - plannedMs) : actualMs - plannedMs;
  const delayMs = actualStartMs - plannedSpan.startMs;
  return Math.abs(extraMs) >= Math.abs(delayMs)
    ? { occurrence, type: extraMs > 0 ? 'longer' : 'shorter', durationMs: Math.abs(extraMs) }
    : { occurrence, type: delayMs > 0 ? 'later' : 'earlier', durationMs: Math.abs(delayMs) };
}

export function reviewDay(records: Records, date: LocalDate, nowMs: number): DayReview {
  const daySpan = getDaySpan(date);
  const compared = listComparedOccurrences(records, { fromDate: date, toDate: date }).filter(
    ({ plannedSpan, intervals }) =>
      (plannedSpan && getOverlapMs(plannedSpan, daySpan) > 0) || getElapsedMs(intervals, nowMs, daySpan) > 0,
  );
  const listArcs = ({ kind }: Occurrence, span: TimeSpan): ReviewArc[] =>
    splitAtMidnight(span, date, date).map(({ startMinute, endMinute }) => ({ kind, startMinute, endMinute }));

  return {
    plannedMs: compared.reduce(
      (sumMs, { plannedSpan }) => sumMs + (plannedSpan ? getOverlapMs(plannedSpan, daySpan) : 0),
      0,
    ),
    actualMs: getElapsedMs(
      compared.flatMap(({ intervals }) => intervals),
      nowMs,
      daySpan,
    ),
    plannedArcs: compared.flatMap(({ occurrence, plannedSpan }) =>
      plannedSpan ? listArcs(occurrence, plannedSpan) : [],
    ),
    actualArcs: compared.flatMap(({ occurrence, intervals }) =>
      intervals.flatMap(({ startMs, endMs }) => listArcs(occurrence, { startMs, endMs: endMs ?? nowMs })),
    ),
    differences: compared
      .flatMap(({ occurrence }) => findDifference(records, occurrence, nowMs) ?? [])
      .filter(({ durationMs }) => durationMs >= MIN_DIFFERENCE_MS)
      .sort((first, second) => second.durationMs - first.durationMs)
      .slice(0, MAX_DIFFERENCE_COUNT),
    estimatedCount: compared.filter(({ occurrence }) => occurrence.isEstimated).length,
  };
}
