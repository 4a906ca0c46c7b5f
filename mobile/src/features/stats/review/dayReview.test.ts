import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import type { RecordChange } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { buildTrackedChanges } from '@dev/testing/doneItems';

import { reviewDay } from './dayReview';

const DATE = '2027-01-11';

function buildTrackedItem(id: string, ...times: [start: string, end: string][]): RecordChange[] {
  return [
    buildItemChange(id, { durationMin: 60 }),
    ...buildTrackedChanges(
      id,
      times.map(([start, end]) => [`${DATE}T${start}`, `${DATE}T${end}`]),
    ),
  ];
}

function getReview(app: TestRuntime) {
  return reviewDay(app.getRecords(), DATE, app.services.clock.getNow());
}

function listDifferences(app: TestRuntime): string[] {
  return getReview(app).differences.map(
    ({ occurrence, type, durationMs }) => `${occurrence.key} ${type} ${durationMs / MINUTE_MS}`,
  );
}

test('differences are named from the largest to the smallest, down to five minutes', async () => {
  const app = await createTestRuntime({ now: `${DATE}T20:00` });
  app.commit([
    ...buildTrackedItem('a', ['10:00', '10:40']),
    ...buildTrackedItem('b', ['12:00', '13:10']),
    ...buildTrackedItem('c', ['10:00', '11:45']),
    ...buildTrackedItem('d', ['10:02', '11:04']),
    buildItemChange('e'),
  ]);

  expect(listDifferences(app)).toEqual(['b later 120', 'c longer 45', 'e missed 30', 'a shorter 20']);
});

test('items that are still ahead or running within their plan are no difference', async () => {
  const app = await createTestRuntime({ now: `${DATE}T10:00` });
  app.commit([
    buildItemChange('running', { durationMin: 120 }),
    buildItemChange('ahead', { startTime: '15:00' }),
  ]);
  app.dispatch(startTimer('running'));
  app.services.clock.advanceBy(20 * MINUTE_MS);

  expect(listDifferences(app)).toEqual([]);
});

test('a pause is a gap in the actual ring', async () => {
  const app = await createTestRuntime({ now: `${DATE}T20:00` });
  app.commit(buildTrackedItem('item', ['10:00', '10:20'], ['10:40', '11:00']));

  expect(getReview(app)).toMatchObject({
    plannedArcs: [{ startMinute: 600, endMinute: 660 }],
    actualArcs: [
      { startMinute: 600, endMinute: 620 },
      { startMinute: 640, endMinute: 660 },
    ],
  });
});

test('an item done without a timer is counted as estimated instead of drawn or named', async () => {
  const app = await createTestRuntime({ now: `${DATE}T20:00` });
  app.commit([buildItemChange('item')]);
  app.dispatch(finishOccurrence('item'));

  expect(getReview(app)).toMatchObject({ actualArcs: [], differences: [], estimatedCount: 1 });
});
