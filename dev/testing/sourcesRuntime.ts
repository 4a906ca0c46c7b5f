import { selectImportedEntries } from '@/features/sources/importedEntries';
import { startSources } from '@/features/sources/startSources';
import type { ApiSchemas } from '@/lib/api/client';
import type { LocalDate } from '@/lib/time/localDate';
import type { FakeOptions } from '@dev/fakes/createFakeServices';

import { createTestRuntime } from './createTestRuntime';

type Responder = (request: Request) => Response | Promise<Response>;

/** A runtime with the sources started. `server.respond` answers every request but those for the catalog. */
export async function createSourcesRuntime(respond: Responder, options?: FakeOptions) {
  const runtime = await createTestRuntime(options);
  const { store, services } = runtime;
  const server = { respond, requests: [] as Request[] };
  services.network.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (/\/sources\/(clubs|holidays\/countries)/.test(request.url)) return Response.json([]);
    server.requests.push(request);
    return server.respond(request);
  };

  async function waitForRefresh(): Promise<void> {
    const getSources = () => store.getState().sources;
    do await new Promise((resolve) => setTimeout(resolve, 0));
    while (!getSources().isCacheLoaded || getSources().refreshingIds.length > 0);
  }

  startSources(runtime);
  await waitForRefresh();
  return {
    ...runtime,
    server,
    waitForRefresh,
    advanceClock(durationMs: number): Promise<void> {
      services.clock.advanceBy(durationMs);
      return waitForRefresh();
    },
    getStatus: (sourceId: string) => store.getState().sources.statusById[sourceId],
    listEntries: (date: LocalDate) => selectImportedEntries(store.getState(), date),
    listTitles: (date: LocalDate) => selectImportedEntries(store.getState(), date).map(({ title }) => title),
  };
}

/** Defaults to a scheduled match at 20:30 on the fake clock's first day. */
export function buildExternalEvent(
  fields: Partial<ApiSchemas['ExternalEvent']> = {},
): ApiSchemas['ExternalEvent'] {
  return {
    id: 'match-1',
    sourceId: 'home',
    title: 'Home FC – Away FC',
    start: '2027-01-11T19:30:00Z',
    end: null,
    allDay: false,
    isTimeConfirmed: true,
    scoreHome: null,
    scoreAway: null,
    matchState: 'scheduled',
    leagueName: 'League',
    homeName: 'Home',
    awayName: 'Away',
    holidayCategory: null,
    isHalfDay: false,
    isStale: false,
    ...fields,
  };
}
