import { addDays, getLocalDate, toInstantMs } from '@/lib/time/localDate';
import type { Calendars, PhoneCalendar, PhoneEvent } from '@/services/calendars';

import type { FakeEnvironment } from './environment';

export interface FakeCalendars extends Calendars {
  isPermissionGranted: boolean;
  calendars: (PhoneCalendar & { events: PhoneEvent[] })[];
}

function buildSampleCalendars(nowMs: number): FakeCalendars['calendars'] {
  const buildEvent = (title: string, dayOffset: number, startTime: string, endTime: string): PhoneEvent => {
    const date = addDays(getLocalDate(nowMs), dayOffset);
    const [startMs, endMs] = [toInstantMs(date, startTime), toInstantMs(date, endTime)];
    return { id: title, title, startMs, endMs, isAllDay: false, location: null, notes: null };
  };
  return [
    {
      id: 'personal',
      title: 'Personal',
      accountName: 'iCloud',
      events: [buildEvent('Haircut', 0, '17:00', '17:45')],
    },
    {
      id: 'family',
      title: 'Family',
      accountName: 'iCloud',
      events: [buildEvent('Parents’ evening', 2, '18:30', '20:00')],
    },
  ];
}

export function createFakeCalendars({ clock }: FakeEnvironment): FakeCalendars {
  const fake: FakeCalendars = {
    allDayZone: 'local',
    isPermissionGranted: true,
    calendars: buildSampleCalendars(clock.getNow()),
    hasPermission: async () => fake.isPermissionGranted,
    requestPermission: async () => fake.isPermissionGranted,
    listCalendars: async () =>
      fake.calendars.map(({ id, title, accountName }) => ({ id, title, accountName })),
    async listEvents(calendarId, rangeStart, rangeEnd) {
      const events = fake.calendars.find(({ id }) => id === calendarId)?.events ?? [];
      return events.filter(
        ({ startMs, endMs }) => startMs < rangeEnd.getTime() && endMs >= rangeStart.getTime(),
      );
    },
  };
  return fake;
}
