import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';
import { buildDoneItem } from '@dev/testing/doneItems';

import { getDoneIndex } from './doneIndex';
import { getCurrentStreak, getLongestStreak } from './streaks';

async function createIndex(dates: string[]) {
  const app = await createTestRuntime();
  app.commit(dates.flatMap((date, index) => buildDoneItem(`item-${index}`, date)));
  return getDoneIndex(app.getRecords());
}

test.each([
  ['2027-01-11', 3],
  ['2027-01-12', 3],
  ['2027-01-13', 0],
])('three days up to 11 January are on %s a streak of %d', async (today, expectedDayCount) => {
  const index = await createIndex(['2027-01-07', '2027-01-09', '2027-01-10', '2027-01-10', '2027-01-11']);

  expect(getCurrentStreak(index, today)).toBe(expectedDayCount);
});

test('a streak continues across a clock change', async () => {
  const index = await createIndex(['2027-03-27', '2027-03-28', '2027-03-29']);

  expect(getCurrentStreak(index, '2027-03-29')).toBe(3);
});

test('the longest streak can be in the past', async () => {
  const index = await createIndex(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-11']);

  expect(getLongestStreak(index)).toBe(3);
});

// The test zone is fixed, so the item is finished in a zone to the west: the same two-hour move as Berlin to Istanbul.
test('an item done on Monday 23:30 counts for Monday in a zone where that instant is Tuesday', async () => {
  const app = await createTestRuntime();
  const times = { actualStart: '2027-01-11T23:00:00-01:00', actualEnd: '2027-01-11T23:30:00-01:00' };
  const status = { status: 'done', completedDate: '2027-01-11', isEstimated: false, ...times } as const;
  app.commit([
    ...buildDoneItem('sunday', '2027-01-10'),
    buildItemChange('monday'),
    {
      collection: 'occurrenceStatus',
      id: 'monday',
      data: { itemId: 'monday', occurrenceDate: null, ...status },
    },
  ]);

  expect(getCurrentStreak(getDoneIndex(app.getRecords()), '2027-01-11')).toBe(2);
});
