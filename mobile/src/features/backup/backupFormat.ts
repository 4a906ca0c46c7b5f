import { z } from 'zod';

import { createTimeSlicer } from '@/lib/timeSlicer';
import { definitions, getDataSchema } from '@/lib/records/schemas';
import { COLLECTIONS, type Collection, type StoredRecord } from '@/lib/records/types';
import { toIsoInstant } from '@/lib/time/localDate';

import { packedPointsSchema, unpackPoints, type PackedPoints } from './packedPoints';

export const BACKUP_FORMAT = 'kadran-backup';
/** Increase when an earlier release could not read the file. */
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupErrorCode = 'tooLarge' | 'unreadable' | 'notBackup' | 'newerFormat' | 'damaged';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A live record. A track chunk has empty `points` in `record` and stays packed until it is written. */
export interface BackupEntry {
  record: StoredRecord;
  packedPoints?: PackedPoints;
}

export interface Backup {
  createdAtMs: number;
  entries: BackupEntry[];
}

/** An offset can move an instant out of the four-digit years that storage accepts. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => Date.parse(instant))
  .pipe(z.number().min(0).max(Date.UTC(9999, 0)));
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().min(1) });
const bodySchema = z.object({
  createdAt: instantSchema,
  collections: z.record(z.string(), z.array(z.unknown())),
});

const entrySchema = z.strictObject({
  id: z.string().min(1).max(definitions.Timer.properties.itemId.maxLength),
  updatedAt: instantSchema,
  deviceId: z.string().regex(/^[ -~]{1,100}$/),
  data: z.looseObject({}),
  packedPoints: packedPointsSchema.optional(),
});

/** Returns the record with its track points. */
export function unpackEntry({ record, packedPoints }: BackupEntry): StoredRecord {
  if (record.collection !== 'trackChunk' || !record.data || !packedPoints) return record;
  return { ...record, data: { ...record.data, points: unpackPoints(packedPoints) } };
}

function parseEntry(collection: Collection, rawEntry: unknown): BackupEntry | null {
  const fields = entrySchema.safeParse(rawEntry).data;
  if (!fields || (collection === 'trackChunk') !== (fields.packedPoints !== undefined)) return null;
  const { id, updatedAt, deviceId, data, packedPoints } = fields;
  const record = { collection, id, updatedAt: toIsoInstant(updatedAt), deviceId, isPending: true, data };
  const entry = { record: record as StoredRecord, packedPoints };
  return getDataSchema(collection).safeParse(unpackEntry(entry).data).success ? entry : null;
}

async function parseCollections(collections: Record<string, unknown[]>): Promise<BackupEntry[]> {
  const timeSlicer = createTimeSlicer();
  const entryByKey = new Map<string, BackupEntry>();
  for (const [name, rawEntries] of Object.entries(collections)) {
    const collection = COLLECTIONS.find((candidate) => candidate === name);
    if (!collection) throw new BackupError('newerFormat', `Collection "${name}" is unknown.`);
    for (const [index, rawEntry] of rawEntries.entries()) {
      const entry = parseEntry(collection, rawEntry);
      const key = `${collection}/${entry?.record.id}`;
      if (!entry || entryByKey.has(key)) {
        throw new BackupError('damaged', `Entry ${index} of collection "${name}" is invalid or a duplicate.`);
      }
      entryByKey.set(key, entry);
      if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
    }
  }
  return [...entryByKey.values()];
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    const code = text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup';
    throw new BackupError(code, 'The text is not valid JSON.');
  }
}

/** Validates the whole file. Rejects with BackupError if any part of it is invalid. */
export async function parseBackup(text: string): Promise<Backup> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('notBackup', `The file has no "${BACKUP_FORMAT}" header.`);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion ${header.formatVersion} is newer than ${BACKUP_FORMAT_VERSION}.`;
    throw new BackupError('newerFormat', message);
  }
  const body = bodySchema.safeParse(json).data;
  if (!body) throw new BackupError('damaged', 'createdAt or collections is missing or invalid.');
  return {
    createdAtMs: body.createdAt,
    entries: await parseCollections(body.collections),
  };
}
