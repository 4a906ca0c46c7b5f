import { z } from 'zod';

import { definitions, getDataSchema } from '@/lib/records/schemas';
import { trackChunkSchema } from '@/lib/records/trackChunkSchema';
import { COLLECTIONS, type Collection, type StoredRecord } from '@/lib/records/types';
import { toIsoInstant } from '@/lib/time/localDate';

import { packedPointsSchema, unpackPoints, type PackedPoints } from './packedPoints';
import { processInSlices, type ProgressListener } from './progress';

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

/** A track chunk has empty `points` in `record` and stays packed until it is written. */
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
  const dataSchema = collection === 'trackChunk' ? trackChunkSchema : getDataSchema(collection);
  return dataSchema.safeParse(unpackEntry(entry).data).success ? entry : null;
}

async function parseCollections(
  collections: Record<string, unknown[]>,
  onProgress?: ProgressListener,
): Promise<BackupEntry[]> {
  const rawEntries = Object.entries(collections).flatMap(([name, values]) => {
    const collection = COLLECTIONS.find((candidate) => candidate === name);
    if (!collection) throw new BackupError('newerFormat', `Collection "${name}" is unknown.`);
    return values.map((value, index) => ({ collection, value, index }));
  });
  const entryByKey = new Map<string, BackupEntry>();
  await processInSlices(
    rawEntries,
    ({ collection, value, index }) => {
      const entry = parseEntry(collection, value);
      const key = `${collection}/${entry?.record.id}`;
      if (!entry || entryByKey.has(key)) {
        throw new BackupError('damaged', `Entry ${index} of "${collection}" is invalid or a duplicate.`);
      }
      entryByKey.set(key, entry);
    },
    onProgress,
  );
  return [...entryByKey.values()];
}

/** Captures an escaped backslash or surrogate pair. Matches an escaped NUL or lone surrogate without a capture. */
const JSON_ESCAPES = /(\\\\|\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2})|\\u0000|\\ud[89a-f][\da-f]{2}/gi;

/** The server refuses a record with a NUL or a lone surrogate. In a UTF-8 JSON file, both can only be escapes. */
function removeUnsyncableEscapes(text: string): string {
  return text.includes('\\u') ? text.replace(JSON_ESCAPES, '$1') : text;
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(removeUnsyncableEscapes(text.trimStart()));
  } catch {
    const code = text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup';
    throw new BackupError(code, 'The text is not valid JSON.');
  }
}

/** Validates the whole file. Rejects with BackupError if any part of it is invalid. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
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
    entries: await parseCollections(body.collections, onProgress),
  };
}
