import type { ApiClient, ApiSchemas } from '@/lib/api/client';
import type { Language } from '@/lib/i18n/i18n';
import { MINUTE_MS, toIsoInstant } from '@/lib/time/localDate';

import { parseHolidayRef } from '../sourceRecords';
import type { FetchResult, SourceEvent } from '../types';
import { SourceError } from './sourceError';

/** Two halves, the interval and stoppage time. The server gives a match no end. */
const MATCH_DURATION_MS = 115 * MINUTE_MS;

type ExternalEvent = ApiSchemas['ExternalEvent'];

function convertEvent(event: ExternalEvent): SourceEvent {
  const { id, title, start, allDay, holidayCategory, matchState, scoreHome, scoreAway } = event;
  const end = event.end ?? toIsoInstant(Date.parse(start) + MATCH_DURATION_MS);
  const converted: SourceEvent = { id, title, start, end, allDay };
  if (holidayCategory) converted.holiday = { category: holidayCategory, isHalfDay: event.isHalfDay };
  if (matchState) {
    converted.match = {
      state: matchState,
      score: scoreHome === null || scoreAway === null ? null : [scoreHome, scoreAway],
      homeName: event.homeName ?? '',
      awayName: event.awayName ?? '',
      leagueName: event.leagueName ?? '',
    };
  }
  return converted;
}

function convertReply(reply: { data?: ExternalEvent[]; error?: { code: string } }): FetchResult {
  const { data, error } = reply;
  if (!data) {
    if (error?.code === 'matches_unavailable') throw new SourceError('matches_unavailable');
    throw new SourceError(error?.code?.startsWith('unknown_') ? 'unknown_source' : 'server_error');
  }
  return {
    events: data.map(convertEvent),
    errorCode: data.some(({ isStale }) => isStale) ? 'upstream_stale' : undefined,
  };
}

export async function fetchMatches(api: ApiClient, clubId: string): Promise<FetchResult> {
  return convertReply(await api.GET('/sources/matches', { params: { query: { club: clubId } } }));
}

export async function fetchHolidays(api: ApiClient, ref: string, language: Language): Promise<FetchResult> {
  const query = { ...parseHolidayRef(ref), lang: language };
  return convertReply(await api.GET('/sources/holidays', { params: { query } }));
}
