import { getPlanByDate } from '@/features/items/dayPlan';
import { getPlannedSpan, type Occurrence } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import type { Records } from '@/lib/records/types';
import { getLocalDate, getWeekStart, HOUR_MS, type LocalDate } from '@/lib/time/localDate';
import { getDaySpan } from '@/lib/time/timeSpan';

/** A check-in this long before a planned work item starts that item. */
const EARLY_CHECK_IN_MS = HOUR_MS;

/** The work occurrences that touch the dates, each once. */
export function listWorkOccurrences(
  records: Records,
  fromDate: LocalDate,
  toDate: LocalDate,
  nowMs: number,
): Occurrence[] {
  const occurrences = [...getPlanByDate(records, fromDate, toDate, nowMs).values()]
    .flat()
    .map(({ occurrence }) => occurrence)
    .filter(({ kind }) => kind === 'work');
  return [...new Set(occurrences)];
}

/** The tracked time of `occurrences` from `fromDate` to `toDate` inclusive, net of pauses and cut at midnight. */
function sumTrackedMs(
  records: Records,
  occurrences: Occurrence[],
  fromDate: LocalDate,
  toDate: LocalDate,
  nowMs: number,
): number {
  const intervals = occurrences.flatMap((occurrence) => getTrackedIntervals(records, occurrence));
  return getElapsedMs(intervals, nowMs, getDaySpan(fromDate, toDate));
}

/** The planned occurrence that a check-in at `nowMs` belongs to: of several, the one with the nearest start. */
export function findDueOccurrence(occurrences: Occurrence[], nowMs: number): Occurrence | undefined {
  const candidates = occurrences.flatMap((occurrence) => {
    const span = occurrence.status === 'planned' ? getPlannedSpan(occurrence) : null;
    if (!span) return [];
    // An Open item has no planned end, so it is due for the rest of its day.
    const isOpenToday = occurrence.durationMin === null && occurrence.startDate === getLocalDate(nowMs);
    const isDue = nowMs >= span.startMs - EARLY_CHECK_IN_MS && (nowMs < span.endMs || isOpenToday);
    return isDue ? [{ occurrence, offsetMs: Math.abs(nowMs - span.startMs) }] : [];
  });
  return candidates.sort((first, second) => first.offsetMs - second.offsetMs)[0]?.occurrence;
}

export interface WorkWeek {
  /** This week's occurrences up to today. */
  occurrences: Occurrence[];
  todayMs: number;
  weekMs: number;
}

export function getWorkWeek(records: Records, firstWeekday: number, nowMs: number): WorkWeek {
  const today = getLocalDate(nowMs);
  const weekStart = getWeekStart(today, firstWeekday);
  const occurrences = listWorkOccurrences(records, weekStart, today, nowMs);
  return {
    occurrences,
    todayMs: sumTrackedMs(records, occurrences, today, today, nowMs),
    weekMs: sumTrackedMs(records, occurrences, weekStart, today, nowMs),
  };
}
