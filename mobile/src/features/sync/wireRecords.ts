import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/client';
import { isNewer } from '@/lib/records/mergeRecords';
import { getStoredRecord } from '@/lib/records/queries';
import { recordsMerged, recordsReplaced } from '@/lib/records/recordsSlice';
import { getDataSchema } from '@/lib/records/schemas';
import { COLLECTIONS, type StoredRecord } from '@/lib/records/types';
import type { AppThunk } from '@/shell/store';

export type WireRecord = ApiSchemas['SyncRecord'];

const envelopeSchema = z.object({
  collection: z.enum(COLLECTIONS),
  id: z.string(),
  updatedAt: z.iso.datetime({ offset: true }),
  deviceId: z.string(),
  data: z.record(z.string(), z.unknown()).nullable(),
});

export function toWireRecord({ isPending: _isPending, unreadableData, ...record }: StoredRecord): WireRecord {
  return { ...record, data: unreadableData ?? record.data, deleted: record.data === null } as WireRecord;
}

/**
 * Merges the server's records that win against the local ones. `hasSkipped` reports those that this release
 * cannot read: an unknown collection, field or value. A local copy keeps such data as `unreadableData`.
 */
export function mergeWireRecords(
  wireRecords: unknown[],
): AppThunk<{ mergedCount: number; hasSkipped: boolean }> {
  return (dispatch, getState) => {
    const { records } = getState();
    const newerRecords: StoredRecord[] = [];
    const rereadRecords: StoredRecord[] = [];
    let hasSkipped = false;
    for (const wireRecord of wireRecords) {
      const record = envelopeSchema.safeParse(wireRecord).data;
      if (!record) {
        hasSkipped = true;
        continue;
      }
      const { collection, id, data } = record;
      const local = getStoredRecord(records, collection, id);
      const isNewVersion = isNewer(record, local);
      // A pull repeats this device's own pushes, which need no validation, render or write.
      if (!isNewVersion && (!local?.unreadableData || isNewer(local, record))) continue;
      if (data === null || getDataSchema(collection).safeParse(data).success) {
        (isNewVersion ? newerRecords : rereadRecords).push({ ...record, isPending: false } as StoredRecord);
        continue;
      }
      hasSkipped = true;
      // The store's copy of a track chunk has no points, so merging it would erase the stored ones.
      if (local?.data && collection !== 'trackChunk') {
        const { updatedAt, deviceId } = record;
        newerRecords.push({ ...local, updatedAt, deviceId, isPending: false, unreadableData: data });
      }
    }
    if (rereadRecords.length > 0) dispatch(recordsReplaced(rereadRecords));
    if (newerRecords.length > 0) dispatch(recordsMerged(newerRecords));
    return { mergedCount: newerRecords.length, hasSkipped };
  };
}
