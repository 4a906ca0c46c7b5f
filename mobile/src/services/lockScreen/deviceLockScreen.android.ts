import { Linking } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import type { LockScreenCard, LockScreenClock } from '@/features/widgets/types';

import type { LockScreen } from './types';

const CHANNEL_ID = 'ongoing';
/** Tells these notifications from reminders, which the library also lists. */
const ID_PREFIX = 'ongoing:';
/** The library rejects a trigger whose time has passed when it is validated. */
const MIN_TRIGGER_DELAY_MS = 2000;

function buildChronometer(clock: LockScreenClock): NotificationAndroid {
  if (clock.type === 'text') return {};
  return clock.type === 'countdown'
    ? { showChronometer: true, chronometerDirection: 'down', timestamp: clock.endMs }
    : { showChronometer: true, chronometerDirection: 'up', timestamp: clock.baseMs };
}

function buildNotification(card: LockScreenCard, nowMs: number): Notification {
  const { clock, caption, visibleFromMs, visibleUntilMs } = card;
  return {
    id: ID_PREFIX + card.id,
    title: escapeHtml(card.title),
    body: escapeHtml(clock.type === 'text' ? `${caption} · ${clock.text}` : caption),
    data: { url: card.url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      color: card.color.light,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...buildChronometer(clock),
      ...(visibleUntilMs > 0 && { timeoutAfter: visibleUntilMs - Math.max(visibleFromMs, nowMs) }),
    },
  };
}

/** The library reads titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function openPressedCard({ type, detail }: Event): Promise<void> {
  const url = detail.notification?.data?.url;
  if (type === EventType.PRESS && typeof url === 'string') await Linking.openURL(url);
}

async function removeOtherNotifications(cards: LockScreenCard[]): Promise<void> {
  const expectedIds = new Set(cards.map(({ id }) => ID_PREFIX + id));
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id?.startsWith(ID_PREFIX) && !expectedIds.has(id)) await notifee.cancelDisplayedNotification(id);
  }
}

export function createDeviceLockScreen(): LockScreen {
  notifee.onForegroundEvent(openPressedCard);
  notifee.onBackgroundEvent(openPressedCard);
  return {
    async publish({ cards, channelName, nowMs }) {
      const dueCards = cards.filter(({ visibleFromMs }) => visibleFromMs < nowMs + MIN_TRIGGER_DELAY_MS);
      // Many phones hide low-importance notifications on the lock screen. Without a sound, this channel is silent.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        badge: false,
      });
      await notifee.cancelTriggerNotifications();
      await removeOtherNotifications(dueCards);
      // Earliest first, so that no trigger's time passes while later ones are being scheduled.
      for (const card of [...cards].sort((first, second) => first.visibleFromMs - second.visibleFromMs)) {
        const notification = buildNotification(card, nowMs);
        if (dueCards.includes(card)) {
          await notifee.displayNotification(notification);
        } else {
          await notifee.createTriggerNotification(notification, {
            type: TriggerType.TIMESTAMP,
            timestamp: card.visibleFromMs,
            alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
          });
        }
      }
    },
  };
}
