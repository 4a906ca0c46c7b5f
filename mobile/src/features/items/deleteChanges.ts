import { getData, listRecords, listSessionRecords } from '@/lib/records/queries';
import type { RecordChange, Records } from '@/lib/records/types';

import { putItem, putOverride, putSeriesEnd, type SeriesScope } from './editChanges';
import type { Occurrence, OccurrenceReference } from './occurrence';

const OCCURRENCE_COLLECTIONS = [
  'occurrenceOverride',
  'occurrenceStatus',
  'timer',
  'trackSession',
  'workoutSession',
  'readingLog',
  'focusRun',
] as const;
const SESSION_COLLECTIONS = ['workoutSet', 'trackChunk'] as const;

export interface Deletion {
  changes: RecordChange[];
  /** The number of done occurrences that the deletion removes. */
  finishedCount: number;
}

function buildSeriesChange(
  records: Records,
  occurrence: Occurrence,
  scope: SeriesScope,
  hasOtherRecords: boolean,
): RecordChange {
  const { itemId, occurrenceDate } = occurrence;
  const item = getData(records, 'item', itemId);
  if (!item || !occurrenceDate || scope === 'all') return putItem(itemId, null);
  if (scope === 'this') return putOverride(itemId, occurrenceDate, null);
  if (occurrenceDate <= item.startDate && !hasOtherRecords) return putItem(itemId, null);
  return putSeriesEnd(itemId, item, occurrenceDate);
}

/** Deletes the occurrences in `scope` with their statuses, timers and logs. Needs the loaded history. */
export function buildDeletion(records: Records, occurrence: Occurrence, scope: SeriesScope): Deletion {
  const { itemId, occurrenceDate } = occurrence;
  function isInScope(reference: OccurrenceReference): boolean {
    if (occurrenceDate === null || scope === 'all') return true;
    if (scope === 'this') return reference.occurrenceDate === occurrenceDate;
    return reference.occurrenceDate !== null && reference.occurrenceDate >= occurrenceDate;
  }

  const itemRecords = OCCURRENCE_COLLECTIONS.flatMap((collection) =>
    listRecords(records, collection)
      .filter(({ data }) => data.itemId === itemId)
      .map(({ id, data }) => ({ collection, id, data })),
  );
  const deletedRecords = itemRecords.filter(({ data }) => isInScope(data));
  const keys = [...new Set(deletedRecords.map(({ id }) => id))];
  const sessionRecords = SESSION_COLLECTIONS.flatMap((collection) =>
    keys.flatMap((key) => listSessionRecords(records, collection, key).map(({ id }) => ({ collection, id }))),
  );
  return {
    changes: [
      ...[...deletedRecords, ...sessionRecords].map(({ collection, id }) => ({ collection, id, data: null })),
      buildSeriesChange(records, occurrence, scope, itemRecords.length > deletedRecords.length),
    ],
    finishedCount: keys.filter((key) => getData(records, 'occurrenceStatus', key)?.status === 'done').length,
  };
}
