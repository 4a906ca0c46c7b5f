import { createFormatter, formatStopwatch, type FormatOptions } from './formatter';
import { chooseLanguage } from './i18n';

function createTestFormatter(options: Partial<FormatOptions>) {
  return createFormatter({
    language: 'en',
    regionCode: 'US',
    uses24HourClock: true,
    firstWeekday: 1,
    ...options,
  });
}

test.each([
  [0, '12:00 AM'],
  [12 * 60 + 5, '12:05 PM'],
  [24 * 60, '12:00 AM'],
])('minute %i reads %s on a 12-hour clock', (minute, expected) => {
  expect(createTestFormatter({ uses24HourClock: false }).formatMinute(minute)).toBe(expected);
});

test('German uses its own dates and decimal comma', () => {
  const { formatDate, formatNumber } = createTestFormatter({ language: 'de', regionCode: 'DE' });

  expect([formatDate('2027-10-03', 'long'), formatNumber(65.5, 1)]).toEqual(['Sonntag, 3. Oktober', '65,5']);
});

test('the week starts on the first weekday of the locale', () => {
  expect(createTestFormatter({ firstWeekday: 7 }).orderedWeekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test('a duration rounds before it is split into hours and minutes', () => {
  expect(createTestFormatter({}).formatDuration(119.7)).toBe('2 h');
});

test('the stopwatch shows hours only from the first full hour', () => {
  expect([3_599_999, 6_012_000].map(formatStopwatch)).toEqual(['59:59', '1:40:12']);
});

test('the language is the first supported one of the phone', () => {
  expect([['fr', 'tr', 'de'], ['fr']].map(chooseLanguage)).toEqual(['tr', 'en']);
});
