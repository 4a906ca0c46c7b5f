import { weakMapMemoize } from '@reduxjs/toolkit';

import { getSessionShardName } from './shardNames';
import type { Collection, LiveRecord, RecordData, Records, RecordTable, Shard, StoredRecord } from './types';

type TableSource = Pick<Records, 'tables'>;

export function getRecordKey({ collection, id }: { collection: string; id: string }): string {
  return `${collection}/${id}`;
}

/** Returns a record or its tombstone. */
export function getStoredRecord<C extends Collection>(
  records: TableSource,
  collection: C,
  id: string,
): StoredRecord<C> | undefined {
  const table = records.tables[collection];
  const shardName = table.shardNameById.get(id);
  return shardName === undefined ? undefined : (table.shards.get(shardName)?.get(id) as StoredRecord<C>);
}

export function getData<C extends Collection>(
  records: TableSource,
  collection: C,
  id: string,
): RecordData<C> | null {
  return (getStoredRecord(records, collection, id)?.data ?? null) as RecordData<C> | null;
}

const EMPTY_SHARD: Shard = new Map();

const listLiveShardRecords = weakMapMemoize((shard: Shard) =>
  [...shard.values()].filter(({ data }) => data !== null),
);

const listLiveTableRecords = weakMapMemoize((table: RecordTable) =>
  [...table.shards.values()].flatMap((shard) => listLiveShardRecords(shard)),
);

/** The live records of one shard. The array is reused until the shard changes, so it suits `useAppSelector`. */
export function listShard<C extends Collection>(
  records: TableSource,
  collection: C,
  shardName: string,
): readonly LiveRecord<C>[] {
  const shard = records.tables[collection].shards.get(shardName) ?? EMPTY_SHARD;
  return listLiveShardRecords(shard) as LiveRecord<Collection>[] as LiveRecord<C>[];
}

/** All live records of a collection, in no set order. The array is reused until the collection changes. */
export function listRecords<C extends Collection>(
  records: TableSource,
  collection: C,
): readonly LiveRecord<C>[] {
  return listLiveTableRecords(records.tables[collection]) as LiveRecord<Collection>[] as LiveRecord<C>[];
}

export function listSessionRecords<C extends 'workoutSet' | 'trackChunk'>(
  records: TableSource,
  collection: C,
  sessionId: string,
): readonly LiveRecord<C>[] {
  return listShard(records, collection, getSessionShardName(sessionId));
}

/** Every record of every collection, tombstones included. */
export function listStoredRecords(records: TableSource): StoredRecord[] {
  return Object.values(records.tables).flatMap((table) =>
    [...table.shards.values()].flatMap((shard) => [...shard.values()]),
  );
}
