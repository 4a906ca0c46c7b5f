import { createComponentText, createEvent, createFeed, FEED_RANGE } from '@dev/testing/calendarFeeds';
import fc from 'fast-check';

import { CalendarFeedError, parseCalendarFeed } from './parseCalendarFeed';

const FUZZ_OPTIONS = { seed: 5545, numRuns: 300 };
const VALID_EVENT = createEvent('UID:valid', 'SUMMARY:Valid', 'DTSTART:20270301T090000Z');

function joinArbitraries(...parts: fc.Arbitrary<string | number>[]) {
  return fc.tuple(...parts).map((values) => values.join(''));
}

const dateValue = joinArbitraries(
  fc.constantFrom(
    '',
    ';VALUE=DATE',
    ';TZID=Europe/Berlin',
    ';TZID=Custom',
    ';TZID="',
    ';RANGE=THISANDFUTURE',
  ),
  fc.constantFrom(':00000101', ':19700101', ':20270301', ':20270328', ':20271031', ':20270230', ':99991231'),
  fc.constantFrom('', 'T023000', 'T090000Z', 'T240000', 'T0900/PT1H'),
);
const rulePart = joinArbitraries(
  fc.constantFrom(
    ';COUNT=',
    ';INTERVAL=',
    ';BYMONTH=',
    ';BYMONTHDAY=',
    ';BYDAY=',
    ';BYSETPOS=',
    ';BYWEEKNO=',
    ';BYHOUR=',
    ';UNTIL=',
  ),
  fc.oneof(
    fc.integer({ min: -2, max: 32 }),
    fc.constantFrom('MO', '-1SU', '1,2,3', '20270601', '99999999999'),
  ),
);
const ruleLine = joinArbitraries(
  fc.constant('RRULE:FREQ='),
  fc.constantFrom('SECONDLY', 'MINUTELY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
  fc.array(rulePart, { maxLength: 3 }).map((parts) => parts.join('')),
);
const startLine = joinArbitraries(fc.constant('DTSTART'), dateValue);
const contentLine = fc.oneof(
  ruleLine,
  joinArbitraries(fc.constantFrom('DTEND', 'EXDATE', 'RDATE', 'RECURRENCE-ID'), dateValue),
  joinArbitraries(fc.constantFrom('DURATION:P', 'DURATION:-PT'), fc.nat(), fc.constantFrom('D', 'W', 'H')),
  joinArbitraries(fc.constantFrom('SUMMARY', 'SUMMARY;', 'SEQUENCE:', 'BEGIN:', ''), fc.string()),
  fc.constantFrom('UID:shared', 'STATUS:CANCELLED', 'BEGIN:VALARM', 'END:VEVENT', 'TZOFFSETTO:+0100'),
);
const componentLines = fc
  .tuple(startLine, fc.array(contentLine, { maxLength: 5 }))
  .map((lines) => lines.flat());
const component = fc.oneof(
  { weight: 4, arbitrary: componentLines.map((lines) => createEvent(...lines)) },
  {
    weight: 1,
    arbitrary: componentLines.map((lines) =>
      createComponentText('VTIMEZONE', 'TZID:Custom', createComponentText('STANDARD', ...lines)),
    ),
  },
);
const feedText = fc
  .array(component, { maxLength: 5 })
  .map((components) => createFeed(...components, VALID_EVENT));

it('returns well-formed events, including the valid one, for arbitrary components', async () => {
  await fc.assert(
    fc.asyncProperty(feedText, async (text) => {
      const { events } = await parseCalendarFeed(text, FEED_RANGE);
      const malformedEvents = events.filter(({ start, end }) => !(Date.parse(start) <= Date.parse(end)));
      expect(malformedEvents).toEqual([]);
      expect(events.some(({ id }) => id === 'valid')).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

it('throws only CalendarFeedError for a corrupted feed', async () => {
  await fc.assert(
    fc.asyncProperty(
      feedText,
      fc.nat(400),
      fc.nat(40),
      fc.string({ unit: 'binary' }),
      async (text, index, length, insertion) => {
        const corruptedText = text.slice(0, index) + insertion + text.slice(index + length);
        await parseCalendarFeed(corruptedText, FEED_RANGE).catch((error: unknown) =>
          expect(error).toBeInstanceOf(CalendarFeedError),
        );
      },
    ),
    FUZZ_OPTIONS,
  );
});
