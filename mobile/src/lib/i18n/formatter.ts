import {
  addDays,
  getDaysBetween,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  padTwoDigits,
  SECOND_MS,
  toLocalTime,
  type LocalDate,
} from '@/lib/time/localDate';

import { i18n, type Language } from './i18n';

export interface FormatOptions {
  language: Language;
  regionCode: string | null;
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Mon, 11 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday, 11 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type Formatter = ReturnType<typeof createFormatter>;

const REFERENCE_SUNDAY = '2023-12-31';

/** Creating an Intl formatter is slow on Hermes, so each one is created once. */
function cacheByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    const value = valueByKey.get(key) ?? createValue(key);
    valueByKey.set(key, value);
    return value;
  };
}

/** Formats dates, times and numbers for one language, region and clock format. */
export function createFormatter(options: FormatOptions) {
  const { language, regionCode, uses24HourClock, firstWeekday } = options;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  const t = i18n.getFixedT(language);
  const getDateFormat = cacheByKey(
    (style: DateStyle) => new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getNumberFormat = cacheByKey(
    (maximumFractionDigits: number) => new Intl.NumberFormat(localeTag, { maximumFractionDigits }),
  );

  function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    return getDateFormat(style).format(new Date(date));
  }

  function formatMinute(minuteOfDay: number): string {
    if (uses24HourClock) return toLocalTime(minuteOfDay);
    const minute = Math.floor(minuteOfDay) % MINUTES_PER_DAY;
    const time = `${Math.floor(minute / 60) % 12 || 12}:${padTwoDigits(minute % 60)}`;
    return t(minute < 12 * 60 ? 'common.timeAm' : 'common.timePm', { time });
  }

  const formatInstantTime = (instantMs: number) => formatMinute(getMinuteOfDay(instantMs));

  return {
    ...options,
    localeTag,
    /** ISO weekdays, starting with the locale's first. */
    orderedWeekdays: Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1),
    formatDate,
    formatMinute,
    formatInstantTime,
    formatTimeSpan: (startMs: number, endMs: number) =>
      `${formatInstantTime(startMs)} – ${formatInstantTime(endMs)}`,
    formatWeekday: (weekday: number, style: DateStyle = 'weekdayShort') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatNumber: (value: number, maximumFractionDigits = 0) =>
      getNumberFormat(maximumFractionDigits).format(value),

    /** "Today", "Tomorrow", "Yesterday" or the date, with its year if that is not the current one. */
    formatRelativeDate(date: LocalDate, today: LocalDate): string {
      const dayOffset = getDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (Math.abs(dayOffset) === 1) return t(dayOffset > 0 ? 'common.tomorrow' : 'common.yesterday');
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'dayMonthYear');
    },

    /** "45 min", "2 h" or "1 h 15 min". */
    formatDuration(durationMin: number): string {
      const totalMinutes = Math.round(durationMin);
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (hours === 0) return t('common.minutesShort', { minutes });
      return minutes === 0
        ? t('common.hoursShort', { hours })
        : t('common.hoursMinutesShort', { hours, minutes });
    },
  };
}

/** "05:07" or "1:40:12". */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
