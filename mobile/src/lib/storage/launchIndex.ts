import { z } from 'zod';

import { listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD, listWeekShardNames } from '@/lib/records/shardNames';
import { COLLECTIONS, type Collection, type Records } from '@/lib/records/types';
import { addDays, type LocalDate } from '@/lib/time/localDate';

/** `<collection>/<shard name>`. */
export type ShardPath = string;

export const LAUNCH_INDEX_NAME = 'launchIndex';

const PLANNING_COLLECTIONS = ['item', 'occurrenceOverride', 'occurrenceStatus', 'timer'] as const;
const LAUNCH_RANGE_DAYS = 8;

/** Points launch at the old shards that today's wheel needs. Only a hint: the history load corrects it. */
export const launchIndexSchema = z.object({
  shardPaths: z.array(z.string()),
  openTodoIds: z.array(z.string()),
});

export type LaunchIndex = z.infer<typeof launchIndexSchema>;

export function getShardPath(collection: Collection, shardName: string): ShardPath {
  return `${collection}/${shardName}`;
}

export function parseShardPath(path: ShardPath): { collection: Collection; shardName: string } {
  const separatorIndex = path.indexOf('/');
  return {
    collection: path.slice(0, separatorIndex) as Collection,
    shardName: path.slice(separatorIndex + 1),
  };
}

export function buildLaunchIndex(records: Records): LaunchIndex {
  const openTodoIds = [...records.openTodoIds];
  const activeIds = listShard(records, 'occurrenceStatus', GLOBAL_SHARD).flatMap(({ id, data }) => [
    id,
    data.itemId,
  ]);
  const shardPaths = [...openTodoIds, ...activeIds].flatMap((id) =>
    PLANNING_COLLECTIONS.flatMap((collection) => {
      const shardName = records.tables[collection].shardNameById.get(id);
      return shardName ? [getShardPath(collection, shardName)] : [];
    }),
  );
  return { shardPaths: [...new Set(shardPaths)], openTodoIds };
}

export function listLaunchShardPaths(today: LocalDate, index: LaunchIndex): ShardPath[] {
  const weekNames = listWeekShardNames(addDays(today, -LAUNCH_RANGE_DAYS), addDays(today, LAUNCH_RANGE_DAYS));
  return [
    ...new Set([
      ...COLLECTIONS.map((collection) => getShardPath(collection, GLOBAL_SHARD)),
      ...PLANNING_COLLECTIONS.flatMap((collection) =>
        weekNames.map((name) => getShardPath(collection, name)),
      ),
      ...index.shardPaths,
    ]),
  ];
}
