import { getSchemaHash, saveCheckpoint, type Checkpoint } from './checkpoint';
import { combineProfiles } from './combineProfiles';
import { sendSyncRequest, type SyncRun } from './syncRun';
import { syncStateChanged } from './syncSlice';
import { mergeWireRecords } from './wireRecords';

const PAGE_SIZE = 1000;
/** A full page of routes is 5 MiB, which a slow connection never finishes within the timeout. */
const RETRY_PAGE_SIZE = 50;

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
    if (lastSyncedAtMs === null) run.dispatch(combineProfiles(page.records));
    const { mergedCount, hasSkipped } = run.dispatch(mergeWireRecords(page.records));
    hasMore = page.hasMore;
    checkpoint = saveCheckpoint(run, {
      ...checkpoint,
      cursor: page.cursor,
      skipped: skipped ?? (hasSkipped ? { cursor, schemaHash: getSchemaHash() } : null),
      lastSyncedAtMs: hasMore ? lastSyncedAtMs : run.services.clock.getNow(),
    });
    recordCount += mergedCount;
    if (hasMore && mergedCount > 0) {
      const progress = { direction: 'pull', recordCount, totalCount: null } as const;
      run.dispatch(syncStateChanged({ hasFailed: false, progress }));
      // Waiting for the write limits how many track points are in memory.
      await run.database.flush();
    }
  }
}
