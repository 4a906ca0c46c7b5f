export type Notifications = object;

export function createDeviceNotifications(): Notifications {
  return {};
}
