import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/client';
import { getDataSchema } from '@/lib/records/schemas';
import { COLLECTIONS, type StoredRecord } from '@/lib/records/types';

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

/** Leaves out the records that this release cannot read: an unknown collection, field or value. */
export function parseWireRecords(wireRecords: unknown[]): StoredRecord[] {
  return wireRecords.flatMap((wireRecord) => {
    const record = envelopeSchema.safeParse(wireRecord).data;
    if (!record) return [];
    const isValid = record.data === null || getDataSchema(record.collection).safeParse(record.data).success;
    return isValid ? [{ ...record, isPending: false } as StoredRecord] : [];
  });
}
