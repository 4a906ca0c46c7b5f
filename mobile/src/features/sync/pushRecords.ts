import type { ApiSchemas } from '@/lib/api/client';
import { getRecordKey, getStoredRecord } from '@/lib/records/queries';
import { recordsReplaced } from '@/lib/records/recordsSlice';
import type { StoredRecord } from '@/lib/records/types';
import { toIsoInstant } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import { selectOutbox } from './pendingRecords';
import { sendSyncRequest, type SyncRun } from './syncRun';
import { recordsRejected, syncStateChanged, type Rejection } from './syncSlice';
import { mergeWireRecords, toWireRecord, type WireRecord } from './wireRecords';

const MAX_BATCH_SIZE = 500;
/** In JSON characters. Far below the server's 5 MiB, so that a slow uplink meets the timeout. */
const TARGET_BATCH_LENGTH = 256 * 1024;
/** The first push, one for restamped records, and one for those that a fast clock's version still beats. */
const MAX_PASS_COUNT = 3;

/** Reads track points, and stops at the limits. The result has at least one record. */
async function buildBatch({ database }: SyncRun, candidates: StoredRecord[]): Promise<WireRecord[]> {
  const batch: WireRecord[] = [];
  let jsonLength = 0;
  for (const record of candidates) {
    if (jsonLength >= TARGET_BATCH_LENGTH) break;
    const wireRecord = toWireRecord(await database.readFullRecord(record));
    jsonLength += JSON.stringify(wireRecord).length;
    batch.push(wireRecord);
  }
  return batch;
}

/**
 * Confirms, rejects or restamps each of `sentRecords` that has not changed since it was sent.
 * Adds the keys of restamped records to `restampedKeys`, and returns their number.
 */
function applyPushReply(
  run: SyncRun,
  sentRecords: StoredRecord[],
  reply: ApiSchemas['PushResponse'],
  restampedKeys: Set<string>,
): number {
  const { records } = run.getState();
  const codeByKey = new Map(reply.rejected.map((rejected) => [getRecordKey(rejected), rejected.code]));
  const winnerByKey = new Map(reply.superseded.map((winner) => [getRecordKey(winner), winner]));
  const confirmed: StoredRecord[] = [];
  const restamped: StoredRecord[] = [];
  const rejectionByKey: Record<string, Rejection> = {};

  for (const record of sentRecords) {
    const current = getStoredRecord(records, record.collection, record.id);
    if (current?.updatedAt !== record.updatedAt || current.deviceId !== record.deviceId) continue;
    const key = getRecordKey(record);
    const [code, winner] = [codeByKey.get(key), winnerByKey.get(key)];
    if (code === 'future_timestamp') {
      restamped.push({ ...record, updatedAt: reply.serverTime });
      restampedKeys.add(key);
    } else if (code) {
      rejectionByKey[key] = { updatedAt: record.updatedAt, code };
    } else if (winner && restampedKeys.has(key)) {
      // The server accepts stamps slightly ahead, so an earlier version can beat `serverTime`.
      restamped.push({ ...record, updatedAt: toIsoInstant(Date.parse(winner.updatedAt) + 1) });
    } else {
      confirmed.push({ ...record, isPending: false });
    }
  }

  run.dispatch(recordsRejected(rejectionByKey));
  run.dispatch(recordsReplaced([...confirmed, ...restamped]));
  run.dispatch(mergeWireRecords(reply.superseded));
  return restamped.length;
}

/** Pushes `queue` in batches and returns the number of restamped records. */
async function pushQueue(run: SyncRun, queue: StoredRecord[], restampedKeys: Set<string>): Promise<number> {
  let restampedCount = 0;
  for (let sentCount = 0; sentCount < queue.length;) {
    const candidates = queue.slice(sentCount, sentCount + MAX_BATCH_SIZE);
    const records = await buildBatch(run, candidates);
    const reply = await sendSyncRequest(run, (options) =>
      run.api.POST('/sync', { ...options, body: { records } }),
    );
    restampedCount += applyPushReply(run, candidates.slice(0, records.length), reply, restampedKeys);
    sentCount += records.length;
    if (records.length < queue.length) {
      const recordCount = sentCount - restampedCount;
      const progress = { direction: 'push', recordCount, totalCount: queue.length } as const;
      run.dispatch(syncStateChanged({ hasFailed: false, progress }));
    }
  }
  return restampedCount;
}

/** Holds the profile back until the first pull has ended, which combines it with the account's. */
function listPushableRecords(state: RootState): StoredRecord[] {
  const { queued } = selectOutbox(state);
  if (state.sync.checkpoint?.lastSyncedAtMs !== null) return queued;
  return queued.filter(({ collection }) => collection !== 'profile');
}

export async function pushRecords(run: SyncRun): Promise<void> {
  const restampedKeys = new Set<string>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const restampedCount = await pushQueue(run, listPushableRecords(run.getState()), restampedKeys);
    if (restampedCount === 0) return;
  }
}
