import { weakMapMemoize } from '@reduxjs/toolkit';

import { isValidDuration } from '@/features/items/form/itemFormSchema';
import { resolveOccurrence, type OccurrenceReference } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import { groupBy } from '@/lib/groupBy';
import { getData, listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD, listWeekShardNames } from '@/lib/records/shardNames';
import type { Item, LiveRecord, Records } from '@/lib/records/types';
import { cleanLine } from '@/lib/text/cleanText';
import { foldText } from '@/lib/text/foldText';
import { addDays, MINUTE_MS, type LocalDate } from '@/lib/time/localDate';

const MIN_SAMPLE_COUNT = 3;
const MAX_SUGGESTION_COUNT = 4;
const RECENT_PAST_DAY_COUNT = 180;
const RECENT_FUTURE_DAY_COUNT = 30;

/** What a new item takes over from an earlier one with the same title. */
export type TitleDefaults = Pick<Item, 'title' | 'kind' | 'projectId' | 'templateId' | 'durationMin'>;

// Both indexes are kept per shard, so that a write rebuilds only one week of them.
const indexByTitle = weakMapMemoize((items: readonly LiveRecord<'item'>[]) =>
  groupBy(items, ({ data }) => foldText(data.title)),
);
const indexByItemId = weakMapMemoize((statuses: readonly LiveRecord<'occurrenceStatus'>[]) =>
  groupBy(statuses, ({ data }) => data.itemId),
);

function listItemsWithTitle(records: Records, title: string): LiveRecord<'item'>[] {
  const foldedTitle = foldText(cleanLine(title));
  return [...records.tables.item.shards.keys()].flatMap(
    (shardName) => indexByTitle(listShard(records, 'item', shardName)).get(foldedTitle) ?? [],
  );
}

function listReferences(records: Records, { id, data }: LiveRecord<'item'>): OccurrenceReference[] {
  if (data.repeat === 'none') return [{ itemId: id, occurrenceDate: null }];
  return [...records.tables.occurrenceStatus.shards.keys()]
    .flatMap((shardName) => indexByItemId(listShard(records, 'occurrenceStatus', shardName)).get(id) ?? [])
    .map((status) => status.data);
}

/** Net of pauses. Null unless the occurrence is done and its times were measured or confirmed. */
function getActualDurationMs(records: Records, reference: OccurrenceReference): number | null {
  const occurrence = resolveOccurrence(records, reference);
  if (!occurrence || occurrence.actualEndMs === null) return null;
  return getElapsedMs(getTrackedIntervals(records, occurrence), occurrence.actualEndMs);
}

/** The median actual length of `title`, or null if it was finished fewer than MIN_SAMPLE_COUNT times. */
export function getLearnedDurationMin(records: Records, title: string): number | null {
  const samplesMs = listItemsWithTitle(records, title)
    .flatMap((item) => listReferences(records, item))
    .flatMap((reference) => getActualDurationMs(records, reference) ?? [])
    .sort((first, second) => first - second);
  if (samplesMs.length < MIN_SAMPLE_COUNT) return null;
  const middleIndex = (samplesMs.length - 1) / 2;
  const [lowerMs = 0, upperMs = lowerMs] = samplesMs.slice(
    Math.floor(middleIndex),
    Math.ceil(middleIndex) + 1,
  );
  const medianMin = Math.round((lowerMs + upperMs) / 2 / MINUTE_MS);
  return isValidDuration(medianMin) ? medianMin : null;
}

/** Most recently used first. A series that has not ended counts as used today. */
function sortByRecency(items: LiveRecord<'item'>[], today: LocalDate): Item[] {
  const getLastDate = ({ repeat, repeatUntil, startDate }: Item) =>
    repeat === 'none' ? startDate : (repeatUntil ?? today);
  const getSortKey = (item: Item) => `${getLastDate(item)} ${item.startTime ?? ''}`;
  return items
    .map(({ data }) => ({ data, sortKey: getSortKey(data) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ data }) => data);
}

/** Drops references to a deleted project or template. */
function pickDefaults(records: Records, item: Item): TitleDefaults {
  const { title, kind, projectId, templateId, durationMin } = item;
  return {
    title,
    kind,
    durationMin,
    projectId: projectId && getData(records, 'project', projectId) ? projectId : null,
    templateId: templateId && getData(records, 'template', templateId) ? templateId : null,
  };
}

/** The fields of the latest item whose title equals `title`, ignoring case and diacritics. */
export function findTitleDefaults(records: Records, title: string, today: LocalDate): TitleDefaults | null {
  const [item] = sortByRecency(listItemsWithTitle(records, title), today);
  return item ? pickDefaults(records, item) : null;
}

/** Recent titles in which a word starts with `prefix`, latest first. An empty `prefix` matches nothing. */
export function listTitleSuggestions(records: Records, prefix: string, today: LocalDate): TitleDefaults[] {
  const foldedPrefix = foldText(cleanLine(prefix));
  if (foldedPrefix === '') return [];
  const weekShardNames = listWeekShardNames(
    addDays(today, -RECENT_PAST_DAY_COUNT),
    addDays(today, RECENT_FUTURE_DAY_COUNT),
  );
  const matches = [GLOBAL_SHARD, ...weekShardNames]
    .flatMap((shardName) => [...indexByTitle(listShard(records, 'item', shardName))])
    .flatMap(([foldedTitle, items]) => (` ${foldedTitle}`.includes(` ${foldedPrefix}`) ? items : []));
  const itemByTitle = new Map<string, Item>();
  for (const item of sortByRecency(matches, today)) {
    const foldedTitle = foldText(item.title);
    if (!itemByTitle.has(foldedTitle)) itemByTitle.set(foldedTitle, item);
    if (itemByTitle.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...itemByTitle.values()].map((item) => pickDefaults(records, item));
}
