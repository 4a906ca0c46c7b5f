import { getLineValue, getLines, readValue, type Component } from './components';
import { DAY_MS, findUtcOffset, parseDateLine } from './dateValues';
import { expandRule, parseRecurrenceRule } from './recurrenceRule';
import type { Zone } from './types';

type Transition = { wallMs: number; offsetBeforeMs: number; offsetAfterMs: number };

/** Exchange begins its rules in 1601; transitions are generated from 1970. */
const FIRST_RULE_TRANSITION_MS = 0;

function readTransitions(observance: Component, lastWallMs: number): Transition[] {
  const offsetAfterMs = findUtcOffset(readValue(observance, 'TZOFFSETTO') ?? '');
  const [start] = getLines(observance, 'DTSTART').flatMap(parseDateLine);
  if (offsetAfterMs === null || !start) throw new RangeError('Observance has no TZOFFSETTO or no DTSTART');
  const offsetBeforeMs = findUtcOffset(readValue(observance, 'TZOFFSETFROM') ?? '') ?? offsetAfterMs;

  const explicitTimes = [start, ...getLines(observance, 'RDATE').flatMap(parseDateLine)];
  const ruleTimes = getLines(observance, 'RRULE').flatMap((line) => {
    const rule = parseRecurrenceRule(getLineValue(line));
    if (rule.parts.get('FREQ') !== 'YEARLY') throw new RangeError(`Observance rule "${line}" is not yearly`);
    return expandRule(rule, start.wallMs, FIRST_RULE_TRANSITION_MS, lastWallMs);
  });
  // RFC 5545 3.3.5: skipped and repeated wall-clock times both use the offset before the transition.
  const gapMs = Math.max(0, offsetAfterMs - offsetBeforeMs);
  return [...explicitTimes.map((time) => time.wallMs), ...ruleTimes].map((wallMs) => ({
    wallMs: wallMs + gapMs,
    offsetBeforeMs,
    offsetAfterMs,
  }));
}

/** Builds the zone that a VTIMEZONE defines, exact until a year after `rangeEndMs`. Null if it is invalid. */
export function createFeedZone(component: Component, rangeEndMs: number): Zone | null {
  let transitions: Transition[];
  try {
    transitions = component.children.flatMap((child) => readTransitions(child, rangeEndMs + 366 * DAY_MS));
  } catch {
    return null;
  }
  // Latest first: most lookups are for recent times.
  transitions.sort((first, second) => second.wallMs - first.wallMs);
  const initialOffsetMs = transitions.at(-1)?.offsetBeforeMs;
  if (initialOffsetMs === undefined) return null;
  return (wallMs) =>
    wallMs -
    (transitions.find((transition) => transition.wallMs <= wallMs)?.offsetAfterMs ?? initialOffsetMs);
}
