import { CalendarFeedError } from '../parseCalendarFeed';
import type { SourceErrorCode } from '../types';

/** The message never contains a feed's URL, which is a secret. */
export class SourceError extends Error {
  constructor(readonly code: SourceErrorCode) {
    super(`The source failed with code ${code}.`);
    this.name = 'SourceError';
  }
}

/** `fetch` rejects with an unspecified error type for every network failure, so that is the default. */
export function getErrorCode(error: unknown): SourceErrorCode {
  return error instanceof SourceError || error instanceof CalendarFeedError ? error.code : 'unreachable';
}
