import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { addDays, getLocalDate, MINUTE_MS, type LocalDate } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import type { DayEntry } from './dayPlan';
import { getRepeatWeekdays, type RepeatRule } from './recurrence';

const REMINDER_CHOICES_MIN = [null, 0, 5, 10, 15, 30, 60, 120, 1440];

export function describeRepeat(rule: RepeatRule, formatter: Formatter): string {
  const weekdays = getRepeatWeekdays(rule);
  const pattern =
    rule.repeat === 'weekly'
      ? formatter.orderedWeekdays
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => formatter.formatWeekday(weekday))
          .join(', ')
      : i18n.t(`items.repeats.${rule.repeat}`);
  if (rule.repeat === 'none' || rule.repeatUntil === null) return pattern;
  return i18n.t('items.repeatUntilValue', {
    pattern,
    date: formatter.formatDate(rule.repeatUntil, 'dayMonthYear'),
  });
}

export function describeReminder(reminderMin: number | null, formatter: Formatter): string {
  if (reminderMin === null) return i18n.t('items.reminderOff');
  if (reminderMin === 0) return i18n.t('items.reminderAtStart');
  return i18n.t('items.reminderBefore', { duration: formatter.formatDuration(reminderMin) });
}

/** The usual reminder offsets, plus `currentMin` if it is not among them. */
export function listReminderOptions(currentMin: number | null, formatter: Formatter) {
  return [...new Set([...REMINDER_CHOICES_MIN, currentMin])].map((value) => ({
    value,
    label: describeReminder(value, formatter),
  }));
}

/** "09:00 – 10:30", with weekdays if the span crosses midnight. */
export function describeSpan({ startMs, endMs }: TimeSpan, formatter: Formatter): string {
  if (getLocalDate(startMs) >= getLocalDate(endMs - 1)) return formatter.formatTimeSpan(startMs, endMs);
  return [startMs, endMs]
    .map(
      (ms) => `${formatter.formatDate(getLocalDate(ms), 'weekdayShort')} ${formatter.formatInstantTime(ms)}`,
    )
    .join(' – ');
}

/** The line under an entry's title in a list of the entries on `date`. */
export function describeEntry(entry: DayEntry, date: LocalDate, formatter: Formatter): string | undefined {
  const { occurrence, span, isCarriedOver } = entry;
  if (occurrence.status === 'skipped') return i18n.t('items.statuses.skipped');
  if (isCarriedOver) {
    return occurrence.startDate === addDays(date, -1)
      ? i18n.t('items.fromYesterday')
      : i18n.t('items.fromDate', { date: formatter.formatDate(occurrence.startDate, 'dayMonth') });
  }
  if (!span) return undefined;
  const time = formatter.formatInstantTime(span.startMs);
  if (occurrence.status === 'running') return i18n.t('items.runningSince', { time });
  if (occurrence.status === 'planned' && occurrence.durationMin === null)
    return `${time} · ${i18n.t('items.open')}`;
  if (occurrence.status === 'planned') return describeSpan(span, formatter);
  const detail = occurrence.isEstimated
    ? i18n.t('items.estimated')
    : formatter.formatDuration((span.endMs - span.startMs) / MINUTE_MS);
  return `${describeSpan(span, formatter)} · ${detail}`;
}
