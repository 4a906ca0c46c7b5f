import { getOccurrence, getPlannedSpan, isUnfinished, type Occurrence } from '@/features/items/occurrence';
import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { selectFormatter } from '@/features/settings/profile';
import { i18n } from '@/lib/i18n/i18n';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import type { NotificationAction, NotificationResponse } from '@/services/notifications';
import type { AppThunk } from '@/shell/store';

import { formatNotificationId, parseNotificationId } from './notificationId';
import { remindersChanged, savedRemindersChanged, type NotificationLink } from './remindersSlice';

const SNOOZE_MS = 10 * MINUTE_MS;
const HANDLED_RESPONSE_COUNT = 20;

type ActionResult = Omit<NotificationLink, 'occurrenceKey'> & { isLimitReached?: boolean };

function snoozeReminder(occurrence: Occurrence): AppThunk<ActionResult> {
  return (dispatch, getState, { services }) => {
    const span = getPlannedSpan(occurrence);
    if (!span || occurrence.status !== 'planned') return { screen: 'item' };
    const triggerMs = services.clock.getNow() + SNOOZE_MS;
    const otherSnoozes = getState().reminders.saved.snoozes.filter(
      (snooze) => snooze.occurrenceKey !== occurrence.key && snooze.triggerMs > triggerMs - DAY_MS,
    );
    const snooze = { occurrenceKey: occurrence.key, startMs: span.startMs, triggerMs };
    dispatch(savedRemindersChanged({ snoozes: [...otherSnoozes, snooze] }));
    const time = selectFormatter(getState()).formatInstantTime(triggerMs);
    return { screen: null, message: i18n.t('reminders.snoozed', { time }) };
  };
}

function applyAction(action: NotificationAction, occurrence: Occurrence): AppThunk<ActionResult> {
  return (dispatch) => {
    const { key, title } = occurrence;
    switch (action) {
      case 'open':
        return { screen: occurrence.status === 'running' ? 'session' : 'item' };
      case 'start':
        return dispatch(startTimer(key)) === 'started'
          ? { screen: 'session' }
          : { screen: 'item', message: i18n.t('timers.limitReached'), isLimitReached: true };
      case 'done':
        dispatch(finishOccurrence(key));
        return { screen: null, message: i18n.t('timers.finished', { title }) };
      case 'snooze':
        return dispatch(snoozeReminder(occurrence));
    }
  };
}

/** Explains a refused Start while no screen is visible. */
function notifyTimerLimit({ key, title }: Occurrence): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { services }) => {
    const triggerMs = services.clock.getNow() + SECOND_MS;
    const id = formatNotificationId({ type: 'notice', triggerMs, occurrenceKey: key });
    const body = i18n.t('timers.limitReached');
    return services.notifications.schedule({ id, category: 'timer', triggerMs, title, body });
  };
}

/** Applies a tap on a notification or on one of its buttons, at most once. Needs the loaded history. */
export function applyResponse(response: NotificationResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { notificationId, action, opensApp } = response;
    const reference = parseNotificationId(notificationId);
    const responseId = `${action}/${notificationId}`;
    const { handledResponseIds } = getState().reminders.saved;
    if (!reference || handledResponseIds.includes(responseId)) return;
    dispatch(
      savedRemindersChanged({
        handledResponseIds: [...handledResponseIds, responseId].slice(-HANDLED_RESPONSE_COUNT),
      }),
    );

    const { occurrenceKey } = reference;
    const occurrence = getOccurrence(getState().records, occurrenceKey);
    // A stale notification must not restart or change an occurrence that is done or skipped.
    const { isLimitReached, ...link }: ActionResult =
      occurrence && isUnfinished(occurrence) ? dispatch(applyAction(action, occurrence)) : { screen: 'item' };
    const isVisible = opensApp || services.system.isInForeground();
    if (isVisible) dispatch(remindersChanged({ pendingLink: { ...link, occurrenceKey } }));

    // Android leaves a notification in the tray after a button press.
    await services.notifications.dismiss(notificationId);
    if (occurrence && isLimitReached && !isVisible) await dispatch(notifyTimerLimit(occurrence));
  };
}
