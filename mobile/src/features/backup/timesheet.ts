import Papa from 'papaparse';

import { resolveOccurrence, type Occurrence } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { getData, listRecords } from '@/lib/records/queries';
import type { ActivityKind, Records } from '@/lib/records/types';
import {
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  padTwoDigits,
  type LocalDate,
} from '@/lib/time/localDate';
import { getDaySpan, getOverlapMs, type TimeSpan } from '@/lib/time/timeSpan';

/** An omitted field does not restrict the rows. Both dates are inclusive. */
export interface TimesheetFilter {
  kind?: ActivityKind;
  fromDate?: LocalDate;
  toDate?: LocalDate;
}

/** One occurrence on one date. The span includes pauses; `trackedMs` does not. */
export interface TimesheetRow extends TimeSpan {
  date: LocalDate;
  occurrence: Occurrence;
  trackedMs: number;
}

const COLUMN_NAMES = [
  'date',
  'title',
  'kind',
  'project',
  'start',
  'end',
  'breaks',
  'duration',
  'hours',
] as const;

// Papa Parse's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function splitByDate(records: Records, occurrence: Occurrence, nowMs: number): TimesheetRow[] {
  const spans = getTrackedIntervals(records, occurrence).map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? nowMs,
  }));
  const dates = spans.flatMap(({ startMs, endMs }) => listDates(getLocalDate(startMs), getLocalDate(endMs)));
  return [...new Set(dates)].flatMap((date) => {
    const day = getDaySpan(date);
    const daySpans = spans.filter((span) => getOverlapMs(span, day) > 0);
    if (daySpans.length === 0) return [];
    return {
      date,
      occurrence,
      startMs: Math.max(day.startMs, Math.min(...daySpans.map(({ startMs }) => startMs))),
      endMs: Math.min(day.endMs, Math.max(...daySpans.map(({ endMs }) => endMs))),
      trackedMs: getElapsedMs(daySpans, nowMs, day),
    };
  });
}

/** Oldest first. A running timer counts until `nowMs`. Needs the loaded history. */
export function listTimesheetRows(records: Records, filter: TimesheetFilter, nowMs: number): TimesheetRow[] {
  const { kind, fromDate, toDate } = filter;
  return listRecords(records, 'occurrenceStatus')
    .flatMap(({ data }) => resolveOccurrence(records, data) ?? [])
    .filter((occurrence) => !kind || occurrence.kind === kind)
    .flatMap((occurrence) => splitByDate(records, occurrence, nowMs))
    .filter(({ date }) => (!fromDate || date >= fromDate) && (!toDate || date <= toDate))
    .sort((first, second) => first.startMs - second.startMs);
}

function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}`;
}

/** Excel needs the byte order mark to read UTF-8, and expects semicolons where the decimal sign is a comma. */
export function formatTimesheet(records: Records, rows: TimesheetRow[], formatter: Formatter): string {
  const t = i18n.getFixedT(formatter.language);
  const hasDecimalPoint = formatter.formatNumber(0.5, 1).includes('.');
  const data = rows.map(({ date, occurrence, startMs, endMs, trackedMs }) => [
    date,
    occurrence.title,
    t(`common.kinds.${occurrence.kind}`),
    getData(records, 'project', occurrence.projectId ?? '')?.name ?? '',
    getLocalTime(startMs),
    getLocalDate(endMs) === date ? getLocalTime(endMs) : '24:00',
    formatHoursAndMinutes(endMs - startMs - trackedMs),
    formatHoursAndMinutes(trackedMs),
    formatter.formatNumber(trackedMs / HOUR_MS, 2),
  ]);
  const csv = Papa.unparse(
    { fields: COLUMN_NAMES.map((name) => t(`backup.columns.${name}`)), data },
    { delimiter: hasDecimalPoint && formatter.language === 'en' ? ',' : ';', escapeFormulae: FORMULA_PREFIX },
  );
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
