import { observeLocalTimers } from '@/features/timers/observeLocalTimers';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { Runtime } from '@/shell/runtime';

import { getFocusRun, putFocusRun } from './focusSchedule';

/** Creates a focus timer's run and keeps its count of completed rounds in step with the tracked time. */
export function startFocus(runtime: Runtime): void {
  const { store, services } = runtime;
  void observeLocalTimers(runtime, ['focus'], (occurrence) => {
    const { records } = store.getState();
    const intervals = getTrackedIntervals(records, occurrence);
    if (intervals.length === 0) return;
    const storedRun = getData(records, 'focusRun', occurrence.key);
    const elapsedMs = getElapsedMs(intervals, services.clock.getNow());
    const change = putFocusRun(occurrence, getFocusRun(records, occurrence), elapsedMs);
    if (storedRun?.completed !== change.data?.completed || storedRun?.startedAt !== change.data?.startedAt) {
      store.dispatch(commitChanges([change]));
    }
  });
}
