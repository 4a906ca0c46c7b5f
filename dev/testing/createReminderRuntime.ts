import { startReminders } from '@/features/reminders/startReminders';
import { getLocalDate, getLocalTime } from '@/lib/time/localDate';
import type { FakeOptions } from '@dev/fakes/createFakeServices';

import { createTestRuntime } from './createTestRuntime';

/** The fakes resolve at once, so all their work is done before the next macrotask. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A test runtime with reminders started. */
export async function createReminderRuntime(options: FakeOptions = {}) {
  const runtime = await createTestRuntime(options);
  const { notifications } = runtime.services;
  startReminders(runtime);
  await flushPromises();
  return {
    ...runtime,
    notifications,
    /** Waits for the reconciliation, then lists the pending notifications as "YYYY-MM-DD HH:mm title". */
    async listPending(): Promise<string[]> {
      await flushPromises();
      return notifications
        .listScheduled()
        .map(({ triggerMs, title }) => `${getLocalDate(triggerMs)} ${getLocalTime(triggerMs)} ${title}`);
    },
  };
}
