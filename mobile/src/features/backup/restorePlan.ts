import { resolveOccurrence } from '@/features/items/occurrence';
import { isNewer } from '@/lib/records/mergeRecords';
import { getStoredRecord } from '@/lib/records/queries';
import type { Collection, Records, StoredRecord } from '@/lib/records/types';

import type { Backup } from './backupFormat';

/** What a restore does with one record of the backup. */
export type RestoreOutcome = 'added' | 'updated' | 'undeleted' | 'keptNewer' | 'unchanged';

/** Parts of another record, which the preview does not count on their own. */
const CHILD_COLLECTIONS: Collection[] = ['timer', 'trackChunk', 'workoutSet'];

export function getRestoreOutcome(records: Records, record: StoredRecord): RestoreOutcome {
  const current = getStoredRecord(records, record.collection, record.id);
  if (!current) return 'added';
  if (current.data) {
    if (isNewer(record, current)) return 'updated';
    return isNewer(current, record) ? 'keptNewer' : 'unchanged';
  }
  // Reopening an occurrence deletes its status. That is an edit, so it is kept if it is newer.
  const isReopened =
    record.collection === 'occurrenceStatus' && record.data && resolveOccurrence(records, record.data);
  return isReopened && isNewer(current, record) ? 'keptNewer' : 'undeleted';
}

export function isWritten(outcome: RestoreOutcome): boolean {
  return outcome !== 'keptNewer' && outcome !== 'unchanged';
}

export interface RestorePreview {
  countByOutcome: Record<RestoreOutcome, number>;
  countByCollection: Partial<Record<Collection, number>>;
  hasChanges: boolean;
}

export function previewRestore(records: Records, { entries }: Backup): RestorePreview {
  const countByOutcome = { added: 0, updated: 0, undeleted: 0, keptNewer: 0, unchanged: 0 };
  const countByCollection: RestorePreview['countByCollection'] = {};
  let hasChanges = false;
  for (const { record } of entries) {
    const outcome = getRestoreOutcome(records, record);
    hasChanges ||= isWritten(outcome);
    countByCollection[record.collection] = (countByCollection[record.collection] ?? 0) + 1;
    if (!CHILD_COLLECTIONS.includes(record.collection)) countByOutcome[outcome] += 1;
  }
  return { countByOutcome, countByCollection, hasChanges };
}
