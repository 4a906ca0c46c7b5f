import { ApiError, hasErrorCode } from '@/features/account/apiReplies';
import { expireSession } from '@/features/account/sessionActions';
import type { AppThunk } from '@/shell/store';

import { loadCheckpoint, resetCheckpoint, type Checkpoint } from './checkpoint';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { isCancelled, throwIfCancelled, type SyncRun } from './syncRun';
import { syncStateChanged } from './syncSlice';

async function exchangeRecords(run: SyncRun, checkpoint: Checkpoint): Promise<void> {
  try {
    await pushRecords(run);
  } catch (error) {
    // A batch that the server keeps refusing must not hold back the changes of other devices.
    const isRefused = error instanceof ApiError && error.status !== null && error.status !== 401;
    if (isRefused) await pullRecords(run, checkpoint);
    throw error;
  }
  await pullRecords(run, checkpoint);
  // The first push holds the profile back.
  if (checkpoint.lastSyncedAtMs === null) await pushRecords(run);
}

async function exchangeOrReset(run: SyncRun): Promise<void> {
  try {
    await exchangeRecords(run, await loadCheckpoint(run));
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_cursor')) throw error;
    throwIfCancelled(run);
    await exchangeRecords(run, resetCheckpoint(run));
  }
}

/**
 * Pushes the pending records, then pulls. Never rejects: a failure sets `hasFailed`.
 * Does nothing without a session, before the history is loaded, or during another run.
 */
export function syncRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { sync, records } = getState();
    if (!sync.session || sync.isRunning || !records.isHistoryLoaded) return;
    const run: SyncRun = { ...dependencies, session: sync.session, dispatch, getState };
    dispatch(syncStateChanged({ isRunning: true }));
    let hasFailed = false;
    try {
      await exchangeOrReset(run);
    } catch (error) {
      hasFailed = true;
      if (error instanceof ApiError && error.status === 401) dispatch(expireSession(run.session));
      // Users see every failure as "offline", so a defect needs a trace of its own.
      if (!(error instanceof ApiError) && !isCancelled(run)) console.warn('Sync failed.', error);
    }
    if (!isCancelled(run)) dispatch(syncStateChanged({ isRunning: false, hasFailed, progress: null }));
  };
}
