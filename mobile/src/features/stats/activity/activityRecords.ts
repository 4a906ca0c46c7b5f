import { weakMapMemoize } from '@reduxjs/toolkit';

import { calculatePace } from '@/features/tracking/formatPace';
import { groupBy } from '@/lib/groupBy';
import { getData } from '@/lib/records/queries';
import type { ActivityKind, Records } from '@/lib/records/types';
import { foldText } from '@/lib/text/foldText';
import { getMonthStart, SECOND_MS } from '@/lib/time/localDate';

import { compareNewestFirst, type DoneEntry } from '../doneEntry';
import type { DoneIndex } from '../doneIndex';

/** A shorter track is too noisy for a record pace. */
const MIN_PACE_DISTANCE_M = 1000;

export interface BookTotal {
  /** Empty for the sessions without a book title. */
  title: string;
  pageCount: number;
  sessionCount: number;
}

/** Newest first. */
export const listKindHistory = weakMapMemoize((index: DoneIndex, kind: ActivityKind): DoneEntry[] =>
  index.flatMap(({ entriesByKind }) => entriesByKind.get(kind) ?? []).sort(compareNewestFirst),
);

/** `history` by the first date of each month, in the same order. */
export const groupByMonth = weakMapMemoize((history: DoneEntry[]) =>
  groupBy(history, ({ date }) => getMonthStart(date)),
);

/** Seconds per kilometre, or null without a distance or a tracked time. */
export function getEntryPace({ trackedMs, distanceM }: DoneEntry): number | null {
  return trackedMs > 0 ? calculatePace(trackedMs / SECOND_MS, distanceM) : null;
}

export function findFastestEntry(history: DoneEntry[]): DoneEntry | undefined {
  return history
    .filter(({ distanceM, trackedMs }) => distanceM >= MIN_PACE_DISTANCE_M && trackedMs > 0)
    .sort((first, second) => first.trackedMs / first.distanceM - second.trackedMs / second.distanceM)[0];
}

export function findLongestEntry(history: DoneEntry[]): DoneEntry | undefined {
  return history
    .filter(({ distanceM }) => distanceM > 0)
    .sort((first, second) => second.distanceM - first.distanceM)[0];
}

/** In the order of `history`. Titles that differ only in case or diacritics are one book. */
export function listBookTotals(records: Records, history: DoneEntry[]): BookTotal[] {
  const sessions = history
    .filter(({ pageCount }) => pageCount > 0)
    .map(({ occurrence, pageCount }) => ({
      title: getData(records, 'readingLog', occurrence.key)?.bookTitle ?? '',
      pageCount,
    }));
  return [...groupBy(sessions, ({ title }) => foldText(title)).values()].map((bookSessions) => ({
    title: bookSessions[0]?.title ?? '',
    pageCount: bookSessions.reduce((sum, { pageCount }) => sum + pageCount, 0),
    sessionCount: bookSessions.length,
  }));
}
