import { DAY_MS, HOUR_MS } from '@/lib/time/localDate';
import { createEvent, createFeed } from '@dev/testing/calendarFeeds';
import { createSourcesRuntime } from '@dev/testing/sourcesRuntime';

import { addCalendarLink, addUncheckedLink, removeSource } from './sourceActions';
import { buildLinkSource, selectIsStale, selectSources } from './sourceRecords';

const FEED_URL = 'https://calendar.test/secret-token.ics';
const SOURCE_ID = buildLinkSource(FEED_URL, '').id;
const MEETING = createEvent('UID:1', 'SUMMARY:Meeting', 'DTSTART:20270111T130000Z', 'DURATION:PT1H');

async function subscribeToFeed(...lines: string[]) {
  const runtime = await createSourcesRuntime(
    () => new Response(createFeed(...lines), { headers: { ETag: '"v1"' } }),
  );
  await runtime.dispatch(addCalendarLink(FEED_URL, ''));
  return runtime;
}

async function restartOffline({ database, services }: Awaited<ReturnType<typeof subscribeToFeed>>) {
  await database.flush();
  const { storage, clock } = services;
  return createSourcesRuntime(() => Promise.reject(new TypeError('offline')), { storage, clock });
}

test('a link is downloaded once and takes the name of its feed', async () => {
  const { store, server, waitForRefresh } = await subscribeToFeed('X-WR-CALNAME:Team', MEETING);
  await waitForRefresh();

  expect(selectSources(store.getState())).toMatchObject([{ name: 'Team', ref: FEED_URL }]);
  expect(server.requests).toHaveLength(1);
});

test('a feed without a name is named by its host, never by its secret path', async () => {
  const { store } = await subscribeToFeed(MEETING);

  expect(selectSources(store.getState())[0]?.name).toBe('calendar.test');
});

test('a link that fails is not added', async () => {
  const { store, dispatch } = await createSourcesRuntime(() => new Response('', { status: 404 }));

  expect(await dispatch(addCalendarLink(FEED_URL, ''))).toBe('not_found');
  expect(selectSources(store.getState())).toEqual([]);
});

test('a link is not added if the form was closed during the download', async () => {
  const { store, dispatch } = await createSourcesRuntime(() => new Response(createFeed(MEETING)));

  await dispatch(addCalendarLink(FEED_URL, '', AbortSignal.abort()));

  expect(selectSources(store.getState())).toEqual([]);
});

test.each([
  ['html_page', () => new Response('<!doctype html><title>Sign in</title>')],
  ['not_found', () => new Response('', { status: 404 })],
  ['access_denied', () => new Response('', { status: 403 })],
  ['server_error', () => new Response('', { status: 500 })],
  ['empty_feed', () => new Response(null)],
  ['too_large', () => new Response(new Uint8Array(20_000_001))],
  ['unreachable', () => Promise.reject(new TypeError('Network request failed'))],
])('a refresh that fails with %s keeps the events as stale', async (errorCode, respond) => {
  const { store, server, advanceClock, getStatus, listTitles } = await subscribeToFeed(MEETING);
  server.respond = respond;

  await advanceClock(HOUR_MS);

  expect(getStatus(SOURCE_ID)?.errorCode).toBe(errorCode);
  expect(selectIsStale(store.getState(), SOURCE_ID)).toBe(true);
  expect(listTitles('2027-01-11')).toEqual(['Meeting']);
});

test('a refresh is conditional, and a 304 keeps the events', async () => {
  const { server, advanceClock, getStatus, listTitles, services } = await subscribeToFeed(MEETING);
  server.respond = () => new Response(null, { status: 304 });

  await advanceClock(HOUR_MS);

  expect(server.requests[1]?.headers.get('If-None-Match')).toBe('"v1"');
  expect(getStatus(SOURCE_ID)).toMatchObject({ errorCode: null, fetchedAtMs: services.clock.getNow() });
  expect(listTitles('2027-01-11')).toEqual(['Meeting']);
});

test('a new month expands an unchanged feed again', async () => {
  const daily = createEvent('SUMMARY:Daily', 'DTSTART:20270111T090000Z', 'RRULE:FREQ=DAILY');
  const { server, advanceClock, listTitles } = await subscribeToFeed(daily);
  expect(listTitles('2028-02-10')).toEqual([]);

  await advanceClock(31 * DAY_MS);

  expect(server.requests[1]?.headers.has('If-None-Match')).toBe(false);
  expect(listTitles('2028-02-10')).toEqual(['Daily']);
});

test('the source names a series that recurs too often, and its other events load', async () => {
  const ticker = createEvent('UID:2', 'SUMMARY:Ticker', 'DTSTART:20270111T090000Z', 'RRULE:FREQ=SECONDLY');
  const { getStatus, listTitles } = await subscribeToFeed(ticker, MEETING);

  expect(getStatus(SOURCE_ID)?.skippedTitles).toEqual(['Ticker']);
  expect(listTitles('2027-01-11')).toEqual(['Meeting']);
});

test('credentials in a link travel in a header', async () => {
  const { dispatch, server } = await createSourcesRuntime(() => new Response(createFeed(MEETING)));

  await dispatch(addCalendarLink('https://ada:p%40ss@calendar.test/a.ics', ''));

  expect(server.requests[0]?.url).toBe('https://calendar.test/a.ics');
  expect(server.requests[0]?.headers.get('Authorization')).toBe(`Basic ${btoa('ada:p@ss')}`);
});

describe('entries', () => {
  test('an overnight event is split at local midnight', async () => {
    const { listEntries } = await subscribeToFeed(createEvent('DTSTART:20270111T220000Z', 'DURATION:PT3H'));

    expect(listEntries('2027-01-11')).toMatchObject([
      { title: 'Untitled', range: { startMinute: 1380, endMinute: 1440 } },
    ]);
    expect(listEntries('2027-01-12')).toMatchObject([{ range: { startMinute: 0, endMinute: 120 } }]);
  });

  test('a multi-day event is on each date before its exclusive end', async () => {
    const { listEntries } = await subscribeToFeed(
      createEvent('DTSTART;VALUE=DATE:20270110', 'DTEND;VALUE=DATE:20270120'),
    );

    const dates = ['2027-01-09', '2027-01-10', '2027-01-19', '2027-01-20'];
    expect(dates.map((date) => listEntries(date).length)).toEqual([0, 1, 1, 0]);
  });

  test('the array of a date is reused after a refresh that changes no event', async () => {
    const { server, advanceClock, listEntries } = await subscribeToFeed(MEETING);
    const entries = listEntries('2027-01-11');
    server.respond = () => new Response(null, { status: 304 });

    await advanceClock(HOUR_MS);

    expect(listEntries('2027-01-11')).toBe(entries);
  });
});

describe('cache', () => {
  const LARGE_SERIES = createEvent(
    'SUMMARY:Daily',
    'DTSTART:20261001T090000Z',
    'RRULE:FREQ=DAILY',
    `DESCRIPTION:${'€'.repeat(5000)}`,
  );

  const LARGE_EVENTS = Array.from({ length: 400 }, (_, index) =>
    createEvent(`UID:${index}`, 'DTSTART:20270112T090000Z', `DESCRIPTION:${index}${'€'.repeat(5000)}`),
  );

  async function readStoredEvents({ database, services }: Awaited<ReturnType<typeof subscribeToFeed>>) {
    await database.flush();
    const keys = (await services.storage.getAllKeys()).filter((key) => key.includes('sourceEvents'));
    return (await services.storage.multiGet(keys)).map(([key, text]) => ({ key, text: text ?? '' }));
  }

  test('a large feed survives an offline restart, with no stored value above 1 MB', async () => {
    const runtime = await restartOffline(await subscribeToFeed(...LARGE_EVENTS, LARGE_SERIES));

    const sizes = (await readStoredEvents(runtime)).map(({ text }) => new TextEncoder().encode(text).length);
    expect(sizes.length).toBeGreaterThan(1);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(runtime.listTitles('2028-01-31')).toEqual(['Daily']);
  });

  test('the description of a series is stored once and restored for each occurrence', async () => {
    const runtime = await restartOffline(await subscribeToFeed(MEETING, LARGE_SERIES));

    expect(JSON.stringify(await readStoredEvents(runtime)).match(/€+/g)).toHaveLength(1);
    expect(runtime.listEntries('2027-01-11').map(({ event }) => event.description)).toEqual([
      `${'€'.repeat(2000)}…`,
      null,
    ]);
  });

  test('removing a source erases its stored events', async () => {
    const runtime = await restartOffline(await subscribeToFeed(...LARGE_EVENTS));

    runtime.dispatch(removeSource(SOURCE_ID));

    expect(await readStoredEvents(runtime)).toEqual([]);
  });

  test('a missing chunk leads to an unconditional request', async () => {
    const runtime = await subscribeToFeed(MEETING);
    for (const { key } of await readStoredEvents(runtime)) await runtime.services.storage.removeItem(key);

    const { server } = await restartOffline(runtime);

    expect(server.requests.map(({ headers }) => headers.has('If-None-Match'))).toEqual([false]);
  });

  test('another namespace neither shows nor keeps the events', async () => {
    const runtime = await subscribeToFeed(MEETING);

    await runtime.database.openNamespace('other-account');

    expect(runtime.listTitles('2027-01-11')).toEqual([]);
    expect(await readStoredEvents(runtime)).toEqual([]);
  });

  test('a reply for a source that was removed meanwhile is discarded', async () => {
    const runtime = await createSourcesRuntime(() => new Response(createFeed(MEETING)));

    runtime.dispatch(addUncheckedLink(FEED_URL, ''));
    runtime.dispatch(removeSource(SOURCE_ID));
    await runtime.waitForRefresh();

    expect(runtime.server.requests).toHaveLength(1);
    expect(await readStoredEvents(runtime)).toEqual([]);
  });
});
