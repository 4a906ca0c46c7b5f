import { selectLanguage } from '@/features/settings/profile';
import type { AppThunk } from '@/shell/store';

import { refreshCatalog } from './catalog';
import { fetchCalendarLink } from './fetch/fetchCalendarLink';
import { fetchHolidays, fetchMatches } from './fetch/fetchServerEvents';
import { readPhoneCalendar } from './fetch/readPhoneCalendar';
import { getErrorCode } from './fetch/sourceError';
import { getNextRefreshMs, getRequestKey, isRefreshDue } from './refreshSchedule';
import { selectSource, selectSources } from './sourceRecords';
import { refreshEnded, refreshStarted, resultStored } from './sourcesSlice';
import type { FetchResult, Source, SourceStatus } from './types';

export interface FetchAttempt extends Pick<SourceStatus, 'attemptedAtMs' | 'requestKey'> {
  isSuccessful: boolean;
  result: FetchResult & { feedName?: string };
}

/** Fetches a source's events without storing them. It never rejects: a failure is in `result.errorCode`. */
export function fetchSource(source: Source): AppThunk<Promise<FetchAttempt>> {
  return async (_dispatch, getState, { api, services }) => {
    const language = selectLanguage(getState());
    const attemptedAtMs = services.clock.getNow();
    const requestKey = getRequestKey(source, language, attemptedAtMs);
    const validators = getState().sources.statusById[source.id]?.validators;
    const fetcherByType = {
      ics: () => fetchCalendarLink(services, source.ref, requestKey, validators),
      club: () => fetchMatches(api, source.ref),
      holiday: () => fetchHolidays(api, source.ref, language),
      device: () => readPhoneCalendar(services, source.ref),
    };
    try {
      return { attemptedAtMs, requestKey, isSuccessful: true, result: await fetcherByType[source.type]() };
    } catch (error) {
      return { attemptedAtMs, requestKey, isSuccessful: false, result: { errorCode: getErrorCode(error) } };
    }
  };
}

/** A failed attempt keeps the earlier events. */
export function storeAttempt(source: Source, attempt: FetchAttempt): AppThunk {
  return (dispatch, getState) => {
    const { attemptedAtMs, requestKey, isSuccessful, result } = attempt;
    const { statusById, eventsById } = getState().sources;
    const previous = statusById[source.id];
    const events = result.events ?? eventsById[source.id] ?? [];
    const status: SourceStatus = {
      attemptedAtMs,
      requestKey,
      nextRefreshMs: getNextRefreshMs(source, events, result.errorCode !== undefined, attemptedAtMs),
      fetchedAtMs: isSuccessful ? attemptedAtMs : (previous?.fetchedAtMs ?? null),
      errorCode: result.errorCode ?? null,
      validators: result.validators ?? previous?.validators,
      skippedTitles: result.skippedTitles ?? previous?.skippedTitles,
    };
    dispatch(resultStored({ id: source.id, status, events: result.events }));
  };
}

export function refreshSource(source: Source): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { isCacheLoaded, refreshingIds } = getState().sources;
    if (!isCacheLoaded || refreshingIds.includes(source.id)) return;
    dispatch(refreshStarted(source.id));
    // The catalog holds the names of the holiday regions and each league's attribution.
    if (source.type === 'club' || source.type === 'holiday') void dispatch(refreshCatalog());
    const attempt = await dispatch(fetchSource(source));
    // The source may have been removed, or the account switched, during the request.
    if (selectSource(getState(), source.id)) dispatch(storeAttempt(source, attempt));
    dispatch(refreshEnded(source.id));
  };
}

/** Refreshes the visible sources that satisfy `isIncluded`, in parallel. */
export function refreshSources(
  isIncluded: (source: Source, status: SourceStatus | undefined) => boolean = () => true,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { statusById } = getState().sources;
    return Promise.all(
      selectSources(getState())
        .filter((source) => source.isVisible && isIncluded(source, statusById[source.id]))
        .map((source) => dispatch(refreshSource(source))),
    );
  };
}

export function refreshDueSources(): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNow();
    const language = selectLanguage(getState());
    return dispatch(
      refreshSources((source, status) => isRefreshDue(status, getRequestKey(source, language, nowMs), nowMs)),
    );
  };
}
