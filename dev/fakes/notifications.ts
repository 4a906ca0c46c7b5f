import type { Notifications } from '@/services/notifications';

import type { FakeEnvironment } from './environment';

export function createFakeNotifications(_environment: FakeEnvironment): Notifications {
  return {};
}
