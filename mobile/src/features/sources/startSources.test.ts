import { updateProfile } from '@/features/settings/profile';
import type { ApiSchemas } from '@/lib/api/client';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import { buildExternalEvent, createSourcesRuntime } from '@dev/testing/sourcesRuntime';

import { setPhoneCalendarsEnabled } from './phoneCalendars';
import { storeAttempt } from './refreshSources';
import { addSource, updateSource } from './sourceActions';
import { buildClubSource, buildHolidaySource, selectIsStale, selectSources } from './sourceRecords';
import { selectUpcomingEntries } from './upcomingEntries';

const CLUB = buildClubSource({ id: 'home', name: 'Home FC' });
const LIVE_MATCH = buildExternalEvent({
  start: '2027-01-11T07:30:00Z',
  matchState: 'live',
  scoreHome: 1,
  scoreAway: 0,
});

async function followClub(...matches: ApiSchemas['ExternalEvent'][]) {
  const runtime = await createSourcesRuntime(() => Response.json(matches));
  runtime.dispatch(addSource(CLUB));
  await runtime.waitForRefresh();
  return runtime;
}

describe('matches', () => {
  test('a live match is refreshed every 60 seconds', async () => {
    const { server, advanceClock } = await followClub(LIVE_MATCH);

    await advanceClock(59 * SECOND_MS);
    expect(server.requests).toHaveLength(1);
    await advanceClock(SECOND_MS);
    expect(server.requests).toHaveLength(2);
  });

  test('a live match is refreshed only in the foreground', async () => {
    const { server, services, advanceClock, waitForRefresh } = await followClub(LIVE_MATCH);

    services.system.setForeground(false);
    await advanceClock(10 * MINUTE_MS);
    expect(server.requests).toHaveLength(1);
    services.system.setForeground(true);
    await waitForRefresh();
    expect(server.requests).toHaveLength(2);
  });

  test('without a live match the next request waits for the kick-off', async () => {
    const { server, advanceClock } = await followClub(buildExternalEvent({ start: '2027-01-11T08:30:00Z' }));

    await advanceClock(29 * MINUTE_MS);
    expect(server.requests).toHaveLength(1);
    await advanceClock(MINUTE_MS);
    expect(server.requests).toHaveLength(2);
  });

  test('a hidden club is not refreshed', async () => {
    const { server, dispatch, advanceClock } = await followClub(LIVE_MATCH);

    dispatch(updateSource(CLUB, { isVisible: false }));
    await advanceClock(2 * HOUR_MS);

    expect(server.requests).toHaveLength(1);
  });

  test('a match of two followed clubs appears once', async () => {
    const { dispatch, waitForRefresh, listTitles } = await followClub(LIVE_MATCH);

    dispatch(addSource(buildClubSource({ id: 'away', name: 'Away FC' })));
    await waitForRefresh();

    expect(listTitles('2027-01-11')).toEqual(['Home – Away']);
  });

  test('an unconfirmed kick-off has no time', async () => {
    const { listEntries } = await followClub(
      buildExternalEvent({ start: '2027-01-16', end: '2027-01-17', allDay: true, isTimeConfirmed: false }),
    );

    expect(listEntries('2027-01-16')).toMatchObject([{ range: null }]);
  });

  test('matches_unavailable keeps the matches', async () => {
    const { server, advanceClock, getStatus, listTitles } = await followClub(LIVE_MATCH);
    server.respond = () => Response.json({ code: 'matches_unavailable' }, { status: 503 });

    await advanceClock(MINUTE_MS);

    expect(getStatus(CLUB.id)?.errorCode).toBe('matches_unavailable');
    expect(listTitles('2027-01-11')).toEqual(['Home – Away']);
  });

  test('a stale upstream makes the source stale', async () => {
    const { store } = await followClub(buildExternalEvent({ isStale: true }));

    expect(selectIsStale(store.getState(), CLUB.id)).toBe(true);
  });

  test('the upcoming match is the first one that is still to be played', async () => {
    const { store } = await followClub(
      buildExternalEvent({ id: 'unreported', start: '2027-01-09T14:30:00Z' }),
      buildExternalEvent({ id: 'final', start: '2027-01-11T05:00:00Z', matchState: 'final' }),
      buildExternalEvent({ id: 'next', start: '2027-01-16T14:30:00Z' }),
      buildExternalEvent({ id: 'later', start: '2027-01-23T14:30:00Z' }),
    );

    expect(selectUpcomingEntries(store.getState(), '2027-01-11')).toMatchObject([{ event: { id: 'next' } }]);
  });

  test('a match that was live on an earlier date is not upcoming', async () => {
    const { store } = await followClub(
      LIVE_MATCH,
      buildExternalEvent({ id: 'next', start: '2027-01-16T14:30:00Z' }),
    );

    expect(selectUpcomingEntries(store.getState(), '2027-01-12')).toMatchObject([{ event: { id: 'next' } }]);
  });
});

test('a source that timed out is retried on return to the foreground', async () => {
  const { server, services, dispatch, waitForRefresh } = await followClub(buildExternalEvent());
  const attempt = { attemptedAtMs: services.clock.getNow(), requestKey: '', isSuccessful: false };
  dispatch(storeAttempt(CLUB, { ...attempt, result: { errorCode: 'timeout' } }));

  services.system.setForeground(true);
  await waitForRefresh();

  expect(server.requests).toHaveLength(2);
});

test('a lost connection marks a source stale until it returns', async () => {
  const { store, services, waitForRefresh } = await followClub(buildExternalEvent());

  services.network.setConnected(false);
  expect(selectIsStale(store.getState(), CLUB.id)).toBe(true);
  services.network.setConnected(true);
  await waitForRefresh();
  expect(selectIsStale(store.getState(), CLUB.id)).toBe(false);
});

test('holidays are fetched again in a new language', async () => {
  const { dispatch, server, waitForRefresh } = await createSourcesRuntime(() => Response.json([]));
  dispatch(addSource(buildHolidaySource('CH-Stadt Zurich', 'public', 'Zurich')));
  await waitForRefresh();

  dispatch(updateProfile({ language: 'tr' }));
  await waitForRefresh();

  expect(server.requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams))).toEqual(
    ['en', 'tr'].map((lang) => ({ country: 'CH', region: 'Stadt Zurich', category: 'public', lang })),
  );
});

describe('phone calendars', () => {
  async function enablePhoneCalendars() {
    const runtime = await createSourcesRuntime(() => Response.error());
    await runtime.dispatch(setPhoneCalendarsEnabled(true));
    await runtime.waitForRefresh();
    return runtime;
  }

  test('events are shown without a request, a record or a stored copy', async () => {
    const { server, services, database, getRecords, listTitles } = await enablePhoneCalendars();
    await database.flush();

    expect(listTitles('2027-01-11')).toEqual(['Haircut']);
    expect(server.requests).toEqual([]);
    expect(getRecords().tables.source.shards.size).toBe(0);
    const storedValues = await services.storage.multiGet([...(await services.storage.getAllKeys())]);
    expect(JSON.stringify(storedValues)).not.toContain('Haircut');
  });

  test('calendars with the same title are named with their accounts', async () => {
    const { store, services, dispatch } = await createSourcesRuntime(() => Response.error());
    services.calendars.calendars = [
      { id: '1', title: 'Calendar', accountName: 'iCloud', events: [] },
      { id: '2', title: 'Calendar', accountName: 'Exchange', events: [] },
      { id: '3', title: 'Family', accountName: 'iCloud', events: [] },
      { id: '4', title: null, accountName: 'Local', events: [] },
    ];

    await dispatch(setPhoneCalendarsEnabled(true));

    const names = selectSources(store.getState()).map(({ name }) => name);
    expect(names).toEqual(['Calendar · iCloud', 'Calendar · Exchange', 'Family', 'Local']);
  });

  test('a hidden calendar stays hidden after a restart', async () => {
    const { store, dispatch, database, services } = await enablePhoneCalendars();
    const personal = selectSources(store.getState()).filter(({ ref }) => ref === 'personal');
    personal.forEach((source) => dispatch(updateSource(source, { isVisible: false })));
    await database.flush();

    const { listTitles } = await createSourcesRuntime(() => Response.error(), { storage: services.storage });

    expect([listTitles('2027-01-11'), listTitles('2027-01-13')]).toEqual([[], ['Parents’ evening']]);
  });

  test('a permission that was revoked in the background removes the events', async () => {
    const { store, services, waitForRefresh, listTitles } = await enablePhoneCalendars();

    services.calendars.isPermissionGranted = false;
    services.system.setForeground(true);
    await waitForRefresh();

    expect(store.getState().sources.phoneCalendars.access).toBe('denied');
    expect(listTitles('2027-01-11')).toEqual([]);
  });
});
