import dayjs, { type Dayjs } from 'dayjs';

import { parseNumber, parseOptionalNumber } from './parseNumber';
import { findWordIndex } from './patterns';
import type { Captures, ParseContext } from './types';

/** 29 February recurs within 8 years. */
const MAX_YEAR_OFFSET = 8;

/** Returns the first existing date from `today` on. `getMonthStart` maps 0, 1, 2, … to the months to try. */
function findUpcomingDate(day: number, today: Dayjs, getMonthStart: (offset: number) => Dayjs): Dayjs | null {
  for (let offset = 0; offset <= MAX_YEAR_OFFSET; offset += 1) {
    const date = getMonthStart(offset).date(day);
    if (date.date() === day && !date.isBefore(today)) return date;
  }
  return null;
}

function parseCalendarDate({ day, month, year }: Captures, today: Dayjs, months: string[]): Dayjs | null {
  const dayOfMonth = Number(day);
  if (month === undefined)
    return findUpcomingDate(dayOfMonth, today, (offset) => today.date(1).add(offset, 'month'));

  const monthIndex = /\d/.test(month) ? Number(month) - 1 : findWordIndex(months, month);
  if (monthIndex < 0 || monthIndex > 11) return null;
  const monthStart = today.date(1).month(monthIndex);
  if (year === undefined)
    return findUpcomingDate(dayOfMonth, today, (offset) => monthStart.add(offset, 'year'));

  const date = monthStart.year(2000 + (Number(year) % 100)).date(dayOfMonth);
  return date.date() === dayOfMonth ? date : null;
}

function getDaysSinceMonday(weekdayIndex: number): number {
  return (weekdayIndex + 6) % 7;
}

/**
 * Reads `day`, `month` and `year`; or `relativeDay`; or the offsets `days`, `weeks`, `months`, `nextWeek` and
 * `nextMonth`, with `monthEnd` for that month's last day; or `weekday`, alone, with a week offset or with `afterToday`. Without any of them the date is
 * today ("this evening"). Returns null if the date does not exist.
 */
export function parseDate(captures: Captures, { grammar, now }: ParseContext): Dayjs | null {
  const today = dayjs(now).startOf('day');
  if (captures.day) return parseCalendarDate(captures, today, grammar.months);
  if (captures.relativeDay)
    return today.add(findWordIndex(grammar.relativeDays, captures.relativeDay), 'day');
  if (captures.days) return today.add(parseNumber(captures.days, grammar), 'day');

  const weekOffset = captures.nextWeek ? 1 : parseOptionalNumber(captures.weeks, grammar);
  const monthOffset = captures.nextMonth ? 1 : parseOptionalNumber(captures.months, grammar);
  const date = today.add(weekOffset, 'week').add(monthOffset, 'month');
  if (captures.monthEnd) return date.date(date.daysInMonth());
  if (!captures.weekday) return date;

  const weekdayIndex = findWordIndex(grammar.weekdays, captures.weekday);
  const dayOffset = getDaysSinceMonday(weekdayIndex) - getDaysSinceMonday(today.day());
  const isInPast = weekOffset === 0 && dayOffset < (captures.afterToday ? 1 : 0);
  return date.add(isInPast ? dayOffset + 7 : dayOffset, 'day');
}
