import {
  createEvent,
  createFeed,
  FEED_RANGE,
  parseFeed,
  readSpans,
  readStarts,
} from '@dev/testing/calendarFeeds';

import { parseCalendarFeed } from './parseCalendarFeed';

const START = 'DTSTART:20270301T090000Z';

describe('event properties', () => {
  it('reads the calendar name and the unescaped texts of an event', async () => {
    const feed = await parseFeed(
      'X-WR-CALNAME:Verein\\, Süd',
      createEvent(
        'UID:a',
        START,
        'DTEND:20270301T100000Z',
        'SUMMARY;LANGUAGE=tr:Çay\\; kah',
        ' ve',
        'LOCATION;ALTREP="https://example.com/a":Raum 1\\, EG',
        'DESCRIPTION:One\\nTwo',
      ),
    );
    expect(feed).toEqual({
      name: 'Verein, Süd',
      skippedTitles: [],
      events: [
        {
          id: 'a',
          title: 'Çay; kahve',
          start: '2027-03-01T09:00:00.000Z',
          end: '2027-03-01T10:00:00.000Z',
          allDay: false,
          location: 'Raum 1, EG',
          description: 'One\nTwo',
        },
      ],
    });
  });

  it('ignores the properties of an alarm', async () => {
    const alarm = ['BEGIN:VALARM', 'DESCRIPTION:Reminder', 'DURATION:PT5M', 'END:VALARM'];
    const { events } = await parseFeed(createEvent(...alarm, START));
    expect(events).toMatchObject([{ description: null, end: '2027-03-01T09:00:00.000Z' }]);
  });

  it.each([
    ['DTEND equal to DTSTART', 'DTEND;VALUE=DATE:20271003', '2027-10-04'],
    ['no end', '', '2027-10-04'],
    ['a later DTEND', 'DTEND:20271006', '2027-10-06'],
    ['a DURATION', 'DURATION:P1W', '2027-10-10'],
  ])('ends an all-day event with %s', async (_name, endLine, end) => {
    const { events } = await parseFeed(createEvent('DTSTART;VALUE=DATE:20271003', endLine));
    expect(events).toMatchObject([{ start: '2027-10-03', end, allDay: true }]);
  });

  it('adds the days of a DURATION on the wall clock', async () => {
    const event = createEvent('DTSTART;TZID=Europe/Berlin:20270327T120000', 'DURATION:P1DT1H');
    expect(await readSpans(event)).toEqual(['2027-03-27T11:00 2027-03-28T11:00']);
  });

  it('includes an event that begins before the range and ends in it', async () => {
    const event = createEvent('DTSTART:20261201T090000Z', 'DTEND:20270105T090000Z');
    expect(await readStarts(event)).toEqual(['2026-12-01T09:00']);
  });

  it('omits an event outside the range', async () => {
    expect(await readStarts(createEvent('DTSTART:20280301T090000Z'))).toEqual([]);
  });

  it('omits a cancelled event', async () => {
    expect(await readStarts(createEvent(START, 'STATUS:CANCELLED'))).toEqual([]);
  });
});

describe('event ids', () => {
  it('keeps the id of a rescheduled occurrence', async () => {
    const master = createEvent('UID:a', START, 'RRULE:FREQ=DAILY;COUNT=1');
    const override = createEvent('UID:a', 'RECURRENCE-ID:20270301T090000Z', 'DTSTART:20270302T110000Z');
    const [before, after] = [await parseFeed(master), await parseFeed(master, override)];
    expect(after.events).toMatchObject([{ id: before.events[0]?.id, start: '2027-03-02T11:00:00.000Z' }]);
  });

  it.each(['UID:reused', ''])('separates unrelated events with the UID line "%s"', async (uidLine) => {
    const { events } = await parseFeed(
      createEvent(uidLine, START, 'SUMMARY:A'),
      createEvent(uidLine, START, 'SUMMARY:B'),
    );
    expect(new Set(events.map(({ id }) => id)).size).toBe(2);
  });

  it('keeps only the latest revision of an event', async () => {
    const revision = createEvent('UID:a', 'SEQUENCE:2', 'DTSTART:20270302T090000Z');
    expect(await readStarts(revision, createEvent('UID:a', 'SEQUENCE:1', START))).toEqual([
      '2027-03-02T09:00',
    ]);
  });
});

describe('invalid input', () => {
  const validEvent = createEvent('SUMMARY:Valid', START);

  it.each([
    ['empty_feed', ' \r\n'],
    ['html_page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['html_page', `<html><pre>\n${createFeed(validEvent)}</pre></html>`],
    ['not_calendar', '{"error":"Forbidden"}'],
    ['not_calendar', 'BEGIN:VCARD\r\nFN:A\r\nEND:VCARD'],
  ])('rejects with code %s', async (code, text) => {
    await expect(parseCalendarFeed(text, FEED_RANGE)).rejects.toMatchObject({
      name: 'CalendarFeedError',
      code,
    });
  });

  it.each([
    ['a rule for every second', [START, 'RRULE:FREQ=SECONDLY']],
    ['a rule for 30 February', [START, 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30']],
    ['an unknown frequency', [START, 'RRULE:FREQ=FORTNIGHTLY']],
    ['a start on 30 February', ['DTSTART:20270230T090000Z']],
    ['no start', []],
  ])('skips only the event with %s and returns its title', async (_name, lines) => {
    const feed = await parseFeed(createEvent('SUMMARY:Invalid', ...lines), validEvent);
    expect(feed).toMatchObject({ events: [{ title: 'Valid' }], skippedTitles: ['Invalid'] });
  });

  it('reads the event after one without an END line', async () => {
    const { events } = await parseFeed('BEGIN:VEVENT', 'SUMMARY:Open', 'invalid line', START, validEvent);
    expect(events).toMatchObject([{ title: 'Open' }, { title: 'Valid' }]);
  });

  it('skips the event in which a truncated feed ends', async () => {
    const text = `BEGIN:VCALENDAR\n${validEvent}\nBEGIN:VEVENT\nSUMMARY:Truncated\nDTSTART:20270301`;
    const feed = await parseCalendarFeed(text, FEED_RANGE);
    expect(feed).toMatchObject({ events: [{ title: 'Valid' }], skippedTitles: ['Truncated'] });
  });

  it.each(['\n', '\r', '\r\r\n'])('reads a feed with a BOM and the line ending %j', async (lineEnding) => {
    const text = `\uFEFF${createFeed(createEvent(START, 'SUMMARY:Fol', ' ded'))}`.replace(
      /\r\n/g,
      lineEnding,
    );
    expect((await parseCalendarFeed(text, FEED_RANGE)).events).toMatchObject([{ title: 'Folded' }]);
  });

  it('skips the series that follow the event limit', async () => {
    const series = Array.from({ length: 13 }, (_, index) =>
      createEvent(`SUMMARY:${index}`, 'DTSTART:20270101T000000Z', 'RRULE:FREQ=HOURLY'),
    );
    expect((await parseFeed(...series)).skippedTitles).toEqual(['12']);
  });
});

it('lets timers run when a time slice expires', async () => {
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await parseFeed(createEvent(START));
  clock.mockRestore();
  expect(onTimeout).toHaveBeenCalled();
});
