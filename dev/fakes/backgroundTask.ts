import type { BackgroundTask } from '@/services/backgroundTask';

import type { FakeEnvironment } from './environment';

export interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the listeners once, as the system would. */
  runTask: () => Promise<void>;
}

export function createFakeBackgroundTask(_environment: FakeEnvironment): FakeBackgroundTask {
  const listeners = new Set<() => Promise<unknown>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runTask() {
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };
}
