import { weakMapMemoize } from '@reduxjs/toolkit';

import { isUnfinished, resolveOccurrence, type Occurrence } from '@/features/items/occurrence';
import { expandSeries, listCalendarDays } from '@/features/items/recurrence';
import { listShard } from '@/lib/records/queries';
import type { Item, LiveRecord, Records } from '@/lib/records/types';
import { addDays, type LocalDate } from '@/lib/time/localDate';

/** How far ahead a series is searched for its next open occurrence. */
const SERIES_SEARCH_DAYS = 62;

const filterItems = weakMapMemoize((items: readonly LiveRecord<'item'>[], projectId: string) =>
  items.filter(({ data }) => data.projectId === projectId),
);

const filterOverrides = weakMapMemoize(
  (overrides: readonly LiveRecord<'occurrenceOverride'>[], projectId: string) =>
    overrides.filter(({ data }) => data.plan?.projectId === projectId),
);

function listCandidateDates(item: Item, today: LocalDate): (LocalDate | null)[] {
  if (item.repeat === 'none') return [null];
  const fromDate = item.startDate > today ? item.startDate : today;
  return expandSeries(item, listCalendarDays(fromDate, addDays(fromDate, SERIES_SEARCH_DAYS)));
}

/** The project's unfinished items by start. A series is represented by its next occurrence. */
export function listOpenOccurrences(records: Records, projectId: string, today: LocalDate): Occurrence[] {
  const itemReferences = [...records.tables.item.shards.keys()]
    .flatMap((shardName) => filterItems(listShard(records, 'item', shardName), projectId))
    .flatMap(({ id, data }) =>
      listCandidateDates(data, today).map((occurrenceDate) => ({ itemId: id, occurrenceDate })),
    );
  const overrideReferences = [...records.tables.occurrenceOverride.shards.keys()]
    .flatMap((shardName) => filterOverrides(listShard(records, 'occurrenceOverride', shardName), projectId))
    .map(({ data }) => data);

  const getStart = ({ startDate, startTime }: Occurrence) => `${startDate} ${startTime ?? '24:00'}`;
  const occurrences = [...itemReferences, ...overrideReferences]
    .flatMap((reference) => resolveOccurrence(records, reference) ?? [])
    .filter((occurrence) => occurrence.projectId === projectId && isUnfinished(occurrence))
    .filter(({ occurrenceDate, startDate }) => occurrenceDate === null || startDate >= today)
    .sort((first, second) => (getStart(first) < getStart(second) ? -1 : 1));

  const firstByItemId = new Map<string, Occurrence>();
  for (const occurrence of occurrences) {
    if (!firstByItemId.has(occurrence.itemId)) firstByItemId.set(occurrence.itemId, occurrence);
  }
  return [...firstByItemId.values()];
}
