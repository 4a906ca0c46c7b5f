import { createSelector } from '@reduxjs/toolkit';

import { observeLocalTimers } from '@/features/timers/observeLocalTimers';
import type { ActiveTimer } from '@/features/timers/timerState';
import { observeStore } from '@/lib/observeStore';
import { getData } from '@/lib/records/queries';
import type { TrackPoint } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import type { Runtime } from '@/shell/runtime';
import type { RootState } from '@/shell/store';

import { GpsReceiver } from './GpsReceiver';
import { listTrackTimers, Recordings } from './Recordings';
import { gpsStatusChanged } from './trackingSlice';
import { TRACK_KINDS } from './trackRecords';

/**
 * A pause records nothing, but the receiver stays on this long: a phone cannot start it from the background,
 * where Resume on the watch or the lock screen arrives.
 */
export const PAUSE_STANDBY_MS = 15 * MINUTE_MS;

function needsReceiver({ intervals }: ActiveTimer, nowMs: number): boolean {
  return nowMs - (intervals.at(-1)?.endMs ?? nowMs) < PAUSE_STANDBY_MS;
}

/** Changes whenever a run or ride starts, pauses, ends, is corrected or moves to another phone. */
const selectTimerSignature = createSelector([(state: RootState) => state.records], (records) =>
  JSON.stringify(
    listTrackTimers(records).map(({ occurrence: { key }, intervals }) => [
      key,
      intervals,
      getData(records, 'trackSession', key)?.recordingDeviceId,
    ]),
  ),
);

/** Records the route of each run or ride that was started on this phone, with or without a screen. */
export function startTracking(runtime: Runtime): void {
  const { store, services } = runtime;
  const recordings = new Recordings(runtime);
  const receiver = new GpsReceiver(services);
  let lastTask = runtime.waitUntilReady();

  /** Runs tasks one at a time. A failure is logged and does not end the recording. */
  function enqueueTask(task: () => Promise<void> | void): Promise<void> {
    lastTask = lastTask.then(task).catch((error: unknown) => console.warn('Route recording failed.', error));
    return lastTask;
  }

  async function updateTracking(fixes: TrackPoint[] = [], shouldRestart = false): Promise<void> {
    const timers = await recordings.updateRecorders(fixes);
    const status = store.getState().tracking.gpsStatus;
    if (timers.some((timer) => needsReceiver(timer, services.clock.getNow()))) {
      if (shouldRestart || status === 'off' || status === 'unknown')
        store.dispatch(gpsStatusChanged(await receiver.startUpdates()));
    } else if (status !== 'off') {
      await receiver.stopUpdates();
      store.dispatch(gpsStatusChanged('off'));
    }
  }

  const requestUpdate = () => void enqueueTask(updateTracking);

  services.location.setFixHandler(async (fixes) => {
    await enqueueTask(() => updateTracking(fixes));
    // The system can end a background launch once this resolves. The database reports and retries a failed write.
    await runtime.database.flush().catch(() => {});
  });
  // Access can change while the app is hidden, and a start from the background can fail without an error.
  services.system.subscribeToForeground(
    () => void enqueueTask(() => updateTracking([], services.system.isInForeground())),
  );
  observeStore(store, selectTimerSignature, requestUpdate);
  observeStore(store, (state) => state.tracking.gpsStatus === 'unknown', requestUpdate);
  void observeLocalTimers(runtime, TRACK_KINDS, ({ key, status }) => {
    if (status === 'done') void enqueueTask(() => recordings.recalculateSession(key));
  });
  requestUpdate();
}
