import { getShardName } from '@/lib/records/shardNames';
import type { Records, Shard, StoredRecord } from '@/lib/records/types';
import type { KeyValueStorage } from '@/services/storage';

import { buildLaunchIndex, getShardPath, LAUNCH_INDEX_NAME, type ShardPath } from './launchIndex';
import { planShardWrites } from './shardWrites';
import { encodeValue } from './storageFormat';
import { getShardKey, getValueKey } from './storageKeys';

/** Null text removes the key. */
type TextByKey = Map<string, string | null>;

/** Holds unsaved changes, and writes them in an order that is safe to interrupt: chunks, shards, values. */
export class WriteBuffer {
  /** Shards with unsaved changes, mapped to their content at the last save. */
  private readonly dirtyShards = new Map<ShardPath, Shard | undefined>();
  private readonly chunks: TextByKey = new Map();
  private readonly values: TextByKey = new Map();
  private savedLaunchIndex = { key: '', text: '' };

  constructor(private readonly storage: KeyValueStorage) {}

  /** Marks the shard that `record` enters and the one it leaves. `records` does not contain it yet. */
  addRecord(records: Records, record: StoredRecord): void {
    const { shards, shardNameById } = records.tables[record.collection];
    for (const shardName of [getShardName(record), shardNameById.get(record.id)]) {
      if (shardName === undefined) continue;
      const path = getShardPath(record.collection, shardName);
      if (!this.dirtyShards.has(path)) this.dirtyShards.set(path, shards.get(shardName));
    }
  }

  addChunk(key: string, data: unknown): void {
    this.chunks.set(key, data === null ? null : encodeValue(data));
  }

  addValue(key: string, value: unknown): void {
    this.values.set(key, value === null ? null : encodeValue(value));
  }

  listDirtyPaths(): ShardPath[] {
    return [...this.dirtyShards.keys()];
  }

  /** Returns null for an unsaved removal, and undefined if `key` has no unsaved change. */
  getUnsavedText(key: string): string | null | undefined {
    return (this.chunks.has(key) ? this.chunks : this.values).get(key);
  }

  /** `records` must hold every dirty shard in full. Calls must not overlap. A failure keeps the changes. */
  async writeChanges(namespace: string, records: Records): Promise<void> {
    // Copied together, so that chunks, shards and values describe one moment.
    const savedShardByPath = new Map(this.dirtyShards);
    const [chunks, values] = [new Map(this.chunks), new Map(this.values)];
    this.dirtyShards.clear();
    try {
      await this.writeEntries(chunks, this.chunks);
      for (const [path, text] of planShardWrites(savedShardByPath, records)) {
        await this.writeKey(getShardKey(namespace, path), text);
      }
      if (savedShardByPath.size > 0) await this.writeLaunchIndex(namespace, records);
    } catch (error) {
      savedShardByPath.forEach((shard, path) => this.dirtyShards.set(path, shard));
      throw error;
    }
    await this.writeEntries(values, this.values);
  }

  private async writeEntries(entries: TextByKey, unsavedEntries: TextByKey): Promise<void> {
    for (const [key, text] of entries) {
      await this.writeKey(key, text);
      if (unsavedEntries.get(key) === text) unsavedEntries.delete(key);
    }
  }

  private async writeLaunchIndex(namespace: string, records: Records): Promise<void> {
    const key = getValueKey(namespace, 'owner', LAUNCH_INDEX_NAME);
    const text = encodeValue(buildLaunchIndex(records));
    if (key === this.savedLaunchIndex.key && text === this.savedLaunchIndex.text) return;
    await this.writeKey(key, text);
    this.savedLaunchIndex = { key, text };
  }

  private writeKey(key: string, text: string | null): Promise<void> {
    return text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text);
  }
}
