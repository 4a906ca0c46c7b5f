import type { LockScreen } from '@/services/lockScreen';

import type { FakeEnvironment } from './environment';

export function createFakeLockScreen(_environment: FakeEnvironment): LockScreen {
  return {};
}
