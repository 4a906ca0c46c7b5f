import { listStoredRecords } from '@/lib/records/queries';
import { getDataSchema } from '@/lib/records/schemas';
import type { Collection, StoredRecord } from '@/lib/records/types';
import { toIsoInstant } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './backupFormat';
import { packPoints } from './packedPoints';
import { processInSlices, type ProgressListener } from './progress';

/** Returns the JSON text of every live record. Reads one track chunk at a time to limit memory use. */
export function createBackup(onProgress?: ProgressListener): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { database, services }) => {
    await database.loadHistory();
    const collections: Partial<Record<Collection, object[]>> = {};

    async function addRecord({ collection, id, updatedAt, deviceId, data }: StoredRecord) {
      // Skips tombstones, and any invalid record, which would make a restore refuse the whole file.
      if (!data || !getDataSchema(collection).safeParse(data).success) return;
      const packedPoints =
        collection === 'trackChunk' ? packPoints(await database.readTrackPoints(id)) : undefined;
      (collections[collection] ??= []).push({ id, updatedAt, deviceId, data, packedPoints });
    }

    await processInSlices(listStoredRecords(getState().records), addRecord, onProgress);
    return JSON.stringify({
      format: BACKUP_FORMAT,
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt: toIsoInstant(services.clock.getNow()),
      collections,
    });
  };
}
