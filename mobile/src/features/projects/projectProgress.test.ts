import { listDates } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';
import { buildDoneItem, buildProjectChange, buildTrackedChanges } from '@dev/testing/doneItems';

import { listOpenOccurrences } from './projectItems';
import { listProjectProgress } from './projectProgress';

/** The project runs from 11 to 20 January with a target of 10. */
async function getProgress(doneDates: string[], today: string) {
  const app = await createTestRuntime();
  app.commit([
    buildProjectChange('project', { startDate: '2027-01-11', endDate: '2027-01-20' }),
    ...buildDoneItem('unassigned', '2027-01-12'),
    ...doneDates.flatMap((date, index) => buildDoneItem(`item-${index}`, date, { projectId: 'project' })),
  ]);
  return listProjectProgress(app.getRecords(), today)[0];
}

test('progress is the done items within the dates, both inclusive, divided by the target', async () => {
  const progress = await getProgress(['2027-01-10', '2027-01-11', '2027-01-20', '2027-01-21'], '2027-01-21');

  expect(progress).toMatchObject({ doneCount: 2, doneShare: 0.2 });
});

test.each([
  [0, '2027-01-10', { state: 'upcoming', elapsedShare: 0 }],
  [0, '2027-01-11', { state: 'onTrack', elapsedShare: 0 }],
  [3, '2027-01-16', { state: 'behind', leadCount: -2, elapsedShare: 0.5 }],
  [6, '2027-01-16', { state: 'onTrack', leadCount: 0 }],
  [8, '2027-01-16', { state: 'ahead', leadCount: 2 }],
  [10, '2027-01-16', { state: 'reached' }],
  [9, '2027-01-21', { state: 'ended', elapsedShare: 1 }],
])('%d of 10 on %s is %o', async (doneCount, today, expected) => {
  expect(await getProgress(Array<string>(doneCount).fill('2027-01-11'), today)).toMatchObject(expected);
});

describe('a daily series that is done from 9 to 11 January', () => {
  async function createRecords() {
    const app = await createTestRuntime();
    app.commit([
      buildProjectChange('project'),
      buildItemChange('series', { startDate: '2027-01-01', repeat: 'daily', projectId: 'project' }),
      ...listDates('2027-01-09', '2027-01-11').flatMap((date) =>
        buildTrackedChanges(`series_${date}`, [[`${date}T10:00`, `${date}T10:30`]]),
      ),
    ]);
    return app.getRecords();
  }

  test('counts once per occurrence', async () => {
    expect(listProjectProgress(await createRecords(), '2027-01-11')[0]?.doneCount).toBe(3);
  });

  test('is listed by its next open occurrence', async () => {
    const occurrences = listOpenOccurrences(await createRecords(), 'project', '2027-01-11');

    expect(occurrences.map(({ key }) => key)).toEqual(['series_2027-01-12']);
  });
});
