import { cleanLine, cleanText } from '@/lib/text/cleanText';
import { addMonths, getLocalDate, getMonthStart, toInstantMs } from '@/lib/time/localDate';

import type { FeedRange } from '../parseCalendarFeed';
import type { SourceEvent } from '../types';

const PAST_MONTH_COUNT = 3;
const FUTURE_MONTH_COUNT = 12;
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

/** Bounds the size of one event in storage. */
export function limitTexts(event: SourceEvent): SourceEvent {
  const { id, title, location, description } = event;
  return {
    ...event,
    id: id.slice(-MAX_DESCRIPTION_LENGTH),
    title: limitLine(title),
    location: location && limitLine(location),
    description:
      description && description.length > MAX_DESCRIPTION_LENGTH
        ? `${cleanText(description.slice(0, MAX_DESCRIPTION_LENGTH))}…`
        : description,
  };
}
