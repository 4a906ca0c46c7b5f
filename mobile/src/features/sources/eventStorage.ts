import { freeze } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Database } from '@/lib/storage/Database';

import { sourceEventSchema, type SourceEvent } from './types';

/** At three bytes per character at most, a chunk stays below the 1 MB limit of a stored value. */
const MAX_CHUNK_LENGTH = 300_000;

/** A description is stored once per chunk, because every occurrence of a series repeats it. */
const chunkSchema = z.object({
  events: z.array(sourceEventSchema.omit({ description: true }).extend({ descriptionIndex: z.number() })),
  descriptions: z.array(z.string().nullable()),
  isLast: z.boolean(),
});

type Chunk = z.infer<typeof chunkSchema>;

function splitIntoChunks(events: readonly SourceEvent[]): Chunk[] {
  const chunks: Chunk[] = [];
  const indexByDescription = new Map<string | null, number>();
  let chunkEvents: Chunk['events'] = [];
  let chunkLength = 0;

  function closeChunk(isLast: boolean): void {
    chunks.push({ events: chunkEvents, descriptions: [...indexByDescription.keys()], isLast });
    indexByDescription.clear();
    chunkEvents = [];
    chunkLength = 0;
  }

  for (const { description = null, ...fields } of events) {
    if (chunkLength > MAX_CHUNK_LENGTH) closeChunk(false);
    let descriptionIndex = indexByDescription.get(description);
    if (descriptionIndex === undefined) {
      descriptionIndex = indexByDescription.size;
      indexByDescription.set(description, descriptionIndex);
      chunkLength += JSON.stringify(description).length;
    }
    const event = { ...fields, descriptionIndex };
    chunkEvents.push(event);
    chunkLength += JSON.stringify(event).length;
  }
  closeChunk(true);
  return chunks;
}

function listChunkEvents({ events, descriptions }: Chunk): SourceEvent[] {
  return events.map(({ descriptionIndex, ...fields }) => ({
    ...fields,
    description: descriptions[descriptionIndex],
  }));
}

export type EventStorage = ReturnType<typeof createEventStorage>;

export function createEventStorage(database: Database) {
  const chunkCountById = new Map<string, number>();
  const getChunkName = (sourceId: string, index: number) => `sourceEvents/${sourceId}/${index}`;
  return {
    /** Returns undefined if a chunk is missing or damaged. */
    async readEvents(sourceId: string): Promise<SourceEvent[] | undefined> {
      const chunks: SourceEvent[][] = [];
      for (;;) {
        const chunk = await database.readValue('device', getChunkName(sourceId, chunks.length), chunkSchema);
        if (!chunk) return undefined;
        chunkCountById.set(sourceId, chunks.push(listChunkEvents(chunk)));
        if (chunk.isLast) return freeze(chunks.flat());
      }
    },
    /** Undefined `events` removes the source's chunks. */
    writeEvents(sourceId: string, events: readonly SourceEvent[] | undefined): void {
      const chunks = events ? splitIntoChunks(events) : [];
      for (let index = 0; index < Math.max(chunks.length, chunkCountById.get(sourceId) ?? 0); index += 1) {
        database.writeValue('device', getChunkName(sourceId, index), chunks[index] ?? null);
      }
      chunkCountById.set(sourceId, chunks.length);
    },
  };
}
