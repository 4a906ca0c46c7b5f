import type { Dispatch } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { getStoredRecord } from '@/lib/records/queries';
import { historyLoaded, namespaceOpened, shardsLoaded } from '@/lib/records/recordsSlice';
import { getDataSchema } from '@/lib/records/schemas';
import {
  COLLECTIONS,
  type Records,
  type Shard,
  type StoredRecord,
  type TrackPoint,
} from '@/lib/records/types';
import { getLocalDate } from '@/lib/time/localDate';
import type { Services } from '@/services/Services';

import {
  buildLaunchIndex,
  getShardPath,
  launchIndexSchema,
  listLaunchShardPaths,
  parseShardPath,
  type ShardPath,
} from './launchIndex';
import { planShardWrites } from './shardWrites';
import { decodeShard, decodeValue, encodeValue, NewerFormatError } from './storageFormat';
import { storageStateChanged } from './storageSlice';

const RETRY_DELAY_MS = 5000;
const HISTORY_BATCH_SIZE = 25;

interface RecordStore {
  getState: () => { records: Records };
  dispatch: Dispatch;
}

/** `device` values belong to the phone; `owner` values belong to the open namespace. */
export type ValueScope = 'device' | 'owner';

/** Loads the store's records from key-value storage and writes back the shards that change. */
export class Database {
  private namespace = '';
  private loadedPaths = new Set<ShardPath>();
  private historyLoad: Promise<void> | null = null;
  private lastFlush: Promise<unknown> = Promise.resolve();
  private isFlushScheduled = false;
  private hasNewerFormat = false;
  private savedLaunchIndex = '';
  /** Shards with unsaved changes, mapped to their content at the last save. */
  private readonly dirtyShards = new Map<ShardPath, Shard | undefined>();
  /** Unsaved text by storage key; null removes the key. */
  private readonly unsavedChunks = new Map<string, string | null>();
  private readonly unsavedValues = new Map<string, string | null>();

  constructor(
    private readonly services: Pick<Services, 'storage' | 'clock'>,
    private readonly store: RecordStore,
  ) {}

  /** Saves the open namespace, then replaces the store's records with what today's wheel needs from `namespace`. */
  async openNamespace(namespace: string): Promise<void> {
    await this.historyLoad;
    await this.flush();
    const index = (await this.readKey(`kadran/${namespace}/values/launchIndex`, launchIndexSchema)) ?? {
      shardPaths: [],
      openTodoIds: [],
    };
    const paths = listLaunchShardPaths(getLocalDate(this.services.clock.getNow()), index);
    const records = await this.readShards(paths, namespace);
    // An edit made during a flush is not part of it, and would be lost with the store's records.
    do await this.flush();
    while (this.dirtyShards.size > 0);
    this.namespace = namespace;
    this.loadedPaths = new Set(paths);
    this.historyLoad = null;
    this.savedLaunchIndex = encodeValue(index);
    this.store.dispatch(namespaceOpened({ namespace, records, openTodoIds: index.openTodoIds }));
  }

  /** Loads the remaining shards, once per namespace. A failure blocks the app and can be retried. */
  loadHistory(): Promise<void> {
    this.historyLoad ??= this.readHistory().catch((error: unknown) => {
      this.historyLoad = null;
      this.reportReadError(error);
      throw error;
    });
    return this.historyLoad;
  }

  reportReadError(error: unknown): void {
    this.hasNewerFormat = error instanceof NewerFormatError;
    this.store.dispatch(
      storageStateChanged({ loadState: this.hasNewerFormat ? 'newerFormat' : 'readFailed' }),
    );
  }

  /** Queues the shards that differ between two states, and the points of the chunks among `mergedRecords`. */
  trackChanges(previous: Records, next: Records, mergedRecords: StoredRecord[]): void {
    for (const collection of COLLECTIONS) {
      if (previous.tables[collection] === next.tables[collection]) continue;
      for (const [shardName, shard] of next.tables[collection].shards) {
        const previousShard = previous.tables[collection].shards.get(shardName);
        const path = getShardPath(collection, shardName);
        if (shard !== previousShard && !this.dirtyShards.has(path)) this.dirtyShards.set(path, previousShard);
      }
    }
    for (const chunk of mergedRecords.filter(({ collection }) => collection === 'trackChunk')) {
      const stored = getStoredRecord(next, 'trackChunk', chunk.id);
      if (stored?.updatedAt === chunk.updatedAt && stored.deviceId === chunk.deviceId) {
        this.unsavedChunks.set(this.getChunkKey(chunk.id), chunk.data && encodeValue(chunk.data));
      }
    }
    this.scheduleFlush();
  }

  /** A track chunk in the store has no points; this reads them. */
  async readTrackPoints(chunkId: string): Promise<TrackPoint[]> {
    return (await this.readKey(this.getChunkKey(chunkId), getDataSchema('trackChunk')))?.points ?? [];
  }

  /** Returns `record` complete, for a backup or a push: a track chunk gets its points back. */
  async readFullRecord(record: StoredRecord): Promise<StoredRecord> {
    if (record.collection !== 'trackChunk' || !record.data) return record;
    return { ...record, data: { ...record.data, points: await this.readTrackPoints(record.id) } };
  }

  /** Reads data that is not a record and does not sync. Returns undefined if it is missing or damaged. */
  readValue<Value>(scope: ValueScope, name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return this.readKey(this.getValueKey(scope, name), schema);
  }

  /** Queues `value`, which is saved after the record changes made before it. Null removes it. */
  writeValue(scope: ValueScope, name: string, value: unknown): void {
    this.unsavedValues.set(this.getValueKey(scope, name), value === null ? null : encodeValue(value));
    this.scheduleFlush();
  }

  /** Resolves when everything queued so far is saved. Rejects if a write fails; it is then retried. */
  flush(): Promise<void> {
    const flush = this.lastFlush.then(() => this.writeQueue());
    this.lastFlush = flush.then(
      () => this.store.dispatch(storageStateChanged({ hasWriteFailed: false })),
      () => {
        this.store.dispatch(storageStateChanged({ hasWriteFailed: true }));
        setTimeout(() => this.scheduleFlush(), RETRY_DELAY_MS);
      },
    );
    return flush;
  }

  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    void this.lastFlush.then(() => {
      this.isFlushScheduled = false;
      void this.flush();
    });
  }

  private async writeQueue(): Promise<void> {
    if (this.hasNewerFormat) return;
    await this.loadDirtyShards();
    // The queues are copied together, so that chunks, shards and values describe one moment.
    const { records } = this.store.getState();
    const savedShardByPath = new Map(this.dirtyShards);
    const [chunks, values] = [new Map(this.unsavedChunks), new Map(this.unsavedValues)];
    this.dirtyShards.clear();
    try {
      await this.writeEntries(chunks, this.unsavedChunks);
      for (const [path, text] of planShardWrites(savedShardByPath, records)) {
        await this.writeKey(this.getShardKey(path), text);
      }
      if (savedShardByPath.size > 0) await this.writeLaunchIndex(records);
    } catch (error) {
      savedShardByPath.forEach((shard, path) => this.dirtyShards.set(path, shard));
      throw error;
    }
    await this.writeEntries(values, this.unsavedValues);
  }

  /** A shard is written whole, so it must be read first. */
  private async loadDirtyShards(): Promise<void> {
    const paths = [...this.dirtyShards.keys()].filter((path) => !this.loadedPaths.has(path));
    if (paths.length === 0 || this.store.getState().records.isHistoryLoaded) return;
    this.store.dispatch(shardsLoaded(await this.readShards(paths)));
    paths.forEach((path) => this.loadedPaths.add(path));
    await this.loadDirtyShards();
  }

  private async writeEntries(
    entries: Map<string, string | null>,
    queue: Map<string, string | null>,
  ): Promise<void> {
    for (const [key, text] of entries) {
      await this.writeKey(key, text);
      if (queue.get(key) === text) queue.delete(key);
    }
  }

  private async writeLaunchIndex(records: Records): Promise<void> {
    const text = encodeValue(buildLaunchIndex(records));
    if (text !== this.savedLaunchIndex) await this.writeKey(this.getValueKey('owner', 'launchIndex'), text);
    this.savedLaunchIndex = text;
  }

  private writeKey(key: string, text: string | null): Promise<void> {
    return text === null ? this.services.storage.removeItem(key) : this.services.storage.setItem(key, text);
  }

  private async readHistory(): Promise<void> {
    const prefix = this.getShardKey('');
    const paths = (await this.services.storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((path) => !this.loadedPaths.has(path));
    const batches: StoredRecord[][] = [];
    for (let index = 0; index < paths.length; index += HISTORY_BATCH_SIZE) {
      batches.push(await this.readShards(paths.slice(index, index + HISTORY_BATCH_SIZE)));
    }
    this.store.dispatch(historyLoaded(batches.flat()));
  }

  private async readShards(paths: ShardPath[], namespace = this.namespace): Promise<StoredRecord[]> {
    const prefix = this.getShardKey('', namespace);
    const shards: StoredRecord[][] = [];
    for (const [key, text] of await this.services.storage.multiGet(paths.map((path) => prefix + path))) {
      if (text === null) continue;
      const { records, isDamaged } = decodeShard(parseShardPath(key.slice(prefix.length)).collection, text);
      if (isDamaged) await this.keepDamagedText(key, text);
      shards.push(records);
    }
    return shards.flat();
  }

  private async readKey<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const queue = [this.unsavedChunks, this.unsavedValues].find((entries) => entries.has(key));
    const text = queue ? queue.get(key) : await this.services.storage.getItem(key);
    if (!text) return undefined;
    const value = decodeValue(text, schema);
    if (value === undefined) await this.keepDamagedText(key, text);
    return value;
  }

  /** Copies unreadable text to a backup key before anything can overwrite it, and reports it once. */
  private async keepDamagedText(key: string, text: string): Promise<void> {
    const { storage } = this.services;
    for (let copyIndex = 0; ; copyIndex += 1) {
      const backupKey = `damaged/${key}/${copyIndex}`;
      const keptText = await storage.getItem(backupKey);
      if (keptText === text) return;
      if (keptText === null) {
        await storage.setItem(backupKey, text);
        this.store.dispatch(storageStateChanged({ hasDamagedData: true }));
        return;
      }
    }
  }

  private getShardKey(path: ShardPath, namespace = this.namespace): string {
    return `kadran/${namespace}/records/${path}`;
  }

  private getChunkKey(chunkId: string): string {
    return `kadran/${this.namespace}/chunks/${chunkId}`;
  }

  private getValueKey(scope: ValueScope, name: string): string {
    return scope === 'device' ? `kadran/${name}` : `kadran/${this.namespace}/values/${name}`;
  }
}
