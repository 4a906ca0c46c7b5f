import type { IconName } from '@/components/ui/Icon';
import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { addDays, DAY_MS, getLocalDate, type LocalDate } from '@/lib/time/localDate';

import { findClubLeague } from './catalog';
import { getHostname } from './fetch/calendarUrl';
import { parseHolidayRef } from './sourceRecords';
import type { Catalog, League, Match, Source, SourceEvent, SourceStatus } from './types';

export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function getSourceIcon({ type, ref }: Source): IconName {
  if (type === 'holiday') return parseHolidayRef(ref).category === 'school' ? 'school' : 'sunny';
  return type === 'club' ? 'football' : 'calendar';
}

/** The league of a club, the country or region of holidays, or the name of a calendar. */
export function getOriginName(source: Source, catalog: Catalog | null): string {
  if (source.type === 'club') return findClubLeague(catalog, source.ref)?.name ?? '';
  if (source.type !== 'holiday') return source.name;
  const ref = parseHolidayRef(source.ref);
  const country = catalog?.countries.find(({ code }) => code === ref.country);
  const area = ref.region ? country?.regions.find(({ code }) => code === ref.region) : country;
  return area?.name ?? source.name;
}

export function getSourceTitle(source: Source, catalog: Catalog | null): string {
  if (source.type !== 'holiday') return source.name || i18n.t('sources.untitled');
  const categoryName = i18n.t(`sources.holidays.${parseHolidayRef(source.ref).category}`);
  return joinLabels(categoryName, getOriginName(source, catalog));
}

export function describeSourceType(source: Source, catalog: Catalog | null): string {
  return joinLabels(
    i18n.t(`sources.types.${source.type}`),
    source.type === 'ics' && getHostname(source.ref),
    source.type === 'club' && getOriginName(source, catalog),
  );
}

export function describeCoverage({ hasFeed, hasLiveFeed }: League): string {
  if (!hasFeed) return i18n.t('sources.clubs.noFeed');
  return i18n.t(hasLiveFeed ? 'sources.clubs.liveScores' : 'sources.clubs.finalScores');
}

function describeInstant(instantMs: number, today: LocalDate, formatter: Formatter): string {
  return `${formatter.formatRelativeDate(getLocalDate(instantMs), today)} ${formatter.formatInstantTime(instantMs)}`;
}

export function describeLastRefresh(
  status: SourceStatus | undefined,
  today: LocalDate,
  formatter: Formatter,
): string {
  if (!status || status.fetchedAtMs === null) return i18n.t('sources.neverRefreshed');
  const { fetchedAtMs } = status;
  return getLocalDate(fetchedAtMs) === today
    ? i18n.t('sources.refreshedAt', { time: formatter.formatInstantTime(fetchedAtMs) })
    : i18n.t('sources.refreshedOn', { date: formatter.formatDate(getLocalDate(fetchedAtMs), 'dayMonth') });
}

export function formatScore({ score }: Match): string | null {
  return score && score.join('–');
}

/** A match whose source is stale may have ended, so it is not called live. Null for a fixed future kick-off. */
export function describeMatchState({ match, allDay }: SourceEvent, isStale: boolean): string | null {
  if (!match) return null;
  if (match.state === 'scheduled') return allDay ? i18n.t('sources.match.unconfirmed') : null;
  return i18n.t(match.state === 'live' && isStale ? 'sources.stale' : `sources.match.${match.state}`);
}

/** The dates and times of the whole event, such as "Today 20:30" or "1 Feb – 6 Feb". */
export function describeEventSpan(event: SourceEvent, today: LocalDate, formatter: Formatter): string {
  const { start, end, allDay, match } = event;
  if (allDay) {
    const lastDate = addDays(end, -1);
    if (lastDate <= start) return formatter.formatRelativeDate(start, today);
    const style = lastDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
    return `${formatter.formatDate(start, 'dayMonth')} – ${formatter.formatDate(lastDate, style)}`;
  }
  const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
  const startLabel = describeInstant(startMs, today, formatter);
  if (match || startMs === endMs) return startLabel;
  const endLabel =
    endMs - startMs < DAY_MS ? formatter.formatInstantTime(endMs) : describeInstant(endMs, today, formatter);
  return `${startLabel} – ${endLabel}`;
}

/** The event's time for a list of one date. Null for a match without a kick-off. */
export function describeEventTime(event: SourceEvent, today: LocalDate, formatter: Formatter): string | null {
  if (event.holiday?.isHalfDay) return i18n.t('sources.halfDay');
  if (event.allDay) return event.match ? null : i18n.t('sources.allDay');
  const [startMs, endMs] = [Date.parse(event.start), Date.parse(event.end)];
  if (event.match || startMs === endMs) return formatter.formatInstantTime(startMs);
  return endMs - startMs < DAY_MS
    ? formatter.formatTimeSpan(startMs, endMs)
    : describeEventSpan(event, today, formatter);
}
