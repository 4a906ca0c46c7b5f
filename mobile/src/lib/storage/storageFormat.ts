import { z } from 'zod';

import { getDataSchema } from '@/lib/records/schemas';
import type { Collection, StoredRecord } from '@/lib/records/types';

const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}.`);
  }
}

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown() });

const entrySchema = z.object({
  id: z.string(),
  updatedAt: z.iso.datetime({ offset: true }),
  deviceId: z.string(),
  isPending: z.boolean(),
  data: z.unknown(),
  unreadableData: z.record(z.string(), z.unknown()).optional(),
});

export function encodeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined if `text` is damaged. Throws NewerFormatError if a later release wrote it. */
export function decodeValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.formatVersion > FORMAT_VERSION) throw new NewerFormatError(envelope.formatVersion);
  return envelope && schema.safeParse(envelope.value).data;
}

export function encodeShard(records: StoredRecord[]): string {
  return encodeValue(records.map(({ collection: _collection, ...entry }) => entry));
}

const shardSchema = z.array(z.unknown());

/** Returns the valid records of a shard, and whether anything in it was invalid. */
export function decodeShard(
  collection: Collection,
  text: string,
): { records: StoredRecord[]; isDamaged: boolean } {
  const entries = decodeValue(text, shardSchema);
  const dataSchema = getDataSchema(collection);
  const records: StoredRecord[] = [];
  for (const rawEntry of entries ?? []) {
    const entry = entrySchema.safeParse(rawEntry).data;
    if (entry && (entry.data === null || dataSchema.safeParse(entry.data).success)) {
      records.push({ collection, ...entry } as StoredRecord);
    }
  }
  return { records, isDamaged: records.length !== entries?.length };
}
