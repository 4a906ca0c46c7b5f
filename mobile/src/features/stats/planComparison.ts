import { getPlanByDate } from '@/features/items/dayPlan';
import { getOccurrence, getPlannedSpan, type Occurrence } from '@/features/items/occurrence';
import { listActiveTimers, type Interval } from '@/features/timers/timerState';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import type { Records } from '@/lib/records/types';
import { listDates, type LocalDate } from '@/lib/time/localDate';
import { getDaySpan, getOverlapMs, type TimeSpan } from '@/lib/time/timeSpan';

import type { DateRange } from './periods';
import { listEntriesInRange } from './totals';

export interface ComparedOccurrence {
  occurrence: Occurrence;
  /** Null for an Open item and for a to-do without a time, which plan no length. */
  plannedSpan: TimeSpan | null;
  intervals: Interval[];
}

export interface DayComparison {
  date: LocalDate;
  plannedMs: number;
  actualMs: number;
}

/** The occurrences whose plan touches `range`, on whichever day they were done. */
function listPlannedOccurrences(records: Records, { fromDate, toDate }: DateRange): Occurrence[] {
  // Without statuses nothing moves to its actual time, and at instant 0 no to-do is overdue and carried over.
  const tables = { ...records.tables, occurrenceStatus: EMPTY_RECORDS.tables.occurrenceStatus };
  const plan = getPlanByDate({ ...EMPTY_RECORDS, tables }, fromDate, toDate, 0);
  return [...plan.values()].flat().flatMap(({ occurrence }) => getOccurrence(records, occurrence.key) ?? []);
}

/** Everything that was planned or tracked in `range`. Imported events are not records, so they never appear. */
export function listComparedOccurrences(records: Records, range: DateRange): ComparedOccurrence[] {
  const sources = [
    ...listPlannedOccurrences(records, range).map((occurrence) => ({ occurrence, intervals: [] })),
    ...listEntriesInRange(records, range),
    ...listActiveTimers(records),
  ];
  const lastSourceByKey = new Map(sources.map((source) => [source.occurrence.key, source]));
  return [...lastSourceByKey.values()].map(({ occurrence, intervals }) => ({
    occurrence,
    intervals,
    plannedSpan: occurrence.durationMin === null ? null : getPlannedSpan(occurrence),
  }));
}

/** Planned and tracked time for each date in `range`. Both are split at midnight. */
export function compareDays(records: Records, range: DateRange, nowMs: number): DayComparison[] {
  const days = listDates(range.fromDate, range.toDate).map((date) => ({
    span: getDaySpan(date),
    comparison: { date, plannedMs: 0, actualMs: 0 },
  }));

  function addSpan(field: 'plannedMs' | 'actualMs', { startMs, endMs }: TimeSpan): void {
    for (const { span, comparison } of days) {
      if (span.startMs >= endMs) break;
      if (span.endMs > startMs) comparison[field] += getOverlapMs({ startMs, endMs }, span);
    }
  }

  for (const { plannedSpan, intervals } of listComparedOccurrences(records, range)) {
    if (plannedSpan) addSpan('plannedMs', plannedSpan);
    for (const { startMs, endMs } of intervals) addSpan('actualMs', { startMs, endMs: endMs ?? nowMs });
  }
  return days.map(({ comparison }) => comparison);
}
