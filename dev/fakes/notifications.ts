import type {
  LocalNotification,
  NotificationAction,
  NotificationLabels,
  NotificationResponse,
  Notifications,
} from '@/services/notifications';

import type { FakeEnvironment } from './environment';

const IOS_PENDING_LIMIT = 64;
/** The user's answer outlasts a restart, as on a phone. */
const PERMISSION_KEY = 'fake/notificationPermission';

export interface FakeNotifications extends Notifications {
  labels: NotificationLabels | null;
  /** The switch in the system settings. While it is undetermined, the answer to the prompt counts. */
  permissionStatus: 'undetermined' | 'granted' | 'denied';
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** By trigger time. */
  listScheduled: () => LocalNotification[];
  listPresented: () => LocalNotification[];
  /** Presses a notification or one of its buttons. */
  sendResponse: (notificationId: string, action: NotificationAction, opensApp?: boolean) => Promise<void>;
}

/** Presents a notification when the clock passes its trigger, and refuses more than iOS keeps. */
export function createFakeNotifications({ clock, storage }: FakeEnvironment): FakeNotifications {
  const scheduledById = new Map<string, LocalNotification>();
  const presentedById = new Map<string, LocalNotification>();
  let handleResponse = async (_response: NotificationResponse) => {};

  clock.subscribe(() => {
    for (const [id, notification] of scheduledById) {
      if (notification.triggerMs > clock.getNow()) continue;
      scheduledById.delete(id);
      presentedById.set(id, notification);
    }
  });

  const fake: FakeNotifications = {
    labels: null,
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    listScheduled: () =>
      [...scheduledById.values()].sort((first, second) => first.triggerMs - second.triggerMs),
    listPresented: () => [...presentedById.values()],
    sendResponse: (notificationId, action, opensApp = true) =>
      handleResponse({ notificationId, action, opensApp }),
    registerLabels: async (labels) => void (fake.labels = labels),
    async getPermission() {
      const savedAnswer = await storage.getItem(PERMISSION_KEY);
      const status = fake.permissionStatus === 'undetermined' ? savedAnswer : fake.permissionStatus;
      return { isGranted: status === 'granted', canRequest: status !== 'denied' };
    },
    async requestPermission() {
      fake.promptCount += 1;
      await storage.setItem(PERMISSION_KEY, fake.promptAnswer);
      return fake.getPermission();
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    listPresentedIds: async () => [...presentedById.keys()],
    async schedule(notification) {
      if (!scheduledById.has(notification.id) && scheduledById.size >= IOS_PENDING_LIMIT) {
        throw new Error(`More than ${IOS_PENDING_LIMIT} notifications are pending.`);
      }
      scheduledById.set(notification.id, notification);
    },
    cancel: async (id) => void scheduledById.delete(id),
    dismiss: async (id) => void presentedById.delete(id),
    setResponseHandler: (handler) => void (handleResponse = handler),
  };
  return fake;
}
