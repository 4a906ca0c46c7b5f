import type { RecordTable } from './types';

/** The ids whose `data` differs between two versions of a table. Shards that are shared are not read. */
export function listChangedIds(previous: RecordTable, next: RecordTable): string[] {
  if (previous === next) return [];
  const changedIds = new Set<string>();

  function addDifferences(table: RecordTable, otherTable: RecordTable): void {
    table.shards.forEach((shard, shardName) => {
      const otherShard = otherTable.shards.get(shardName);
      if (shard === otherShard) return;
      shard.forEach(({ data }, id) => {
        if (data !== otherShard?.get(id)?.data) changedIds.add(id);
      });
    });
  }

  addDifferences(previous, next);
  addDifferences(next, previous);
  return [...changedIds];
}
