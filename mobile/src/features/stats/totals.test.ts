import { finishOccurrence, pauseTimer, startTimer } from '@/features/timers/timerActions';
import type { ActivityKind } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import {
  buildDoneItem,
  buildTrackedChanges,
  buildTrackLog,
  type LocalInterval,
} from '@dev/testing/doneItems';

import { getDoneIndex } from './doneIndex';
import { getAllTimePeriod, getPeriod } from './periods';
import { compareDays } from './planComparison';
import { getHistoryRange, listBucketTotals, sumTotals } from './totals';

function getTotals(app: TestRuntime, fromDate: string, toDate = fromDate, kind: ActivityKind = 'general') {
  return sumTotals(app.getRecords(), kind, { fromDate, toDate }, app.services.clock.getNow());
}

function getMinutes(app: TestRuntime, fromDate: string, toDate = fromDate): number {
  return getTotals(app, fromDate, toDate).trackedMs / MINUTE_MS;
}

function listDayMinutes(app: TestRuntime, fromDate: string, toDate: string) {
  return compareDays(app.getRecords(), { fromDate, toDate }, app.services.clock.getNow()).map((day) => ({
    planned: day.plannedMs / MINUTE_MS,
    actual: day.actualMs / MINUTE_MS,
  }));
}

async function createAppWithTrackedItem(...intervals: LocalInterval[]): Promise<TestRuntime> {
  const app = await createTestRuntime({ now: '2027-12-01T09:00' });
  app.commit([buildItemChange('item'), ...buildTrackedChanges('item', intervals)]);
  return app;
}

describe('totals', () => {
  test('time across the midnight between two weeks is split, and the item counts where it ended', async () => {
    const app = await createAppWithTrackedItem(['2027-01-10T23:15', '2027-01-11T02:00']);

    expect(getTotals(app, '2027-01-04', '2027-01-10')).toMatchObject({
      doneCount: 0,
      trackedMs: 45 * MINUTE_MS,
    });
    expect(getTotals(app, '2027-01-11', '2027-01-17')).toMatchObject({
      doneCount: 1,
      trackedMs: 120 * MINUTE_MS,
    });
  });

  test('a running timer from 23:30 adds 30 minutes to each day at 00:30', async () => {
    const app = await createTestRuntime({ now: '2027-01-11T23:30' });
    app.commit([buildItemChange('open', { durationMin: null })]);
    app.dispatch(startTimer('open'));
    app.services.clock.advanceBy(60 * MINUTE_MS);

    expect([getMinutes(app, '2027-01-11'), getMinutes(app, '2027-01-12')]).toEqual([30, 30]);
    expect(getMinutes(app, '2027-01-11', '2027-01-12')).toBe(60);
  });

  test.each([
    ['2027-03-28', 120],
    ['2027-10-31', 240],
  ])('01:00 to 04:00 on %s, when the clocks change, is %d minutes', async (date, expectedMinutes) => {
    const app = await createAppWithTrackedItem([`${date}T01:00`, `${date}T04:00`]);

    expect(getMinutes(app, date)).toBe(expectedMinutes);
  });

  test('the 25-hour day keeps its last hour', async () => {
    const app = await createAppWithTrackedItem(['2027-10-31T23:00', '2027-11-01T00:10']);

    expect(listDayMinutes(app, '2027-10-31', '2027-11-01').map(({ actual }) => actual)).toEqual([60, 10]);
  });

  test('pauses add no time', async () => {
    const app = await createTestRuntime();
    app.commit([buildItemChange('item')]);
    for (const [runCommand, minutes] of [
      [startTimer, 10],
      [pauseTimer, 45],
      [startTimer, 5],
      [finishOccurrence, 0],
    ] as const) {
      app.dispatch(runCommand('item'));
      app.services.clock.advanceBy(minutes * MINUTE_MS);
    }

    expect(getMinutes(app, '2027-01-11')).toBe(15);
  });

  test('Done without a timer counts as done and adds no time', async () => {
    const app = await createTestRuntime();
    app.commit([buildItemChange('item')]);
    app.dispatch(finishOccurrence('item'));

    expect(getTotals(app, '2027-01-11')).toMatchObject({ doneCount: 1, trackedMs: 0 });
  });

  test('a log stops counting when its occurrence is reopened', async () => {
    const app = await createTestRuntime();
    app.commit([...buildDoneItem('run', '2027-01-08', { kind: 'run' }), buildTrackLog('run', 5000)]);
    const distanceWhileDoneM = getTotals(app, '2027-01-08', '2027-01-08', 'run').distanceM;

    app.commit([{ collection: 'occurrenceStatus', id: 'run', data: null }]);

    expect([distanceWhileDoneM, getTotals(app, '2027-01-08', '2027-01-08', 'run').distanceM]).toEqual([
      5000, 0,
    ]);
  });

  test('a year has one bucket per month', async () => {
    const app = await createTestRuntime({ now: '2027-12-01T09:00' });
    app.commit(
      ['2026-12-31', '2027-01-31', '2027-02-01', '2027-02-28'].flatMap((date) => buildDoneItem(date, date)),
    );

    const buckets = listBucketTotals(app.getRecords(), 'general', getPeriod('year', '2027-06-15', 1), 0);

    expect(buckets.map(({ doneCount }) => doneCount)).toEqual([1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('all time includes the year in which the first timer started', async () => {
    const app = await createAppWithTrackedItem(['2020-12-31T23:00', '2021-01-01T02:00']);

    const period = getAllTimePeriod(getHistoryRange(getDoneIndex(app.getRecords()), '2027-12-01'));

    expect(getMinutes(app, period.fromDate, period.toDate)).toBe(180);
  });

  test('a week starts on the first weekday of the locale', () => {
    expect(getPeriod('week', '2027-01-11', 7)).toMatchObject({
      fromDate: '2027-01-10',
      toDate: '2027-01-16',
    });
  });
});

describe('planned against actual', () => {
  test('an item done a day late is planned on one day and actual on the next', async () => {
    const app = await createAppWithTrackedItem(['2027-01-12T08:00', '2027-01-12T08:50']);

    expect(listDayMinutes(app, '2027-01-11', '2027-01-11')).toEqual([{ planned: 30, actual: 0 }]);
    expect(listDayMinutes(app, '2027-01-12', '2027-01-12')).toEqual([{ planned: 0, actual: 50 }]);
  });

  test('a plan across midnight is split', async () => {
    const app = await createTestRuntime();
    app.commit([buildItemChange('night', { startTime: '23:00', durationMin: 150 })]);

    expect(listDayMinutes(app, '2027-01-11', '2027-01-12').map(({ planned }) => planned)).toEqual([60, 90]);
  });

  test('Open items and to-dos without a time plan no length', async () => {
    const app = await createTestRuntime();
    app.commit([
      buildItemChange('open', { durationMin: null }),
      buildItemChange('todo', { type: 'todo', startTime: null }),
    ]);

    expect(listDayMinutes(app, '2027-01-11', '2027-01-11')).toEqual([{ planned: 0, actual: 0 }]);
  });

  test('an overdue to-do stays planned on its own date', async () => {
    const app = await createTestRuntime({ now: '2027-01-12T09:00' });
    app.commit([buildItemChange('todo', { type: 'todo' })]);

    expect(listDayMinutes(app, '2027-01-11', '2027-01-12').map(({ planned }) => planned)).toEqual([30, 0]);
  });
});
