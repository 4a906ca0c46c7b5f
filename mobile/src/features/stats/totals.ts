import { getElapsedMs, listActiveTimers } from '@/features/timers/timerState';
import type { ActivityKind, Records } from '@/lib/records/types';
import { getLocalDate, type LocalDate } from '@/lib/time/localDate';
import { getDaySpan, getOverlapMs, type TimeSpan } from '@/lib/time/timeSpan';

import { addTotals, createTotals, type DoneEntry, type Totals } from './doneEntry';
import { getDoneIndex, type DoneIndex } from './doneIndex';
import { isInRange, listBuckets, type DateRange, type Period } from './periods';
import type { ShardSummary } from './shardSummary';

export type BucketTotals = DateRange & Totals;

type Bounds = DateRange & TimeSpan;

function getBounds({ fromDate, toDate }: DateRange): Bounds {
  return { fromDate, toDate, ...getDaySpan(fromDate, toDate) };
}

function isInside(summary: ShardSummary, bounds: Bounds): boolean {
  const areDatesInside = summary.firstDate >= bounds.fromDate && summary.lastDate <= bounds.toDate;
  return areDatesInside && summary.startMs >= bounds.startMs && summary.endMs <= bounds.endMs;
}

function listOverlappingSummaries(index: DoneIndex, bounds: Bounds): ShardSummary[] {
  return index.filter(
    ({ firstDate, lastDate, startMs, endMs }) =>
      (firstDate <= bounds.toDate && lastDate >= bounds.fromDate) ||
      (startMs < bounds.endMs && endMs > bounds.startMs),
  );
}

/** The entries that were completed in `range` or whose actual span overlaps it. */
export function listEntriesInRange(records: Records, range: DateRange): DoneEntry[] {
  const bounds = getBounds(range);
  return listOverlappingSummaries(getDoneIndex(records), bounds).flatMap(({ entries }) =>
    entries.filter(
      ({ date, occurrence: { actualStartMs, actualEndMs } }) =>
        isInRange(date, range) ||
        getOverlapMs({ startMs: actualStartMs ?? 0, endMs: actualEndMs ?? 0 }, bounds) > 0,
    ),
  );
}

/**
 * Tracked time is split at the range's midnights and includes active timers.
 * The other figures count on the completion date.
 */
export function sumTotals(records: Records, kind: ActivityKind, range: DateRange, nowMs: number): Totals {
  const bounds = getBounds(range);
  const sum = createTotals();
  for (const summary of listOverlappingSummaries(getDoneIndex(records), bounds)) {
    if (isInside(summary, bounds)) {
      addTotals(sum, summary.totalsByKind.get(kind) ?? createTotals());
      continue;
    }
    for (const entry of summary.entriesByKind.get(kind) ?? []) {
      const counts = isInRange(entry.date, range) ? entry : createTotals();
      addTotals(sum, { ...counts, trackedMs: getElapsedMs(entry.intervals, nowMs, bounds) });
    }
  }
  for (const { occurrence, intervals } of listActiveTimers(records)) {
    if (occurrence.kind === kind) sum.trackedMs += getElapsedMs(intervals, nowMs, bounds);
  }
  return sum;
}

export function listBucketTotals(
  records: Records,
  kind: ActivityKind,
  period: Period,
  nowMs: number,
): BucketTotals[] {
  return listBuckets(period).map((bucket) => ({ ...bucket, ...sumTotals(records, kind, bucket, nowMs) }));
}

export function sumAllTimeTotals(index: DoneIndex, kind: ActivityKind): Totals {
  const sum = createTotals();
  for (const { totalsByKind } of index) {
    const totals = totalsByKind.get(kind);
    if (totals) addTotals(sum, totals);
  }
  return sum;
}

/** From the first day with a done item or tracked time of `kind` to the last, and always including `today`. */
export function getHistoryRange(index: DoneIndex, today: LocalDate, kind?: ActivityKind): DateRange {
  const range = { fromDate: today, toDate: today };
  for (const { firstDate, lastDate, startMs, entriesByKind } of index) {
    if (kind && !entriesByKind.has(kind)) continue;
    const startDate = Number.isFinite(startMs) ? getLocalDate(startMs) : firstDate;
    for (const date of [firstDate, startDate]) if (date < range.fromDate) range.fromDate = date;
    if (lastDate > range.toDate) range.toDate = lastDate;
  }
  return range;
}
