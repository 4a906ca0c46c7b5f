import { commitChanges } from '@/lib/records/commitChanges';
import type { AppThunk } from '@/shell/store';

import { getHostname } from './fetch/calendarUrl';
import { fetchSource, storeAttempt } from './refreshSources';
import {
  buildLinkSource,
  chooseColor,
  cleanName,
  putSource,
  selectSource,
  selectSources,
  type Subscription,
} from './sourceRecords';
import { phoneCalendarsChanged, refreshEnded, refreshStarted } from './sourcesSlice';
import type { Source, SourceErrorCode } from './types';

export function updateSource(
  source: Source,
  fields: Partial<Pick<Source, 'name' | 'color' | 'isVisible'>>,
): AppThunk {
  return (dispatch, getState) => {
    const { type } = source;
    if (type !== 'device') return void dispatch(commitChanges([putSource({ ...source, type, ...fields })]));
    const sources = getState().sources.phoneCalendars.sources.map((phoneSource) =>
      phoneSource.id === source.id ? { ...phoneSource, ...fields } : phoneSource,
    );
    dispatch(phoneCalendarsChanged({ sources }));
  };
}

/** Adding a source that exists only makes it visible. */
export function addSource(source: Subscription): AppThunk {
  return (dispatch, getState) => {
    const existingSource = selectSource(getState(), source.id);
    if (existingSource) return dispatch(updateSource(existingSource, { isVisible: true }));
    const color = chooseColor(selectSources(getState()), source.color);
    dispatch(commitChanges([putSource({ ...source, color })]));
  };
}

export function removeSource(sourceId: string): AppThunk {
  return (dispatch) => void dispatch(commitChanges([{ collection: 'source', id: sourceId, data: null }]));
}

/** Adds the link without reading it. An empty `name` is replaced by the host name. */
export function addUncheckedLink(url: string, name: string): AppThunk {
  return addSource(buildLinkSource(url, cleanName(name) || getHostname(url)));
}

/**
 * Reads the feed at `url` and adds it only if that succeeds and `signal` is not aborted; otherwise returns the cause.
 * An empty `name` is replaced by the feed's own.
 */
export function addCalendarLink(
  url: string,
  name: string,
  signal?: AbortSignal,
): AppThunk<Promise<SourceErrorCode | null>> {
  return async (dispatch) => {
    const source = buildLinkSource(url, name);
    const attempt = await dispatch(fetchSource(source));
    if (!attempt.isSuccessful || signal?.aborted) return attempt.result.errorCode ?? null;
    // Marked as refreshing, so that the new record does not trigger a second download.
    dispatch(refreshStarted(source.id));
    dispatch(addUncheckedLink(url, source.name || (attempt.result.feedName ?? '')));
    dispatch(storeAttempt(source, attempt));
    dispatch(refreshEnded(source.id));
    return null;
  };
}
