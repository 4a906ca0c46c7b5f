import { createSelector } from '@reduxjs/toolkit';

import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';
import { selectLanguage } from '@/features/settings/profile';
import { i18n, type Language } from '@/lib/i18n/i18n';
import { memoizeFunction } from '@/lib/memoizeFunction';
import { toInstantMs, type LocalDate } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';
import type { RootState } from '@/shell/store';

import { listSegmentsOnDate, type EventSegment } from './eventIndex';
import { hashText } from './hashText';
import { getSourceIcon } from './labels';
import { getColorToken, selectSources } from './sourceRecords';
import type { Source, SourceEvent } from './types';

/** An event from a visible source, on one date. */
export interface ImportedEntry {
  key: string;
  title: string;
  icon: IconName;
  color: ColorName;
  /** Null for an all-day event or an unconfirmed kick-off. */
  range: MinuteRange | null;
  isPublicHoliday: boolean;
  /** The route of its read-only detail screen. */
  href: string;
  date: LocalDate;
  source: Source;
  event: SourceEvent;
}

/** The server's ids are the same for both clubs of a match and for all regions that share a holiday. */
function getEntryKey(source: Source, event: SourceEvent): string {
  if (event.match) return hashText(event.id);
  return hashText(event.holiday ? `${event.id}/${event.end}` : `${source.id}/${event.id}`);
}

export function createEntry(
  source: Source,
  { event, range }: EventSegment,
  date: LocalDate,
  language: Language,
): ImportedEntry {
  const { match, holiday } = event;
  const key = getEntryKey(source, event);
  const title = match ? `${match.homeName} – ${match.awayName}` : event.title;
  return {
    key,
    title: title || i18n.t('sources.untitled', { lng: language }),
    icon: getSourceIcon(source),
    color: getColorToken(source.color),
    range,
    isPublicHoliday: holiday?.category === 'public' && !holiday.isHalfDay,
    href: `/imported/${date}/${key}`,
    date,
    source,
    event,
  };
}

export function removeDuplicates(entries: ImportedEntry[]): ImportedEntry[] {
  return [...new Map(entries.map((entry) => [entry.key, entry])).values()];
}

const NO_ENTRIES: ImportedEntry[] = [];

/** Changes with the phone's time zone, on which the entries' dates and minutes depend. */
function selectZoneKey(): number {
  return toInstantMs('2024-01-01');
}

const selectEntryLookup = createSelector(
  [selectSources, (state: RootState) => state.sources.eventsById, selectLanguage, selectZoneKey],
  (sources, eventsById, language) =>
    memoizeFunction((date: LocalDate) => {
      const entries = sources.flatMap((source) => {
        const events = source.isVisible && eventsById[source.id];
        if (!events) return [];
        return listSegmentsOnDate(events, date).map((segment) =>
          createEntry(source, segment, date, language),
        );
      });
      if (entries.length === 0) return NO_ENTRIES;
      return removeDuplicates(entries).sort(
        (first, second) => (first.range?.startMinute ?? -1) - (second.range?.startMinute ?? -1),
      );
    }),
);

/** All-day entries first, then in time order. The array is reused until the sources change. */
export function selectImportedEntries(state: RootState, date: LocalDate): ImportedEntry[] {
  return selectEntryLookup(state)(date);
}
