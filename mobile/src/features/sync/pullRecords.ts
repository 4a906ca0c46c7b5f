import { isNewer } from '@/lib/records/mergeRecords';
import { getStoredRecord } from '@/lib/records/queries';
import { recordsMerged } from '@/lib/records/recordsSlice';
import type { StoredRecord } from '@/lib/records/types';

import { getSchemaHash, saveCheckpoint, type Checkpoint } from './checkpoint';
import { sendSyncRequest, type SyncRun } from './syncRun';
import { syncStateChanged } from './syncSlice';
import { parseWireRecords } from './wireRecords';

const PAGE_SIZE = 1000;
/** A full page of routes is 5 MiB, which a slow connection never finishes within the timeout. */
const RETRY_PAGE_SIZE = 50;

/** A pull repeats this device's own pushes; leaving them out spares a render and a write. */
export function mergeServerRecords({ dispatch, getState }: SyncRun, serverRecords: StoredRecord[]): void {
  const { records } = getState();
  const newerRecords = serverRecords.filter((record) =>
    isNewer(record, getStoredRecord(records, record.collection, record.id)),
  );
  if (newerRecords.length > 0) dispatch(recordsMerged(newerRecords));
}

export async function pullRecords(run: SyncRun, initialCheckpoint: Checkpoint): Promise<void> {
  const limit = run.getState().sync.hasFailed ? RETRY_PAGE_SIZE : PAGE_SIZE;
  let checkpoint = initialCheckpoint;
  let recordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const { cursor, skipped, lastSyncedAtMs } = checkpoint;
    const page = await sendSyncRequest(run, (options) =>
      run.api.GET('/sync', { ...options, params: { query: { since: cursor, limit } } }),
    );
    const records = parseWireRecords(page.records);
    const hasSkipped = records.length < page.records.length;
    mergeServerRecords(run, records);
    hasMore = page.hasMore;
    checkpoint = saveCheckpoint(run, {
      ...checkpoint,
      cursor: page.cursor,
      skipped: skipped ?? (hasSkipped ? { cursor, schemaHash: getSchemaHash() } : null),
      lastSyncedAtMs: hasMore ? lastSyncedAtMs : run.services.clock.getNow(),
    });
    recordCount += records.length;
    if (hasMore) {
      run.dispatch(
        syncStateChanged({
          hasFailed: false,
          progress: { direction: 'pull', recordCount, totalCount: null },
        }),
      );
      await run.database.flush();
    }
  }
}
