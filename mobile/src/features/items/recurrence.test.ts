import fc from 'fast-check';
import { RRule } from 'rrule';

import { addDays } from '@/lib/time/localDate';

import { expandSeries, listCalendarDays, type RepeatRule } from './recurrence';

const dateArbitrary = fc.integer({ min: 0, max: 500 }).map((dayCount) => addDays('2026-06-01', dayCount));
const ruleArbitrary = fc.record({
  repeat: fc.constantFrom('daily' as const, 'weekdays' as const, 'weekly' as const),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  startDate: dateArbitrary,
  repeatUntil: fc.option(dateArbitrary),
});

function expandWithRrule(
  { repeat, weekdays, startDate, repeatUntil }: RepeatRule,
  fromDate: string,
  toDate: string,
) {
  const selectedWeekdays = repeat === 'weekdays' ? [1, 2, 3, 4, 5] : weekdays;
  return new RRule({
    freq: repeat === 'daily' ? RRule.DAILY : RRule.WEEKLY,
    byweekday: repeat === 'daily' ? null : selectedWeekdays.map((weekday) => weekday - 1),
    dtstart: new Date(startDate),
    until: repeatUntil ? new Date(repeatUntil) : null,
  })
    .between(new Date(fromDate), new Date(toDate), true)
    .map((date) => date.toISOString().slice(0, 10));
}

test('any series expands to the same dates as the rrule package gives', () => {
  fc.assert(
    fc.property(ruleArbitrary, dateArbitrary, (rule, fromDate) => {
      const toDate = addDays(fromDate, 40);
      expect(expandSeries(rule, listCalendarDays(fromDate, toDate))).toEqual(
        expandWithRrule(rule, fromDate, toDate),
      );
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a one-off item has no series dates', () => {
  const rule: RepeatRule = { repeat: 'none', weekdays: [1], startDate: '2027-01-11', repeatUntil: null };

  expect(expandSeries(rule, listCalendarDays('2027-01-11', '2027-01-18'))).toEqual([]);
});
