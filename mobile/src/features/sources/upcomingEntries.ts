import { createSelector } from '@reduxjs/toolkit';

import { selectLanguage } from '@/features/settings/profile';
import { getLocalDate, type LocalDate } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import { createEntry, removeDuplicates } from './importedEntries';
import { selectSources } from './sourceRecords';
import type { SourceEvent } from './types';

export function getStartDate({ allDay, start }: SourceEvent): LocalDate {
  return allDay ? start : getLocalDate(Date.parse(start));
}

function isUpcoming(event: SourceEvent, today: LocalDate): boolean {
  const { match, end } = event;
  if (!match) return end > today;
  // The end is checked because a stale source keeps a match live.
  if (match.state === 'live') return getLocalDate(Date.parse(end)) >= today;
  return match.state === 'scheduled' && getStartDate(event) >= today;
}

/** The current or next event of each visible club and holiday source. `date` is the event's first date. */
export const selectUpcomingEntries = createSelector(
  [
    selectSources,
    (state: RootState) => state.sources.eventsById,
    selectLanguage,
    (_state: RootState, today: LocalDate) => today,
  ],
  (sources, eventsById, language, today) =>
    removeDuplicates(
      sources
        .filter(({ type, isVisible }) => isVisible && (type === 'club' || type === 'holiday'))
        .flatMap((source) => {
          // The server sorts its replies by date.
          const event = eventsById[source.id]?.find((candidate) => isUpcoming(candidate, today));
          return event ? createEntry(source, { event, range: null }, getStartDate(event), language) : [];
        }),
    ),
);
