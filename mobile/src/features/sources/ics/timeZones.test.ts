import { createComponentText, createEvent, readStarts } from '@dev/testing/calendarFeeds';
import { tzlib_get_timezones } from 'timezones-ical-library';

import { WINDOWS_ZONES } from './windowsZones';

function createObservance(name: string, start: string, from: string, to: string, ...lines: string[]) {
  return createComponentText(name, `DTSTART:${start}`, `TZOFFSETFROM:${from}`, `TZOFFSETTO:${to}`, ...lines);
}

const CUSTOM_ZONE = createComponentText(
  'VTIMEZONE',
  'TZID:Custom',
  createObservance(
    'STANDARD',
    '16010101T030000',
    '+0200',
    '+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
  ),
  createObservance('DAYLIGHT', '16010101T020000', '+0100', '+0200', 'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3'),
);

it.each([
  ['America/New_York', '16:00'],
  ['europe/istanbul', '09:00'],
  ['Turkey Standard Time', '09:00'],
  ['GMT Standard Time 1', '11:00'],
  ['"(UTC-05:00) Eastern Time (US & Canada)"', '16:00'],
  ['(UTC+02:00) Helsinki, Kyiv, Riga', '09:00'],
  ['/mozilla.org/20050126_1/America/Los_Angeles', '19:00'],
  ['GMT+3', '09:00'],
  ['Etc/GMT+3', '15:00'],
  ['"UTC+05:30"', '06:30'],
  ['Unknown', '10:00'],
])('resolves TZID=%s without a VTIMEZONE', async (zoneId, utcTime) => {
  expect(await readStarts(createEvent(`DTSTART;TZID=${zoneId}:20270701T120000`))).toEqual([
    `2027-07-01T${utcTime}`,
  ]);
});

it('maps every Windows zone to a supported IANA name', () => {
  expect(tzlib_get_timezones()).toEqual(expect.arrayContaining(Object.values(WINDOWS_ZONES)));
});

it('reads a floating time in X-WR-TIMEZONE', async () => {
  const starts = await readStarts('X-WR-TIMEZONE:Europe/Istanbul', createEvent('DTSTART:20270701T120000'));
  expect(starts).toEqual(['2027-07-01T09:00']);
});

describe.each([';TZID=Custom', ';TZID=Europe/Berlin', ''])('DTSTART%s', (parameter) => {
  it.each([
    ['a skipped time', '20270328T023000', '2027-03-28T01:30'],
    ['the first time after the gap', '20270328T030000', '2027-03-28T01:00'],
    ['a repeated time', '20271031T023000', '2027-10-31T00:30'],
    ['the first time after the overlap', '20271031T030000', '2027-10-31T02:00'],
  ])('converts %s', async (_name, wallTime, expected) => {
    expect(await readStarts(createEvent(`DTSTART${parameter}:${wallTime}`), CUSTOM_ZONE)).toEqual([expected]);
  });
});

it.each([
  ['supplements an incomplete VTIMEZONE with an IANA name', 'Europe/Berlin', '2027-07-01T10:00'],
  ['prefers a VTIMEZONE to its Windows name', 'W. Europe Standard Time', '2027-07-01T11:00'],
])('%s', async (_name, zoneId, expected) => {
  const observance = createObservance('STANDARD', '20261025T030000', '+0200', '+0100');
  const zone = createComponentText('VTIMEZONE', `TZID:${zoneId}`, observance);
  expect(await readStarts(zone, createEvent(`DTSTART;TZID=${zoneId}:20270701T120000`))).toEqual([expected]);
});
