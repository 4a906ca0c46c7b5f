import type { BackgroundTask } from '@/services/backgroundTask';

import type { FakeEnvironment } from './environment';

export function createFakeBackgroundTask(_environment: FakeEnvironment): BackgroundTask {
  return {};
}
