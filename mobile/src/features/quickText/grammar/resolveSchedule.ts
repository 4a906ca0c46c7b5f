import dayjs, { type Dayjs } from 'dayjs';

import { MINUTES_PER_DAY } from '@/lib/time/localDate';

import type { FieldCaptures, FieldMatches } from './matchFields';
import { parseDate } from './parseDate';
import { parseDuration } from './parseDuration';
import { parseTime } from './parseTime';
import type { DayPeriod, Grammar, ParseContext } from './types';

export interface Schedule {
  durationMin: number | null;
  /** Local date as YYYY-MM-DD. */
  date: string | null;
  /** Local time as HH:mm. */
  time: string | null;
}

const DATE_FORMAT = 'YYYY-MM-DD';
const PERIODS: DayPeriod[] = ['morning', 'noon', 'afternoon', 'evening', 'night'];
/** The start that a period implies without a time: "tomorrow evening". */
const DEFAULT_START_HOUR: Record<DayPeriod, number> = {
  morning: 9,
  noon: 12,
  afternoon: 15,
  evening: 19,
  night: 20,
};

function findNamedPeriod({ period, date }: FieldCaptures, grammar: Grammar): DayPeriod | undefined {
  // A date can contain its period: "tonight", "Freitagabend".
  const word = period?.period ?? date?.period ?? '';
  return PERIODS.find((name) => grammar.periods[name].split('|').includes(word));
}

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Moves `date` forward where the plain reading would put the start before `now` or after midnight. */
function resolveStartDate(
  date: Dayjs,
  startMin: number,
  { date: captures }: FieldCaptures,
  now: Date,
): Dayjs {
  if (startMin >= MINUTES_PER_DAY) return date.add(1, 'day');
  const isWeekdayOnly = captures?.weekday !== undefined && captures.day === undefined;
  return isWeekdayOnly && isInPast(date, startMin, now) ? date.add(1, 'week') : date;
}

function isInPast(date: Dayjs, startMin: number, now: Date): boolean {
  return date.isSame(now, 'day') && startMin < now.getHours() * 60 + now.getMinutes();
}

/** Combines the matched fields. An explicit length takes precedence over that of a range. */
export function resolveSchedule({ fields, maskedText }: FieldMatches, context: ParseContext): Schedule {
  const { grammar, now } = context;
  const date = fields.date ? parseDate(fields.date, context) : null;
  const durationMin = fields.duration ? parseDuration(fields.duration, grammar) : null;

  if (fields.time?.fromNow || fields.time?.now) {
    const start = dayjs(now).add(parseDuration(fields.time, grammar) ?? 0, 'minute');
    return { durationMin, date: (date ?? start).format(DATE_FORMAT), time: start.format('HH:mm') };
  }

  const namedPeriod = findNamedPeriod(fields, grammar);
  const hint = PERIODS.find((name) => grammar.periodHints[name]?.test(maskedText));
  const span = fields.time ? parseTime(fields.time, { period: namedPeriod, hint }, grammar) : null;
  let startMin = span?.startMin ?? null;
  if (startMin === null && namedPeriod) {
    const defaultStartMin = DEFAULT_START_HOUR[namedPeriod] * 60;
    // "tonight" at 21:00 leaves the start to the free-slot search.
    const hasPassed = !fields.date?.weekday && isInPast(date ?? dayjs(now), defaultStartMin, now);
    startMin = hasPassed ? null : defaultStartMin;
  }

  const startDate = date && startMin !== null ? resolveStartDate(date, startMin, fields, now) : date;
  return {
    durationMin: durationMin ?? span?.durationMin ?? null,
    date: startDate?.format(DATE_FORMAT) ?? null,
    time: startMin === null ? null : formatTime(startMin),
  };
}
