import { weakMapMemoize } from '@reduxjs/toolkit';

import { addDays, DAY_MS, type LocalDate } from '@/lib/time/localDate';
import { splitAtMidnight, type MinuteRange } from '@/lib/time/timeSpan';

import type { SourceEvent } from './types';

/** A timed event of at most one day reaches a local date from these offsets of its UTC start date. */
const START_DAY_OFFSETS = [-2, -1, 0, 1];

/** Groups by the date in the text of `start`, so the index holds in every time zone. */
const indexEvents = weakMapMemoize((events: readonly SourceEvent[]) => {
  const eventsByStartDate = new Map<string, SourceEvent[]>();
  const multiDayEvents: SourceEvent[] = [];
  for (const event of events) {
    const startDate = event.start.slice(0, 10);
    if (!event.end.startsWith(startDate) && Date.parse(event.end) - Date.parse(event.start) > DAY_MS) {
      multiDayEvents.push(event);
    } else {
      const dateEvents = eventsByStartDate.get(startDate) ?? [];
      dateEvents.push(event);
      eventsByStartDate.set(startDate, dateEvents);
    }
  }
  return { eventsByStartDate, multiDayEvents };
});

export interface EventSegment {
  event: SourceEvent;
  /** Null for an all-day event. */
  range: MinuteRange | null;
}

function listSegments(event: SourceEvent, date: LocalDate): EventSegment[] {
  if (event.allDay) return event.start <= date && date < event.end ? [{ event, range: null }] : [];
  const span = { startMs: Date.parse(event.start), endMs: Date.parse(event.end) };
  return splitAtMidnight(span, date, date).map(({ startMinute, endMinute }) => ({
    event,
    range: { startMinute, endMinute },
  }));
}

/** The parts of `events` that fall on `date` in the phone's time zone. */
export function listSegmentsOnDate(events: readonly SourceEvent[], date: LocalDate): EventSegment[] {
  const { eventsByStartDate, multiDayEvents } = indexEvents(events);
  const [firstDate, lastDate] = [addDays(date, -1), addDays(date, 2)];
  const candidates = [
    ...multiDayEvents.filter(({ start, end }) => start < lastDate && end >= firstDate),
    ...START_DAY_OFFSETS.flatMap((dayOffset) => eventsByStartDate.get(addDays(date, dayOffset)) ?? []),
  ];
  return candidates.flatMap((event) => listSegments(event, date));
}
