import ICAL from 'ical.js';

import { createItem } from '@/features/items/createItem';
import { putOverride } from '@/features/items/editChanges';
import { parseCalendarFeed } from '@/features/sources/parseCalendarFeed';
import { finishOccurrence } from '@/features/timers/timerActions';
import type { RecordChange } from '@/lib/records/types';
import { getLocalDate, getLocalTime } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

import { formatCalendar, listCalendarComponents } from './planCalendar';

async function exportPlan(changes: RecordChange[], doneKeys: string[] = []): Promise<string> {
  const { commit, dispatch, getRecords, services } = await createTestRuntime();
  commit(changes);
  doneKeys.forEach((key) => dispatch(finishOccurrence(key)));
  return formatCalendar(listCalendarComponents(getRecords(), services.clock.getNow()));
}

/** Expands the exported events, as a calendar app would. */
async function listEvents(text: string): Promise<string[]> {
  const range = { rangeStart: new Date('2027-01-01'), rangeEnd: new Date('2027-12-31') };
  return (await parseCalendarFeed(text, range)).events
    .map(
      ({ start, title }) => `${getLocalDate(Date.parse(start))} ${getLocalTime(Date.parse(start))} ${title}`,
    )
    .sort();
}

test('an event has its start, length, notes and alarm', async () => {
  const text = await exportPlan([
    buildItemChange('call', { durationMin: 90, reminderMin: 10, notes: 'Room 4' }),
  ]);

  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining([
      'UID:call@kadran',
      'DTSTAMP:20270111T080000Z',
      'DTSTART:20270111T100000',
      'DURATION:PT1H30M',
      'DESCRIPTION:Room 4',
      'TRIGGER:-PT10M',
    ]),
  );
});

test('a weekly series starts on its first weekday and includes its last date', async () => {
  const series = buildItemChange('gym', { repeat: 'weekly', weekdays: [2, 4], repeatUntil: '2027-01-19' });

  expect(await listEvents(await exportPlan([series]))).toEqual([
    '2027-01-12 10:00 gym',
    '2027-01-14 10:00 gym',
    '2027-01-19 10:00 gym',
  ]);
});

test('a moved occurrence appears once and a deleted one not at all', async () => {
  const text = await exportPlan([
    buildItemChange('walk', { repeat: 'daily', repeatUntil: '2027-01-13' }),
    putOverride(
      'walk',
      '2027-01-11',
      createItem({ title: 'late', startDate: '2027-01-14', startTime: '19:00' }),
    ),
    putOverride('walk', '2027-01-12', null),
  ]);

  expect(await listEvents(text)).toEqual(['2027-01-13 10:00 walk', '2027-01-14 19:00 late']);
});

test('a done to-do without a time is a completed VTODO with a due date', async () => {
  const text = await exportPlan([buildItemChange('milk', { type: 'todo', startTime: null })], ['milk']);

  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining(['BEGIN:VTODO', 'DUE;VALUE=DATE:20270111', 'STATUS:COMPLETED']),
  );
});

test('one done occurrence of a repeating to-do overrides only its date', async () => {
  const series = buildItemChange('pill', { type: 'todo', startTime: null, repeat: 'daily' });
  const calendar = ICAL.Component.fromString(await exportPlan([series], ['pill_2027-01-12']));

  expect(
    calendar
      .getAllSubcomponents('vtodo')
      .map((todo) => [
        todo.getFirstPropertyValue('recurrence-id')?.toString(),
        todo.getFirstPropertyValue('status'),
      ]),
  ).toEqual([
    [undefined, null],
    ['2027-01-12', 'COMPLETED'],
  ]);
});

test.each(['=1+1', 'a, b; "c" \\n', 'one\nEND:VEVENT\nBEGIN:VEVENT', 'ğ😀'.repeat(40)])(
  'the title %j stays text',
  async (title) => {
    const calendar = ICAL.Component.fromString(await exportPlan([buildItemChange('item', { title })]));

    expect(calendar.getAllSubcomponents().map((event) => event.getFirstPropertyValue('summary'))).toEqual([
      title,
    ]);
  },
);
