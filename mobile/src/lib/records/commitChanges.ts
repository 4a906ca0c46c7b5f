import { toIsoInstant } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import { getData, getRecordKey, getStoredRecord } from './queries';
import { recordsMerged } from './recordsSlice';
import type { RecordChange, Records, StoredRecord } from './types';

/** Applies only the edited fields to `previous.unreadableData`, so that a later release's changes survive. */
function editUnreadableData(previous: StoredRecord | undefined, { data }: RecordChange) {
  if (!previous?.unreadableData || !data) return undefined;
  const previousData: Record<string, unknown> = { ...previous.data };
  const editedFields = Object.entries(data).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previousData[name]),
  );
  return { unreadableData: { ...previous.unreadableData, ...Object.fromEntries(editedFields) } };
}

/** Stamps each change after the record's previous version, even if the clock has gone back. */
export function stampChanges(
  records: Records,
  changes: RecordChange[],
  nowMs: number,
  deviceId: string,
): StoredRecord[] {
  const lastChangeByKey = new Map(changes.map((change) => [getRecordKey(change), change]));
  return [...lastChangeByKey.values()].map((change) => {
    const previous = getStoredRecord(records, change.collection, change.id);
    const updatedAtMs = Math.max(nowMs, previous ? Date.parse(previous.updatedAt) + 1 : 0);
    const stamp = { updatedAt: toIsoInstant(updatedAtMs), deviceId };
    return { ...change, ...editUnreadableData(previous, change), ...stamp, isPending: true };
  });
}

/**
 * The one way to write records. Returns the changes that undo the write.
 * They do not restore track points, so deleting a route needs a confirmation instead of Undo.
 */
export function commitChanges(changes: RecordChange[]): AppThunk<RecordChange[]> {
  return (dispatch, getState, { services }) => {
    const { records, device } = getState();
    const nowMs = services.clock.getNow() + device.serverOffsetMs;
    if (changes.length > 0) dispatch(recordsMerged(stampChanges(records, changes, nowMs, device.deviceId)));
    return changes.map(
      ({ collection, id }) => ({ collection, id, data: getData(records, collection, id) }) as RecordChange,
    );
  };
}
