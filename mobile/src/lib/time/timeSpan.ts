import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  listDates,
  MINUTES_PER_DAY,
  toInstantMs,
  type LocalDate,
} from './localDate';

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Wall-clock minutes within one day, from 0 to 1440. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface DaySegment extends MinuteRange {
  date: LocalDate;
}

export function getDaySpan(fromDate: LocalDate, toDate = fromDate): TimeSpan {
  return { startMs: toInstantMs(fromDate), endMs: toInstantMs(addDays(toDate, 1)) };
}

export function getOverlapMs(first: TimeSpan, second: TimeSpan): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Splits `span` at each local midnight, keeping the parts from `fromDate` to `toDate`. */
export function splitAtMidnight(span: TimeSpan, fromDate: LocalDate, toDate: LocalDate): DaySegment[] {
  const startDate = getLocalDate(span.startMs);
  // A span that ends exactly at midnight does not reach the next day.
  const endDate = getLocalDate(Math.max(span.startMs, span.endMs - 1));
  if (startDate > toDate || endDate < fromDate) return [];
  const dates =
    startDate === endDate
      ? [startDate]
      : listDates(startDate > fromDate ? startDate : fromDate, endDate < toDate ? endDate : toDate);
  return dates.map((date) => {
    const startMinute = date === startDate ? getMinuteOfDay(span.startMs) : 0;
    const endMinute = date === getLocalDate(span.endMs) ? getMinuteOfDay(span.endMs) : MINUTES_PER_DAY;
    // When clocks go back, the end can read earlier than the start.
    return { date, startMinute, endMinute: Math.max(startMinute, endMinute) };
  });
}
