import { listRecords } from '@/lib/records/queries';
import { getDataSchema } from '@/lib/records/schemas';
import { HOUR_MS } from '@/lib/time/localDate';
import { createLoop } from '@dev/demo/demoRoute';
import { createTestRuntime, restartRuntime } from '@dev/testing/createTestRuntime';

import { TrackRecorder } from './TrackRecorder';
import { listTrackChunks, readTrackChunks } from './trackRecords';

const INTERVALS = [{ startMs: 0, endMs: null }];
const getFix = createLoop(10_000);

function recordHours(hourCount: number): TrackRecorder {
  const recorder = new TrackRecorder('run', [], INTERVALS, () => crypto.randomUUID());
  const fixes = Array.from({ length: hourCount * 3600 }, (_, second) => getFix(3 * second, second * 1000));
  recorder.addFixes(fixes, INTERVALS);
  return recorder;
}

test('a fix in hour four rewrites one chunk and draws a bounded route', () => {
  const recorder = recordHours(4);
  recorder.takeChunkChanges();
  recorder.addFixes([getFix(43_200, 4 * HOUR_MS)], INTERVALS);

  expect(recorder.takeChunkChanges()).toHaveLength(1);
  expect(recorder.getLiveTrack().route.flat().length).toBeLessThanOrEqual(513);
});

test('a fix with a fractional time and an invalid altitude gives a valid chunk', () => {
  const recorder = recordHours(0);
  recorder.addFixes([{ ...getFix(0, 1000.25), alt: NaN }], INTERVALS);

  expect(getDataSchema('trackChunk').safeParse(recorder.takeChunkChanges()[0]?.data).success).toBe(true);
});

test('200 one-hour runs load after a restart, with no key above 1 MB', async () => {
  const runtime = await createTestRuntime();
  const keys = Array.from({ length: 200 }, (_, index) => `run-${index}`);
  const chunks = recordHours(1).takeChunkChanges();
  for (const sessionId of keys) {
    runtime.commit(
      chunks.map((chunk) => ({
        ...chunk,
        id: `${sessionId}-${chunk.id}`,
        data: chunk.data && { ...chunk.data, sessionId },
      })),
    );
  }
  const { database, services, getRecords } = await restartRuntime(runtime);

  expect(listRecords(getRecords(), 'trackChunk')).toHaveLength(keys.length * chunks.length);
  const lastRunChunks = await readTrackChunks(database, listTrackChunks(getRecords(), 'run-199'));
  expect(lastRunChunks.flatMap(({ data }) => data.points)).toHaveLength(3600);
  const entries = await services.storage.multiGet([...(await services.storage.getAllKeys())]);
  expect(Math.max(...entries.map(([, text]) => text?.length ?? 0))).toBeLessThan(1_000_000);
}, 180_000);
