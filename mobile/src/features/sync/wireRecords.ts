import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/client';
import { isNewer } from '@/lib/records/mergeRecords';
import { getStoredRecord } from '@/lib/records/queries';
import { recordsMerged } from '@/lib/records/recordsSlice';
import { getDataSchema } from '@/lib/records/schemas';
import { COLLECTIONS, type StoredRecord } from '@/lib/records/types';
import type { AppThunk } from '@/shell/store';

export type WireRecord = ApiSchemas['SyncRecord'];

const envelopeSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: z.string(),
  updatedAt: z.iso.datetime({ offset: true }),
  deviceId: z.string(),
  data: z.unknown(),
});

export function toWireRecord({ isPending: _isPending, ...record }: StoredRecord): WireRecord {
  return { ...record, deleted: record.data === null };
}

/**
 * Merges the server's records that win against the local ones. `hasSkipped` reports those that this release
 * cannot read: an unknown collection, field or value.
 */
export function mergeWireRecords(
  wireRecords: unknown[],
): AppThunk<{ mergedCount: number; hasSkipped: boolean }> {
  return (dispatch, getState) => {
    const { records } = getState();
    const newerRecords: StoredRecord[] = [];
    let hasSkipped = false;
    for (const wireRecord of wireRecords) {
      const record = envelopeSchema.safeParse(wireRecord).data;
      // A pull repeats this device's own pushes, which need no validation, render or write.
      if (record && !isNewer(record, getStoredRecord(records, record.collection, record.id))) continue;
      if (
        record &&
        (record.data === null || getDataSchema(record.collection).safeParse(record.data).success)
      ) {
        newerRecords.push({ ...record, isPending: false } as StoredRecord);
      } else {
        hasSkipped = true;
      }
    }
    if (newerRecords.length > 0) dispatch(recordsMerged(newerRecords));
    return { mergedCount: newerRecords.length, hasSkipped };
  };
}
