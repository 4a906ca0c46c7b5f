import type { z } from 'zod';

import type { StoredRecord } from '@/lib/records/types';
import type { KeyValueStorage } from '@/services/storage';

import { parseShardPath, type ShardPath } from './launchIndex';
import { decodeShard, decodeValue, encodeValue } from './storageFormat';
import { getShardKey, getValueKey } from './storageKeys';

/** An `owner` value that is true from the discovery of a damaged shard until sync resets its cursor. */
export const DAMAGE_FLAG_NAME = 'hasDamagedShard';

const SHARD_BATCH_SIZE = 25;

/** Reads and validates stored text. Damaged text is copied to a backup key before anything can overwrite it. */
export class StorageReader {
  /** `onDamage` is called once for each damaged text, however often it is read. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onDamage: () => void,
  ) {}

  async listShardPaths(namespace: string): Promise<ShardPath[]> {
    const prefix = getShardKey(namespace, '');
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Reads in batches, so that rendering continues in between. */
  async readShards(namespace: string, paths: ShardPath[]): Promise<StoredRecord[]> {
    const prefix = getShardKey(namespace, '');
    const shards: StoredRecord[][] = [];
    for (let index = 0; index < paths.length; index += SHARD_BATCH_SIZE) {
      const keys = paths.slice(index, index + SHARD_BATCH_SIZE).map((path) => prefix + path);
      for (const [key, text] of await this.storage.multiGet(keys)) {
        if (text === null) continue;
        const { collection } = parseShardPath(key.slice(prefix.length));
        const { records, isDamaged } = decodeShard(collection, text);
        if (isDamaged) await this.backUpText(key, text, getValueKey(namespace, 'owner', DAMAGE_FLAG_NAME));
        shards.push(records);
      }
    }
    return shards.flat();
  }

  /** Returns undefined if `key` is missing or damaged. `unsavedText` overrides the stored text. */
  async readKey<Value>(
    key: string,
    schema: z.ZodType<Value>,
    unsavedText?: string | null,
  ): Promise<Value | undefined> {
    const text = unsavedText === undefined ? await this.storage.getItem(key) : unsavedText;
    if (!text) return undefined;
    const value = decodeValue(text, schema);
    if (value === undefined) await this.backUpText(key, text);
    return value;
  }

  /** Sets `flagKey` to true first, unless `text` already has a backup. */
  private async backUpText(key: string, text: string, flagKey?: string): Promise<void> {
    for (let copyIndex = 0; ; copyIndex += 1) {
      const backupKey = `damaged/${key}/${copyIndex}`;
      const backupText = await this.storage.getItem(backupKey);
      if (backupText === text) return;
      if (backupText !== null) continue;
      if (flagKey) await this.storage.setItem(flagKey, encodeValue(true));
      await this.storage.setItem(backupKey, text);
      return this.onDamage();
    }
  }
}
