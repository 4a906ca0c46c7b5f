import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { getRecordKey } from '@/lib/records/queries';
import type { Records, RecordTable, Shard, StoredRecord } from '@/lib/records/types';
import type { RootState } from '@/shell/store';

import type { RejectionCode } from './syncSlice';

export interface RejectedRecord {
  record: StoredRecord;
  code: RejectionCode;
}

const listPendingInShard = weakMapMemoize((shard: Shard) =>
  [...shard.values()].filter(({ isPending }) => isPending),
);

const listPendingInTable = weakMapMemoize((table: RecordTable) =>
  [...table.shards.values()].flatMap((shard) => listPendingInShard(shard)),
);

/** Reads the records of only those shards that changed since the last call. */
export function listPendingRecords(tables: Records['tables']): StoredRecord[] {
  return Object.values(tables).flatMap((table) => listPendingInTable(table));
}

/** The pending records: `queued` for the next push, or `rejected` in their current version. */
export const selectOutbox = createSelector(
  [(state: RootState) => state.records.tables, (state: RootState) => state.sync.rejectionByKey],
  (tables, rejectionByKey) => {
    const queued: StoredRecord[] = [];
    const rejected: RejectedRecord[] = [];
    for (const record of listPendingRecords(tables)) {
      const rejection = rejectionByKey[getRecordKey(record)];
      if (rejection?.updatedAt === record.updatedAt) rejected.push({ record, code: rejection.code });
      else queued.push(record);
    }
    return { queued, rejected };
  },
  { memoize: lruMemoize },
);
