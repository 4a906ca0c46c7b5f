import { createTimeSlicer } from '@/lib/timeSlicer';

import { createComponent, readComponents, readText, readValue, type Component } from './ics/components';
import { expandSeries } from './ics/expandSeries';
import { assertCalendarText } from './ics/feedError';
import { createZoneResolver } from './ics/timeZones';
import type { CalendarFeed, ExpansionContext, FeedEvent, FeedRange } from './ics/types';

export { CalendarFeedError } from './ics/feedError';
export type { FeedRange } from './ics/types';

/** Bounds memory use: once a feed has produced this many events, its remaining series are skipped. */
const MAX_EVENT_COUNT = 100_000;

/**
 * Expands iCalendar `text` into the occurrences that overlap [rangeStart, rangeEnd), yielding to the event
 * loop at intervals. Rejects with CalendarFeedError if `text` is not a calendar.
 */
export async function parseCalendarFeed(text: string, range: FeedRange): Promise<CalendarFeed> {
  assertCalendarText(text);
  const timeSlicer = createTimeSlicer();
  const componentsByUid = new Map<string | Component, Component[]>();
  const zoneComponents: Component[] = [];
  const skippedTitles = new Set<string>();
  let calendar = createComponent('VCALENDAR');

  for (const component of readComponents(text)) {
    if (component.name === 'VCALENDAR') calendar = component;
    if (component.name === 'VTIMEZONE') zoneComponents.push(component);
    if (component.name === 'VEVENT') {
      const key = readValue(component, 'UID') ?? component;
      const components = componentsByUid.get(key);
      if (components) components.push(component);
      else componentsByUid.set(key, [component]);
    }
    if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
  }

  const rangeEndMs = range.rangeEnd.getTime();
  const context: ExpansionContext = {
    rangeStartMs: range.rangeStart.getTime(),
    rangeEndMs,
    ...createZoneResolver(zoneComponents, readText(calendar, 'X-WR-TIMEZONE'), rangeEndMs),
    reportSkipped: (component) => skippedTitles.add(readText(component, 'SUMMARY') ?? ''),
  };
  const eventsById = new Map<string, FeedEvent>();
  for (const components of componentsByUid.values()) {
    for (const events of expandSeries(components, context, () => eventsById.size >= MAX_EVENT_COUNT)) {
      for (const event of events) eventsById.set(event.id, event);
      if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
    }
  }

  return {
    name: readText(calendar, 'X-WR-CALNAME') ?? readText(calendar, 'NAME'),
    events: [...eventsById.values()],
    skippedTitles: [...skippedTitles],
  };
}
