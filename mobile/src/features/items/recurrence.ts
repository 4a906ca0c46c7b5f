import type { Item } from '@/lib/records/types';
import { getWeekday, listDates, type LocalDate } from '@/lib/time/localDate';

export type RepeatRule = Pick<Item, 'repeat' | 'weekdays' | 'repeatUntil' | 'startDate'>;

export interface CalendarDay {
  date: LocalDate;
  weekday: number;
}

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const ALL_WEEKDAYS = [...WORKING_WEEKDAYS, 6, 7];

/** The ISO weekdays on which a series occurs; none for a one-off item. */
export function getRepeatWeekdays({ repeat, weekdays, startDate }: RepeatRule): number[] {
  switch (repeat) {
    case 'none':
      return [];
    case 'daily':
      return ALL_WEEKDAYS;
    case 'weekdays':
      return WORKING_WEEKDAYS;
    case 'weekly':
      return weekdays.length > 0 ? weekdays : [getWeekday(startDate)];
  }
}

/** Computed once per range and shared by all series. */
export function listCalendarDays(fromDate: LocalDate, toDate: LocalDate): CalendarDay[] {
  return listDates(fromDate, toDate).map((date) => ({ date, weekday: getWeekday(date) }));
}

/** The dates among `days` on which the series occurs. The cost does not depend on the age of the series. */
export function expandSeries(rule: RepeatRule, days: CalendarDay[]): LocalDate[] {
  const weekdays = getRepeatWeekdays(rule);
  const { startDate, repeatUntil } = rule;
  const dates: LocalDate[] = [];
  for (const { date, weekday } of days) {
    if (weekdays.includes(weekday) && date >= startDate && (repeatUntil === null || date <= repeatUntil))
      dates.push(date);
  }
  return dates;
}

export function isSeriesDate(rule: RepeatRule, date: LocalDate): boolean {
  return expandSeries(rule, [{ date, weekday: getWeekday(date) }]).length > 0;
}
