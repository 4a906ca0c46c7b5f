/** A `notice` is sent at once and is not part of the notification plan. */
const NOTIFICATION_TYPES = ['reminder', 'timer', 'notice'] as const;

/** A notification's id holds all that a response needs, so no payload has to survive an app update. */
export interface NotificationReference {
  type: (typeof NOTIFICATION_TYPES)[number];
  triggerMs: number;
  occurrenceKey: string;
}

export function formatNotificationId({ type, triggerMs, occurrenceKey }: NotificationReference): string {
  return `${type}/${Math.round(triggerMs)}/${occurrenceKey}`;
}

/** Returns null for another notification of the app, such as the lock-screen timer. */
export function parseNotificationId(id: string): NotificationReference | null {
  const [, typeName, triggerMs, occurrenceKey] = /^(\w+)\/(\d+)\/(.+)$/.exec(id) ?? [];
  const type = NOTIFICATION_TYPES.find((candidate) => candidate === typeName);
  if (!type || !occurrenceKey) return null;
  return { type, triggerMs: Number(triggerMs), occurrenceKey };
}
