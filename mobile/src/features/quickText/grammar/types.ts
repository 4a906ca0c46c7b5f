export type DayPeriod = 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

/** `weekdayLabel` is the redundant weekday in "Friday 15 January". */
export type Field = 'date' | 'weekdayLabel' | 'time' | 'duration' | 'period';

/** The named capture groups of a rule. Each field's parser documents the names that it reads. */
export type Captures = Partial<Record<string, string>>;

export interface Rule {
  field: Field;
  pattern: RegExp;
}

/** Synonyms in folded form (see `foldAndMaskText`), separated by `|`. */
export type WordList = string;

export interface Grammar {
  /** Number morphemes, whose values add up within one expression: "forty five", "zweieinhalb". */
  numberValues: Record<string, number>;
  /** Indexed by the offset from today, in days. */
  relativeDays: WordList[];
  /** Indexed like `Date.getDay()`. */
  weekdays: WordList[];
  /** Indexed like `Date.getMonth()`. */
  months: WordList[];
  periods: Record<DayPeriod, WordList>;
  /** Title words that disambiguate an hour from 1 to 12: "dinner at 7". */
  periodHints: Partial<Record<DayPeriod, RegExp>>;
  /** Whether "3:30" can mean 15:30. */
  isTwelveHourClock: boolean;
  /** Words that identify the language when it is not the app's language. */
  keywords: RegExp;
  /** In order of precedence: the first rule that matches determines its field. */
  rules: Rule[];
}

export interface ParseContext {
  grammar: Grammar;
  now: Date;
}
