import type { Item } from '@/lib/records/types';

import { englishGrammar } from './grammar/english';
import { extractTitle } from './grammar/extractTitle';
import { foldAndMaskText } from './grammar/foldAndMaskText';
import { germanGrammar } from './grammar/german';
import { FIELD_MASKS, findWordIndex, joinWords } from './grammar/patterns';
import { turkishGrammar } from './grammar/turkish';

export interface ExtractedRepeat extends Pick<Item, 'repeat' | 'weekdays'> {
  /** The input without the repeat expression. */
  remainingText: string;
}

interface RepeatPattern {
  repeat: Item['repeat'];
  pattern: RegExp;
  /** The weekday names of the pattern's language, if it lists weekdays. */
  weekdayWords: string[];
}

function createPattern(repeat: Item['repeat'], source: string, weekdayWords: string[] = []): RepeatPattern {
  return { repeat, weekdayWords, pattern: new RegExp(`(?<![a-z0-9-])(?:${source})(?![a-z0-9'-])`) };
}

function createListSource(word: string, conjunction: string): string {
  return `${word}(?:(?:,? ${conjunction} | ?[,&/+] ?| )${word})*`;
}

const ENGLISH_WEEKDAY = `(?!weekend)${joinWords(englishGrammar.weekdays)}`;
const GERMAN_WEEKDAY = `(?!wochenende)${joinWords(germanGrammar.weekdays)}`;
const TURKISH_WEEKDAY = `(?!hafta)${joinWords(turkishGrammar.weekdays)}`;

// "daily" and "weekly" before another word are adjectives of the title: "weekly review". "her car" is English.
const PATTERNS = [
  createPattern('weekdays', '(?:every|each) (?:week|work) ?day|(?:on )?weekdays'),
  createPattern(
    'weekdays',
    'jeden (?:werk|wochen|arbeits)tag|werktags|wochentags|(?:hafta ?ici)(?: her ?gun)?',
  ),
  createPattern('daily', '(?:every|each) day|(?:daily|everyday)(?! (?!(?:at|for|from) )[a-z])'),
  createPattern('daily', 'jeden tag|tae?glich|her ?gun'),
  createPattern(
    'weekly',
    `(?:every|each) ${createListSource(ENGLISH_WEEKDAY, 'and')}|(?:on )?${createListSource('(?:mon|tues|wednes|thurs|fri|satur|sun)days', 'and')}`,
    englishGrammar.weekdays,
  ),
  createPattern(
    'weekly',
    `jeden ${createListSource(GERMAN_WEEKDAY, 'und')}|(?:immer )?${createListSource(`(?=[a-z]{6})${GERMAN_WEEKDAY}s`, 'und')}`,
    germanGrammar.weekdays,
  ),
  createPattern(
    'weekly',
    `her (?:hafta )?(?!per\\b|car\\b)${createListSource(TURKISH_WEEKDAY, 've')}(?: gunu)?`,
    turkishGrammar.weekdays,
  ),
  createPattern('weekly', '(?:every|each) week|weekly(?! (?!(?:at|on|for|from) )[a-z])'),
  createPattern('weekly', 'jede woche|woe?chentlich|her hafta(?! sonu)'),
];

/** The ISO weekdays that `expression` names, in singular or plural. */
function parseWeekdays(expression: string, weekdayWords: string[]): number[] {
  const dayIndexes = expression
    .split(/[^a-z]+/)
    .map((word) =>
      Math.max(findWordIndex(weekdayWords, word), findWordIndex(weekdayWords, word.replace(/s$/, ''))),
    )
    .filter((dayIndex) => dayIndex >= 0);
  return [...new Set(dayIndexes.map((dayIndex) => dayIndex || 7))].sort();
}

/** Finds a repeat in any supported language: "every Mon and Thu", "werktags", "her gün". */
export function extractRepeat(text: string): ExtractedRepeat {
  const normalizedText = text.normalize('NFC');
  const foldedText = foldAndMaskText(normalizedText);
  for (const { repeat, pattern, weekdayWords } of PATTERNS) {
    const expression = pattern.exec(foldedText)?.[0];
    if (expression === undefined) continue;
    const maskedText = foldedText.replace(pattern, FIELD_MASKS.date.repeat(expression.length));
    return {
      repeat,
      weekdays: parseWeekdays(expression, weekdayWords),
      remainingText: extractTitle(normalizedText, maskedText),
    };
  }
  return { repeat: 'none', weekdays: [], remainingText: text };
}
