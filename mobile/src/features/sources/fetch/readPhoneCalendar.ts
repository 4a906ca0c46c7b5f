import { addDays, getLocalDate, toIsoInstant } from '@/lib/time/localDate';
import type { Calendars, PhoneEvent } from '@/services/calendars';
import type { Services } from '@/services/Services';

import type { FetchResult, SourceEvent } from '../types';
import { getImportRange, limitTexts } from './eventLimits';
import { SourceError } from './sourceError';

function getBounds({ startMs, endMs, isAllDay }: PhoneEvent, allDayZone: Calendars['allDayZone']) {
  if (!isAllDay) return { start: toIsoInstant(startMs), end: toIsoInstant(Math.max(startMs, endMs)) };
  const getDate = (instantMs: number) =>
    allDayZone === 'utc' ? toIsoInstant(instantMs).slice(0, 10) : getLocalDate(instantMs);
  return { start: getDate(startMs), end: addDays(getDate(Math.max(startMs, endMs - 1)), 1) };
}

function convertEvent(event: PhoneEvent, allDayZone: Calendars['allDayZone']): SourceEvent {
  return {
    id: `${event.id}/${event.startMs}`,
    title: event.title ?? '',
    ...getBounds(event, allDayZone),
    allDay: event.isAllDay,
    location: event.location,
    description: event.notes,
  };
}

export async function readPhoneCalendar(
  { calendars, clock }: Services,
  calendarId: string,
): Promise<FetchResult> {
  const { rangeStart, rangeEnd } = getImportRange(clock.getNow());
  try {
    const events = await calendars.listEvents(calendarId, rangeStart, rangeEnd);
    return { events: await limitTexts(events.map((event) => convertEvent(event, calendars.allDayZone))) };
  } catch {
    throw new SourceError('calendar_unreadable');
  }
}
