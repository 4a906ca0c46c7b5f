import { normalizeCalendarUrl } from './calendarUrl';

test.each([
  '  https://calendar.test/a.ics \n',
  'webcal://calendar.test/a.ics',
  'WEBCALS://Calendar.test/a.ics',
  'webcal://https://calendar.test/a.ics',
  'calendar.test/a.ics',
  '<https://calendar.test/a.ics>',
  'https://calendar.test/\r\n  a.ics\u200b',
  'https://calendar.test/a.ics#top',
])('%j is normalized', (text) => {
  expect(normalizeCalendarUrl(text)).toBe('https://calendar.test/a.ics');
});

test('a space inside the path is encoded', () => {
  expect(normalizeCalendarUrl('https://calendar.test/My Team.ics')).toBe(
    'https://calendar.test/My%20Team.ics',
  );
});

test.each(['', 'my calendar', 'ada@calendar.test', 'file:///a.ics', 'https://'])('%j is refused', (text) => {
  expect(normalizeCalendarUrl(text)).toBeNull();
});

test('a link that a record cannot hold is refused', () => {
  expect(normalizeCalendarUrl(`https://calendar.test/${'a'.repeat(100_000)}`)).toBeNull();
});
