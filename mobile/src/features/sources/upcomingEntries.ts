import { createSelector } from '@reduxjs/toolkit';

import { selectLanguage } from '@/features/settings/profile';
import type { Language } from '@/lib/i18n/i18n';
import { getLocalDate, type LocalDate } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import { createEntry, removeDuplicates, type ImportedEntry } from './importedEntries';
import { selectSources } from './sourceRecords';
import type { Source, SourceEvent } from './types';

function getStartDate({ allDay, start }: SourceEvent): LocalDate {
  return allDay ? start : getLocalDate(Date.parse(start));
}

function isUpcoming(event: SourceEvent, today: LocalDate): boolean {
  const { match, end } = event;
  if (!match) return end > today;
  // The end is checked because a stale source keeps a match live.
  if (match.state === 'live') return getLocalDate(Date.parse(end)) >= today;
  return match.state === 'scheduled' && getStartDate(event) >= today;
}

/**
 * The first `maxCount` current or future events of a visible club or holiday source, which the server sorts
 * by date. An entry's `date` is its event's first date.
 */
export function listUpcomingEntries(
  source: Source,
  events: readonly SourceEvent[] | undefined,
  { today, language, maxCount }: { today: LocalDate; language: Language; maxCount: number },
): ImportedEntry[] {
  if (!events || !source.isVisible || (source.type !== 'club' && source.type !== 'holiday')) return [];
  return events
    .filter((event) => isUpcoming(event, today))
    .slice(0, maxCount)
    .map((event) => createEntry(source, { event, range: null }, getStartDate(event), language));
}

/** The first upcoming entry of each source. */
export const selectUpcomingEntries = createSelector(
  [
    selectSources,
    (state: RootState) => state.sources.eventsById,
    selectLanguage,
    (_state: RootState, today: LocalDate) => today,
  ],
  (sources, eventsById, language, today) =>
    removeDuplicates(
      sources.flatMap((source) =>
        listUpcomingEntries(source, eventsById[source.id], { today, language, maxCount: 1 }),
      ),
    ),
);
