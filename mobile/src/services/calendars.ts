import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

export interface PhoneCalendar {
  id: string;
  title: string;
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

export function createDeviceCalendars(): Calendars {
  return {
    allDayZone: Platform.OS === 'android' ? 'utc' : 'local',
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    async listCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      // On Android, listEvents returns nothing for a calendar that is hidden in the system's calendar app.
      return calendars.filter(({ isVisible }) => isVisible !== false).map(({ id, title }) => ({ id, title }));
    },
    async listEvents(calendarId, rangeStart, rangeEnd) {
      const events = await listEvents([calendarId], rangeStart, rangeEnd);
      return events
        .filter(({ status }) => status !== EventStatus.CANCELED)
        .map(({ id, title, startDate, endDate, allDay, location, notes }) => ({
          id,
          title,
          startMs: new Date(startDate).getTime(),
          endMs: new Date(endDate).getTime(),
          isAllDay: allDay,
          location,
          notes,
        }));
    },
  };
}
