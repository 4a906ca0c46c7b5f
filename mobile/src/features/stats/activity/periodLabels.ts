import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import type { LocalDate } from '@/lib/time/localDate';

import { describeRange } from '../labels';
import { isInRange, type Period, type PeriodUnit } from '../periods';

export function describePeriod(period: Period, today: LocalDate, formatter: Formatter): string {
  switch (period.unit) {
    case 'week':
      return isInRange(today, period) ? i18n.t('stats.thisWeek') : describeRange(period, today, formatter);
    case 'month':
      return formatter.formatDate(period.fromDate, 'monthYear');
    case 'year':
      return period.fromDate.slice(0, 4);
    case 'all':
      return i18n.t('stats.allTime');
  }
}

/** Names the bucket that starts on `date` in a period of `unit`: in full, and short for the axis. */
export function getBucketLabels(unit: PeriodUnit, date: LocalDate, { formatDate }: Formatter) {
  switch (unit) {
    case 'week':
      return { name: formatDate(date), axisLabel: formatDate(date, 'weekdayNarrow') };
    case 'month':
      return { name: formatDate(date), axisLabel: String(Number(date.slice(8))) };
    case 'year':
      return { name: formatDate(date, 'monthYear'), axisLabel: formatDate(date, 'monthShort') };
    case 'all':
      return { name: date.slice(0, 4), axisLabel: date.slice(0, 4) };
  }
}
