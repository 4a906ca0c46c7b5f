import { DAY_MS } from '@/lib/time/localDate';

import { getLines, getLineValue, type Component } from './components';
import {
  parseDateLine,
  parseDateValue,
  parseDuration,
  splitDateLine,
  truncateToDate,
  UTC_ZONE_ID,
  type DateValue,
} from './dateValues';
import { expandRule, parseRecurrenceRule } from './recurrenceRule';
import { createTiming, getZone, type Timing } from './timing';
import type { ExpansionContext, ZoneResolver } from './types';

const MAX_RULE_COUNT = 8;

/**
 * Returns the start instant of the occurrence of `series` that an EXDATE or RECURRENCE-ID refers to.
 * Producers mix value types: a date can refer to a timed occurrence, and a time to an all-day one.
 */
export function getRecurrenceKey(value: DateValue, series: Timing, zones: ZoneResolver): number {
  if (series.isAllDay) {
    // A UTC value is the producer's local midnight, which can fall on the previous UTC date.
    return truncateToDate(value.zoneId === UTC_ZONE_ID ? value.wallMs + DAY_MS / 2 - 1 : value.wallMs);
  }
  if (value.isDate) return series.zone(value.wallMs + series.wallMs - truncateToDate(series.wallMs));
  return getZone(value, series.zone, zones)(value.wallMs);
}

function isWithinUntil(wallMs: number, until: DateValue | null, series: Timing): boolean {
  if (!until) return true;
  if (until.isDate) return wallMs < until.wallMs + DAY_MS;
  return (until.zoneId === UTC_ZONE_ID ? series.zone(wallMs) : wallMs) <= until.wallMs;
}

function readAdditionalTimings(line: string, series: Timing, zones: ZoneResolver): Timing[] {
  const { zoneId, values } = splitDateLine(line);
  return values.map((value) => {
    const [startText = '', endText] = value.split('/');
    const start = parseDateValue(startText, zoneId);
    if (endText) {
      const end = endText.includes('P') ? parseDuration(endText) : parseDateValue(endText, zoneId);
      return createTiming(start, end, series.zone, zones);
    }
    if (series.isAllDay) return { ...series, wallMs: getRecurrenceKey(start, series, zones) };
    if (start.isDate)
      return { ...series, wallMs: start.wallMs + series.wallMs - truncateToDate(series.wallMs) };
    return createTiming(start, series.duration, series.zone, zones);
  });
}

/**
 * Returns the occurrences from DTSTART, RRULE and RDATE. Rules are expanded over the range, widened by
 * `marginMs` on both sides; the result can contain duplicates and occurrences outside the range.
 */
export function readOccurrences(
  master: Component,
  series: Timing,
  context: ExpansionContext,
  marginMs: number,
): Timing[] {
  const { zone, isAllDay, duration } = series;
  // One day covers the difference between any wall clock and UTC.
  const fromMs = context.rangeStartMs - duration.nominalMs - duration.exactMs - marginMs - DAY_MS;
  const toMs = context.rangeEndMs + marginMs + DAY_MS;
  const ruleTexts = new Set(getLines(master, 'RRULE').map(getLineValue).filter(Boolean));
  if (ruleTexts.size > MAX_RULE_COUNT) throw new RangeError(`VEVENT has ${ruleTexts.size} RRULE lines`);
  const ruleTimings = [...ruleTexts].flatMap((text) => {
    const rule = parseRecurrenceRule(text);
    return [series.wallMs]
      .concat(expandRule(rule, series.wallMs, fromMs, toMs))
      .filter((wallMs) => isWithinUntil(wallMs, rule.until, series))
      .map((wallMs) => ({ wallMs, zone, isAllDay, duration }));
  });
  const additionalTimings = getLines(master, 'RDATE').flatMap((line) =>
    readAdditionalTimings(line, series, context),
  );
  return (ruleTexts.size > 0 ? ruleTimings : [series]).concat(additionalTimings);
}

/** Returns the recurrence keys that EXDATE removes, and the dates on which it removes every occurrence. */
export function readExclusions(master: Component, series: Timing, zones: ZoneResolver) {
  const keys = new Set<number>();
  const dates = new Set<number>();
  for (const value of getLines(master, 'EXDATE').flatMap(parseDateLine)) {
    keys.add(getRecurrenceKey(value, series, zones));
    if (value.isDate) dates.add(value.wallMs);
  }
  return { keys, dates };
}
