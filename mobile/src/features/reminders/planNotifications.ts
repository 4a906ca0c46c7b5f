import { describeSpan } from '@/features/items/labels';
import { selectFormatter } from '@/features/settings/profile';
import { listTimerPhases, type TimerPhase } from '@/features/timers/timerPhases';
import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@/lib/time/localDate';
import type { LocalNotification } from '@/services/notifications';
import type { RootState } from '@/shell/store';

import { listReminders, listSnoozedReminders, type Reminder } from './listReminders';
import { formatNotificationId } from './notificationId';

/** iOS keeps 64 pending notifications and drops others without an error. */
const MAX_PENDING_COUNT = 64;
const MAX_REMINDER_COUNT = 56;
const MAX_TIMER_ALERT_COUNT = 32;
/** The longest delay of an inexact Android alarm. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
/** A timer alert is useless soon after its phase has ended. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

export interface NotificationPlan {
  upcoming: LocalNotification[];
  /** Due and still valid. If the system has not delivered one yet, it must not be cancelled. */
  dueIds: string[];
}

function describeLeadTime({ span, triggerMs }: Reminder, formatter: Formatter): string {
  const leadMs = span.startMs - triggerMs;
  if (leadMs >= DAY_MS)
    return formatter.formatRelativeDate(getLocalDate(span.startMs), getLocalDate(triggerMs));
  if (leadMs >= MINUTE_MS)
    return i18n.t('reminders.startsIn', { duration: formatter.formatDuration(leadMs / MINUTE_MS) });
  if (leadMs > -MINUTE_MS) return i18n.t('reminders.startsNow');
  return i18n.t('reminders.overdue');
}

function getReminderId({ occurrence, triggerMs }: Reminder): string {
  return formatNotificationId({ type: 'reminder', triggerMs, occurrenceKey: occurrence.key });
}

function buildReminder(reminder: Reminder, formatter: Formatter): LocalNotification {
  const { occurrence, span, triggerMs } = reminder;
  const time =
    occurrence.durationMin === null
      ? formatter.formatInstantTime(span.startMs)
      : describeSpan(span, formatter);
  return {
    id: getReminderId(reminder),
    category: occurrence.kind === 'run' || occurrence.kind === 'cycle' ? 'trackedReminder' : 'reminder',
    triggerMs,
    title: occurrence.title,
    body: `${describeLeadTime(reminder, formatter)} · ${time}`,
  };
}

function buildTimerAlert({ occurrenceKey, endMs, alertTitle, alertBody }: TimerPhase): LocalNotification {
  const id = formatNotificationId({ type: 'timer', triggerMs: endMs, occurrenceKey });
  return { id, category: 'timer', triggerMs: endMs, title: alertTitle, body: alertBody };
}

/** The notifications that should be pending: timer alerts, then the nearest reminders. Needs the history. */
export function planNotifications(state: RootState, nowMs: number): NotificationPlan {
  const { records } = state;
  const isUpcoming = ({ triggerMs }: { triggerMs: number }) => triggerMs > nowMs;
  const alerts = listTimerPhases(records, nowMs - MAX_TIMER_DELAY_MS).map(buildTimerAlert);
  const reminders = [
    ...listReminders(records, nowMs - MAX_DELIVERY_DELAY_MS, MAX_PENDING_COUNT),
    ...listSnoozedReminders(records, state.reminders.saved.snoozes),
  ].sort((first, second) => first.triggerMs - second.triggerMs);

  const upcomingAlerts = alerts.filter(isUpcoming).slice(0, MAX_TIMER_ALERT_COUNT);
  const reminderCount = Math.min(MAX_REMINDER_COUNT, MAX_PENDING_COUNT - upcomingAlerts.length);
  const upcomingReminders = reminders.filter(isUpcoming).slice(0, reminderCount);
  const formatter = selectFormatter(state);
  return {
    upcoming: [...upcomingAlerts, ...upcomingReminders.map((reminder) => buildReminder(reminder, formatter))],
    dueIds: [
      ...alerts.filter((alert) => !isUpcoming(alert)).map(({ id }) => id),
      ...reminders.filter((reminder) => !isUpcoming(reminder)).map(getReminderId),
    ],
  };
}
