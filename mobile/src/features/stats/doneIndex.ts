// A cache of one summary per status shard. Results depend only on the `records` argument: each call first compares
// it with the previous one and evicts the summaries that a changed record belongs to.
import { resolveOccurrence } from '@/features/items/occurrence';
import { listChangedIds } from '@/lib/records/listChangedIds';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import { listShard } from '@/lib/records/queries';
import type { Records } from '@/lib/records/types';

import { createDoneEntry, type DoneEntry } from './doneEntry';
import { summarizeEntries, type ShardSummary } from './shardSummary';

/** The collections that a DoneEntry is built from. Each id is an occurrence key or the id of a series. */
export const ENTRY_COLLECTIONS = [
  'item',
  'occurrenceOverride',
  'occurrenceStatus',
  'timer',
  'trackSession',
  'readingLog',
  'focusRun',
] as const;

export type DoneIndex = readonly ShardSummary[];

let cachedTables = EMPTY_RECORDS.tables;
let cachedIndex: DoneIndex | null = null;
const summaryByShardName = new Map<string, ShardSummary | null>();
const shardNamesBySeriesId = new Map<string, Set<string>>();

function evictSummary(shardName: string | undefined): void {
  if (shardName === undefined) return;
  summaryByShardName.delete(shardName);
  cachedIndex = null;
}

function evictStaleSummaries({ tables }: Records): void {
  const previousTables = cachedTables;
  cachedTables = tables;
  if (tables === previousTables) return;
  if (summaryByShardName.size === 0) {
    cachedIndex = null;
    return;
  }
  for (const collection of ENTRY_COLLECTIONS) {
    for (const id of listChangedIds(previousTables[collection], tables[collection])) {
      evictSummary(previousTables.occurrenceStatus.shardNameById.get(id));
      evictSummary(tables.occurrenceStatus.shardNameById.get(id));
      shardNamesBySeriesId.get(id)?.forEach(evictSummary);
    }
  }
}

function summarizeShard(records: Records, shardName: string): ShardSummary | null {
  const entries: DoneEntry[] = [];
  for (const { data } of listShard(records, 'occurrenceStatus', shardName)) {
    if (data.status !== 'done') continue;
    if (data.occurrenceDate !== null) {
      const shardNames = shardNamesBySeriesId.get(data.itemId) ?? new Set<string>();
      shardNamesBySeriesId.set(data.itemId, shardNames.add(shardName));
    }
    const occurrence = resolveOccurrence(records, data);
    if (occurrence) entries.push(createDoneEntry(records, occurrence));
  }
  return summarizeEntries(entries);
}

/** Returns null for a shard without a done occurrence. */
export function getShardSummary(records: Records, shardName: string): ShardSummary | null {
  evictStaleSummaries(records);
  const cachedSummary = summaryByShardName.get(shardName);
  if (cachedSummary !== undefined) return cachedSummary;
  const summary = summarizeShard(records, shardName);
  summaryByShardName.set(shardName, summary);
  return summary;
}

/** Every done occurrence in memory. The array is reused until an occurrence that has a status changes. */
export function getDoneIndex(records: Records): DoneIndex {
  evictStaleSummaries(records);
  cachedIndex ??= [...records.tables.occurrenceStatus.shards.keys()].flatMap(
    (shardName) => getShardSummary(records, shardName) ?? [],
  );
  return cachedIndex;
}
