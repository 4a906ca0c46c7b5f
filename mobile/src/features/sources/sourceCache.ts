import { freeze } from '@reduxjs/toolkit';
import { z } from 'zod';

import { observeStore } from '@/lib/observeStore';
import type { Database } from '@/lib/storage/Database';
import type { Runtime } from '@/shell/runtime';
import type { RootState } from '@/shell/store';

import { cacheLoaded, type SourceCache } from './sourcesSlice';
import {
  catalogSchema,
  phoneCalendarsSchema,
  sourceEventSchema,
  sourceStatusSchema,
  type SourceEvent,
} from './types';

/** At three bytes per character at most, a chunk stays below the 1 MB limit of a stored value. */
const MAX_CHUNK_LENGTH = 300_000;

const chunkSchema = z.object({ events: z.array(sourceEventSchema), isLast: z.boolean() });
const statusesSchema = z.record(z.string(), sourceStatusSchema);

/** Phone calendars are reread at each launch, so their events and statuses are not stored. */
function isStoredSource(sourceId: string): boolean {
  return !sourceId.startsWith('device-');
}

function splitIntoChunks(events: readonly SourceEvent[]): SourceEvent[][] {
  let chunk: SourceEvent[] = [];
  let chunkLength = 0;
  const chunks = [chunk];
  for (const event of events) {
    if (chunkLength > MAX_CHUNK_LENGTH) {
      chunk = [];
      chunkLength = 0;
      chunks.push(chunk);
    }
    chunk.push(event);
    chunkLength += JSON.stringify(event).length;
  }
  return chunks;
}

function createEventStorage(database: Database) {
  const chunkCountById = new Map<string, number>();
  const getChunkName = (sourceId: string, index: number) => `sourceEvents/${sourceId}/${index}`;
  return {
    /** Returns undefined if a chunk is missing or damaged. */
    async readEvents(sourceId: string): Promise<SourceEvent[] | undefined> {
      const chunks: SourceEvent[][] = [];
      for (;;) {
        const chunk = await database.readValue('device', getChunkName(sourceId, chunks.length), chunkSchema);
        if (!chunk) return undefined;
        chunkCountById.set(sourceId, chunks.push(chunk.events));
        if (chunk.isLast) return freeze(chunks.flat());
      }
    },
    /** Undefined `events` removes the source's chunks. */
    writeEvents(sourceId: string, events: readonly SourceEvent[] | undefined): void {
      const chunks = events ? splitIntoChunks(events) : [];
      for (let index = 0; index < Math.max(chunks.length, chunkCountById.get(sourceId) ?? 0); index += 1) {
        const chunk = chunks[index] && { events: chunks[index], isLast: index === chunks.length - 1 };
        database.writeValue('device', getChunkName(sourceId, index), chunk ?? null);
      }
      chunkCountById.set(sourceId, chunks.length);
    },
  };
}

type EventStorage = ReturnType<typeof createEventStorage>;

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
