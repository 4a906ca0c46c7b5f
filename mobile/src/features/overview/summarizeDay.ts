import type { DayEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';
import { listBusyEntries, listGaps } from '@/features/quickText/freeSlots';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

export interface DaySummary {
  events: DayEntry[];
  todos: DayEntry[];
  openTodoCount: number;
  /** Waking minutes between now and midnight without an own event. */
  freeMin: number;
}

/** Skipped occurrences are left out. */
export function summarizeDay(entries: DayEntry[], sleepRanges: MinuteRange[], nowMs: number): DaySummary {
  const listByType = (type: 'event' | 'todo') =>
    entries.filter(({ occurrence }) => occurrence.type === type && occurrence.status !== 'skipped');
  const todos = listByType('todo');
  const gaps = listGaps([...listBusyEntries(entries), ...sleepRanges], {
    startMinute: getMinuteOfDay(nowMs),
    endMinute: MINUTES_PER_DAY,
  });
  return {
    events: listByType('event'),
    todos,
    openTodoCount: todos.filter(({ occurrence }) => isUnfinished(occurrence)).length,
    freeMin: gaps.reduce((sumMin, gap) => sumMin + gap.endMinute - gap.startMinute, 0),
  };
}
