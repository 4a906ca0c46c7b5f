import { commitChanges } from '@/lib/records/commitChanges';
import { recordsMerged } from '@/lib/records/recordsSlice';
import type { StoredRecord } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import {
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  unpackEntry,
  type Backup,
  type BackupEntry,
} from './backupFormat';
import { processInSlices, type ProgressListener } from './progress';
import { getRestoreOutcome, isWritten, listRestoreEntries } from './restorePlan';

/** At most 12,500 track points are unpacked between two renders. */
const CHUNK_BATCH_SIZE = 25;
/** The server rejects a stamp that is further ahead. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Lets the user pick a file and validates it. Writes nothing. Resolves to null if the user cancels. */
export function pickBackup(onProgress?: ProgressListener): AppThunk<Promise<Backup | null>> {
  return async (_dispatch, _getState, { database, services }) => {
    const file = await services.files.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_BYTES}.`);
    }
    onProgress?.(0);
    await database.loadHistory();
    return parseBackup(await file.readText(), onProgress);
  };
}

function writeEntries(entries: BackupEntry[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { database, services }) => {
    const { records, device } = getState();
    const latestStampMs = services.clock.getNow() + device.serverOffsetMs + MAX_CLOCK_SKEW_MS;
    const originalRecords: StoredRecord[] = [];
    const restampedRecords: StoredRecord[] = [];
    for (const entry of entries) {
      const outcome = getRestoreOutcome(records, entry.record);
      if (!isWritten(outcome)) continue;
      // An undeleted record must win against its tombstone on the server and on other phones.
      const needsNewStamp = outcome === 'undeleted' || Date.parse(entry.record.updatedAt) > latestStampMs;
      (needsNewStamp ? restampedRecords : originalRecords).push(unpackEntry(entry));
    }
    if (originalRecords.length > 0) dispatch(recordsMerged(originalRecords));
    dispatch(commitChanges(restampedRecords));
    return database.flush();
  };
}

/**
 * Merges `backup` into the records. Track chunks come first and are invisible without their session,
 * so an interrupted restore shows no partial route and can be repeated. Rejects if a write fails.
 */
export function restoreBackup(backup: Backup, onProgress?: ProgressListener): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    await database.loadHistory();
    const entries = listRestoreEntries(getState().records, backup);
    const chunkEntries = entries.filter(({ packedPoints }) => packedPoints);
    const batches: BackupEntry[][] = [];
    while (chunkEntries.length > 0) batches.push(chunkEntries.splice(0, CHUNK_BATCH_SIZE));
    batches.push(entries.filter(({ packedPoints }) => !packedPoints));
    await processInSlices(batches, (batch) => dispatch(writeEntries(batch)), onProgress);
  };
}
