import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_RECORDS, isNewer, mergeRecords, mergeTables, updateOpenTodoIds } from './mergeRecords';
import type { Records, StoredRecord } from './types';

/** Local edits and pulled records. Each is stored if it wins by last-write-wins. */
export const recordsMerged = createAction<StoredRecord[]>('records/merged');
/** Overwrites records regardless of their stamps, to change sync bookkeeping. Track points are not touched. */
export const recordsReplaced = createAction<StoredRecord[]>('records/replaced');

export const namespaceOpened = createAction<{
  namespace: string;
  records: StoredRecord[];
  openTodoIds: string[];
}>('records/namespaceOpened');
export const shardsLoaded = createAction<StoredRecord[]>('records/shardsLoaded');
export const historyLoaded = createAction<StoredRecord[]>('records/historyLoaded');

// A plain reducer: Immer's drafts and deep freeze are too slow for the tens of thousands of records in a history.
export function recordsReducer(state: Records = EMPTY_RECORDS, action: UnknownAction): Records {
  if (recordsMerged.match(action)) return mergeRecords(state, action.payload);
  if (recordsReplaced.match(action)) return mergeRecords(state, action.payload, () => true);
  if (shardsLoaded.match(action)) return mergeTables(state, action.payload, isNewer);
  if (namespaceOpened.match(action)) {
    // A to-do's status can be in a shard that is not loaded yet, so the stored ids are used until all are.
    const { records, openTodoIds } = action.payload;
    return { ...mergeTables(EMPTY_RECORDS, records, isNewer), openTodoIds: new Set(openTodoIds) };
  }
  if (historyLoaded.match(action)) {
    const loaded = { ...mergeTables(state, action.payload, isNewer), isHistoryLoaded: true };
    return updateOpenTodoIds(loaded, loaded.tables.item.shardNameById.listIds());
  }
  return state;
}
