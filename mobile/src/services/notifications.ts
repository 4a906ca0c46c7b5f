import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/lib/time/localDate';

const RESPONSE_TASK_NAME = 'notification-response';
const BUTTON_ACTIONS = ['start', 'done', 'snooze'] as const;

type ButtonAction = (typeof BUTTON_ACTIONS)[number];
export type NotificationAction = ButtonAction | 'open';

/** A `trackedReminder` is for an activity that records a route. A `timer` alert has no buttons. */
export type NotificationCategory = 'reminder' | 'trackedReminder' | 'timer';

export interface LocalNotification {
  id: string;
  category: NotificationCategory;
  triggerMs: number;
  title: string;
  body: string;
}

export interface NotificationResponse {
  notificationId: string;
  action: NotificationAction;
  /** Whether the response brought the app to the foreground. */
  opensApp: boolean;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** False once the system no longer shows its prompt. */
  canRequest: boolean;
}

export type NotificationLabels = Record<ButtonAction | 'reminderChannel' | 'timerChannel', string>;

export interface Notifications {
  /** Registers the buttons and Android's channels. Call it before anything else and after a language change. */
  registerLabels: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listScheduledIds: () => Promise<string[]>;
  listPresentedIds: () => Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule: (notification: LocalNotification) => Promise<unknown>;
  cancel: (id: string) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  /** Call once at module scope. Includes the response that launched the app. A response can arrive twice. */
  setResponseHandler: (handleResponse: (response: NotificationResponse) => Promise<void>) => void;
}

// Only Android runs a task for a button of a closed app, so on iOS each button opens the app.
const BUTTONS_OPEN_APP = Platform.OS === 'ios';

async function registerLabels(labels: NotificationLabels): Promise<void> {
  const buttons = BUTTON_ACTIONS.map((action) => ({
    identifier: action,
    buttonTitle: labels[action],
    options: { opensAppToForeground: BUTTONS_OPEN_APP },
  }));
  // Android starts location updates only for a visible app. A button that opens the app also launches the
  // headless response task, which races with the app for expo-task-manager and can break the location task.
  const trackedButtons = buttons.filter(({ identifier }) => BUTTONS_OPEN_APP || identifier !== 'start');
  await ExpoNotifications.setNotificationCategoryAsync('reminder', buttons);
  await ExpoNotifications.setNotificationCategoryAsync('trackedReminder', trackedButtons);
  if (Platform.OS !== 'android') return;
  const importance = ExpoNotifications.AndroidImportance.HIGH;
  await ExpoNotifications.setNotificationChannelAsync('reminders', {
    name: labels.reminderChannel,
    importance,
  });
  await ExpoNotifications.setNotificationChannelAsync('timers', { name: labels.timerChannel, importance });
}

function scheduleNotification({ id, category, triggerMs, title, body }: LocalNotification): Promise<string> {
  const isTimer = category === 'timer';
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: 'timeSensitive',
      priority: ExpoNotifications.AndroidNotificationPriority.HIGH,
      ...(isTimer ? {} : { categoryIdentifier: category }),
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to the second and refuses a date in the past.
      date: Math.ceil(triggerMs / SECOND_MS) * SECOND_MS,
      channelId: isTimer ? 'timers' : 'reminders',
    },
  });
}

function toPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status.granted, canRequest: status.canAskAgain };
}

function toResponse(response: ExpoNotifications.NotificationResponse): NotificationResponse {
  const action = BUTTON_ACTIONS.find((candidate) => candidate === response.actionIdentifier) ?? 'open';
  const notificationId = response.notification.request.identifier;
  return { notificationId, action, opensApp: action === 'open' || BUTTONS_OPEN_APP };
}

function setResponseHandler(handleResponse: (response: NotificationResponse) => Promise<void>): void {
  defineTask<ExpoNotifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(toResponse(data));
  });
  if (!BUTTONS_OPEN_APP) void ExpoNotifications.registerTaskAsync(RESPONSE_TASK_NAME);
  ExpoNotifications.addNotificationResponseReceivedListener(
    (response) => void handleResponse(toResponse(response)),
  );
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) void handleResponse(toResponse(launchResponse));
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification is silent and hidden while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    registerLabels,
    schedule: scheduleNotification,
    setResponseHandler,
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(toPermission),
    requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(toPermission),
    listScheduledIds: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    listPresentedIds: async () =>
      (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    dismiss: ExpoNotifications.dismissNotificationAsync,
  };
}
