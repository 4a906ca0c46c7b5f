import { listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD, listWeekShardNames, MAX_SPAN_DAYS } from '@/lib/records/shardNames';
import type { PlanFields, Records } from '@/lib/records/types';
import { addDays, getLocalDate, MINUTES_PER_DAY, toMinuteOfDay, type LocalDate } from '@/lib/time/localDate';
import { splitAtMidnight, type MinuteRange, type TimeSpan } from '@/lib/time/timeSpan';

import {
  getDisplaySpan,
  getOccurrenceKey,
  OPEN_PLACEHOLDER_MIN,
  resolveOccurrence,
  type Occurrence,
  type OccurrenceReference,
} from './occurrence';
import { expandSeries, listCalendarDays } from './recurrence';

export interface UntimedEntry {
  occurrence: Occurrence;
  span: null;
  /** A to-do from an earlier date that is shown on this one. */
  isCarriedOver: boolean;
}

/** The minute range is the part of `span` that falls on the entry's date. */
export interface TimedEntry extends MinuteRange {
  occurrence: Occurrence;
  span: TimeSpan;
  isCarriedOver: false;
}

export type DayEntry = TimedEntry | UntimedEntry;

export function isTimedEntry(entry: DayEntry): entry is TimedEntry {
  return entry.span !== null;
}

/** The number of midnights that a plan can cross, allowing an hour for a clock change. */
function countMidnights({ startTime, durationMin }: PlanFields): number {
  if (startTime === null) return 0;
  return Math.floor(
    (toMinuteOfDay(startTime) + (durationMin ?? OPEN_PLACEHOLDER_MIN) + 60) / MINUTES_PER_DAY,
  );
}

/** Every occurrence that might touch the range, read from the nearby shards only. May hold duplicates. */
function listCandidates(records: Records, fromDate: LocalDate, toDate: LocalDate): OccurrenceReference[] {
  const lookbackDayCount = MAX_SPAN_DAYS + 1;
  const days = listCalendarDays(addDays(fromDate, -lookbackDayCount), toDate);
  const getFirstDayIndex = (plan: PlanFields) => Math.max(0, lookbackDayCount - countMidnights(plan));
  const canReachRange = (plan: PlanFields) =>
    plan.startDate <= toDate && plan.startDate >= (days[getFirstDayIndex(plan)]?.date ?? fromDate);
  const candidates: OccurrenceReference[] = [];

  for (const { id, data } of listShard(records, 'item', GLOBAL_SHARD)) {
    for (const occurrenceDate of expandSeries(data, days.slice(getFirstDayIndex(data)))) {
      candidates.push({ itemId: id, occurrenceDate });
    }
  }
  for (const shardName of listWeekShardNames(addDays(fromDate, -lookbackDayCount), toDate)) {
    for (const { id, data } of listShard(records, 'item', shardName)) {
      if (canReachRange(data)) candidates.push({ itemId: id, occurrenceDate: null });
    }
    for (const { data } of listShard(records, 'occurrenceOverride', shardName)) {
      if (data.plan && canReachRange(data.plan)) candidates.push(data);
    }
  }
  // Stored instants are in UTC, so their dates can be one day off the local date.
  const [earliestDate, dateAfterLatest] = [addDays(fromDate, -1), addDays(toDate, 2)];
  for (const shardName of [
    GLOBAL_SHARD,
    ...listWeekShardNames(earliestDate, addDays(toDate, lookbackDayCount)),
  ]) {
    for (const { data } of listShard(records, 'occurrenceStatus', shardName)) {
      const start = data.actualStart ?? data.occurrenceDate ?? data.completedDate ?? '';
      const end = data.actualEnd ?? start;
      if (data.status === 'running' || (start < dateAfterLatest && end >= earliestDate))
        candidates.push(data);
    }
  }
  return candidates;
}

/** A one-off to-do follows the user: it shows today until it is done, and then on the day it was done. */
function getTodoDate(occurrence: Occurrence, today: LocalDate): LocalDate {
  const { type, occurrenceDate, status, startDate, completedDate, isEstimated } = occurrence;
  if (type !== 'todo' || occurrenceDate !== null) return startDate;
  if (status === 'planned' && startDate < today) return today;
  return isEstimated && completedDate ? completedDate : startDate;
}

function compareEntries(first: DayEntry, second: DayEntry): number {
  const getStartMs = ({ span }: DayEntry) => span?.startMs ?? Number.MAX_SAFE_INTEGER;
  const getLabel = ({ occurrence }: DayEntry) =>
    `${occurrence.startDate} ${occurrence.title} ${occurrence.key}`;
  return getStartMs(first) - getStartMs(second) || (getLabel(first) < getLabel(second) ? -1 : 1);
}

/** The entries of each date in the range, by start time, with untimed to-dos last. Empty dates have no key. */
export function getPlanByDate(
  records: Records,
  fromDate: LocalDate,
  toDate: LocalDate,
  nowMs: number,
): Map<LocalDate, DayEntry[]> {
  const today = getLocalDate(nowMs);
  const candidates = listCandidates(records, fromDate, toDate);
  if (fromDate <= today && today <= toDate) {
    records.openTodoIds.forEach((itemId) => candidates.push({ itemId, occurrenceDate: null }));
  }

  const entriesByDate = new Map<LocalDate, DayEntry[]>();
  function addEntry(date: LocalDate, entry: DayEntry): void {
    const entries = entriesByDate.get(date) ?? [];
    entriesByDate.set(date, entries);
    entries.push(entry);
  }

  for (const reference of new Map(
    candidates.map((candidate) => [getOccurrenceKey(candidate), candidate]),
  ).values()) {
    const occurrence = resolveOccurrence(records, reference);
    if (!occurrence) continue;
    const date = getTodoDate(occurrence, today);
    const span = date === occurrence.startDate ? getDisplaySpan(occurrence, nowMs) : null;
    if (span) {
      for (const { date: segmentDate, startMinute, endMinute } of splitAtMidnight(span, fromDate, toDate)) {
        addEntry(segmentDate, { occurrence, span, startMinute, endMinute, isCarriedOver: false });
      }
    } else if (fromDate <= date && date <= toDate) {
      addEntry(date, { occurrence, span: null, isCarriedOver: occurrence.startDate < date });
    }
  }
  entriesByDate.forEach((entries) => entries.sort(compareEntries));
  return entriesByDate;
}

export function getDayPlan(records: Records, date: LocalDate, nowMs: number): DayEntry[] {
  return getPlanByDate(records, date, date, nowMs).get(date) ?? [];
}

/** Skipped occurrences count neither as done nor as planned. */
export function countProgress(entries: DayEntry[]): { doneCount: number; totalCount: number } {
  const statuses = entries
    .map(({ occurrence }) => occurrence.status)
    .filter((status) => status !== 'skipped');
  return { doneCount: statuses.filter((status) => status === 'done').length, totalCount: statuses.length };
}
