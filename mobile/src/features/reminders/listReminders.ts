import {
  getOccurrence,
  getOccurrenceKey,
  getPlannedSpan,
  resolveOccurrence,
  type Occurrence,
  type OccurrenceReference,
} from '@/features/items/occurrence';
import { expandSeries, listCalendarDays } from '@/features/items/recurrence';
import { listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD, listWeekShardNames, MAX_SPAN_DAYS } from '@/lib/records/shardNames';
import type { PlanFields, Records } from '@/lib/records/types';
import { addDays, getLocalDate, MINUTE_MS, toInstantMs, type LocalDate } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import type { Snooze } from './remindersSlice';

const HORIZON_WEEK_COUNT = 54;

export interface Reminder {
  occurrence: Occurrence;
  span: TimeSpan;
  triggerMs: number;
}

function hasReminder(plan: PlanFields | null): boolean {
  return plan !== null && plan.reminderMin !== null && plan.startTime !== null;
}

function listWeekCandidates(records: Records, monday: LocalDate): OccurrenceReference[] {
  const series = listShard(records, 'item', GLOBAL_SHARD).filter(({ data }) => hasReminder(data));
  const days = series.length > 0 ? listCalendarDays(monday, addDays(monday, 6)) : [];
  return [
    ...series.flatMap(({ id, data }) =>
      expandSeries(data, days).map((occurrenceDate) => ({ itemId: id, occurrenceDate })),
    ),
    ...listShard(records, 'item', monday)
      .filter(({ data }) => hasReminder(data))
      .map(({ id }) => ({ itemId: id, occurrenceDate: null })),
    ...listShard(records, 'occurrenceOverride', monday)
      .filter(({ data }) => hasReminder(data.plan))
      .map(({ data }) => data),
  ];
}

function getReminder(occurrence: Occurrence | null): Reminder | null {
  if (occurrence?.status !== 'planned' || occurrence.reminderMin === null) return null;
  const span = getPlannedSpan(occurrence);
  return span && { occurrence, span, triggerMs: span.startMs - occurrence.reminderMin * MINUTE_MS };
}

/**
 * The reminders after `fromMs`, in no set order. Reads week by week for up to a year, and stops once the
 * nearest `requiredCount` are among them, so the cost does not depend on the history.
 */
export function listReminders(records: Records, fromMs: number, requiredCount: number): Reminder[] {
  const reminderByKey = new Map<string, Reminder>();
  const fromDate = getLocalDate(fromMs);
  for (const monday of listWeekShardNames(fromDate, addDays(fromDate, HORIZON_WEEK_COUNT * 7))) {
    const candidates = listWeekCandidates(records, monday);
    for (const reference of candidates) {
      const reminder = getReminder(resolveOccurrence(records, reference));
      if (reminder && reminder.triggerMs > fromMs) reminderByKey.set(getOccurrenceKey(reference), reminder);
    }
    // The longest offset lets an occurrence of a later week trigger this early.
    const completeUntilMs = toInstantMs(addDays(monday, 7 - MAX_SPAN_DAYS));
    const finalReminders = [...reminderByKey.values()].filter(({ triggerMs }) => triggerMs < completeUntilMs);
    if (finalReminders.length >= requiredCount) break;
  }
  return [...reminderByKey.values()];
}

/** Keeps the snoozes whose occurrence is still planned for the same start, with its reminder on. */
export function listSnoozedReminders(records: Records, snoozes: Snooze[]): Reminder[] {
  return snoozes.flatMap(({ occurrenceKey, startMs, triggerMs }) => {
    const reminder = getReminder(getOccurrence(records, occurrenceKey));
    return reminder?.span.startMs === startMs ? [{ ...reminder, triggerMs }] : [];
  });
}
