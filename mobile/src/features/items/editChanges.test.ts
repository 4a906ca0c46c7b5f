import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { getData, listRecords } from '@/lib/records/queries';
import type { Item } from '@/lib/records/types';
import { DAY_MS, MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { describeDay, requireOccurrence } from '@dev/testing/describePlan';

import { buildDeletion } from './deleteChanges';
import { buildEditChanges, type SeriesScope } from './editChanges';
import { pickPlanFields } from './occurrence';

const FINISHED_DATES = ['2027-01-11', '2027-01-12', '2027-01-13'];

let app: TestRuntime;
beforeEach(async () => {
  app = await createTestRuntime({ now: '2027-01-11T18:00' });
  app.commit([buildItemChange('Read', { startTime: '18:00', repeat: 'daily', kind: 'reading' })]);
});

function editItem(key: string, scope: SeriesScope, fields: Partial<Item>) {
  const occurrence = requireOccurrence(app, key);
  const draft = {
    ...getData(app.getRecords(), 'item', occurrence.itemId)!,
    ...pickPlanFields(occurrence),
    ...fields,
  };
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

  test('making a finished one-off item repeat keeps it finished and shows it once', () => {
    deleteItem('Read_2027-01-11', 'all');
    app.commit([buildItemChange('Call')]);
    app.dispatch(finishOccurrence('Call'));

    editItem('Call', 'all', { repeat: 'daily' });

    expect(describeDay(app, '2027-01-11')).toEqual(['Call 10:00-10:30 done']);
    expect(describeDay(app, '2027-01-12')).toEqual(['Call 10:00-10:30']);
  });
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
