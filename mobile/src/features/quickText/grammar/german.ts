import {
  AFTER_DATE,
  AFTER_TIME,
  AT_PHRASE_END,
  BEFORE_TIME,
  CLOCK,
  COLON_CLOCK,
  createRules,
  DAY,
  DOTTED_DATE,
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

// "ein" and "eine" are absent, since an expression without a morpheme has the value 1.
// prettier-ignore
const numberValues = {
  einund: 1, zwei: 2, zwo: 2, drei: 3, vier: 4, funf: 5, fuenf: 5, sech: 6, sieb: 7, acht: 8, neun: 9,
  zehn: 10, elf: 11, zwolf: 12, zwoelf: 12, zwanzig: 20, dreisig: 30, dreissig: 30, vierzig: 40, funfzig: 50,
  fuenfzig: 50, sechzig: 60, siebzig: 70, achtzig: 80, neunzig: 90, halb: 0.5, viertel: 0.25,
  dreiviertel: 0.75, 'drei viertel': 0.75, anderthalb: 1.5, eineinhalb: 1.5, einundeinhalb: 1.5, mitternacht: 24,
};
const relativeDays = ['heute|heut', 'morgen', 'ubermorgen|uebermorgen'];
const weekdayNames = [
  'sonntag',
  'montag',
  'dienstag',
  'mittwoch',
  'donnerstag',
  'freitag',
  'samstag|sonnabend',
];
const weekdayAbbreviations = ['so', 'mo', 'di', 'mi', 'do', 'fr', 'sa|wochenende'];
const weekdays = weekdayNames.map((name, index) => `${name}|${weekdayAbbreviations[index]}`);
// prettier-ignore
const months = [
  'januar|janner|jaenner|jan', 'februar|feb', 'marz|maerz|mrz|mar', 'april|apr', 'mai', 'juni|jun', 'juli|jul',
  'august|aug', 'september|sept|sep', 'oktober|okt', 'november|nov', 'dezember|dez',
];
const periods = {
  morning: 'morgen|fruh|frueh|vormittag',
  noon: 'mittag',
  afternoon: 'nachmittag',
  evening: 'abend',
  night: 'nacht',
};

const DIGIT_WORD = '(?:ein|zwei|zwo|drei|vier|fue?nf|sechs|sieben|acht|neun)';
const DIGIT_STEM = '(?:drei|vier|fue?nf|sech|sieb|acht|neun)';
const INTEGER_WORD = `(?:(?:${DIGIT_WORD}und)?(?:zwanzig|dreiss?ig|${DIGIT_STEM}zig)|${DIGIT_STEM}?zehn|elf|zwoe?lf|eins|${DIGIT_WORD})`;
const ONE = "(?:eine[mnr]?|'?ne)";
const COUNT = `(?:${ONE}|${INTEGER_WORD}|\\d{1,3})`;
const FRACTION = `(?:(?:${ONE} )?(?:halben?|(?:drei ?)?viertel)|anderthalb|(?:${INTEGER_WORD}|\\d) ?(?:und)?einhalb)`;

const ON = '(?:(?:am|bis(?: zum)?|fue?r|ab) )?(?:den )?';
const PERIOD = `(?<period>${joinWords(Object.values(periods))})`;
const WEEKDAY = `(?<weekday>${joinWords(weekdays)})(?:${PERIOD}|\\.)?`;
const WEEKDAY_NAME = `(?=${joinWords(weekdayNames)})${WEEKDAY}`;
const WEEKDAY_ABBREVIATION = `(?<!\\b(?:to|jeden|jedes) )(?!wochenende)(?!${joinWords(weekdayNames)})${WEEKDAY}`;
const NEXT = '(?:nae?chste|kommende)[nmrs]?';
const NOT_MORNING = `(?<!\\b(?:guten|jeden|am|heute?|morgen|${joinWords(weekdayNames)}) (?=morgen))`;

const AT = '(?<!\\b(?:bis|vor) )(?:(?:so )?(?:um|ab|gegen|von) (?:ca\\.? )?|@ ?)?';
const REQUIRED_AT = '(?:so )?(?:um|ab|gegen) (?:ca\\.? )?';
const NAMED_CLOCK = `(?:${CLOCK}|${INTEGER_WORD}|mitternacht)`;
const START = `(?<start>${NAMED_CLOCK})`;
const END = `(?<end>${NAMED_CLOCK})`;
const OCLOCK = '(?: ?uhr)';
const RANGE_SEPARATOR = '(?: ?- ?| bis )';
const MINUTES = `(?:viertel|${INTEGER_WORD}|\\d\\d?)`;
const RELATIVE_MINUTES = `(?:(?<minutesAfter>${MINUTES}) nach|(?<minutesBefore>${MINUTES}) vor)`;

const durationSources = createDurationSources({
  quantity: `${FRACTION}|${ONE}|${INTEGER_WORD}`,
  hourUnit: 'stunden?|stue?ndchen|stdn?|st',
  minuteUnit: 'minuten?',
  conjunction: 'und',
  rangeSeparator: 'bis|oder',
});

export const germanGrammar: Grammar = {
  numberValues,
  relativeDays,
  weekdays,
  months,
  periods,
  periodHints: {
    morning: /\b(?:frue?hs|aufstehen|wecker|morgen[a-z]{3})/,
    evening: /\b(?:abend|kino\b)/,
    night: /\b(?:bett|schlafen)\b/,
  },
  isTwelveHourClock: false,
  keywords: /\b(?:heute|(?:ue?ber)?morgen|uhr|stunden?|std|minuten)\b/,
  rules: [
    ...createRules('date', [
      `${ON}${ISO_DATE}`,
      `${ON}${DOTTED_DATE}`,
      `${ON}${DAY}/${NUMERIC_MONTH}/${NUMERIC_YEAR}`,
      `${ON}${NOT_AFTER_LABEL}${DAY}\\.? ?(?<month>${joinWords(months)})\\.?(?: ${YEAR})?`,
      `${ON}${NOT_AFTER_LABEL}${DAY}\\. ?${NUMERIC_MONTH}\\.(?: ${YEAR})?`,
      `am ${DAY}[./]${NUMERIC_MONTH}`,
      `${ON}${NOT_MORNING}(?<relativeDay>${joinWords(relativeDays)})`,
      `in (?<days>${COUNT}) tag(?:en)?`,
      `(?:${ON}${WEEKDAY} )?in (?<weeks>${COUNT}) wochen?`,
      `in (?<months>${COUNT}) monat(?:en)?`,
      `${ON}${WEEKDAY} (?<nextWeek>${NEXT} woche)`,
      `${ON}(?<nextWeek>${NEXT} woche)(?: (?:am )?${WEEKDAY})?`,
      `${ON}(?:zum )?(?<monthEnd>monatsende|ende (?:des |dieses |diesen )?monats?)`,
      `${ON}(?<nextMonth>${NEXT} monat)`,
      `${ON}(?<afterToday>${NEXT}) ${WEEKDAY}`,
      `(?:${ON}diese[nmrs]?(?: woche(?: am)?)?|am) ${WEEKDAY}`,
      `(?<!\\b(?:jeden|letzten) )${ON}${WEEKDAY_NAME}`,
      `${WEEKDAY_ABBREVIATION}(?= ${CLOCK}(?:${RANGE_SEPARATOR}\\d|$)| ${joinWords(Object.values(periods))}s?\\b)`,
      `am ${DAY}\\.(?=$|,| um | \\d)`,
      `${ON}${NOT_AFTER_LABEL}(?<!\\b(?:um|ab|von|bis|gegen) )${PADDED_DOTTED_DATE}(?! ?uhr| ?-| bis)${NOT_BEFORE_UNIT}`,
    ]),
    ...createRules('weekdayLabel', requireAdjacentDate(`${ON}${WEEKDAY}`)),
    ...createRules('time', [
      ...durationSources.map((source) => `(?<!\\d ?km )(?<fromNow>in) ${source}`),
      // "8h" is a time after a preposition or with minutes, and otherwise a length. From "13h" on, a time is likelier.
      `(?:${REQUIRED_AT}|(?=\\d\\d:))${START}(?:${RANGE_SEPARATOR}${END})? ?h`,
      `(?:${REQUIRED_AT}|(?<!\\bfue?r |fasten )(?=1[3-9]|2[0-3]))(?<start>${HOUR})h(?<minutesAfter>[0-5]\\d)`,
      `(?:von )?(?<start>[6-9]|[12]\\d)${RANGE_SEPARATOR}(?<end>[12]\\d) ?h`,
      `(?<!\\b(?:fue?r|ca\\.?) |fasten |\\d ?- ?|bis )(?<start>1[3-9]|2[0-3]) ?h(?! lang| fasten| ?\\d+ ?m)`,
    ]),
    ...createRules(
      'duration',
      durationSources.map(
        (source) => `(?:(?:fue?r|in) )?(?:ca\\.? ?|circa |etwa |ungefae?hr |~)?${source}(?: lang)?`,
      ),
    ),
    ...createRules('time', [
      `(?:von |um )?(?<hourFraction>halb) ${START} bis (?:(?<endHalf>halb) )?${END}${OCLOCK}?`,
      `(?:von |um )?${NOT_AFTER_LABEL}${START}${OCLOCK}? bis (?<endHalf>halb) ${END}${OCLOCK}?`,
      `${AT}(?:${RELATIVE_MINUTES} )?(?<hourFraction>halb|(?:drei ?)?viertel) ${START}${OCLOCK}?`,
      `${AT}${NOT_AFTER_LABEL}${RELATIVE_MINUTES} ${START}${OCLOCK}?${NOT_BEFORE_UNIT}`,
      `(?:von|ab|um) ${START}${OCLOCK}?${RANGE_SEPARATOR}${END}${OCLOCK}?${NOT_BEFORE_UNIT}`,
      `zwischen ${START}${OCLOCK}? und ${END}${OCLOCK}?${NOT_BEFORE_UNIT}`,
      `${NOT_AFTER_LABEL}${START}${OCLOCK}?${RANGE_SEPARATOR}${END}${OCLOCK}`,
      `${START}${OCLOCK}${RANGE_SEPARATOR}${END}${NOT_BEFORE_UNIT}`,
      createColonRangeSource('bis'),
      `${AT}(?<start>${HOUR}|${INTEGER_WORD})${OCLOCK} ?(?<minutesAfter>[0-5]\\d|${INTEGER_WORD})${AT_PHRASE_END}`,
      `${AT}${START}${OCLOCK}`,
      `${AT}(?<start>${COLON_CLOCK})`,
      `${REQUIRED_AT}(?!ein\\b)${START}${NOT_BEFORE_UNIT}`,
      `${NOT_AFTER_LABEL}(?<start>${HOUR})(?= (?:morgens|abends|nachmittags|nachts))`,
    ]),
    ...createAmbiguousTimeRules('bis'),
    ...createRules('time', ['(?<!\\bbis )(?:ab )?(?<now>jetzt(?: gleich| sofort)?|sofort)']),
    ...createRules('date', [
      ...requireAdjacentField(WEEKDAY_ABBREVIATION),
      `(?!so\\b)${WEEKDAY_ABBREVIATION}$`,
      `${NOT_AFTER_LABEL}${DAY}[./]${NUMERIC_MONTH}${BEFORE_TIME}`,
    ]),
    ...createRules('period', [
      `${PERIOD}s`,
      `(?:am|in der) ${PERIOD}`,
      `${AFTER_DATE}${PERIOD}`,
      `${AFTER_TIME}(?<period>frue?h)`,
    ]),
  ],
};
