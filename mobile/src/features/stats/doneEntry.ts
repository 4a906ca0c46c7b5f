import type { Occurrence } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals, type Interval } from '@/features/timers/timerState';
import { getData } from '@/lib/records/queries';
import type { Records } from '@/lib/records/types';
import type { LocalDate } from '@/lib/time/localDate';

export interface Totals {
  doneCount: number;
  trackedMs: number;
  distanceM: number;
  pageCount: number;
  roundCount: number;
}

/** A done occurrence with the figures that it adds to the totals. */
export interface DoneEntry extends Totals {
  occurrence: Occurrence;
  /** The local date on which it was completed. A later change of time zone does not move it. */
  date: LocalDate;
  intervals: Interval[];
}

export function createTotals(): Totals {
  return { doneCount: 0, trackedMs: 0, distanceM: 0, pageCount: 0, roundCount: 0 };
}

/** Adds `addend` to `sum` in place, and returns `sum`. */
export function addTotals(sum: Totals, addend: Totals): Totals {
  sum.doneCount += addend.doneCount;
  sum.trackedMs += addend.trackedMs;
  sum.distanceM += addend.distanceM;
  sum.pageCount += addend.pageCount;
  sum.roundCount += addend.roundCount;
  return sum;
}

/** A log counts only while the occurrence has the kind that the log belongs to. */
export function createDoneEntry(records: Records, occurrence: Occurrence): DoneEntry {
  const { key, kind } = occurrence;
  const intervals = getTrackedIntervals(records, occurrence);
  const track = kind === 'run' || kind === 'cycle' ? getData(records, 'trackSession', key) : null;
  const reading = kind === 'reading' ? getData(records, 'readingLog', key) : null;
  const focus = kind === 'focus' ? getData(records, 'focusRun', key) : null;
  return {
    occurrence,
    date: occurrence.completedDate ?? occurrence.startDate,
    intervals,
    doneCount: 1,
    trackedMs: getElapsedMs(intervals, occurrence.actualEndMs ?? 0),
    distanceM: track?.distanceM ?? 0,
    pageCount: reading ? Math.max(0, reading.endPage - reading.startPage) : 0,
    roundCount: focus?.completed ?? 0,
  };
}

export function compareNewestFirst(first: DoneEntry, second: DoneEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return (second.occurrence.actualEndMs ?? 0) - (first.occurrence.actualEndMs ?? 0);
}
