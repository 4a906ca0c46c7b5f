import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'periodic-refresh';
const MINIMUM_INTERVAL_MIN = 60;

export interface BackgroundTask {
  /**
   * Runs `listener` whenever the system grants background time, at most hourly and possibly never.
   * Subscribe while the app starts, because the system can launch the task without any screen.
   */
  subscribe: (listener: () => Promise<unknown>) => () => void;
}

/** Must be called at module scope, as expo-task-manager requires. */
export function createDeviceBackgroundTask(): BackgroundTask {
  const listeners = new Set<() => Promise<unknown>>();
  defineTask(TASK_NAME, async () => {
    const results = await Promise.allSettled([...listeners].map((listener) => listener()));
    const hasFailed = results.some(({ status }) => status === 'rejected');
    return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
