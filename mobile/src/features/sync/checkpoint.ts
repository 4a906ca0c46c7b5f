import { z } from 'zod';

import { listStoredRecords } from '@/lib/records/queries';
import { recordsReplaced } from '@/lib/records/recordsSlice';
import { definitions } from '@/lib/records/schemas';
import { DAMAGE_FLAG_NAME } from '@/lib/storage/StorageReader';
import type { AppThunk } from '@/shell/store';

import { throwIfCancelled, type SyncRun } from './syncRun';
import { syncStateChanged } from './syncSlice';

const VALUE_NAME = 'syncCheckpoint';

const checkpointSchema = z.object({
  userId: z.string(),
  /** Empty before the first pull. */
  cursor: z.string(),
  lastSyncedAtMs: z.number().nullable(),
  /** The cursor before the first record that the record schemas with `schemaHash` could not read. */
  skipped: z.object({ cursor: z.string(), schemaHash: z.number() }).nullable(),
});

/** How far the open namespace has been synced. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Changes when a release changes any record schema. */
export function getSchemaHash(): number {
  return [...JSON.stringify(definitions)].reduce(
    (hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0,
    0,
  );
}

/** The database writes `checkpoint` after the records that were merged before this call. */
export function saveCheckpoint({ database, dispatch }: SyncRun, checkpoint: Checkpoint): Checkpoint {
  database.writeValue('owner', VALUE_NAME, checkpoint);
  dispatch(syncStateChanged({ checkpoint }));
  return checkpoint;
}

/** Drops the cursor and marks every record as pending. The history must be loaded. */
export function resetSyncState(): AppThunk {
  return (dispatch, getState, { database }) => {
    const confirmedRecords = listStoredRecords(getState().records).filter(({ isPending }) => !isPending);
    if (confirmedRecords.length > 0) {
      dispatch(recordsReplaced(confirmedRecords.map((record) => ({ ...record, isPending: true }))));
    }
    database.writeValue('owner', VALUE_NAME, null);
    dispatch(syncStateChanged({ checkpoint: null, rejectionByKey: {} }));
  };
}

export function resetCheckpoint(run: SyncRun): Checkpoint {
  run.dispatch(resetSyncState());
  return saveCheckpoint(run, { userId: run.session.userId, cursor: '', lastSyncedAtMs: null, skipped: null });
}

/** Reads the checkpoint once per session, and rewinds it if records must be pulled again. */
export async function loadCheckpoint(run: SyncRun): Promise<Checkpoint> {
  const loaded = run.getState().sync.checkpoint;
  if (loaded) return loaded;
  const stored = await run.database.readValue('owner', VALUE_NAME, checkpointSchema);
  const hasDamagedShard = await run.database.readValue('owner', DAMAGE_FLAG_NAME, z.boolean());
  throwIfCancelled(run);
  if (stored?.userId !== run.session.userId) return resetCheckpoint(run);
  if (hasDamagedShard) {
    const checkpoint = saveCheckpoint(run, { ...stored, cursor: '', skipped: null });
    run.database.writeValue('owner', DAMAGE_FLAG_NAME, null);
    return checkpoint;
  }
  if (stored.skipped && stored.skipped.schemaHash !== getSchemaHash()) {
    return saveCheckpoint(run, { ...stored, cursor: stored.skipped.cursor, skipped: null });
  }
  return saveCheckpoint(run, stored);
}
