import { isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';
import { MINUTES_PER_DAY } from '@/lib/time/localDate';

import { SNAP_MINUTES } from './arcEdit';
import { getVisibleRange } from './wheelLayout';

export interface CursorFocus {
  current: TimedEntry | undefined;
  next: TimedEntry | undefined;
}

/** The first cursor step from `minute` on that lies on the same date. */
export function snapCursorForward(minute: number): number {
  return Math.min(Math.ceil(minute / SNAP_MINUTES) * SNAP_MINUTES, MINUTES_PER_DAY - SNAP_MINUTES);
}

/**
 * What the wheel's centre names at `minute`. At the current time, finished entries no longer count and a running
 * one always does; a scrubbed cursor names whatever it is on.
 */
export function getCursorFocus(entries: DayEntry[], minute: number, isNow: boolean): CursorFocus {
  const candidates = entries
    .filter(isTimedEntry)
    .filter(({ occurrence }) => (isNow ? isUnfinished(occurrence) : occurrence.status !== 'skipped'));
  const running = isNow ? candidates.find(({ occurrence }) => occurrence.status === 'running') : undefined;
  const current =
    running ??
    candidates.findLast((entry) => {
      // The scrubbed cursor moves in steps, which could skip a short entry's own minutes but not its drawn arc.
      const { startMinute, endMinute } = isNow ? entry : getVisibleRange(entry);
      return Math.floor(startMinute) <= minute && minute < endMinute;
    });
  const next = candidates.find((entry) => Math.floor(entry.startMinute) > minute && entry !== current);
  return { current, next };
}
