import { MINUTES_PER_DAY } from '@/lib/time/localDate';

import { parseNumber } from './parseNumber';
import type { Captures, DayPeriod, Grammar } from './types';

const HALF_DAY_MIN = 12 * 60;
/** An hour before this one is read as p.m. when nothing else disambiguates it: "at 3". */
const EARLIEST_MORNING_MIN = 6 * 60;

/** The start of the 12 hours in which an ambiguous time lies, in minutes since midnight. */
const PERIOD_WINDOW_START_MIN: Record<DayPeriod, number> = {
  morning: 60,
  noon: 6 * 60,
  afternoon: HALF_DAY_MIN,
  evening: 13 * 60,
  night: 18 * 60,
};

/** A title word is weaker evidence, so its window excludes implausible hours: "dinner shopping at 11". */
const HINT_WINDOW_START_MIN: Record<DayPeriod, number> = {
  ...PERIOD_WINDOW_START_MIN,
  morning: 4 * 60,
  evening: 10 * 60,
};

export interface PeriodEvidence {
  /** The period that the text names for the time: "8 in the evening". */
  period?: DayPeriod;
  /** The period that a title word suggests: "dinner at 8". */
  hint?: DayPeriod;
}

interface Clock {
  minutes: number;
  /** Whether the notation fixes the half of the day: "15", "07:30", "3pm". */
  isExact: boolean;
  hasMinutes: boolean;
}

export interface ParsedTime {
  /** Minutes since the start of the named day; 1440 or more in the night that follows it. */
  startMin: number;
  durationMin: number | null;
}

/** Returns the first time from `windowStartMin` on that equals `minutes` modulo `periodMin`. */
function alignToWindow(minutes: number, windowStartMin: number, periodMin: number): number {
  return windowStartMin + ((((minutes - windowStartMin) % periodMin) + periodMin) % periodMin);
}

function parseClock(text: string, meridiem: string | undefined, grammar: Grammar): Clock | null {
  const digits = /^(\d\d?)[:.]?(\d\d)?$/.exec(text);
  const hour = digits ? Number(digits[1]) : parseNumber(text.replace(/^12 /, ''), grammar);
  const minutes = hour * 60 + Number(digits?.[2] ?? 0);
  if (minutes > MINUTES_PER_DAY) return null;

  const hasMinutes = digits?.[2] !== undefined;
  if (meridiem && hour <= 12) {
    return {
      minutes: (minutes % HALF_DAY_MIN) + (meridiem.startsWith('p') ? HALF_DAY_MIN : 0),
      isExact: true,
      hasMinutes,
    };
  }
  return { minutes, isExact: hour > 12 || text.startsWith('0'), hasMinutes };
}

/** Converts "quarter" to 15 and "ten" to 10. */
function parseMinutes(text: string | undefined, grammar: Grammar): number {
  const value = text === undefined ? 0 : parseNumber(text, grammar);
  return value < 1 ? value * 60 : value;
}

function getSpokenOffsetMin(
  { minutesAfter, minutesBefore, hourFraction }: Captures,
  grammar: Grammar,
): number {
  // German counts towards the named hour: "halb drei" is 2:30.
  const fractionMin = hourFraction ? parseMinutes(hourFraction, grammar) - 60 : 0;
  return fractionMin + parseMinutes(minutesAfter, grammar) - parseMinutes(minutesBefore, grammar);
}

function disambiguateStart(start: Clock, { period, hint }: PeriodEvidence, grammar: Grammar): number {
  if (start.isExact) return start.minutes;
  if (period) return alignToWindow(start.minutes, PERIOD_WINDOW_START_MIN[period], HALF_DAY_MIN);
  if (start.hasMinutes && !grammar.isTwelveHourClock) return start.minutes;
  if (hint) return alignToWindow(start.minutes, HINT_WINDOW_START_MIN[hint], HALF_DAY_MIN);
  const isSixPm = grammar.isTwelveHourClock && !start.hasMinutes && start.minutes === EARLIEST_MORNING_MIN;
  return start.minutes < EARLIEST_MORNING_MIN || isSixPm ? start.minutes + HALF_DAY_MIN : start.minutes;
}

/**
 * Reads `start` and `meridiem`, the spoken offsets `minutesAfter`, `minutesBefore` and `hourFraction`, and for a
 * range `end`, `endMeridiem` and `endHalf`. Returns null if a time does not exist.
 */
export function parseTime(captures: Captures, evidence: PeriodEvidence, grammar: Grammar): ParsedTime | null {
  const namedStart = captures.start ? parseClock(captures.start, captures.meridiem, grammar) : null;
  const offsetMin = getSpokenOffsetMin(captures, grammar);
  if (!namedStart || Math.abs(offsetMin) >= 60) return null;

  const startMinutes = namedStart.minutes + offsetMin;
  const start = { ...namedStart, minutes: startMinutes < 0 ? startMinutes + MINUTES_PER_DAY : startMinutes };
  if (!captures.end) return { startMin: disambiguateStart(start, evidence, grammar), durationMin: null };

  const namedEnd = parseClock(captures.end, captures.endMeridiem, grammar);
  if (!namedEnd) return null;
  const end = captures.endHalf ? { ...namedEnd, minutes: namedEnd.minutes - 30 } : namedEnd;

  let startMin = disambiguateStart(start, evidence, grammar);
  if (!start.isExact && captures.endMeridiem) {
    // The start lies within the 12 hours before the end: "11-1pm", "2-4pm".
    startMin =
      (alignToWindow(start.minutes, end.minutes - HALF_DAY_MIN, HALF_DAY_MIN) + MINUTES_PER_DAY) %
      MINUTES_PER_DAY;
  } else if (end.isExact && !evidence.period) {
    startMin = start.minutes;
  }
  const endMin = alignToWindow(end.minutes, startMin + 1, end.isExact ? MINUTES_PER_DAY : HALF_DAY_MIN);
  return { startMin, durationMin: endMin - startMin };
}
