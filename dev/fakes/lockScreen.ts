import type { LockScreen, LockScreenContent } from '@/services/lockScreen';

import type { FakeEnvironment } from './environment';

export interface FakeLockScreen extends LockScreen {
  getContent: () => LockScreenContent | undefined;
}

export function createFakeLockScreen(_environment: FakeEnvironment): FakeLockScreen {
  let content: LockScreenContent | undefined;
  return {
    async publish(newContent) {
      content = newContent;
    },
    getContent: () => content,
  };
}
