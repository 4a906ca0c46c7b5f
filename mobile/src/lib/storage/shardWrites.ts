import type { Records, Shard } from '@/lib/records/types';

import { parseShardPath, type ShardPath } from './launchIndex';
import { encodeShard } from './storageFormat';

/** Null text removes the key. */
export type ShardWrite = [path: ShardPath, text: string | null];

/**
 * Orders the writes for the changed shards, given each one's content at its last save.
 * iOS has no multi-key transaction, so a record that changes shard is added to the new one before it is
 * removed from the old one. An interruption leaves a duplicate, which last-write-wins resolves on load.
 */
export function planShardWrites(
  savedShardByPath: Map<ShardPath, Shard | undefined>,
  records: Records,
): ShardWrite[] {
  const additions: ShardWrite[] = [];
  const removals: ShardWrite[] = [];
  for (const [path, savedShard] of savedShardByPath) {
    const { collection, shardName } = parseShardPath(path);
    const shard = records.tables[collection].shards.get(shardName);
    const currentRecords = [...(shard?.values() ?? [])];
    const departedRecords = [...(savedShard?.values() ?? [])].filter(({ id }) => !shard?.has(id));
    const hasArrivals = currentRecords.some(({ id }) => !savedShard?.has(id));
    if (hasArrivals) additions.push([path, encodeShard([...currentRecords, ...departedRecords])]);
    if (!hasArrivals || departedRecords.length > 0) {
      removals.push([path, currentRecords.length > 0 ? encodeShard(currentRecords) : null]);
    }
  }
  return [...additions, ...removals];
}
