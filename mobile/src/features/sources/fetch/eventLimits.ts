import { memoizeFunction } from '@/lib/memoizeFunction';
import { cleanLine, cleanText } from '@/lib/text/cleanText';
import { addMonths, getLocalDate, getMonthStart, toInstantMs } from '@/lib/time/localDate';
import { mapInTimeSlices } from '@/lib/timeSlicer';

import type { FeedRange } from '../parseCalendarFeed';
import type { SourceEvent } from '../types';

const PAST_MONTH_COUNT = 3;
const FUTURE_MONTH_COUNT = 12;
const MAX_ID_LENGTH = 2000;
const MAX_LINE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 2000;

/** The whole months around `nowMs` for which calendar links and phone calendars are read. */
export function getImportRange(nowMs: number): FeedRange {
  const monthStart = getMonthStart(getLocalDate(nowMs));
  return {
    rangeStart: new Date(toInstantMs(addMonths(monthStart, -PAST_MONTH_COUNT))),
    rangeEnd: new Date(toInstantMs(addMonths(monthStart, FUTURE_MONTH_COUNT + 1))),
  };
}

export function limitLine(text: string): string {
  return cleanLine(text.slice(0, MAX_LINE_LENGTH));
}

function limitDescription(text: string): string {
  return text.length > MAX_DESCRIPTION_LENGTH ? `${cleanText(text.slice(0, MAX_DESCRIPTION_LENGTH))}…` : text;
}

/** Bounds the size of each event. The occurrences of a series share one copy of each text. */
export function limitTexts(events: readonly SourceEvent[]): Promise<SourceEvent[]> {
  const getLine = memoizeFunction(limitLine);
  const getDescription = memoizeFunction(limitDescription);
  return mapInTimeSlices(events, (event) => ({
    ...event,
    id: event.id.slice(-MAX_ID_LENGTH),
    title: getLine(event.title),
    location: event.location && getLine(event.location),
    description: event.description && getDescription(event.description),
  }));
}
