import type { Language } from '@/lib/i18n/i18n';
import { DAY_MS, getLocalDate, getMonthStart, HOUR_MS, MINUTE_MS, toInstantMs } from '@/lib/time/localDate';

import type { Source, SourceEvent, SourceStatus } from './types';

const INTERVAL_MS_BY_TYPE = { club: HOUR_MS, ics: HOUR_MS, holiday: DAY_MS, device: 15 * MINUTE_MS };
const LIVE_INTERVAL_MS = MINUTE_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
/** The phone's clock can be ahead of the server's, which then still reports the match as scheduled. */
const KICKOFF_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Identifies what a source's events depend on besides the source itself: the language for holidays, and for
 * calendars the import range and the time zone, which the instant of the month's start captures together.
 */
export function getRequestKey({ type }: Source, language: Language, nowMs: number): string {
  if (type === 'club') return '';
  return type === 'holiday' ? language : String(toInstantMs(getMonthStart(getLocalDate(nowMs))));
}

export function getNextRefreshMs(
  { type }: Source,
  events: readonly SourceEvent[],
  hasFailed: boolean,
  attemptedAtMs: number,
): number {
  let nextRefreshMs = attemptedAtMs + (hasFailed ? RETRY_INTERVAL_MS : INTERVAL_MS_BY_TYPE[type]);
  for (const { match, start, allDay } of events) {
    if (match?.state === 'live') return attemptedAtMs + LIVE_INTERVAL_MS;
    if (match?.state !== 'scheduled' || allDay) continue;
    const kickoffMs = Date.parse(start);
    if (kickoffMs + KICKOFF_TOLERANCE_MS > attemptedAtMs) {
      const refreshMs = kickoffMs > attemptedAtMs ? kickoffMs : attemptedAtMs + LIVE_INTERVAL_MS;
      nextRefreshMs = Math.min(nextRefreshMs, refreshMs);
    }
  }
  return nextRefreshMs;
}

export function isRefreshDue(status: SourceStatus | undefined, requestKey: string, nowMs: number): boolean {
  if (!status || status.requestKey !== requestKey) return true;
  const hasClockGoneBack = nowMs < status.attemptedAtMs;
  return hasClockGoneBack || nowMs >= status.nextRefreshMs;
}
