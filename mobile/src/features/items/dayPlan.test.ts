import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { DAY_MS, MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { describeDay } from '@dev/testing/describePlan';

let app: TestRuntime;
beforeEach(async () => {
  app = await createTestRuntime({ now: '2027-01-11T09:00' });
});

test('a daily 07:00 stays at 07:00 when the clocks go forward', () => {
  app.commit([buildItemChange('Run', { startTime: '07:00', repeat: 'daily' })]);

  expect(describeDay(app, '2027-03-27')).toEqual(['Run 07:00-07:30']);
  expect(describeDay(app, '2027-03-28')).toEqual(['Run 07:00-07:30']);
});

test('a start time that the clock change skips moves forward', () => {
  app.commit([buildItemChange('Feed', { startDate: '2027-03-28', startTime: '02:30' })]);

  expect(describeDay(app, '2027-03-28')).toEqual(['Feed 03:30-04:00']);
});

test('an event that crosses midnight is on both days', () => {
  app.commit([buildItemChange('Party', { startTime: '23:00', durationMin: 180 })]);

  expect(describeDay(app, '2027-01-11')).toEqual(['Party 23:00-00:00']);
  expect(describeDay(app, '2027-01-12')).toEqual(['Party 00:00-02:00']);
});

test('an event that ends at midnight is not on the next day', () => {
  app.commit([buildItemChange('Film', { startTime: '22:00', durationMin: 120 })]);

  expect(describeDay(app, '2027-01-12')).toEqual([]);
});

test('a seven-day event reaches its eighth date', () => {
  app.commit([buildItemChange('Trip', { startDate: '2027-01-17', durationMin: 7 * 24 * 60 })]);

  expect(describeDay(app, '2027-01-24')).toEqual(['Trip 00:00-10:00']);
});

test('an event done on another day than planned is shown only where it happened', () => {
  app.commit([buildItemChange('Call', { startDate: '2027-03-01' })]);

  app.dispatch(startTimer('Call'));
  app.services.clock.advanceBy(20 * MINUTE_MS);
  app.dispatch(finishOccurrence('Call'));

  expect(describeDay(app, '2027-01-11')).toEqual(['Call 09:00-09:20 done']);
  expect(describeDay(app, '2027-03-01')).toEqual([]);
});

test('a timer that ran for a month is on its first day', () => {
  app.commit([buildItemChange('Forgotten')]);

  app.dispatch(startTimer('Forgotten'));
  app.services.clock.advanceBy(30 * DAY_MS);
  app.dispatch(finishOccurrence('Forgotten'));

  expect(describeDay(app, '2027-01-11')).toEqual(['Forgotten 09:00-00:00 done']);
});

test('an unfinished one-off to-do carries over to today without its time', () => {
  app.commit([buildItemChange('Milk', { type: 'todo', startDate: '2026-08-03' })]);

  expect(describeDay(app, '2027-01-11')).toEqual(['Milk']);
  expect(describeDay(app, '2026-08-03')).toEqual([]);
});

test('a carried-over to-do stays on the day it was done', () => {
  app.commit([buildItemChange('Milk', { type: 'todo', startDate: '2026-08-03', startTime: null })]);

  app.dispatch(finishOccurrence('Milk'));
  app.services.clock.advanceBy(DAY_MS);

  expect(describeDay(app, '2027-01-11')).toEqual(['Milk done']);
  expect(describeDay(app, '2027-01-12')).toEqual([]);
});

test('a repeating to-do does not carry over', () => {
  app.commit([
    buildItemChange('Plants', { type: 'todo', startDate: '2027-01-03', startTime: null, repeat: 'weekly' }),
  ]);

  expect(describeDay(app, '2027-01-11')).toEqual([]);
});
