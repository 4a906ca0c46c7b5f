import { finishOccurrence, pauseTimer, startTimer } from '@/features/timers/timerActions';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';

import { findDueOccurrence, getWorkWeek } from './workTime';

const [MONDAY, SUNDAY] = [1, 7];

async function planShift(now: string): Promise<TestRuntime> {
  const runtime = await createTestRuntime({ now });
  runtime.commit([buildItemChange('shift', { kind: 'work', startTime: '10:00', durationMin: 120 })]);
  return runtime;
}

function getWeek({ getRecords, services }: TestRuntime, firstWeekday = MONDAY) {
  return getWorkWeek(getRecords(), firstWeekday, services.clock.getNow());
}

function findDueKey(runtime: TestRuntime): string | undefined {
  return findDueOccurrence(getWeek(runtime).occurrences, runtime.services.clock.getNow())?.key;
}

test('a pause does not count', async () => {
  const runtime = await planShift('2027-01-11T10:00');
  runtime.dispatch(startTimer('shift'));
  runtime.services.clock.advanceBy(HOUR_MS);
  runtime.dispatch(pauseTimer('shift'));
  runtime.services.clock.advanceBy(HOUR_MS);
  expect(getWeek(runtime).todayMs).toBe(HOUR_MS);
});

test.each([
  [MONDAY, 30],
  [SUNDAY, 60],
])(
  'a shift from Sunday 23:30 to 00:30 is cut at midnight (first weekday %d)',
  async (firstWeekday, weekMin) => {
    const runtime = await planShift('2027-01-10T23:30');
    runtime.dispatch(startTimer('shift'));
    runtime.services.clock.advanceBy(HOUR_MS);
    expect(getWeek(runtime, firstWeekday)).toMatchObject({
      todayMs: 30 * MINUTE_MS,
      weekMs: weekMin * MINUTE_MS,
    });
  },
);

test('Done without a timer adds no time', async () => {
  const runtime = await planShift('2027-01-11T13:00');
  runtime.dispatch(finishOccurrence('shift'));
  expect(getWeek(runtime).weekMs).toBe(0);
});

test.each([
  ['08:59', undefined],
  ['09:00', 'shift'],
  ['11:59', 'shift'],
  ['12:00', undefined],
])('a check-in at %s for a 10:00 to 12:00 item starts %p', async (time, expectedKey) => {
  const runtime = await planShift(`2027-01-11T${time}`);
  expect(findDueKey(runtime)).toBe(expectedKey);
});

test.each([
  ['2027-01-11T08:00', 'open'],
  ['2027-01-11T09:55', 'shift'],
  ['2027-01-12T05:00', undefined],
])(
  'with an Open item at 07:00 on 2027-01-11 as well, a check-in at %s starts %p',
  async (now, expectedKey) => {
    const runtime = await planShift(now);
    const plan = { startDate: '2027-01-11', startTime: '07:00', durationMin: null };
    runtime.commit([buildItemChange('open', { kind: 'work', ...plan })]);
    expect(findDueKey(runtime)).toBe(expectedKey);
  },
);
