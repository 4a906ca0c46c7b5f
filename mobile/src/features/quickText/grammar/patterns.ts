import type { Field, Rule, WordList } from './types';

/**
 * Private-use characters that overwrite the text of a matched field. Later rules look for them to accept
 * an ambiguous expression only beside another field: "10-12" in "friday 10-12".
 */
export const FIELD_MASKS: Record<Field, string> = {
  date: '\ue000',
  weekdayLabel: '\ue000',
  time: '\ue001',
  duration: '\ue002',
  period: '\ue003',
};
export const ANY_MASK = '[\ue000-\ue003]';

export const AFTER_DATE = `(?<=${FIELD_MASKS.date},? )`;
const BEFORE_DATE = `(?=,? ${FIELD_MASKS.date})`;
export const AFTER_TIME = `(?<=${FIELD_MASKS.time},? )`;
export const BEFORE_TIME = `(?=,? ${FIELD_MASKS.time})`;
export const AT_PHRASE_END = `(?=$|[,;)]| ${ANY_MASK})`;

const WORD_CHARACTER = '[a-z0-9_\u00c0-\u024f]';
const WORD_START = `(?<!${WORD_CHARACTER}|[#$€£₺]|${WORD_CHARACTER}[-'/]|\\d[.,:](?=\\d))`;
const WORD_END = `(?!${WORD_CHARACTER}|[-']${WORD_CHARACTER}|(?<=\\d)[.,:/]\\d| ?[%€$£₺°])`;

const NUMBER_LABELS =
  'chapters?|ch\\.?|pp?\\.?|pages?|ages|slides?|questions?|problems?|verses?|rooms?|lessons?|exercises|episodes?|version|steps?|level|gate|no\\.?|' +
  'kapitel|seiten?|raum|zimmer|aufgaben?|lektion|folgen?|gleis|nr\\.?|s\\.|sayfa|bolum|oda|soru|unite|surum';
const QUANTITY_UNITS =
  'k|km|kg|g|mi|miles?|lbs?|x|times|pages|people|percent|reps|sets|dollars?|euros?|eur|usd|' +
  'seiten|kapitel|prozent|personen|grad|mal|tl|lira|sayfa|kisi|tane|soru|set|tekrar';

/** Rejects an identifier such as "chapter 12". */
export const NOT_AFTER_LABEL = `(?<!\\b(?:${NUMBER_LABELS}) )`;
/** Rejects a quantity such as "5 km". */
export const NOT_BEFORE_UNIT = `(?! ?(?:${QUANTITY_UNITS})\\b)`;

export const HOUR = '(?:2[0-4]|[01]?\\d)';
export const CLOCK = `${HOUR}(?:[:.][0-5]\\d)?`;
export const COLON_CLOCK = `${HOUR}:[0-5]\\d`;
export const DAY = '(?<day>[0-3]?\\d)';
export const YEAR = '(?<year>20\\d\\d)';
export const NUMERIC_MONTH = '(?<month>[01]?\\d)';
export const NUMERIC_YEAR = '(?<year>(?:20)?\\d\\d)';
export const ISO_DATE = `${YEAR}-${NUMERIC_MONTH}-${DAY}`;
export const DOTTED_DATE = `${DAY}\\.${NUMERIC_MONTH}\\.${NUMERIC_YEAR}`;
/** "20.01" is a date and "20.15" a time. */
export const PADDED_DOTTED_DATE = '(?<day>[0-3]\\d)\\.(?<month>0[1-9]|1[0-2])';
export const DECIMAL = '(?:(?:\\d )?[13]/[24]|\\d? ?[½¼¾]|\\d{1,4}(?:[.,]\\d{1,2})?|\\.\\d{1,2})';

export function joinWords(wordLists: WordList[]): string {
  return `(?:${wordLists
    .join('|')
    .split('|')
    .sort((a, b) => b.length - a.length)
    .join('|')})`;
}

export function findWordIndex(wordLists: WordList[], word: string): number {
  return wordLists.findIndex((wordList) => wordList.split('|').includes(word));
}

/** Creates one rule per source. Each matches whole words only. */
export function createRules(field: Field, sources: string[]): Rule[] {
  return sources.map((source) => ({
    field,
    pattern: new RegExp(`${WORD_START}(?:${source})${WORD_END}`, 'g'),
  }));
}

/** Sources that match `source` directly after or before a date. */
export function requireAdjacentDate(source: string): string[] {
  return [`${AFTER_DATE}${source}`, `${NOT_AFTER_LABEL}${source}${BEFORE_DATE}`];
}

/** Sources that match `source` directly after or before any matched field. */
export function requireAdjacentField(source: string): string[] {
  return [`${source}(?=,? ${ANY_MASK})`, `(?<=${ANY_MASK},? )${source}${AT_PHRASE_END}`];
}
