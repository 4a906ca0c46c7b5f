import { weakMapMemoize } from '@reduxjs/toolkit';

import { getOccurrence, getOccurrenceKey, resolveOccurrence } from '@/features/items/occurrence';
import { listRecords, listShard } from '@/lib/records/queries';
import { GLOBAL_SHARD } from '@/lib/records/shardNames';
import type { Item, LiveRecord, PlanFields, Records, RecordTable } from '@/lib/records/types';
import { foldText } from '@/lib/text/foldText';
import { addDays, type LocalDate } from '@/lib/time/localDate';

const SERIES_SCAN_DAY_COUNT = 60;
const EXCERPT_LEAD_WORD_COUNT = 3;
const EXCERPT_WORD_COUNT = 12;

interface IndexEntry {
  /** An occurrence key, or the item id of a series. */
  key: string;
  itemId: string;
  plan: PlanFields;
  /** The folded title and notes. */
  text: string;
}

export interface SearchSection {
  name: 'upcoming' | 'repeating' | 'past';
  /** Occurrence keys, nearest to today first. */
  data: string[];
}

function createEntry(key: string, itemId: string, plan: PlanFields): IndexEntry {
  return { key, itemId, plan, text: foldText(`${plan.title}\n${plan.notes}`) };
}

/** One shard's entries in time order. A write rebuilds the index of its own shard only. */
const indexShard = weakMapMemoize(
  (items: readonly LiveRecord<'item'>[], overrides: readonly LiveRecord<'occurrenceOverride'>[]) => {
    const getSortKey = ({ plan }: IndexEntry) => plan.startDate + (plan.startTime ?? '24:00');
    return [
      ...items.map(({ id, data }) => createEntry(id, id, data)),
      ...overrides.flatMap(({ id, data }) => (data.plan ? createEntry(id, data.itemId, data.plan) : [])),
    ].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  },
);

function listShardEntries(records: Records, shardName: string): IndexEntry[] {
  return indexShard(
    listShard(records, 'item', shardName),
    listShard(records, 'occurrenceOverride', shardName),
  );
}

/** Weekly shards are named by date, so their names sort chronologically. */
const listStoredWeekNames = weakMapMemoize((items: RecordTable, overrides: RecordTable) => {
  const shardNames = new Set([...items.shards.keys(), ...overrides.shards.keys()]);
  shardNames.delete(GLOBAL_SHARD);
  return [...shardNames].sort();
});

/** One test per word of `query`. A word also matches with "ae", "oe" and "ue" read as umlauts. */
function createWordMatchers(query: string): ((foldedText: string) => boolean)[] {
  return (foldText(query).match(/\S+/g) ?? []).map((word) => {
    const umlautWord = word.replace(/([aou])e/g, '$1');
    return word === umlautWord || umlautWord.length < 3
      ? (text) => text.includes(word)
      : (text) => text.includes(word) || text.includes(umlautWord);
  });
}

/** The key of the series' next occurrence, or of its last one if it has ended. */
function findSeriesKey(records: Records, itemId: string, item: Item, today: LocalDate): string | undefined {
  const { startDate, repeatUntil } = item;
  const hasEnded = repeatUntil !== null && repeatUntil < today;
  const nextDate = startDate > today ? startDate : today;
  for (let offset = 0; offset < SERIES_SCAN_DAY_COUNT; offset += 1) {
    const occurrenceDate = hasEnded ? addDays(repeatUntil, -offset) : addDays(nextDate, offset);
    if (resolveOccurrence(records, { itemId, occurrenceDate }))
      return getOccurrenceKey({ itemId, occurrenceDate });
  }
  return listRecords(records, 'occurrenceStatus').find(({ data }) => data.itemId === itemId)?.id;
}

/**
 * Finds the items whose title and notes hold every word of `query`, ignoring case and diacritics. A series is one
 * result; an edited occurrence is listed only if its series does not match. Needs the loaded history.
 */
export function searchItems(records: Records, query: string, today: LocalDate): SearchSection[] {
  const matchers = createWordMatchers(query);
  if (matchers.length === 0) return [];
  const listMatches = (shardName: string) =>
    matchers.reduce(
      (entries, matchesWord) => entries.filter(({ text }) => matchesWord(text)),
      listShardEntries(records, shardName),
    );
  const seriesIds = new Set(listMatches(GLOBAL_SHARD).map(({ itemId }) => itemId));
  const repeating = listShard(records, 'item', GLOBAL_SHARD).flatMap(({ id, data }) =>
    seriesIds.has(id) ? (findSeriesKey(records, id, data, today) ?? []) : [],
  );

  const upcoming: string[] = [];
  const past: string[] = [];
  for (const shardName of listStoredWeekNames(records.tables.item, records.tables.occurrenceOverride)) {
    for (const { key, itemId, plan } of listMatches(shardName)) {
      const isOverride = key !== itemId;
      if (isOverride && (seriesIds.has(itemId) || !getOccurrence(records, key))) continue;
      (plan.startDate >= today || records.openTodoIds.has(key) ? upcoming : past).push(key);
    }
  }
  const sections: SearchSection[] = [
    { name: 'upcoming', data: upcoming },
    { name: 'repeating', data: repeating },
    { name: 'past', data: past.reverse() },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

/** The words of `notes` around the first one that matches `query`, or null if none does. */
export function getNotesExcerpt(notes: string, query: string): string | null {
  const matchers = createWordMatchers(query);
  const words = notes.split(/\s+/);
  const matchIndex = words.findIndex((word) => matchers.some((matchesWord) => matchesWord(foldText(word))));
  if (matchIndex === -1) return null;
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEAD_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return `${startIndex > 0 ? '… ' : ''}${words.slice(startIndex, endIndex).join(' ')}${endIndex < words.length ? ' …' : ''}`;
}
