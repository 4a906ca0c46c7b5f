import Papa from 'papaparse';

import { selectFormatter } from '@/features/settings/profile';
import { finishOccurrence } from '@/features/timers/timerActions';
import { buildDoneChanges } from '@/features/timers/timerChanges';
import type { Item, RecordChange } from '@/lib/records/types';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';

import { formatTimesheet, listTimesheetRows, type TimesheetFilter } from './timesheet';

function buildTrackedItem(id: string, spans: [string, string][], fields: Partial<Item> = {}): RecordChange[] {
  const intervals = spans.map(([start, end]) => ({ startMs: Date.parse(start), endMs: Date.parse(end) }));
  return [buildItemChange(id, fields), ...buildDoneChanges({ itemId: id, occurrenceDate: null }, intervals)];
}

function getCsv({ getRecords, store, services }: TestRuntime, filter: TimesheetFilter = {}): string {
  const rows = listTimesheetRows(getRecords(), filter, services.clock.getNow());
  return formatTimesheet(getRecords(), rows, selectFormatter(store.getState()));
}

async function exportLines(changes: RecordChange[], filter?: TimesheetFilter, language = 'en') {
  const runtime = await createTestRuntime({ language });
  runtime.commit(changes);
  return getCsv(runtime, filter).trimEnd().split('\r\n');
}

const OFFICE = buildTrackedItem(
  'Office',
  [
    ['2027-01-08T09:00', '2027-01-08T12:00'],
    ['2027-01-08T12:45', '2027-01-08T17:15'],
  ],
  { kind: 'work' },
);
const NIGHT = buildTrackedItem('Night', [['2027-01-09T23:30', '2027-01-10T00:30']]);

test('a row is net of pauses', async () => {
  expect(await exportLines(OFFICE)).toEqual([
    '\uFEFFDate,Title,Activity,Project,Start,End,Breaks,Duration,Hours',
    '2027-01-08,Office,Work,,09:00,17:15,0:45,7:30,7.5',
  ]);
});

test.each(['de', 'tr'])('the file for %s has semicolons and a decimal comma', async (language) => {
  const [, row] = await exportLines(OFFICE, {}, language);

  expect(row).toMatch(/^2027-01-08;Office;[^;]+;;09:00;17:15;0:45;7:30;7,5$/);
});

test('time across midnight is split into two rows', async () => {
  expect((await exportLines(NIGHT)).slice(1)).toEqual([
    '2027-01-09,Night,General,,23:30,24:00,0:00,0:30,0.5',
    '2027-01-10,Night,General,,00:00,00:30,0:00,0:30,0.5',
  ]);
});

test('the hour that daylight saving skips is not counted', async () => {
  const [, row] = await exportLines(buildTrackedItem('Shift', [['2026-03-29T01:00', '2026-03-29T04:00']]));

  expect(row).toBe('2026-03-29,Shift,General,,01:00,04:00,0:00,2:00,2');
});

test.each([
  [{ kind: 'work' }, ['2027-01-08']],
  [{ fromDate: '2027-01-09', toDate: '2027-01-09' }, ['2027-01-09']],
] as const)('the filter %j keeps the rows of %j', async (filter, expectedDates) => {
  const lines = await exportLines([...OFFICE, ...NIGHT], filter);

  expect(lines.slice(1).map((line) => line.slice(0, 10))).toEqual(expectedDates);
});

test('Done without a timer adds no row', async () => {
  const { commit, dispatch, getRecords, services } = await createTestRuntime();
  commit([buildItemChange('call')]);
  dispatch(finishOccurrence('call'));

  expect(listTimesheetRows(getRecords(), {}, services.clock.getNow())).toEqual([]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['+49 call', "'+49 call"],
  ['@home', "'@home"],
  ['a, b; "c"\nd', 'a, b; "c"\nd'],
])('the title %j stays text', async (title, expectedCell) => {
  const runtime = await createTestRuntime();
  runtime.commit(buildTrackedItem('item', [['2027-01-08T09:00', '2027-01-08T10:00']], { title }));

  expect(Papa.parse<string[]>(getCsv(runtime)).data[1]?.[1]).toBe(expectedCell);
});
