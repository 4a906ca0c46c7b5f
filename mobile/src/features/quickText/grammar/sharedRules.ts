import {
  AFTER_DATE,
  AT_PHRASE_END,
  CLOCK,
  createRules,
  DECIMAL,
  HOUR,
  NOT_AFTER_LABEL,
  NOT_BEFORE_UNIT,
  requireAdjacentDate,
} from './patterns';
import type { Rule } from './types';

export interface DurationVocabulary {
  /** A number in words, fractions included. */
  quantity: string;
  hourUnit: string;
  minuteUnit: string;
  conjunction: string;
  rangeSeparator: string;
}

const DISTANCE_ACTIVITY = '(?:swim|schwimm|yuzme)';

/** Sources of a length such as "1h30", "two hours and 15 minutes" or "45 min", longest form first. */
export function createDurationSources(vocabulary: DurationVocabulary): string[] {
  const amount = `(?:${vocabulary.quantity}|${DECIMAL})`;
  // The upper bound of an estimate such as "2-3 hours" is the length.
  const lowerBound = `(?:\\d{1,3}(?: ?- ?| (?:${vocabulary.rangeSeparator}) )(?=\\d))?`;
  const hourUnit = `[ -]?(?:${vocabulary.hourUnit}|hours?|hrs?|h)\\.?`;
  const minuteUnit = `[ -]?(?:${vocabulary.minuteUnit}|minutes?|mins?)\\.?`;
  const hours = `(?<hours>${amount})${hourUnit}`;
  return [
    `${hours},? ?(?:(?:${vocabulary.conjunction}|&) )?(?<minutes>${amount})(?:${minuteUnit}| ?m)`,
    `${hours}(?<minutes>[0-5]\\d)`,
    `${hours} (?<minutes>[0-5][05])${AT_PHRASE_END}`,
    `(?<hours>\\d):(?<minutes>[0-5]\\d)${hourUnit}`,
    `${lowerBound}${hours}`,
    `${lowerBound}(?<minutes>${amount})${minuteUnit}`,
    // "m" also means metres: "400m", "swim 50m".
    `(?<!${DISTANCE_ACTIVITY}.*)(?<minutes>\\d\\d?|1[1-8][05]) ?m(?!.*${DISTANCE_ACTIVITY})`,
  ];
}

/** Times without a preposition or a colon, which resemble prices, versions and page ranges. */
export function createAmbiguousTimeRules(rangeSeparator: string): Rule[] {
  const separator = `(?: ?- ?| (?:${rangeSeparator}) )`;
  const roundDottedClock = `(?:2[0-3]|[01]\\d|[6-9])\\.[0-5][05]`;
  return createRules('time', [
    ...requireAdjacentDate(`(?<start>${CLOCK})${separator}(?<end>${CLOCK})${NOT_BEFORE_UNIT}`),
    `${NOT_AFTER_LABEL}(?<start>${roundDottedClock})${separator}(?<end>${CLOCK})${NOT_BEFORE_UNIT}`,
    ...requireAdjacentDate(`(?<start>${HOUR}\\.[0-5]\\d)${NOT_BEFORE_UNIT}`),
    `${NOT_AFTER_LABEL}(?<start>${roundDottedClock})${NOT_BEFORE_UNIT}`,
    `${NOT_AFTER_LABEL}(?<start>[6-9]|1\\d|2[0-3]) ?- ?(?<end>${HOUR})$`,
    `${AFTER_DATE}(?<start>${HOUR})${AT_PHRASE_END}`,
  ]);
}

/** The source of a range in which a colon identifies at least one bound as a time: "10-12:30". */
export function createColonRangeSource(rangeSeparator: string): string {
  const separator = `(?: ?- ?| (?:${rangeSeparator}) )`;
  return `${NOT_AFTER_LABEL}(?=(?:${CLOCK}${separator})?${HOUR}:)(?<start>${CLOCK})${separator}(?<end>${CLOCK})${NOT_BEFORE_UNIT}`;
}
