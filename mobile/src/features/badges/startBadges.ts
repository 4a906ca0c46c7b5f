import { getShardSummary } from '@/features/stats/doneIndex';
import { observeStore } from '@/lib/observeStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { RecordChange, Records } from '@/lib/records/types';
import { getLocalDate, toIsoInstant } from '@/lib/time/localDate';
import { createTimeSlicer } from '@/lib/timeSlicer';
import type { Runtime } from '@/shell/runtime';
import type { AppStore } from '@/shell/store';

import { BADGE_CODES } from './badgeProgress';
import { emitCelebration } from './celebrations';
import { findUnlocks, listLocallyChangedIds } from './unlockBadges';

/** Fills the index in time slices, so that neither the first Done nor the Stats tab has to build it at once. */
async function prefillDoneIndex(store: AppStore): Promise<void> {
  const slicer = createTimeSlicer();
  for (const shardName of store.getState().records.tables.occurrenceStatus.shards.keys()) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    getShardSummary(store.getState().records, shardName);
  }
}

function recordUnlocks({ store, services }: Runtime, previous: Records, next: Records): void {
  const missingCodes = BADGE_CODES.filter((code) => !getData(next, 'badge', code));
  const { deviceId } = store.getState().device;
  const changedIds = missingCodes.length > 0 ? listLocallyChangedIds(previous, next, deviceId) : [];
  if (changedIds.length === 0) return;

  const nowMs = services.clock.getNow();
  const { unrecordedCodes, celebratedCodes } = findUnlocks(previous, next, changedIds, getLocalDate(nowMs));
  const changes = missingCodes
    .filter((code) => unrecordedCodes.includes(code))
    .map((code): RecordChange => ({
      collection: 'badge',
      id: code,
      data: { code, unlockedAt: toIsoInstant(nowMs) },
    }));
  store.dispatch(commitChanges(changes));
  if (celebratedCodes.length > 0) emitCelebration(store, celebratedCodes);
}

/**
 * Stores and celebrates badges after writes on this phone. Loading and syncing store none: the other phone's
 * badge record may still be on its way, and a newer one would overwrite its date.
 */
export function startBadges(runtime: Runtime): void {
  const { store } = runtime;
  let lastRecords = store.getState().records;
  observeStore(
    store,
    (state) => state.records,
    (records) => {
      const previous = lastRecords;
      lastRecords = records;
      if (!records.isHistoryLoaded) return;
      if (previous.isHistoryLoaded) recordUnlocks(runtime, previous, records);
      else void prefillDoneIndex(store);
    },
  );
}
