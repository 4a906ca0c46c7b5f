import { DAY_MS } from '@/lib/time/localDate';

import { getLineValue, getLines, readValue, type Component } from './components';
import { findUtcOffset, parseDateLine } from './dateValues';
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

/**
 * Builds the zone that a VTIMEZONE defines, or returns null if it is invalid. Some producers list only the
 * transitions near the export date, so `fallbackZone` converts times before the first and after the last.
 */
export function createFeedZone(
  component: Component,
  rangeEndMs: number,
  fallbackZone: Zone | null,
): Zone | null {
  let transitions: Transition[];
  try {
    transitions = component.children.flatMap((child) => readTransitions(child, rangeEndMs + 366 * DAY_MS));
  } catch {
    return null;
  }
  // Latest first: most lookups are for recent times.
  transitions.sort((first, second) => second.wallMs - first.wallMs);
  const [latest, earliest] = [transitions[0], transitions[transitions.length - 1]];
  if (!latest || !earliest) return null;
  return (wallMs) => {
    const transition = transitions.find((candidate) => candidate.wallMs <= wallMs);
    if (fallbackZone && (!transition || transition === latest)) return fallbackZone(wallMs);
    return wallMs - (transition?.offsetAfterMs ?? earliest.offsetBeforeMs);
  };
}
