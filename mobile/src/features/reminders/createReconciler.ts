import { shallowEqual } from 'react-redux';

import { getOccurrence } from '@/features/items/occurrence';
import { i18n } from '@/lib/i18n/i18n';
import type { Records } from '@/lib/records/types';
import type { LocalNotification } from '@/services/notifications';
import type { Runtime } from '@/shell/runtime';

import { parseNotificationId } from './notificationId';
import { refreshPermission } from './permission';
import { planNotifications } from './planNotifications';
import { remindersChanged } from './remindersSlice';

function isPlannedType(notificationId: string): boolean {
  const type = parseNotificationId(notificationId)?.type;
  return type === 'reminder' || type === 'timer';
}

/** A reminder is obsolete once its occurrence is no longer planned; a timer alert once it no longer runs. */
function isObsolete(records: Records, notificationId: string): boolean {
  const reference = parseNotificationId(notificationId);
  if (!reference) return false;
  const expectedStatus = reference.type === 'timer' ? 'running' : 'planned';
  return getOccurrence(records, reference.occurrenceKey)?.status !== expectedStatus;
}

/** Returns a function that makes the system's notifications match the records. It never rejects. */
export function createReconciler({ store, services, waitForHistory }: Runtime): () => Promise<void> {
  const { notifications, clock } = services;
  // Starts empty, so each launch schedules everything again: a force stop on Android drops the alarms
  // but leaves them in the list of scheduled notifications.
  let lastScheduledById = new Map<string, LocalNotification>();
  let configuredLanguage: string | null = null;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function configureLabels(): Promise<void> {
    const { language } = i18n;
    if (language === configuredLanguage) return;
    await notifications.registerLabels({
      start: i18n.t('reminders.start'),
      done: i18n.t('common.done'),
      snooze: i18n.t('reminders.snooze'),
      reminderChannel: i18n.t('reminders.reminderChannel'),
      timerChannel: i18n.t('reminders.timerChannel'),
    });
    configuredLanguage = language;
  }

  async function scheduleChanged(upcoming: LocalNotification[], pendingIds: string[]): Promise<void> {
    const previousById = lastScheduledById;
    lastScheduledById = new Map();
    await Promise.all(
      upcoming.map(async (notification) => {
        const { id, triggerMs } = notification;
        const isCurrent = pendingIds.includes(id) && shallowEqual(previousById.get(id), notification);
        // The trigger can pass while the permission prompt is open.
        if (!isCurrent && triggerMs > clock.getNow()) await notifications.schedule(notification);
        lastScheduledById.set(id, notification);
      }),
    );
  }

  async function reconcileNotifications(): Promise<void> {
    await waitForHistory();
    await configureLabels();
    const state = store.getState();
    const { upcoming, dueIds } = planNotifications(state, clock.getNow());
    const validIds = new Set([...upcoming.map(({ id }) => id), ...dueIds]);
    const pendingIds = await notifications.listScheduledIds();
    const presentedIds = await notifications.listPresentedIds();
    await Promise.all([
      ...pendingIds.filter((id) => isPlannedType(id) && !validIds.has(id)).map(notifications.cancel),
      ...presentedIds.filter((id) => isObsolete(state.records, id)).map(notifications.dismiss),
    ]);
    if (await store.dispatch(refreshPermission(upcoming.length > 0))) {
      await scheduleChanged(upcoming, pendingIds);
    }
  }

  async function runQueued(): Promise<void> {
    isRunQueued = false;
    const [result] = await Promise.allSettled([reconcileNotifications()]);
    store.dispatch(remindersChanged({ hasSchedulingFailed: result.status === 'rejected' }));
  }

  // Runs never overlap, and all requests made during one run share the next.
  return () => {
    if (!isRunQueued) lastRun = lastRun.then(runQueued);
    isRunQueued = true;
    return lastRun;
  };
}
