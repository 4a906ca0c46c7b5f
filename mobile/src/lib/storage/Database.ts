import type { Dispatch } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { listWinningRecords } from '@/lib/records/mergeRecords';
import { historyLoaded, namespaceOpened, shardsLoaded } from '@/lib/records/recordsSlice';
import { trackChunkSchema } from '@/lib/records/trackChunkSchema';
import type { Records, StoredRecord, TrackPoint } from '@/lib/records/types';
import { getLocalDate } from '@/lib/time/localDate';
import type { Services } from '@/services/Services';

import { LAUNCH_INDEX_NAME, launchIndexSchema, listLaunchShardPaths, type ShardPath } from './launchIndex';
import { NewerFormatError } from './storageFormat';
import { getChunkKey, getValueKey, type ValueScope } from './storageKeys';
import { StorageReader } from './StorageReader';
import { storageStateChanged } from './storageSlice';
import { WriteBuffer } from './WriteBuffer';

const RETRY_DELAY_MS = 5000;

interface RecordStore {
  getState: () => { records: Records };
  dispatch: Dispatch;
}

interface OpenNamespace {
  name: string;
  loadedPaths: Set<ShardPath>;
  historyLoad: Promise<void> | null;
}

/** Keeps the store's records and key-value storage in step: decides what is read and written, and when. */
export class Database {
  private readonly reader: StorageReader;
  private readonly buffer: WriteBuffer;
  private namespace: OpenNamespace = { name: '', loadedPaths: new Set(), historyLoad: null };
  private lastTask: Promise<unknown> = Promise.resolve();
  private isFlushScheduled = false;
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  /** Blocks every write once it is set. */
  private newerFormatError: NewerFormatError | null = null;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'clock'>,
    private readonly store: RecordStore,
  ) {
    this.buffer = new WriteBuffer(services.storage);
    this.reader = new StorageReader(services.storage, () =>
      store.dispatch(storageStateChanged({ hasDamagedData: true })),
    );
  }

  /** Saves the open namespace, then replaces the store's records with what today's wheel needs from `name`. */
  openNamespace(name: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.saveChanges();
      const indexKey = getValueKey(name, 'owner', LAUNCH_INDEX_NAME);
      const index = (await this.readKey(indexKey, launchIndexSchema)) ?? { shardPaths: [], openTodoIds: [] };
      const paths = listLaunchShardPaths(getLocalDate(this.services.clock.getNow()), index);
      const records = await this.reader.readShards(name, paths);
      // An edit made meanwhile would be lost with the store's records.
      while (this.buffer.listDirtyPaths().length > 0) await this.saveChanges();
      this.namespace = { name, loadedPaths: new Set(paths), historyLoad: null };
      this.store.dispatch(namespaceOpened({ namespace: name, records, openTodoIds: index.openTodoIds }));
    });
  }

  /** Loads the remaining shards, once per namespace. A failure blocks the app and can be retried. */
  loadHistory(): Promise<void> {
    const { namespace } = this;
    namespace.historyLoad ??= this.readHistory(namespace).catch((error: unknown) => {
      namespace.historyLoad = null;
      this.reportReadError(error);
      throw error;
    });
    return namespace.historyLoad;
  }

  reportReadError(error: unknown): void {
    if (error instanceof NewerFormatError) this.newerFormatError = error;
    const loadState = this.newerFormatError ? 'newerFormat' : 'readFailed';
    this.store.dispatch(storageStateChanged({ loadState }));
  }

  /** Call before the store merges `incomingRecords`. Queues the winners' shards and track points. */
  trackMerge(incomingRecords: StoredRecord[]): void {
    const winners = listWinningRecords(this.store.getState().records, incomingRecords);
    for (const { collection, id, data } of winners) {
      if (collection === 'trackChunk') this.buffer.addChunk(getChunkKey(this.namespace.name, id), data);
    }
    this.trackReplacement(winners);
  }

  /** Call before the store is given `newRecords`. Queues their shards. */
  trackReplacement(newRecords: StoredRecord[]): void {
    const { records } = this.store.getState();
    for (const record of newRecords) this.buffer.addRecord(records, record);
    this.scheduleFlush();
  }

  /** A track chunk in the store has no points; this reads them. */
  async readTrackPoints(chunkId: string): Promise<TrackPoint[]> {
    const key = getChunkKey(this.namespace.name, chunkId);
    return (await this.readKey(key, trackChunkSchema))?.points ?? [];
  }

  /** Returns `record` complete, for a backup or a push: a track chunk gets its points back. */
  async readFullRecord(record: StoredRecord): Promise<StoredRecord> {
    if (record.collection !== 'trackChunk' || !record.data) return record;
    return { ...record, data: { ...record.data, points: await this.readTrackPoints(record.id) } };
  }

  /** Reads data that is not a record and does not sync. Returns undefined if it is missing or damaged. */
  readValue<Value>(scope: ValueScope, name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return this.readKey(getValueKey(this.namespace.name, scope, name), schema);
  }

  /** Queues `value`, which is saved after the record changes made before it. Null removes it. */
  writeValue(scope: ValueScope, name: string, value: unknown): void {
    this.buffer.addValue(getValueKey(this.namespace.name, scope, name), value);
    this.scheduleFlush();
  }

  /** Resolves when everything queued so far is saved. Rejects if a write fails; it is then retried. */
  flush(): Promise<void> {
    return this.runExclusively(() => this.saveChanges());
  }

  /** Runs flushes and namespace switches one at a time, so that no write spans a switch. */
  private runExclusively(runTask: () => Promise<void>): Promise<void> {
    const task = this.lastTask.then(runTask);
    this.lastTask = task.catch(() => {});
    return task;
  }

  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    void this.runExclusively(() => {
      this.isFlushScheduled = false;
      return this.saveChanges();
    });
  }

  private async saveChanges(): Promise<void> {
    if (this.newerFormatError) throw this.newerFormatError;
    clearTimeout(this.retryTimeoutId);
    const { name, loadedPaths } = this.namespace;
    try {
      // A shard is written whole, so it is read first. No `await` may separate the last check from the write.
      for (let paths = this.listUnreadPaths(); paths.length > 0; paths = this.listUnreadPaths()) {
        this.store.dispatch(shardsLoaded(await this.reader.readShards(name, paths)));
        paths.forEach((path) => loadedPaths.add(path));
      }
      await this.buffer.writeChanges(name, this.store.getState().records);
    } catch (error) {
      this.retryTimeoutId = setTimeout(() => this.scheduleFlush(), RETRY_DELAY_MS);
      this.store.dispatch(storageStateChanged({ hasWriteFailed: true }));
      throw error;
    }
    this.store.dispatch(storageStateChanged({ hasWriteFailed: false }));
  }

  /** The dirty shards whose stored records are not in the store yet. */
  private listUnreadPaths(): ShardPath[] {
    if (this.store.getState().records.isHistoryLoaded) return [];
    return this.buffer.listDirtyPaths().filter((path) => !this.namespace.loadedPaths.has(path));
  }

  private async readHistory(namespace: OpenNamespace): Promise<void> {
    const storedPaths = await this.reader.listShardPaths(namespace.name);
    const paths = storedPaths.filter((path) => !namespace.loadedPaths.has(path));
    const records = await this.reader.readShards(namespace.name, paths);
    // After a switch, `records` belong to another owner than the store's.
    if (namespace !== this.namespace) return this.loadHistory();
    this.store.dispatch(historyLoaded(records));
  }

  private readKey<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return this.reader.readKey(key, schema, this.buffer.getUnsavedText(key));
  }
}
