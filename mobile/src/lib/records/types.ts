import type { ApiSchemas } from '@/lib/api/client';

import type { ShardIndex } from './ShardIndex';

/** The OpenAPI component that describes each collection's `data`. */
export const SCHEMA_NAME_BY_COLLECTION = {
  item: 'Item',
  occurrenceOverride: 'OccurrenceOverride',
  occurrenceStatus: 'OccurrenceStatus',
  timer: 'Timer',
  trackSession: 'TrackSession',
  trackChunk: 'TrackChunk',
  exercise: 'Exercise',
  workoutSession: 'WorkoutSession',
  workoutSet: 'WorkoutSet',
  template: 'Template',
  readingLog: 'ReadingLog',
  focusRun: 'FocusRun',
  project: 'Project',
  badge: 'Badge',
  source: 'Source',
  profile: 'Profile',
} as const;

export type Collection = keyof typeof SCHEMA_NAME_BY_COLLECTION;
export const COLLECTIONS = Object.keys(SCHEMA_NAME_BY_COLLECTION) as Collection[];

export type RecordData<C extends Collection> = ApiSchemas[(typeof SCHEMA_NAME_BY_COLLECTION)[C]];

export type Item = RecordData<'item'>;
export type PlanFields = ApiSchemas['PlanFields'];
export type ActivityKind = Item['kind'];
export type TrackPoint = ApiSchemas['TrackPoint'];

/** A write to one record. Null `data` deletes it. */
export type RecordChange<C extends Collection = Collection> = {
  [K in C]: { collection: K; id: string; data: RecordData<K> | null };
}[C];

export interface RecordStamp {
  updatedAt: string;
  deviceId: string;
}

interface SyncFields {
  /** The server has not confirmed this version. */
  isPending: boolean;
  /** This version's real data, if only a later release can read it. `data` is then the last readable copy. */
  unreadableData?: Record<string, unknown>;
}

/** Null `data` is a tombstone. */
export type StoredRecord<C extends Collection = Collection> = RecordChange<C> & RecordStamp & SyncFields;

/** A record that is not deleted. */
export interface LiveRecord<C extends Collection> {
  id: string;
  data: RecordData<C>;
}

export type Shard = ReadonlyMap<string, StoredRecord>;

export interface RecordTable {
  shards: ReadonlyMap<string, Shard>;
  shardNameById: ShardIndex;
}

export interface Records {
  tables: Readonly<Record<Collection, RecordTable>>;
  /** One-off to-dos that are neither done nor skipped. Carry-over reads this instead of scanning history. */
  openTodoIds: ReadonlySet<string>;
  /** False while only the shards for today's wheel are in memory. */
  isHistoryLoaded: boolean;
}
