import type { DayEntry, TimedEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';
import { listBusyEntries, listGaps } from '@/features/quickText/freeSlots';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

export interface DaySummary {
  events: TimedEntry[];
  todos: DayEntry[];
  openTodoCount: number;
  /** Waking minutes between now and midnight without an own event. */
  freeMin: number;
}

/** Skipped occurrences are left out. */
export function summarizeDay(entries: DayEntry[], sleepRanges: MinuteRange[], nowMs: number): DaySummary {
  const events = listBusyEntries(entries);
  const todos = entries.filter(
    ({ occurrence }) => occurrence.type === 'todo' && occurrence.status !== 'skipped',
  );
  const gaps = listGaps([...events, ...sleepRanges], {
    startMinute: getMinuteOfDay(nowMs),
    endMinute: MINUTES_PER_DAY,
  });
  return {
    events,
    todos,
    openTodoCount: todos.filter(({ occurrence }) => isUnfinished(occurrence)).length,
    freeMin: gaps.reduce((sumMin, gap) => sumMin + gap.endMinute - gap.startMinute, 0),
  };
}
