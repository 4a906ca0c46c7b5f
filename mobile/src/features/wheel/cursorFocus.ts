import { isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';

export interface CursorFocus {
  current: TimedEntry | undefined;
  next: TimedEntry | undefined;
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
    candidates.findLast(
      ({ startMinute, endMinute }) => Math.floor(startMinute) <= minute && minute < endMinute,
    );
  const next = candidates.find((entry) => Math.floor(entry.startMinute) > minute && entry !== current);
  return { current, next };
}
