import { resolveOccurrence } from '@/features/items/occurrence';
import { isSeriesDate } from '@/features/items/recurrence';
import { isNewer } from '@/lib/records/mergeRecords';
import { getData, getStoredRecord, listRecords } from '@/lib/records/queries';
import type { Collection, Item, Records, StoredRecord } from '@/lib/records/types';

import type { Backup, BackupEntry } from './backupFormat';

/** What a restore does with one record of the backup. */
export type RestoreOutcome = 'added' | 'updated' | 'undeleted' | 'keptNewer' | 'unchanged';

/** Parts of another record, which the preview does not count on their own. */
const CHILD_COLLECTIONS: Collection[] = ['timer', 'trackChunk', 'workoutSet'];

/** Deleting one occurrence of a series stores an override without a plan, not a tombstone. */
function isOccurrenceRemoval(record: StoredRecord): boolean {
  return record.collection === 'occurrenceOverride' && record.data?.plan === null;
}

/** Whether deleting `record` was an edit: it reopened an occurrence, or brought a removed one back. */
function isDeletionAnEdit(records: Records, record: StoredRecord): boolean {
  if (record.collection === 'occurrenceStatus' && record.data) {
    return resolveOccurrence(records, record.data) !== null;
  }
  if (record.collection === 'occurrenceOverride' && record.data?.plan === null) {
    return getData(records, 'item', record.data.itemId) !== null;
  }
  return false;
}

export function getRestoreOutcome(records: Records, record: StoredRecord): RestoreOutcome {
  const current = getStoredRecord(records, record.collection, record.id);
  if (!current) return 'added';
  if (!current.data) {
    return isDeletionAnEdit(records, record) && isNewer(current, record) ? 'keptNewer' : 'undeleted';
  }
  if (isOccurrenceRemoval(current) && !isOccurrenceRemoval(record)) return 'undeleted';
  if (isNewer(record, current)) return 'updated';
  return isNewer(current, record) ? 'keptNewer' : 'unchanged';
}

/** The backup's entries, and a tombstone for each removal of an occurrence that the backup holds unedited. */
export function listRestoreEntries(records: Records, { entries }: Backup): BackupEntry[] {
  const itemById = new Map<string, Item | null>();
  const overrideIds = new Set<string>();
  for (const { record } of entries) {
    if (record.collection === 'item') itemById.set(record.id, record.data);
    if (record.collection === 'occurrenceOverride') overrideIds.add(record.id);
  }
  const tombstones = listRecords(records, 'occurrenceOverride').flatMap(({ id, data }) => {
    const item = itemById.get(data.itemId);
    if (data.plan || overrideIds.has(id) || !item || !isSeriesDate(item, data.occurrenceDate)) return [];
    const removal = getStoredRecord(records, 'occurrenceOverride', id);
    return removal ? { record: { ...removal, data: null } } : [];
  });
  return [...entries, ...tombstones];
}

export function isWritten(outcome: RestoreOutcome): boolean {
  return outcome !== 'keptNewer' && outcome !== 'unchanged';
}

export interface RestorePreview {
  countByOutcome: Record<RestoreOutcome, number>;
  countByCollection: Partial<Record<Collection, number>>;
  hasChanges: boolean;
}

export function previewRestore(records: Records, backup: Backup): RestorePreview {
  const countByOutcome = { added: 0, updated: 0, undeleted: 0, keptNewer: 0, unchanged: 0 };
  const countByCollection: RestorePreview['countByCollection'] = {};
  let hasChanges = false;
  for (const { record } of listRestoreEntries(records, backup)) {
    const outcome = getRestoreOutcome(records, record);
    hasChanges ||= isWritten(outcome);
    countByCollection[record.collection] = (countByCollection[record.collection] ?? 0) + 1;
    if (!CHILD_COLLECTIONS.includes(record.collection)) countByOutcome[outcome] += 1;
  }
  return { countByOutcome, countByCollection, hasChanges };
}
