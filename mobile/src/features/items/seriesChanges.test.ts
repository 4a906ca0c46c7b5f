import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { getData, listRecords } from '@/lib/records/queries';
import type { Item } from '@/lib/records/types';
import { DAY_MS, listDates, MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { describeDay, requireOccurrence } from '@dev/testing/describePlan';

import { buildDeletion } from './deleteChanges';
import type { SeriesScope } from './editChanges';
import { buildEditChanges, listEditScopes } from './itemEdit';
import { pickPlanFields } from './occurrence';

const FINISHED_DATES = ['2027-01-11', '2027-01-12', '2027-01-13'];

let app: TestRuntime;
beforeEach(async () => {
  app = await createTestRuntime({ now: '2027-01-11T18:00' });
  app.commit([buildItemChange('Read', { startTime: '18:00', repeat: 'daily', kind: 'reading' })]);
});

function buildDraft(key: string, fields: Partial<Item>) {
  const occurrence = requireOccurrence(app, key);
  const item = getData(app.getRecords(), 'item', occurrence.itemId)!;
  return { occurrence, draft: { ...item, ...pickPlanFields(occurrence), ...fields } };
}

function setRule(fields: Partial<Item>) {
  editItem('Read_2027-01-11', 'all', fields);
}

/** The days from 11 to 24 January, once for each of their entries. */
function listPlannedDays(): number[] {
  return listDates('2027-01-11', '2027-01-24').flatMap((date) =>
    describeDay(app, date).map(() => Number(date.slice(8))),
  );
}

function editItem(key: string, scope: SeriesScope, fields: Partial<Item>) {
  const { occurrence, draft } = buildDraft(key, fields);
  app.commit(buildEditChanges(app.getRecords(), { occurrence, draft, scope, newItemId: 'new' }));
}

function deleteItem(key: string, scope: SeriesScope) {
  const { changes, finishedCount } = buildDeletion(app.getRecords(), requireOccurrence(app, key), scope);
  app.commit(changes);
  return finishedCount;
}

function finishThreeDays() {
  for (const occurrenceDate of FINISHED_DATES) {
    const id = `Read_${occurrenceDate}`;
    const log = {
      itemId: 'Read',
      occurrenceDate,
      startedAt: `${occurrenceDate}T17:00:00.000Z`,
      bookTitle: '',
      startPage: 1,
      endPage: 9,
    };
    app.dispatch(startTimer(id));
    app.services.clock.advanceBy(20 * MINUTE_MS);
    app.dispatch(finishOccurrence(id));
    app.commit([{ collection: 'readingLog', id, data: log }]);
    app.services.clock.advanceBy(DAY_MS - 20 * MINUTE_MS);
  }
}

describe('editing', () => {
  test('moving one Wednesday to Thursday shows it once, on Thursday', () => {
    editItem('Read_2027-01-11', 'all', { repeat: 'weekly', weekdays: [3] });

    editItem('Read_2027-01-13', 'this', { startDate: '2027-01-14', startTime: '19:00' });

    expect(describeDay(app, '2027-01-13')).toEqual([]);
    expect(describeDay(app, '2027-01-14')).toEqual(['Read 19:00-19:30']);
    expect(describeDay(app, '2027-01-20')).toEqual(['Read 18:00-18:30']);
  });

  test.each(['following', 'all'] as const)(
    '"%s" keeps the status, times and logs of finished occurrences',
    (scope) => {
      finishThreeDays();

      editItem('Read_2027-01-12', scope, { startTime: '21:00' });

      expect(FINISHED_DATES.map((date) => describeDay(app, date))).toEqual(
        Array(3).fill(['Read 18:00-18:20 done']),
      );
      expect(listRecords(app.getRecords(), 'readingLog')).toHaveLength(3);
      expect(describeDay(app, '2027-01-14')).toEqual(['Read 21:00-21:30']);
    },
  );

  test('a finished occurrence stays when the repeat rule no longer covers it', () => {
    finishThreeDays();

    editItem('Read_2027-01-14', 'all', { repeat: 'weekly', weekdays: [4] });

    expect(describeDay(app, '2027-01-12')).toEqual(['Read 18:00-18:20 done']);
  });

  test.each(['following', 'all'] as const)('"%s" renames a moved occurrence and keeps its time', (scope) => {
    editItem('Read_2027-01-15', 'this', { startTime: '06:00' });

    editItem('Read_2027-01-13', scope, { title: 'Novel' });

    expect(describeDay(app, '2027-01-15')).toEqual(['Novel 06:00-06:30']);
  });

  test('"following" keeps a deleted occurrence deleted', () => {
    deleteItem('Read_2027-01-15', 'this');

    editItem('Read_2027-01-13', 'following', { title: 'Novel' });

    expect(describeDay(app, '2027-01-15')).toEqual([]);
  });

  test('turning the repeat off from a date leaves that date as the last', () => {
    editItem('Read_2027-01-13', 'following', { repeat: 'none' });

    expect(['12', '13', '14'].map((day) => describeDay(app, `2027-01-${day}`).length)).toEqual([1, 1, 0]);
  });

  test('making a reopened one-off item repeat keeps its earlier time', () => {
    app.commit([buildItemChange('Call')]);
    app.dispatch(startTimer('Call'));
    app.services.clock.advanceBy(20 * MINUTE_MS);
    app.dispatch(finishOccurrence('Call'));
    app.commit([{ collection: 'occurrenceStatus', id: 'Call', data: null }]);

    editItem('Call', 'all', { repeat: 'daily' });
    app.dispatch(finishOccurrence('Call'));

    expect(describeDay(app, '2027-01-11')).toContain('Call 18:00-18:20 done');
  });

  test('making a finished one-off item repeat keeps it finished and shows it once', () => {
    deleteItem('Read_2027-01-11', 'all');
    app.commit([buildItemChange('Call')]);
    app.dispatch(finishOccurrence('Call'));

    editItem('Call', 'all', { repeat: 'daily' });

    expect(describeDay(app, '2027-01-11')).toEqual(['Call 10:00-10:30 done']);
    expect(describeDay(app, '2027-01-12')).toEqual(['Call 10:00-10:30']);
  });
});

describe.each(['following', 'all'] as const)('editing with the scope "%s"', (scope) => {
  test('a move to another weekday replaces only that weekday', () => {
    setRule({ repeat: 'weekly', weekdays: [1, 4] });

    editItem('Read_2027-01-11', scope, { startDate: '2027-01-15' });

    expect(listPlannedDays()).toEqual([14, 15, 21, 22]);
  });

  test('a Friday of a weekdays repeat can move to Saturday', () => {
    setRule({ repeat: 'weekdays' });

    editItem('Read_2027-01-15', scope, { startDate: '2027-01-16' });

    expect(listPlannedDays()).toEqual([11, 12, 13, 14, 16, 18, 19, 20, 21, 23]);
  });

  test('an occurrence that was moved before takes the series to its new weekday', () => {
    setRule({ repeat: 'weekly', weekdays: [3] });
    editItem('Read_2027-01-13', 'this', { startDate: '2027-01-14', title: 'Poems' });

    editItem('Read_2027-01-13', scope, { startDate: '2027-01-12' });

    expect(listPlannedDays()).toEqual([12, 19]);
    expect(describeDay(app, '2027-01-12')).toEqual(['Poems 18:00-18:30']);
  });

  test('a deleted week stays deleted on the new weekday', () => {
    setRule({ repeat: 'weekly', weekdays: [3] });
    deleteItem('Read_2027-01-20', 'this');

    editItem('Read_2027-01-13', scope, { startDate: '2027-01-14', weekdays: [4] });

    expect(listPlannedDays()).toEqual([14]);
  });

  test('a finished week is not planned again on the new weekday', () => {
    setRule({ repeat: 'weekly', weekdays: [1] });
    app.dispatch(finishOccurrence('Read_2027-01-11'));

    editItem('Read_2027-01-18', scope, { startDate: '2027-01-19', weekdays: [2] });

    expect(listPlannedDays()).toEqual([11, 19]);
  });

  test('a move past the last day extends the series', () => {
    setRule({ repeat: 'weekly', weekdays: [3], repeatUntil: '2027-01-20' });

    editItem('Read_2027-01-20', scope, { startDate: '2027-01-21', weekdays: [4] });

    expect(describeDay(app, '2027-01-21')).toEqual(['Read 18:00-18:30']);
  });

  test('an occurrence with a log keeps its kind', () => {
    finishThreeDays();

    editItem('Read_2027-01-12', scope, { kind: 'work' });

    expect(requireOccurrence(app, 'Read_2027-01-13').kind).toBe('reading');
  });

  test('a to-do without a time gets one when the series becomes events', () => {
    setRule({ type: 'todo', startTime: null });
    editItem('Read_2027-01-13', 'this', { startTime: '07:00' });

    editItem('Read_2027-01-13', scope, { type: 'event' });

    expect(describeDay(app, '2027-01-14')).toEqual(['Read 07:00-07:30']);
  });

  test('renaming a finished occurrence after a split plans no day twice', () => {
    app.dispatch(finishOccurrence('Read_2027-01-15'));
    editItem('Read_2027-01-12', 'following', { startTime: '21:00' });

    const { occurrence, draft } = buildDraft('Read_2027-01-15', { title: 'Novel' });
    app.commit(buildEditChanges(app.getRecords(), { occurrence, draft, scope, newItemId: 'newer' }));

    expect(listPlannedDays().slice(0, 6)).toEqual([11, 12, 13, 14, 15, 16]);
  });
});

test.each<[Partial<Item>, SeriesScope[]]>([
  [{}, []],
  [{ weekdays: [3], title: 'Novel' }, ['this', 'following', 'all']],
  [{ weekdays: [4], startDate: '2027-01-14' }, ['this', 'following', 'all']],
  [{ weekdays: [4, 5], startDate: '2027-01-14' }, ['following', 'all']],
  [{ type: 'todo' }, ['following', 'all']],
])('the edit %j of a Wednesday repeat offers the scopes %j', (fields, expectedScopes) => {
  setRule({ repeat: 'weekly', weekdays: [3] });
  const { occurrence, draft } = buildDraft('Read_2027-01-13', fields);

  expect(listEditScopes(app.getRecords(), occurrence, draft)).toEqual(expectedScopes);
});

describe('deleting', () => {
  test.each([
    ['this', 1, [1, 0, 1, 1]],
    ['following', 2, [1, 0, 0, 0]],
    ['all', 3, [0, 0, 0, 0]],
  ] as const)(
    '"%s" on the second day removes %i finished entries',
    (scope, expectedFinishedCount, expectedEntryCounts) => {
      finishThreeDays();

      expect(deleteItem('Read_2027-01-12', scope)).toBe(expectedFinishedCount);

      expect([...FINISHED_DATES, '2027-01-14'].map((date) => describeDay(app, date).length)).toEqual(
        expectedEntryCounts,
      );
    },
  );

  test('deleting an occurrence deletes its log', () => {
    finishThreeDays();

    deleteItem('Read_2027-01-12', 'following');

    expect(listRecords(app.getRecords(), 'readingLog').map(({ id }) => id)).toEqual(['Read_2027-01-11']);
  });
});
