import {
  addDays,
  addMonths,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/lib/time/localDate';

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

export const PERIOD_UNITS = ['week', 'month', 'year', 'all'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

const MIN_CHART_YEAR_COUNT = 3;

export function isInRange(date: LocalDate, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

function getYearRange(year: number): DateRange {
  const yearText = String(year).padStart(4, '0');
  return { fromDate: `${yearText}-01-01`, toDate: `${yearText}-12-31` };
}

function getMonthRange(date: LocalDate): DateRange {
  return { fromDate: getMonthStart(date), toDate: getMonthEnd(date) };
}

/** The calendar week, month or year that contains `date`. */
export function getPeriod(unit: Exclude<PeriodUnit, 'all'>, date: LocalDate, firstWeekday: number): Period {
  if (unit === 'year') return { unit, ...getYearRange(getYear(date)) };
  if (unit === 'month') return { unit, ...getMonthRange(date) };
  const fromDate = getWeekStart(date, firstWeekday);
  return { unit, fromDate, toDate: addDays(fromDate, 6) };
}

/** The whole years that cover `history`, and at least MIN_CHART_YEAR_COUNT. */
export function getAllTimePeriod(history: DateRange): Period {
  const lastYear = getYear(history.toDate);
  const firstYear = Math.min(getYear(history.fromDate), lastYear - MIN_CHART_YEAR_COUNT + 1);
  return { unit: 'all', fromDate: getYearRange(firstYear).fromDate, toDate: getYearRange(lastYear).toDate };
}

export function getTrailingRange(toDate: LocalDate, dayCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

/** The ranges of a chart's bars: days in a week or month, months in a year, and years in all time. */
export function listBuckets({ unit, fromDate, toDate }: Period): DateRange[] {
  if (unit === 'year')
    return Array.from({ length: 12 }, (_, index) => getMonthRange(addMonths(fromDate, index)));
  if (unit === 'all') {
    const yearCount = getYear(toDate) - getYear(fromDate) + 1;
    return Array.from({ length: yearCount }, (_, index) => getYearRange(getYear(fromDate) + index));
  }
  return listDates(fromDate, toDate).map((date) => ({ fromDate: date, toDate: date }));
}
