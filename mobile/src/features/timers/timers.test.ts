import { HOUR_MS, MINUTE_MS, toInstantMs } from '@/lib/time/localDate';
import { getDaySpan, type TimeSpan } from '@/lib/time/timeSpan';
import {
  buildItemChange,
  createTestRuntime,
  restartRuntime,
  type TestRuntime,
} from '@dev/testing/createTestRuntime';
import { describeDay, requireOccurrence } from '@dev/testing/describePlan';

import { finishOccurrence, pauseTimer, startTimer } from './timerActions';
import { buildCorrectionChanges, buildReopenChanges, buildRunningChanges } from './timerChanges';
import { getElapsedMs, getTrackedIntervals, listActiveTimers } from './timerState';

let app: TestRuntime;
beforeEach(async () => {
  app = await createTestRuntime({ now: '2027-01-11T09:00' });
  app.commit([buildItemChange('A', { durationMin: null })]);
});

function advanceMinutes(minutes: number) {
  app.services.clock.advanceBy(minutes * MINUTE_MS);
}

function getTrackedMinutes(range?: TimeSpan) {
  const intervals = getTrackedIntervals(app.getRecords(), requireOccurrence(app, 'A'));
  return getElapsedMs(intervals, app.services.clock.getNow(), range) / MINUTE_MS;
}

function correctTimes(startTime: string, endTime: string | null) {
  const [startMs, endMs] = [
    toInstantMs('2027-01-11', startTime),
    endTime === null ? null : toInstantMs('2027-01-11', endTime),
  ];
  app.commit(buildCorrectionChanges(app.getRecords(), requireOccurrence(app, 'A'), startMs, endMs));
}

test('an Open item started at 23:30 has 30 minutes on each day at 00:30', () => {
  advanceMinutes(14.5 * 60);
  app.dispatch(startTimer('A'));

  advanceMinutes(60);

  expect(describeDay(app, '2027-01-11')).toEqual(['A 23:30-00:00 running']);
  expect(describeDay(app, '2027-01-12')).toEqual(['A 00:00-00:30 running']);
  expect([getDaySpan('2027-01-11'), getDaySpan('2027-01-12'), undefined].map(getTrackedMinutes)).toEqual([
    30, 30, 60,
  ]);
});

test('a paused timer is unchanged after a restart an hour later', async () => {
  app.dispatch(startTimer('A'));
  advanceMinutes(10);
  app.dispatch(pauseTimer('A'));

  advanceMinutes(60);
  app = await restartRuntime(app);

  expect(listActiveTimers(app.getRecords())).toMatchObject([{ isPaused: true }]);
  expect(getTrackedMinutes()).toBe(10);
});

test('Done without Start is estimated, drawn as planned and tracks no time', () => {
  app.dispatch(finishOccurrence('A'));

  expect(requireOccurrence(app, 'A').isEstimated).toBe(true);
  expect(describeDay(app, '2027-01-11')).toEqual(['A 10:00-10:30 done']);
  expect(getTrackedMinutes()).toBe(0);
});

test('confirming the times of an estimated item makes them count', () => {
  app.dispatch(finishOccurrence('A'));

  correctTimes('08:00', '08:45');

  expect(requireOccurrence(app, 'A').isEstimated).toBe(false);
  expect(getTrackedMinutes()).toBe(45);
});

test('a paused timer keeps its slot', () => {
  app.commit([buildItemChange('B'), buildItemChange('C')]);
  app.dispatch(startTimer('A'));
  app.dispatch(startTimer('B'));
  app.dispatch(pauseTimer('B'));

  expect(app.dispatch(startTimer('C'))).toBe('limitReached');
  expect(app.dispatch(startTimer('B'))).toBe('started');
});

test('four timers merged by sync are all kept, block new starts and can be stopped', () => {
  const itemIds = ['B', 'C', 'D', 'E'];
  const intervals = [{ startMs: app.services.clock.getNow(), endMs: null }];
  app.commit(
    itemIds.flatMap((itemId) => [
      buildItemChange(itemId),
      ...buildRunningChanges({ itemId, occurrenceDate: null }, intervals),
    ]),
  );

  expect(listActiveTimers(app.getRecords())).toHaveLength(4);
  expect(app.dispatch(startTimer('A'))).toBe('limitReached');
  itemIds.forEach((itemId) => app.dispatch(finishOccurrence(itemId)));
  expect(listActiveTimers(app.getRecords())).toEqual([]);
});

test('a timer forgotten for 35 hours follows its correction to 70 minutes', () => {
  app.dispatch(startTimer('A'));
  app.services.clock.advanceBy(35 * HOUR_MS);
  app.dispatch(finishOccurrence('A'));

  correctTimes('09:00', '10:10');

  expect(describeDay(app, '2027-01-11')).toEqual(['A 09:00-10:10 done']);
  expect(describeDay(app, '2027-01-12')).toEqual([]);
  expect(getTrackedMinutes()).toBe(70);
  expect(requireOccurrence(app, 'A').completedDate).toBe('2027-01-11');
});

test('a correction keeps the pauses between the new times', () => {
  for (const action of [startTimer, pauseTimer, startTimer, finishOccurrence]) {
    app.dispatch(action('A'));
    advanceMinutes(20);
  }

  correctTimes('08:50', '09:50');

  expect(getTrackedMinutes()).toBe(40);
});

test('correcting the start of a running timer keeps it running', () => {
  app.dispatch(startTimer('A'));

  correctTimes('08:30', null);
  advanceMinutes(10);

  expect(getTrackedMinutes()).toBe(40);
});

test('a reopened item keeps its earlier time', () => {
  app.dispatch(startTimer('A'));
  advanceMinutes(20);
  app.dispatch(finishOccurrence('A'));
  app.commit(buildReopenChanges(app.getRecords(), requireOccurrence(app, 'A')));

  advanceMinutes(60);
  app.dispatch(startTimer('A'));
  advanceMinutes(5);

  expect(getTrackedMinutes()).toBe(25);
});

test('Done on a paused timer ends at the pause', () => {
  app.dispatch(startTimer('A'));
  advanceMinutes(20);
  app.dispatch(pauseTimer('A'));
  advanceMinutes(60);

  app.dispatch(finishOccurrence('A'));

  expect(describeDay(app, '2027-01-11')).toEqual(['A 09:00-09:20 done']);
});

test('a clock that goes back gives no negative time', () => {
  app.dispatch(startTimer('A'));

  advanceMinutes(-30);
  app.dispatch(finishOccurrence('A'));

  expect(getTrackedMinutes()).toBe(0);
});
