import { DAY_MS } from '@/lib/time/localDate';

import { getLine, readValue, type Component } from './components';
import { parseDateLine, parseDuration, type DateValue, type Duration } from './dateValues';
import { convertDeviceTime, convertUtcTime } from './timeZones';
import type { ExpansionContext, FeedEvent, Zone, ZoneResolver } from './types';

/** Start and length of one occurrence. All-day timings use the UTC zone, so their instants are dates. */
export type Timing = { wallMs: number; zone: Zone; isAllDay: boolean; duration: Duration };

export function readDate(component: Component, name: string): DateValue | undefined {
  const line = getLine(component, name);
  return line ? parseDateLine(line)[0] : undefined;
}

export function getZone(value: DateValue, floatingZone: Zone, zones: ZoneResolver): Zone {
  return value.zoneId === null ? floatingZone : zones.resolveZone(value.zoneId);
}

/** An end before the start gives a zero-length event; an all-day event lasts at least one day. */
export function createTiming(
  start: DateValue,
  end: DateValue | Duration | undefined,
  floatingZone: Zone,
  zones: ZoneResolver,
): Timing {
  const { wallMs } = start;
  if (start.isDate) {
    const lengthMs = end && ('wallMs' in end ? end.wallMs - wallMs : end.nominalMs + end.exactMs);
    const nominalMs = Math.max(1, Math.ceil((lengthMs ?? 0) / DAY_MS)) * DAY_MS;
    return { wallMs, zone: convertUtcTime, isAllDay: true, duration: { nominalMs, exactMs: 0 } };
  }
  const zone = getZone(start, floatingZone, zones);
  if (end && 'nominalMs' in end) return { wallMs, zone, isAllDay: false, duration: end };
  const exactMs = end ? Math.max(0, getZone(end, zone, zones)(end.wallMs) - zone(wallMs)) : 0;
  return { wallMs, zone, isAllDay: false, duration: { nominalMs: 0, exactMs } };
}

function readBounds(component: Component) {
  const start = readDate(component, 'DTSTART') ?? readDate(component, 'RECURRENCE-ID');
  if (!start) throw new RangeError('VEVENT has no DTSTART');
  const durationText = readValue(component, 'DURATION');
  const end = readDate(component, 'DTEND') ?? (durationText ? parseDuration(durationText) : undefined);
  return { start, end };
}

export function readTiming(component: Component, zones: ZoneResolver): Timing {
  const { start, end } = readBounds(component);
  return createTiming(start, end, zones.defaultZone, zones);
}

/** Like readTiming, but returns null without a zone lookup for an event that is outside the range in any zone. */
export function readTimingNearRange(component: Component, context: ExpansionContext): Timing | null {
  const { start, end = start } = readBounds(component);
  const endWallMs = 'wallMs' in end ? end.wallMs : start.wallMs + end.nominalMs + end.exactMs;
  const isNearRange = overlapsRange(
    start.wallMs - DAY_MS,
    Math.max(start.wallMs, endWallMs) + 2 * DAY_MS,
    context,
  );
  return isNearRange ? createTiming(start, end, context.defaultZone, context) : null;
}

function overlapsRange(startMs: number, endMs: number, { rangeStartMs, rangeEndMs }: ExpansionContext) {
  return startMs < rangeEndMs && (endMs > rangeStartMs || startMs >= rangeStartMs);
}

/** Formats `timing`, or returns null if it lies outside the range. All-day dates are device-local days. */
export function formatTiming(
  { wallMs, zone, isAllDay, duration }: Timing,
  context: ExpansionContext,
): Pick<FeedEvent, 'start' | 'end' | 'allDay'> | null {
  const startMs = zone(wallMs);
  const endMs = (duration.nominalMs ? zone(wallMs + duration.nominalMs) : startMs) + duration.exactMs;
  const isInRange = isAllDay
    ? overlapsRange(convertDeviceTime(startMs), convertDeviceTime(endMs), context)
    : overlapsRange(startMs, endMs, context);
  if (!isInRange) return null;
  const start = new Date(startMs).toISOString();
  const end = new Date(endMs).toISOString();
  if (end.length !== start.length) throw new RangeError(`End ${end} is after the year 9999`);
  return isAllDay
    ? { start: start.slice(0, 10), end: end.slice(0, 10), allDay: true }
    : { start, end, allDay: false };
}
