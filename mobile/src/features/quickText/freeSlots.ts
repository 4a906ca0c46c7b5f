import { getDayPlan, isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import type { Profile } from '@/features/settings/profile';
import type { Records } from '@/lib/records/types';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
} from '@/lib/time/localDate';
import type { DaySegment, MinuteRange } from '@/lib/time/timeSpan';

export const SEARCH_DAY_COUNT = 14;
const START_STEP_MIN = 5;
const LAST_MINUTE = MINUTES_PER_DAY - 1;
const ALTERNATIVE_STEP_MIN = 30;
const MIN_ALTERNATIVE_DISTANCE_MIN = 60;

export interface PlanningContext {
  records: Records;
  profile: Profile;
  nowMs: number;
}

export interface SlotQuery {
  durationMin: number;
  fromDate: LocalDate;
  slotCount: number;
  /** Restricts the search to the dates of a repeat rule. */
  isDateAllowed?: (date: LocalDate) => boolean;
  /** Slots that count as busy although no record holds them yet. */
  reservedSlots?: DaySegment[];
}

export function roundUpMinute(minute: number, stepMin = START_STEP_MIN): number {
  return Math.ceil(minute / stepMin) * stepMin;
}

/** To-dos and skipped events leave their time free. */
export function listBusyEntries(entries: DayEntry[]): TimedEntry[] {
  return entries
    .filter(isTimedEntry)
    .filter(({ occurrence }) => occurrence.type === 'event' && occurrence.status !== 'skipped');
}

/** The parts of `window` that no range in `busyRanges` covers, in time order. */
export function listGaps(busyRanges: MinuteRange[], window: MinuteRange): MinuteRange[] {
  const gaps: MinuteRange[] = [];
  let startMinute = window.startMinute;
  for (const busy of [...busyRanges].sort((first, second) => first.startMinute - second.startMinute)) {
    gaps.push({ startMinute, endMinute: Math.min(busy.startMinute, window.endMinute) });
    startMinute = Math.max(startMinute, busy.endMinute);
  }
  gaps.push({ startMinute, endMinute: window.endMinute });
  return gaps.filter((gap) => gap.endMinute > gap.startMinute);
}

function findSlotInWindow(busyRanges: MinuteRange[], window: MinuteRange, durationMin: number) {
  for (const gap of listGaps(busyRanges, window)) {
    const startMinute = roundUpMinute(gap.startMinute);
    const endMinute = startMinute + durationMin;
    if (endMinute <= gap.endMinute) return { startMinute, endMinute };
  }
  return null;
}

/** Alternatives lie within waking hours, and far enough from the previous slot to be a different choice. */
function getAlternativeWindow(window: MinuteRange, profile: Profile, previous?: MinuteRange): MinuteRange {
  const [wakeMinute, sleepMinute] = [toMinuteOfDay(profile.wakeTime), toMinuteOfDay(profile.sleepTime)];
  const afterPrevious = previous
    ? Math.max(previous.endMinute, previous.startMinute + MIN_ALTERNATIVE_DISTANCE_MIN)
    : 0;
  return {
    startMinute: Math.max(window.startMinute, wakeMinute, roundUpMinute(afterPrevious, ALTERNATIVE_STEP_MIN)),
    endMinute: sleepMinute > wakeMinute ? sleepMinute : window.endMinute,
  };
}

/**
 * The first free slot, followed by its alternatives. Today is searched from the current time and any other date from
 * the wake time, until 23:59. Returns fewer than `slotCount` slots if SEARCH_DAY_COUNT days do not hold that many.
 */
export function findFreeSlots({ records, profile, nowMs }: PlanningContext, query: SlotQuery): DaySegment[] {
  const { durationMin, fromDate, slotCount, isDateAllowed = () => true, reservedSlots = [] } = query;
  const slots: DaySegment[] = [];
  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT && slots.length < slotCount; dayIndex += 1) {
    const date = addDays(fromDate, dayIndex);
    if (!isDateAllowed(date)) continue;
    const busyRanges = [
      ...listBusyEntries(getDayPlan(records, date, nowMs)),
      ...reservedSlots.filter((slot) => slot.date === date),
    ];
    const dayWindow = {
      startMinute: date === getLocalDate(nowMs) ? getMinuteOfDay(nowMs) : toMinuteOfDay(profile.wakeTime),
      endMinute: LAST_MINUTE,
    };
    let window = slots.length === 0 ? dayWindow : getAlternativeWindow(dayWindow, profile);
    while (slots.length < slotCount) {
      const slot = findSlotInWindow(busyRanges, window, durationMin);
      if (!slot) break;
      slots.push({ date, ...slot });
      window = getAlternativeWindow(dayWindow, profile, slot);
    }
  }
  return slots;
}
