import { getData, getRecordKey, getStoredRecord } from './queries';
import { ShardIndex } from './ShardIndex';
import { getShardName } from './shardNames';
import {
  COLLECTIONS,
  type Records,
  type RecordStamp,
  type RecordTable,
  type Shard,
  type StoredRecord,
} from './types';

const EMPTY_TABLE: RecordTable = { shards: new Map(), shardNameById: new ShardIndex() };

export const EMPTY_RECORDS: Records = {
  tables: Object.fromEntries(COLLECTIONS.map((collection) => [collection, EMPTY_TABLE])) as Records['tables'],
  openTodoIds: new Set(),
  isHistoryLoaded: false,
};

/** Last-write-wins order, the same as the server's: `updatedAt`, then `deviceId`. */
export function isNewer(record: RecordStamp, other: RecordStamp | undefined): boolean {
  if (!other) return true;
  const differenceMs = Date.parse(record.updatedAt) - Date.parse(other.updatedAt);
  return differenceMs > 0 || (differenceMs === 0 && record.deviceId > other.deviceId);
}

/** The versions among `incomingRecords` that a merge into `records` stores. */
export function listWinningRecords(records: Records, incomingRecords: StoredRecord[]): StoredRecord[] {
  const winnerByKey = new Map<string, StoredRecord>();
  for (const record of incomingRecords) {
    const key = getRecordKey(record);
    const current = winnerByKey.get(key) ?? getStoredRecord(records, record.collection, record.id);
    if (isNewer(record, current)) winnerByKey.set(key, record);
  }
  return [...winnerByKey.values()];
}

type ReplaceRule = (incoming: StoredRecord, current: StoredRecord | undefined) => boolean;

/** Track points stay in storage; memory holds only the chunk's other fields. */
function removeTrackPoints(record: StoredRecord): StoredRecord {
  if (record.collection !== 'trackChunk' || !record.data) return record;
  return { ...record, data: { ...record.data, points: [] } };
}

/** Copies only the shards that change, so that unchanged ones keep their identity. */
function mergeTable(
  table: RecordTable,
  incomingRecords: StoredRecord[],
  shouldReplace: ReplaceRule,
): RecordTable {
  const copiedShards = new Map<string, Map<string, StoredRecord>>();
  const newShardNameById = new Map<string, string>();

  function getCopiedShard(shardName: string): Map<string, StoredRecord> {
    const shard = copiedShards.get(shardName) ?? new Map(table.shards.get(shardName));
    copiedShards.set(shardName, shard);
    return shard;
  }

  for (const record of incomingRecords) {
    const currentName = newShardNameById.get(record.id) ?? table.shardNameById.get(record.id);
    const currentShard = currentName
      ? (copiedShards.get(currentName) ?? table.shards.get(currentName))
      : undefined;
    if (!shouldReplace(record, currentShard?.get(record.id))) continue;
    const shardName = getShardName(record);
    if (shardName !== currentName) {
      if (currentName) getCopiedShard(currentName).delete(record.id);
      newShardNameById.set(record.id, shardName);
    }
    getCopiedShard(shardName).set(record.id, removeTrackPoints(record));
  }

  if (copiedShards.size === 0) return table;
  const shards = new Map<string, Shard>(table.shards);
  copiedShards.forEach((shard, shardName) => shards.set(shardName, shard));
  return { shards, shardNameById: table.shardNameById.addEntries(newShardNameById) };
}

function isOpenTodo(records: Pick<Records, 'tables'>, itemId: string): boolean {
  const item = getData(records, 'item', itemId);
  if (item?.type !== 'todo' || item.repeat !== 'none') return false;
  const status = getStoredRecord(records, 'occurrenceStatus', itemId)?.data;
  return !status || status.status === 'running';
}

/** Re-evaluates `openTodoIds` for the given item ids. */
export function updateOpenTodoIds(records: Records, itemIds: Iterable<string>): Records {
  const openTodoIds = new Set(records.openTodoIds);
  for (const itemId of itemIds) {
    if (isOpenTodo(records, itemId)) openTodoIds.add(itemId);
    else openTodoIds.delete(itemId);
  }
  return { ...records, openTodoIds };
}

/** Stores each incoming record that passes `shouldReplace`. Leaves `openTodoIds` as it is. */
export function mergeTables(
  records: Records,
  incomingRecords: StoredRecord[],
  shouldReplace: ReplaceRule,
): Records {
  const tables = { ...records.tables };
  for (const collection of new Set(incomingRecords.map((record) => record.collection))) {
    const collectionRecords = incomingRecords.filter((record) => record.collection === collection);
    tables[collection] = mergeTable(tables[collection], collectionRecords, shouldReplace);
  }
  return { ...records, tables };
}

export function mergeRecords(
  records: Records,
  incomingRecords: StoredRecord[],
  shouldReplace: ReplaceRule = isNewer,
): Records {
  const merged = mergeTables(records, incomingRecords, shouldReplace);
  const itemIds = incomingRecords
    .filter(({ collection }) => collection === 'item' || collection === 'occurrenceStatus')
    .map(({ id }) => id);
  return itemIds.length > 0 ? updateOpenTodoIds(merged, itemIds) : merged;
}
