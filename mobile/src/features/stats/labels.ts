import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import type { ActivityKind } from '@/lib/records/types';
import { HOUR_MS, MINUTE_MS, type LocalDate } from '@/lib/time/localDate';

import type { Totals } from './doneEntry';
import type { DateRange } from './periods';

export type Measure = 'distance' | 'hours' | 'workouts' | 'pages' | 'rounds' | 'done';

const MEASURE_BY_KIND: Record<ActivityKind, Measure> = {
  general: 'done',
  work: 'hours',
  run: 'distance',
  cycle: 'distance',
  gym: 'workouts',
  reading: 'pages',
  focus: 'rounds',
};

/** From this many hours on, a duration is shown without minutes. */
const MIN_ROUNDED_HOURS = 100;

/** Distances are in kilometres. */
export function getMeasureValue(measure: Measure, totals: Totals): number {
  switch (measure) {
    case 'distance':
      return totals.distanceM / 1000;
    case 'hours':
      return totals.trackedMs / HOUR_MS;
    case 'pages':
      return totals.pageCount;
    case 'rounds':
      return totals.roundCount;
    case 'workouts':
    case 'done':
      return totals.doneCount;
  }
}

/** The figure that stands for `kind` in tiles and charts, or the time if sessions were only timed. */
export function chooseMeasure(kind: ActivityKind, totals: Totals): Measure {
  const measure = MEASURE_BY_KIND[kind];
  return getMeasureValue(measure, totals) === 0 && totals.trackedMs > 0 ? 'hours' : measure;
}

export function formatTotalTime(durationMs: number, formatter: Formatter): string {
  if (durationMs < MIN_ROUNDED_HOURS * HOUR_MS) return formatter.formatDuration(durationMs / MINUTE_MS);
  return i18n.t('stats.values.hours', { value: formatter.formatNumber(durationMs / HOUR_MS) });
}

export function formatMeasure(measure: Measure | 'sessions', value: number, formatter: Formatter): string {
  if (measure === 'hours') return formatTotalTime(value * HOUR_MS, formatter);
  return i18n.t(`stats.values.${measure}`, { count: value, value: formatter.formatNumber(value, 1) });
}

/** "21.4 km", "3 workouts" or "32 h", by kind. */
export function describeTotals(kind: ActivityKind, totals: Totals, formatter: Formatter): string {
  const measure = chooseMeasure(kind, totals);
  return formatMeasure(measure, getMeasureValue(measure, totals), formatter);
}

/** A `share` below 1 is never rounded up to 100%. */
export function formatPercent(share: number, formatter: Formatter): string {
  const percent = share < 1 ? Math.min(99, share * 100) : share * 100;
  return i18n.t('stats.percent', { value: formatter.formatNumber(percent) });
}

/** "11 Jan", with the year if that is not the current one. */
export function formatDay(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return formatter.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

export function describeRange(
  { fromDate, toDate }: DateRange,
  today: LocalDate,
  formatter: Formatter,
): string {
  return `${formatDay(fromDate, toDate, formatter)} – ${formatDay(toDate, today, formatter)}`;
}

export function describeComparison(plannedMs: number, actualMs: number, formatter: Formatter): string {
  return i18n.t('stats.comparisonValue', {
    planned: formatTotalTime(plannedMs, formatter),
    actual: formatTotalTime(actualMs, formatter),
  });
}
