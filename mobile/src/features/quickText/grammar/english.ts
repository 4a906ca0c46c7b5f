import {
  AFTER_DATE,
  AT_PHRASE_END,
  CLOCK,
  COLON_CLOCK,
  createRules,
  DAY,
  DECIMAL,
  DOTTED_DATE,
  FIELD_MASKS,
  HOUR,
  ISO_DATE,
  joinWords,
  NOT_AFTER_LABEL,
  NOT_BEFORE_UNIT,
  NUMERIC_MONTH,
  NUMERIC_YEAR,
  requireAdjacentDate,
  requireAdjacentField,
  YEAR,
} from './patterns';
import { createAmbiguousTimeRules, createColonRangeSource, createDurationSources } from './sharedRules';
import type { Grammar } from './types';

// prettier-ignore
const numberValues = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11,
  twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17, eighteen: 18,
  nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90,
  half: 0.5, quarter: 0.25, 'three quarter': 0.75, couple: 2, noon: 12, midday: 12, midnight: 24,
};
const relativeDays = ['today', 'tomorrow|tomorow|tommorow|tommorrow|tmrw|tmr|tmw', 'day after tomorrow'];
// prettier-ignore
const weekdays = [
  'sunday|sun', 'monday|mon', 'tuesday|tues|tue', 'wednesday|weds|wed', 'thursday|thurs|thur|thu',
  'friday|fri', 'saturday|sat|weekend',
];
// prettier-ignore
const months = [
  'january|jan', 'february|feb', 'march|mar', 'april|apr', 'may', 'june|jun', 'july|jul', 'august|aug',
  'september|sept|sep', 'october|oct', 'november|nov', 'december|dec',
];
const periods = {
  morning: 'morning',
  noon: 'lunchtime',
  afternoon: 'afternoon',
  evening: 'evening',
  night: 'night|tonight|tonite',
};

const DIGIT_WORD = '(?:one|two|three|four|five|six|seven|eight|nine)';
const HOUR_WORD = `(?:${DIGIT_WORD}|ten|eleven|twelve)`;
const INTEGER_WORD = `(?:(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:[ -]?${DIGIT_WORD})?|(?:thir|four|fif|six|seven|eigh|nine)teen|${HOUR_WORD})`;
const COUNT = `(?:${INTEGER_WORD}|\\d{1,3}|a couple(?: of)?|an?)`;
const FRACTION = `(?:${COUNT} and a (?:half|quarter)|(?:a )?(?:half|quarter|three quarters?)(?: of)?(?: an?)?|${DECIMAL} (?:of )?an)`;

const ON = '(?:(?:on|by|for|due(?: on| by)?) )?';
const WEEKDAY = `(?<weekday>${joinWords(weekdays)})\\.?`;
const UNAMBIGUOUS_WEEKDAY = `(?<!\\b(?:every|each|last|black|good|cyber) )(?!(?:sun|sat|weekend)\\b)${WEEKDAY}`;
const MONTH = `(?<month>${joinWords(months)})\\.?`;
const ORDINAL = '(?:st|nd|rd|th)';
const PERIOD = `(?<period>${joinWords(Object.values(periods))})`;
const MERIDIEM = '[ap]\\.?m\\.?';
const NOT_BEFORE_TIME_UNIT = `(?![ -]?(?:min|hour|hr|[hm]\\b|${MERIDIEM}(?![a-z])))`;

const UNTIL = 'to|until|till|til';
const AT = `(?<!\\b(?:${UNTIL}|by|before) )(?:(?:starting )?(?:at|from) (?:about |around )?|around |@ ?)?`;
const NAMED_CLOCK = `(?:${CLOCK}|${HOUR_WORD}|noon|midday|midnight)`;
const START = `(?<start>${NAMED_CLOCK})(?: ?(?<meridiem>${MERIDIEM}))?`;
const END = `(?<end>${NAMED_CLOCK})(?: ?(?<endMeridiem>${MERIDIEM})| o'?clock)?`;
const RANGE_SEPARATOR = `(?: ?- ?| (?:${UNTIL}) )`;
const NOT_BEFORE_STREET = '(?! [a-z]+ (?:street|st|road|rd|avenue|ave|lane)\\b)';

const durationSources = [
  `(?<hours>${COUNT}) hours? and a (?<hourFraction>half|quarter)`,
  ...createDurationSources({
    quantity: `${FRACTION}|${INTEGER_WORD}|a couple(?: of)?|an?(?= )`,
    hourUnit: 'hours?',
    minuteUnit: 'minutes?',
    conjunction: 'and',
    rangeSeparator: 'to|or',
  }),
];

export const englishGrammar: Grammar = {
  numberValues,
  relativeDays,
  weekdays,
  months,
  periods,
  periodHints: {
    morning: /\b(?:breakfast|wake|get up|morning|sunrise)\b/,
    evening: /\b(?:dinner|supper|drinks|evening)\b/,
    night: /\b(?:night|to bed|bedtime)\b/,
  },
  isTwelveHourClock: true,
  keywords: /\b(?:today|tonight|tomorrow|hours?|minutes)\b|\d ?pm\b|\dam\b/,
  rules: [
    ...createRules('date', [
      `${ON}${ISO_DATE}`,
      `${ON}${DOTTED_DATE}`,
      `${ON}${NOT_AFTER_LABEL}${DAY}\\.${NUMERIC_MONTH}\\.(?= )`,
      `${ON}(?:the )?${NOT_AFTER_LABEL}${DAY}(?:${ORDINAL}|\\.)? ?(?:of )?${MONTH}(?:,? ${YEAR})?`,
      `${ON}${MONTH} ?(?:the )?${DAY}${ORDINAL}?(?:,? ${YEAR})?${NOT_BEFORE_TIME_UNIT}${NOT_BEFORE_UNIT}`,
      // Month first, unless the first number exceeds 12. Without a year or "on", "1/2" is a fraction.
      ...[`${NUMERIC_MONTH}/${DAY}`, `${DAY}/${NUMERIC_MONTH}`].flatMap((date) => [
        `${ON}${date}/${NUMERIC_YEAR}`,
        `(?:on |(?![123]/[234]\\b|24/7))${NOT_AFTER_LABEL}${date}${NOT_BEFORE_TIME_UNIT}${NOT_BEFORE_UNIT}`,
      ]),
      `${ON}(?:the )?(?<relativeDay>${joinWords(relativeDays)})`,
      `${ON}(?<period>tonight|tonite)`,
      `in (?<days>${COUNT}) days?`,
      `(?:${ON}${WEEKDAY} )?in (?<weeks>${COUNT}) weeks?`,
      `in (?<months>${COUNT}) months?`,
      `(?<days>${COUNT}) days? from now`,
      `${ON}${WEEKDAY} (?<nextWeek>next week)`,
      `${ON}(?<nextWeek>next)(?: week,?(?: on)?)? ${WEEKDAY}`,
      `${ON}(?<nextWeek>next week)`,
      `(?:${ON}|at )(?:the )?(?<monthEnd>end of (?:(?:the |this )?month|(?<nextMonth>next month)))`,
      `${ON}(?<nextMonth>next month)`,
      `${ON}(?:this (?:coming )?|coming |on |(?:on|at|over) the (?=weekend))${WEEKDAY}`,
      `(?:${ON}${WEEKDAY} |on )the ${DAY}${ORDINAL}(?! floor)`,
      `${ON}${UNAMBIGUOUS_WEEKDAY}`,
      `this(?= ${PERIOD})`,
      `(?!weekend)${WEEKDAY}(?= ${CLOCK}(?:${RANGE_SEPARATOR}\\d|$))`,
    ]),
    ...createRules('weekdayLabel', requireAdjacentDate(`${ON}${WEEKDAY}`)),
    ...createRules(
      'time',
      durationSources.map((source) => `(?<!\\d ?(?:km?|miles?) )(?<fromNow>in) ${source}`),
    ),
    ...createRules(
      'time',
      durationSources.map((source) => `${source} (?<fromNow>from now)`),
    ),
    ...createRules(
      'duration',
      durationSources.map(
        (source) => `(?:(?:for|in) )?(?:about |around |approx\\.? |~|an? (?=\\d))?${source}(?:[ -]long)?`,
      ),
    ),
    ...createRules('time', [
      `${AT}(?<minutesBefore>(?:a )?quarter) (?:to|till|before) ${START}`,
      `at (?<minutesBefore>ten|twenty(?:[ -]five)?|five) to ${START}`,
      `${AT}(?<minutesAfter>(?:a )?quarter|half|${INTEGER_WORD}|\\d\\d?) past ${START}`,
      `${AT}(?<minutesAfter>half) (?=${HOUR_WORD})${START}`,
      `from ${START}${RANGE_SEPARATOR}${END}${NOT_BEFORE_UNIT}`,
      `between ${START} and ${END}${NOT_BEFORE_UNIT}`,
      `${AT}(?<start>${NAMED_CLOCK}) ?(?<meridiem>${MERIDIEM})${RANGE_SEPARATOR}${END}${NOT_BEFORE_UNIT}`,
      `${AT}${NOT_AFTER_LABEL}${START}${RANGE_SEPARATOR}(?<end>${NAMED_CLOCK}) ?(?<endMeridiem>${MERIDIEM})`,
      `${AT}${createColonRangeSource(UNTIL)}`,
      `at ${START}${RANGE_SEPARATOR}${END}${NOT_BEFORE_UNIT}`,
      `${AT}(?<start>${HOUR_WORD}) (?<minutesAfter>fifteen|thirty|forty[ -]five)(?: ?(?<meridiem>${MERIDIEM}))?`,
      `${AT}(?<start>${NAMED_CLOCK}|1?\\d[0-5]\\d)(?: o'?clock)? ?(?<meridiem>${MERIDIEM}|(?<=\\d)p)`,
      `${AT}(?<start>${CLOCK})[ -]?ish`,
      `${AT}(?<start>${COLON_CLOCK}|(?:12 )?(?:noon|midnight)${AT_PHRASE_END})`,
      `${AT}${START} o'?clock`,
      `(?<!\\blook(?:ing)? )(?:at (?:about |around )?|@ ?)${START}(?:ish)?${NOT_BEFORE_UNIT}${NOT_BEFORE_STREET}`,
      `${AT}${NOT_AFTER_LABEL}${START}(?= (?:in the|at) ${joinWords(Object.values(periods))})`,
      `${AFTER_DATE}(?<start>noon)`,
    ]),
    ...createAmbiguousTimeRules(UNTIL),
    ...createRules('time', [
      `(?<=${FIELD_MASKS.date}(?: [a-z]+(?:ing|noon|ght))? )(?:around )?(?<start>${HOUR})${AT_PHRASE_END}`,
      `(?<!\\d ?(?:km?|miles?) |\\b(?:check|log|clock|hand|turn) )(?<fromNow>in) (?<minutes>5|[1-4][05])$`,
      `(?<!\\b(?:for|by|until|from) )(?:starting |right )?(?<now>now)${AT_PHRASE_END}`,
    ]),
    ...createRules('date', [
      ...requireAdjacentField(`(?<!\\b(?:the|for|every) )(?=sun\\b|sat\\b)${WEEKDAY}`),
      `(?<!\\b(?:the|for|every|some) )(?=sun\\b|sat\\b)${WEEKDAY}(?=$| ${PERIOD})`,
    ]),
    ...createRules('period', [
      `(?:in the|at) ${PERIOD}${AT_PHRASE_END}`,
      `${AFTER_DATE}(?:in the |at )?${PERIOD}`,
    ]),
  ],
};
