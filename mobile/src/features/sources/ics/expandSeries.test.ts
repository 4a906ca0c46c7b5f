import { createEvent, parseFeed, readSpans, readStarts } from '@dev/testing/calendarFeeds';

const SERIES = ['UID:a', 'SUMMARY:Series', 'DTSTART;TZID=Europe/Berlin:20270301T140000', 'DURATION:PT1H'];
const THREE_DAYS = 'RRULE:FREQ=DAILY;COUNT=3';
const [FIRST, SECOND, THIRD] = ['2027-03-01T13:00', '2027-03-02T13:00', '2027-03-03T13:00'];
const SECOND_ID = 'RECURRENCE-ID;TZID=Europe/Berlin:20270302T140000';

describe('recurrence rules', () => {
  it('keeps a UTC series at its instant across a DST change', async () => {
    const event = createEvent('DTSTART:20271030T180000Z', 'RRULE:FREQ=DAILY;COUNT=2');
    expect(await readStarts('X-WR-TIMEZONE:Europe/Berlin', event)).toEqual([
      '2027-10-30T18:00',
      '2027-10-31T18:00',
    ]);
  });

  it('keeps a zoned series at its wall-clock time across a DST change', async () => {
    const event = createEvent('DTSTART;TZID=Europe/Berlin:20271030T200000', 'RRULE:FREQ=DAILY;COUNT=2');
    expect(await readStarts(event)).toEqual(['2027-10-30T18:00', '2027-10-31T19:00']);
  });

  it('expands a birthday that began decades before the range', async () => {
    expect(await readStarts(createEvent('DTSTART;VALUE=DATE:19480612', 'RRULE:FREQ=YEARLY'))).toEqual([
      '2027-06-12',
    ]);
  });

  it.each(['20270302T130000Z', '20270302T140000', '20270302'])(
    'includes the occurrence at UNTIL=%s',
    async (until) => {
      expect(await readStarts(createEvent(...SERIES, `RRULE:FREQ=DAILY;UNTIL=${until};`))).toEqual([
        FIRST,
        SECOND,
      ]);
    },
  );

  it('adds an RDATE period with its own end', async () => {
    const spans = await readSpans(createEvent(...SERIES, 'RDATE;VALUE=PERIOD:20270305T080000Z/PT3H'));
    expect(spans).toEqual([`${FIRST} 2027-03-01T14:00`, '2027-03-05T08:00 2027-03-05T11:00']);
  });

  it.each([
    ':20270302T130000Z',
    ':20270302T140000',
    ';VALUE=DATE:20270302',
    ';TZID=Europe/Istanbul:20270302T160000',
  ])('removes the occurrence at EXDATE%s', async (value) => {
    expect(await readStarts(createEvent(...SERIES, THREE_DAYS, `EXDATE${value}`))).toEqual([FIRST, THIRD]);
  });

  it('removes an all-day occurrence by the UTC instant of its local midnight', async () => {
    const event = createEvent('DTSTART;VALUE=DATE:20270301', THREE_DAYS, 'EXDATE:20270301T230000Z');
    expect(await readStarts(event)).toEqual(['2027-03-01', '2027-03-03']);
  });
});

describe('overrides', () => {
  const master = createEvent(...SERIES, THREE_DAYS);
  const movedOverride = createEvent('UID:a', SECOND_ID, 'DTSTART;TZID=Europe/Berlin:20270302T141500');

  it('replaces the occurrence that an override moves', async () => {
    expect(await readStarts(movedOverride, master)).toEqual([FIRST, '2027-03-02T13:15', THIRD]);
  });

  it('uses the title of the series for an override without one', async () => {
    const { events } = await parseFeed(master, movedOverride);
    expect(events.map(({ title }) => title)).toEqual(['Series', 'Series', 'Series']);
  });

  it('removes a cancelled occurrence', async () => {
    expect(await readStarts(master, createEvent('UID:a', SECOND_ID, 'STATUS:CANCELLED'))).toEqual([
      FIRST,
      THIRD,
    ]);
  });

  it('removes the overrides of a cancelled series', async () => {
    expect(await readStarts(createEvent(...SERIES, THREE_DAYS, 'STATUS:CANCELLED'), movedOverride)).toEqual(
      [],
    );
  });

  it('returns an override without a master', async () => {
    expect(await readStarts(movedOverride)).toEqual(['2027-03-02T13:15']);
  });

  it('moves later occurrences with RANGE=THISANDFUTURE', async () => {
    const override = movedOverride.replace('RECURRENCE-ID', 'RECURRENCE-ID;RANGE=THISANDFUTURE');
    expect(await readStarts(master, override)).toEqual([FIRST, '2027-03-02T13:15', '2027-03-03T13:15']);
  });

  it('omits an override that belongs to an earlier revision of the rule', async () => {
    const shortenedMaster = createEvent(...SERIES, 'SEQUENCE:2', 'RRULE:FREQ=DAILY;COUNT=1');
    expect(await readStarts(shortenedMaster, createEvent('UID:a', SECOND_ID, THREE_DAYS))).toEqual([FIRST]);
  });
});
