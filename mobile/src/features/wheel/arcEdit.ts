import { MAX_DURATION_MIN } from '@/features/items/form/itemFormSchema';
import { DEFAULT_DURATION_MIN } from '@/features/items/createItem';
import { clampNumber } from '@/lib/clampNumber';
import { MINUTES_PER_DAY, type LocalDate } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import type { WheelArc } from './wheelLayout';

export const SNAP_MINUTES = 5;
const NEW_ITEM_SNAP_MINUTES = 15;
const MAX_END_HANDLE_MINUTES = 30;

/** What a press and hold on the wheel is doing: adding at a free time, moving an arc or dragging its end. */
export type ArcEdit = MinuteRange & ({ mode: 'add' } | { mode: 'move' | 'resize'; arc: WheelArc });

function snapMinute(minute: number, step: number, maxMinute: number, minMinute = 0): number {
  return clampNumber(Math.round(minute / step) * step, minMinute, maxMinute);
}

/** Only a planned occurrence that starts on `date` can be moved. Holding any other arc adds an overlapping item. */
export function beginArcEdit(arc: WheelArc | undefined, minute: number, date: LocalDate): ArcEdit {
  const occurrence = arc?.entry.occurrence;
  if (!arc || occurrence?.status !== 'planned' || occurrence.startDate !== date) {
    const startMinute = snapMinute(minute, NEW_ITEM_SNAP_MINUTES, MINUTES_PER_DAY - NEW_ITEM_SNAP_MINUTES);
    return { mode: 'add', startMinute, endMinute: startMinute + DEFAULT_DURATION_MIN };
  }
  const { startMinute } = arc.entry;
  const endMinute =
    occurrence.durationMin === null ? arc.entry.endMinute : startMinute + occurrence.durationMin;
  const handleMinutes = Math.min(MAX_END_HANDLE_MINUTES, (arc.endMinute - arc.startMinute) / 4);
  const isAtEnd = endMinute <= MINUTES_PER_DAY && minute > arc.endMinute - handleMinutes;
  return { mode: isAtEnd ? 'resize' : 'move', arc, startMinute, endMinute };
}

/** The edit after the finger has turned by `deltaMinutes` since `initial`. The start stays on the wheel's date. */
export function dragArcEdit(initial: ArcEdit, deltaMinutes: number): ArcEdit {
  if (Math.abs(deltaMinutes) < SNAP_MINUTES / 2) return initial;
  const { startMinute, endMinute } = initial;
  if (initial.mode === 'resize') {
    const maxEndMinute = startMinute + MAX_DURATION_MIN;
    return {
      ...initial,
      endMinute: snapMinute(endMinute + deltaMinutes, SNAP_MINUTES, maxEndMinute, startMinute + SNAP_MINUTES),
    };
  }
  const movedStartMinute = snapMinute(
    startMinute + deltaMinutes,
    SNAP_MINUTES,
    MINUTES_PER_DAY - SNAP_MINUTES,
  );
  return { ...initial, startMinute: movedStartMinute, endMinute: movedStartMinute + endMinute - startMinute };
}
