import {
  AFTER_DATE,
  BEFORE_TIME,
  CLOCK,
  COLON_CLOCK,
  createRules,
  DAY,
  DOTTED_DATE,
  FIELD_MASKS,
  HOUR,
  ISO_DATE,
  joinWords,
  NOT_AFTER_LABEL,
  NOT_BEFORE_UNIT,
  NUMERIC_MONTH,
  NUMERIC_YEAR,
  PADDED_DOTTED_DATE,
  requireAdjacentDate,
  requireAdjacentField,
  YEAR,
} from './patterns';
import { createAmbiguousTimeRules, createColonRangeSource, createDurationSources } from './sharedRules';
import type { Grammar } from './types';

// prettier-ignore
const numberValues = {
  bir: 1, iki: 2, uc: 3, dort: 4, dord: 4, bes: 5, alti: 6, yedi: 7, sekiz: 8, dokuz: 9, on: 10, yirmi: 20,
  otuz: 30, kirk: 40, elli: 50, altmis: 60, yetmis: 70, seksen: 80, doksan: 90,
  yarim: 0.5, bucuk: 0.5, ceyrek: 0.25, 'bir ceyrek': 0.25, 'uc ceyrek': 0.75, 'gece yarisi': 24,
};
const relativeDays = [
  'bugun|bu gun',
  'yarin',
  'obur gun|oburgun|obursu gun|yarindan sonra|yarin degil obur gun',
];
const weekdayNames = ['pazar', 'pazartesi', 'sali', 'carsamba', 'persembe', 'cuma', 'cumartesi'];
const weekdayAbbreviations = [
  'paz|pzr',
  'pzt|pts|ptesi',
  'sal',
  'car|crs|cars',
  'per|prs|pers',
  'cum',
  'cmt|cts|ctesi',
];
const weekdays = weekdayNames.map((name, index) => `${name}|${weekdayAbbreviations[index]}`);
// prettier-ignore
const months = [
  'ocak|oca', 'subat|sub', 'mart|mar', 'nisan|nis', 'mayis|may', 'haziran|haz', 'temmuz|tem', 'agustos|agu',
  'eylul|eyl', 'ekim|eki', 'kasim', 'aralik',
];
const periods = {
  morning: 'sabah|sabahi|sabahleyin|ogleden once',
  noon: 'ogle|oglen|ogleyin',
  afternoon: 'ogleden sonra|aksamustu|aksam ustu|aksam uzeri',
  evening: 'aksam|aksami|aksama|aksamleyin',
  night: 'gece|gecesi|geceleyin',
};

const DIGIT_WORD = '(?:bir|iki|uc|dor[td]|bes|alti|yedi|sekiz|dokuz)';
const INTEGER_WORD = `(?:(?:on|yirmi|otuz|kirk|elli|altmis|yetmis|seksen|doksan)(?: ?${DIGIT_WORD})?|${DIGIT_WORD})`;
const COUNT = `(?:${INTEGER_WORD}|\\d{1,3})`;

const LOCATIVE = "(?:'? ?[dt][ae])";
const ABLATIVE = "(?:'?[dt][ae]n)";
const DATIVE = "(?:'?y?[ae])";
const ACCUSATIVE = "(?:'?y?[iu])";

const DATE_SUFFIX = `(?: gunu(?:ne)?|${LOCATIVE}|${DATIVE})?(?: kadar| icin)?`;
/** Rejects a compound noun such as "akşam yemeği" or "pazar alışverişi". */
const NOT_IN_COMPOUND =
  '(?! (?:yemeg|namaz|alisveris|arasi|arastirma|yeri|kahvaltisi|yuruyusu|kosusu|sporu|rutini|uykusu|vardiyasi))';
const WEEKDAY = `(?<weekday>${joinWords(weekdays)})\\.?`;
const WEEKDAY_NAME = `(?<!\\b(?:her|gecen) )(?!pazar'?(?:a|da)\\b)(?<weekday>${joinWords(weekdayNames)})`;
const NEXT = '(?:gelecek|onumuzdeki)';
const PERIOD_WORD = joinWords(Object.values(periods));
const PERIOD = `(?<period>${PERIOD_WORD})${NOT_IN_COMPOUND}`;

const AT = '(?:saat:? ?)';
const NAMED_CLOCK = `(?:${CLOCK}|${INTEGER_WORD})`;
const START = `(?<start>${NAMED_CLOCK})`;
const START_WITH_HALF = `${START}(?: ?(?<minutesAfter>bucuk))?`;
const END = `(?<end>${NAMED_CLOCK})`;
const TIME_SUFFIX = `(?:${LOCATIVE}| gibi| civari(?:nda)?| sularinda)`;
const RANGE_SUFFIX = '(?: arasi(?:nda)?)';
const MINUTES = `(?:ceyrek|${COUNT})`;

const durationSources = createDurationSources({
  quantity: `${COUNT} ?bucuk|yarim|(?:bir |uc )?ceyrek|${INTEGER_WORD}`,
  hourUnit: "(?:saat|sa|s(?= ?\\d+ ?dk))(?:'?li[kg]ine|'?lik)?",
  minuteUnit: "(?:dakika|dakka|dak|dk)(?:'?li[kg]ina|'?lik)?",
  conjunction: 've',
  rangeSeparator: 'ila',
});

export const turkishGrammar: Grammar = {
  numberValues,
  relativeDays,
  weekdays: weekdays.map((words, index) => (index === 6 ? `${words}|hafta sonu|haftasonu` : words)),
  months,
  periods,
  periodHints: {
    morning: /\b(?:kahvalti|uyan|kalk|sabah|sahur)/,
    evening: /\b(?:aksam|sinema)/,
    night: /\b(?:gece\b|uyku\b)/,
  },
  isTwelveHourClock: false,
  keywords: /\b(?:bugun|yarin|saat|dakika)\b|(?:\b|\d)dk\b/,
  rules: [
    ...createRules('date', [
      `${ISO_DATE}${DATE_SUFFIX}`,
      `${DOTTED_DATE}${DATE_SUFFIX}`,
      `${DAY}/${NUMERIC_MONTH}/${NUMERIC_YEAR}${DATE_SUFFIX}`,
      `${NOT_AFTER_LABEL}${DAY} ?(?<month>${joinWords(months)})(?: ${YEAR})?${DATE_SUFFIX}`,
      `(?<relativeDay>${joinWords(relativeDays)})${DATE_SUFFIX}`,
      `(?<days>${COUNT}) gun sonra`,
      `(?<weeks>${COUNT}) hafta sonra(?: ${WEEKDAY}${DATE_SUFFIX})?`,
      `(?<months>${COUNT}) ay sonra`,
      `(?:bu |(?<nextWeek>haftaya|${NEXT}) )?(?<weekday>hafta ?sonu)${NOT_IN_COMPOUND}`,
      `(?<nextWeek>haftaya|${NEXT} hafta)(?: ${WEEKDAY}${DATE_SUFFIX})?`,
      `(?:bu )?(?<monthEnd>ay(?:in)? sonu)(?:nda|na kadar|na)?(?! (?:rapor|kapanis|hesab|toplantisi))`,
      `(?<nextMonth>${NEXT} ay)`,
      `(?:bu(?: hafta)?|(?<afterToday>${NEXT})) ${WEEKDAY}${DATE_SUFFIX}`,
      `${WEEKDAY_NAME}${DATE_SUFFIX}${NOT_IN_COMPOUND}`,
      `${WEEKDAY}(?= ${CLOCK}(?: ?- ?\\d|$)| ${PERIOD_WORD}\\b)`,
      `ayin ${DAY}'?s?[iu]n[dt][ae]`,
      `bu(?= ${PERIOD_WORD}\\b)`,
      `${NOT_AFTER_LABEL}(?<!saat )${PADDED_DOTTED_DATE}(?! ?-)${NOT_BEFORE_UNIT}`,
      `${NOT_AFTER_LABEL}(?![123]/[234]\\b|7/24)${DAY}/${NUMERIC_MONTH}${DATE_SUFFIX}`,
    ]),
    ...createRules('weekdayLabel', requireAdjacentDate(`${WEEKDAY}${DATE_SUFFIX}${NOT_IN_COMPOUND}`)),
    ...createRules(
      'time',
      durationSources.map((source) => `${source} (?<fromNow>sonra)`),
    ),
    ...createRules(
      'duration',
      // In "oda 5 saat 15:00" the number is a label and "saat" introduces the time.
      durationSources.map(
        (source) =>
          `(?:yaklasik |~)?(?:${NOT_AFTER_LABEL}|(?!\\d+ saat \\d))${source}(?: boyunca| kadar| surecek| icin)?`,
      ),
    ),
    ...createRules('time', [
      `${AT}?${START}${ACCUSATIVE} (?<minutesAfter>${MINUTES}) gec(?:e|iyor)`,
      `${AT}?${START}${DATIVE} (?<minutesBefore>${MINUTES}) (?:kala|var)`,
      `${AT}?${NOT_AFTER_LABEL}${START_WITH_HALF}${ABLATIVE} ${END}${DATIVE}(?: kadar)?`,
      `${AT}?${NOT_AFTER_LABEL}${START}(?: ?- ?| ile | ila )${END}${RANGE_SUFFIX}`,
      `${AT}${START} ?- ?${END}${LOCATIVE}?`,
      `${createColonRangeSource('ile')}${LOCATIVE}?`,
      `${AT}?(?<start>gece yarisi)(?:nda)?`,
      `(?:${AT}|${AFTER_DATE})(?<start>${HOUR}) (?<minutesAfter>[0-5][05])${TIME_SUFFIX}?${NOT_BEFORE_UNIT}`,
      `${AT}${START_WITH_HALF}${TIME_SUFFIX}?${NOT_BEFORE_UNIT}`,
      `(?<start>${COLON_CLOCK})(?:${TIME_SUFFIX}|${ABLATIVE} itibaren)?`,
      `(?<=\\b${PERIOD_WORD} )${START_WITH_HALF}${TIME_SUFFIX}`,
      // "onda" and "bir de" are common words, and "üçte bir" is a fraction.
      `${NOT_AFTER_LABEL}(?!onda|bir ?de|bir gibi)${START_WITH_HALF}${TIME_SUFFIX}(?! (?:bir|1)\\b)`,
      `(?<=\\b${PERIOD_WORD} )(?<start>${CLOCK})(?: ?- ?${END}| (?<minutesAfter>bucuk))?${NOT_BEFORE_UNIT}`,
      `${AFTER_DATE}${START} (?<minutesAfter>bucuk)`,
    ]),
    ...createAmbiguousTimeRules('ile'),
    ...createRules('time', ['(?:hemen )?(?<now>simdi|su an(?:da)?)']),
    ...createRules('date', requireAdjacentField(`(?!${joinWords(weekdayNames)})${WEEKDAY}`)),
    ...createRules('period', [
      `${PERIOD}${BEFORE_TIME}`,
      `(?<=[${FIELD_MASKS.date}${FIELD_MASKS.time}] )${PERIOD}`,
      '(?<period>ogleden sonra|ogleden once|sabahleyin|ogleyin|aksamleyin|aksama)',
    ]),
  ],
};
