import ICAL from 'ical.js';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/localDate';

export const UTC_ZONE_ID = 'UTC';

export type DateValue = {
  /** Wall-clock time encoded as UTC epoch milliseconds. */
  wallMs: number;
  isDate: boolean;
  /** Null for floating times and for dates. */
  zoneId: string | null;
};

/** Days are nominal and follow the wall clock; the remainder is elapsed time (RFC 5545 3.3.6). */
export type Duration = { nominalMs: number; exactMs: number };

const DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;
const ZONE_PARAMETER_PATTERN = /;TZID=(?:"([^"]*)"|([^;]*))/i;

export function truncateToDate(wallMs: number): number {
  return Math.floor(wallMs / DAY_MS) * DAY_MS;
}

/** Parses a DATE or DATE-TIME. The type follows from `text`, since feeds often omit VALUE=DATE. */
export function parseDateValue(text: string, zoneId: string | null = null): DateValue {
  const match = DATE_PATTERN.exec(text.trim());
  if (!match) throw new RangeError(`Invalid date value "${text}"`);
  const month = Number(match[2]) - 1;
  const dateMs = Date.UTC(Number(match[1]), month, Number(match[3]));
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  if (new Date(dateMs).getUTCMonth() !== month || hour > 24 || minute > 59) {
    throw new RangeError(`Date value "${text}" is out of range`);
  }
  if (match[4] === undefined) return { wallMs: dateMs, isDate: true, zoneId: null };
  const wallMs = dateMs + hour * HOUR_MS + minute * MINUTE_MS + Number(match[6] ?? 0) * 1000;
  return { wallMs, isDate: false, zoneId: match[7] ? UTC_ZONE_ID : zoneId };
}

/**
 * Splits a date property into its TZID and its comma-separated values. The separator is the first colon
 * before a year, because Outlook writes unquoted zone IDs such as (UTC+01:00) Amsterdam.
 */
export function splitDateLine(line: string): { zoneId: string | null; values: string[] } {
  const separatorIndex = line.search(/: ?\d{4}|:\s*$/);
  if (separatorIndex < 0) throw new RangeError(`No date value in "${line}"`);
  const match = ZONE_PARAMETER_PATTERN.exec(line.slice(0, separatorIndex));
  const values = line.slice(separatorIndex + 1).split(',');
  return { zoneId: match?.[1] || match?.[2] || null, values: values.filter((value) => value.trim()) };
}

export function parseDateLine(line: string): DateValue[] {
  const { zoneId, values } = splitDateLine(line);
  return values.map((value) => parseDateValue(value, zoneId));
}

export function parseDuration(text: string): Duration {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text);
  if (isNegative) return { nominalMs: 0, exactMs: 0 };
  return {
    nominalMs: (weeks * 7 + days) * DAY_MS,
    exactMs: hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000,
  };
}

/** Returns the milliseconds of the first offset in `text`, such as +0100, -05:00 or +3, or null. */
export function findUtcOffset(text: string): number | null {
  const match = /([+-])(\d\d?)[:.]?(\d\d)?/.exec(text);
  if (!match) return null;
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * HOUR_MS + Number(match[3] ?? 0) * MINUTE_MS);
}
