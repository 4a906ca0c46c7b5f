import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { mapInTimeSlices } from '@/lib/timeSlicer';

export interface PhoneCalendar {
  id: string;
  /** Android allows a calendar without a title. */
  title: string | null;
  accountName: string | null;
}

export interface PhoneEvent {
  /** Shared by the occurrences of a series. */
  id: string;
  title: string | null;
  startMs: number;
  endMs: number;
  isAllDay: boolean;
  location: string | null;
  notes: string | null;
}

export interface Calendars {
  /** Android bounds an all-day event by UTC midnights; iOS by local midnight and 23:59:59. */
  allDayZone: 'utc' | 'local';
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  listCalendars: () => Promise<PhoneCalendar[]>;
  listEvents: (calendarId: string, rangeStart: Date, rangeEnd: Date) => Promise<PhoneEvent[]>;
}

async function readEvents(calendarId: string, rangeStart: Date, rangeEnd: Date): Promise<PhoneEvent[]> {
  const nativeEvents = await listEvents([calendarId], rangeStart, rangeEnd);
  // Each property of a native event is a synchronous native call.
  const events = await mapInTimeSlices(nativeEvents, (event): PhoneEvent[] => {
    // For the id of a deleted calendar, iOS returns the events of all calendars.
    if (event.calendarId !== calendarId || event.status === EventStatus.CANCELED) return [];
    const { id, title, startDate, endDate, allDay, location, notes } = event;
    const [startMs, endMs] = [new Date(startDate).getTime(), new Date(endDate).getTime()];
    return [{ id, title, startMs, endMs, isAllDay: allDay, location, notes }];
  });
  return events.flat();
}

export function createDeviceCalendars(): Calendars {
  let previousRead: Promise<unknown> = Promise.resolve();
  return {
    allDayZone: Platform.OS === 'android' ? 'utc' : 'local',
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    async listCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      // On Android, listEvents returns nothing for a calendar that is hidden in the system's calendar app.
      return calendars
        .filter(({ isVisible }) => isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, accountName: source?.name ?? null }));
    },
    listEvents(calendarId, rangeStart, rangeEnd) {
      // Reads are sequential: on Android, concurrent queries share a date formatter that is not thread-safe.
      const read = previousRead.then(() => readEvents(calendarId, rangeStart, rangeEnd));
      previousRead = read.catch(() => undefined);
      return read;
    },
  };
}
