import { z } from 'zod';

import { observeStore } from '@/lib/observeStore';
import type { Database } from '@/lib/storage/Database';
import type { Runtime } from '@/shell/runtime';
import type { RootState } from '@/shell/store';

import { createEventStorage, type EventStorage } from './eventStorage';
import { cacheLoaded, type SourceCache } from './sourcesSlice';
import { catalogSchema, phoneCalendarsSchema, sourceStatusSchema } from './types';

const statusesSchema = z.record(z.string(), sourceStatusSchema);

/** Phone calendars are reread at each launch, so their events and statuses are not stored. */
function isStoredSource(sourceId: string): boolean {
  return !sourceId.startsWith('device-');
}

async function readCache(database: Database, eventStorage: EventStorage): Promise<Partial<SourceCache>> {
  const [storedStatuses, phoneCalendars, catalog] = await Promise.all([
    database.readValue('device', 'sourceStatuses', statusesSchema),
    database.readValue('device', 'phoneCalendars', phoneCalendarsSchema),
    database.readValue('device', 'sourceCatalog', catalogSchema),
  ]);
  const eventsById: SourceCache['eventsById'] = {};
  const statusById: SourceCache['statusById'] = {};
  for (const [id, status] of Object.entries(storedStatuses ?? {})) {
    const events = await eventStorage.readEvents(id);
    // Without its events a status is dropped, which makes the source due for an unconditional request.
    if (!events) continue;
    eventsById[id] = events;
    statusById[id] = status;
  }
  return { eventsById, statusById, catalog: catalog ?? null, ...(phoneCalendars && { phoneCalendars }) };
}

/** Loads the cache into the store, and from then on saves each change. */
export async function openSourceCache({ store, database }: Runtime): Promise<void> {
  const eventStorage = createEventStorage(database);
  // An unreadable cache is refetched; it holds nothing that the user typed.
  store.dispatch(cacheLoaded(await readCache(database, eventStorage).catch(() => ({}))));

  function observeField<Name extends keyof SourceCache>(
    name: Name,
    onChange: (value: RootState['sources'][Name]) => void,
  ): void {
    observeStore(store, (state) => state.sources[name], onChange);
  }

  let savedEventsById = store.getState().sources.eventsById;
  observeField('eventsById', (eventsById) => {
    for (const id of Object.keys({ ...savedEventsById, ...eventsById }).filter(isStoredSource)) {
      if (eventsById[id] !== savedEventsById[id]) eventStorage.writeEvents(id, eventsById[id]);
    }
    savedEventsById = eventsById;
  });
  observeField('statusById', (statusById) => {
    const entries = Object.entries(statusById).filter(([id]) => isStoredSource(id));
    database.writeValue('device', 'sourceStatuses', Object.fromEntries(entries));
  });
  observeField('phoneCalendars', (value) => database.writeValue('device', 'phoneCalendars', value));
  observeField('catalog', (value) => database.writeValue('device', 'sourceCatalog', value));
}
