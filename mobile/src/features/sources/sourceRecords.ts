import { createSelector } from '@reduxjs/toolkit';

import type { ColorName } from '@/constants/colors';
import { listRecords } from '@/lib/records/queries';
import { definitions } from '@/lib/records/schemas';
import type { RecordChange } from '@/lib/records/types';
import { cleanLine } from '@/lib/text/cleanText';
import type { RootState } from '@/shell/store';

import { hashText } from './hashText';
import type { Club, HolidayCategory, Source } from './types';

export const MAX_NAME_LENGTH = definitions.Source.properties.name.maxLength;

const TOKEN_BY_COLOR = {
  blue: 'work',
  violet: 'general',
  green: 'focus',
  orange: 'run',
  teal: 'cycle',
  pink: 'gym',
  amber: 'reading',
} as const satisfies Record<string, ColorName>;

export type SourceColor = keyof typeof TOKEN_BY_COLOR;
export const SOURCE_COLORS = Object.keys(TOKEN_BY_COLOR) as SourceColor[];

/** A colour that this release does not know is drawn as blue. */
export function getColorToken(color: string): ColorName {
  return TOKEN_BY_COLOR[SOURCE_COLORS.find((knownColor) => knownColor === color) ?? 'blue'];
}

/** Returns `preferredColor`, or the least used colour if one of `sources` has it already. */
export function chooseColor(sources: readonly Source[], preferredColor: string): string {
  const countUses = (color: string) => sources.filter((source) => source.color === color).length;
  return SOURCE_COLORS.reduce<string>(
    (bestColor, color) => (countUses(color) < countUses(bestColor) ? color : bestColor),
    preferredColor,
  );
}

export function cleanName(name: string): string {
  return cleanLine(cleanLine(name).slice(0, MAX_NAME_LENGTH));
}

export type Subscription = Source & { type: Exclude<Source['type'], 'device'> };

// Each id derives from what is subscribed to, so two phones that add the same source write one record.

export function buildClubSource({ id, name }: Pick<Club, 'id' | 'name'>): Subscription {
  return { id: `club-${id}`, type: 'club', ref: id, name, color: 'teal', isVisible: true };
}

export function buildLinkSource(url: string, name: string): Subscription {
  const id = `ics-${hashText(url)}`;
  return { id, type: 'ics', ref: url, name: cleanName(name), color: 'blue', isVisible: true };
}

/** `areaCode` is a country, or a country and a region such as `DE-BY`. */
export function buildHolidaySource(areaCode: string, category: HolidayCategory, name: string): Subscription {
  return {
    id: `holiday-${hashText(areaCode)}-${category}`,
    type: 'holiday',
    ref: `${areaCode}/${category}`,
    name,
    color: category === 'public' ? 'pink' : 'amber',
    isVisible: true,
  };
}

export function parseHolidayRef(ref: string): { country: string; region: string; category: HolidayCategory } {
  const [, country = '', region = '', category] = /^([^-/]*)-?([^/]*)\/?(.*)$/.exec(ref) ?? [];
  return { country, region, category: category === 'school' ? 'school' : 'public' };
}

export function putSource({ id, ...data }: Subscription): RecordChange {
  return { collection: 'source', id, data };
}

/** Subscriptions in the order of their ids, then the phone's calendars while they are accessible. */
export const selectSources = createSelector(
  [
    (state: RootState) => listRecords(state.records, 'source'),
    (state: RootState) => state.sources.phoneCalendars,
  ],
  (records, { access, sources }): Source[] => [
    ...records
      .map(({ id, data }) => ({ id, ...data }))
      .sort((first, second) => (first.id < second.id ? -1 : 1)),
    ...(access === 'granted' ? sources : []),
  ],
);

export function selectSource(state: RootState, sourceId: string): Source | undefined {
  return selectSources(state).find(({ id }) => id === sourceId);
}

/** Whether the source shows earlier data because its last refresh failed. */
export function selectIsStale({ sources }: RootState, sourceId: string): boolean {
  const status = sources.statusById[sourceId];
  return status !== undefined && status.errorCode !== null && status.fetchedAtMs !== null;
}
