import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { observeStore } from '@/lib/observeStore';
import type { ActivityKind, RecordTable, StoredRecord } from '@/lib/records/types';
import type { Runtime } from '@/shell/runtime';

function listChangedRecords(previous: RecordTable, next: RecordTable): StoredRecord[] {
  if (previous === next) return [];
  return [...next.shards].flatMap(([shardName, shard]) => {
    const previousShard = previous.shards.get(shardName);
    if (shard === previousShard) return [];
    return [...shard.values()].filter(({ id, updatedAt }) => previousShard?.get(id)?.updatedAt !== updatedAt);
  });
}

/**
 * Calls `onChange`, with the history loaded, after this phone starts, pauses, finishes or corrects an occurrence
 * of one of `kinds`. Changes pulled from another phone are left out: that phone updates the activity log.
 */
export async function observeLocalTimers(
  { store, waitUntilReady, waitForHistory }: Runtime,
  kinds: readonly ActivityKind[],
  onChange: (occurrence: Occurrence) => void,
): Promise<void> {
  await waitUntilReady();
  let previous = store.getState().records;
  observeStore(
    store,
    (state) => state.records,
    (records) => {
      const { tables, isHistoryLoaded } = previous;
      previous = records;
      if (records.isHistoryLoaded !== isHistoryLoaded) return;
      const { deviceId } = store.getState().device;
      const keys = (['timer', 'occurrenceStatus'] as const)
        .flatMap((collection) => listChangedRecords(tables[collection], records.tables[collection]))
        .filter((record) => record.deviceId === deviceId)
        .map(({ id }) => id)
        .filter((key) => kinds.some((kind) => kind === getOccurrence(records, key)?.kind));
      if (keys.length === 0) return;
      void waitForHistory().then(() => {
        for (const key of new Set(keys)) {
          const occurrence = getOccurrence(store.getState().records, key);
          if (occurrence) onChange(occurrence);
        }
      });
    },
  );
}
