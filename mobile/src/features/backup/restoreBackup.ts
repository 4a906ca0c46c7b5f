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
import { getRestoreOutcome, isWritten } from './restorePlan';

/** At most 25,000 track points are unpacked at a time. */
const CHUNK_BATCH_SIZE = 50;
/** The server rejects a stamp that is further ahead. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Lets the user pick a file and validates it. Writes nothing. Resolves to null if the user cancels. */
export function pickBackup(): AppThunk<Promise<Backup | null>> {
  return async (_dispatch, _getState, { database, services }) => {
    const file = await services.files.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_BYTES}.`);
    }
    await database.loadHistory();
    return parseBackup(await file.readText());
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
export function restoreBackup({ entries }: Backup): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.loadHistory();
    const chunkEntries = entries.filter(({ packedPoints }) => packedPoints);
    for (let index = 0; index < chunkEntries.length; index += CHUNK_BATCH_SIZE) {
      await dispatch(writeEntries(chunkEntries.slice(index, index + CHUNK_BATCH_SIZE)));
    }
    await dispatch(writeEntries(entries.filter(({ packedPoints }) => !packedPoints)));
  };
}
