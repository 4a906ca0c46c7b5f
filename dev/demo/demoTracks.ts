import { getActualSpan, type Occurrence } from '@/features/items/occurrence';
import { summarizeTrack } from '@/features/tracking/summarizeTrack';
import { CHUNK_POINT_COUNT } from '@/features/tracking/TrackRecorder';
import { putTrackSummary, roundTrackPoint } from '@/features/tracking/trackRecords';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import type { RecordChange } from '@/lib/records/types';
import { DAY_MS, SECOND_MS } from '@/lib/time/localDate';

import { createLoop } from './demoRoute';
import { createRandom } from './random';
import type { DemoContext } from './types';

/** Older routes get few points, which keeps five years of them quick to build. */
const DETAILED_AGE_MS = 22 * DAY_MS;
const DETAILED_STEP_SEC = 10;
const SPARSE_STEP_SEC = 120;

export function buildDemoTracks(occurrences: Occurrence[], { nowMs }: DemoContext): RecordChange[] {
  const getRandom = createRandom(4211);
  return occurrences.flatMap((occurrence) => {
    const { key, kind } = occurrence;
    const span = getActualSpan(occurrence);
    if (!span || (kind !== 'run' && kind !== 'cycle')) return [];

    const durationSec = (span.endMs - span.startMs) / SECOND_MS;
    const speedMps = (kind === 'run' ? 2.9 : 6.6) * (0.94 + 0.12 * getRandom());
    const variant = 6 * getRandom();
    const getFix = createLoop(1.03 * speedMps * durationSec, variant);
    const stepSec = nowMs - span.startMs < DETAILED_AGE_MS ? DETAILED_STEP_SEC : SPARSE_STEP_SEC;
    const points = Array.from({ length: Math.floor(durationSec / stepSec) + 1 }, (_, index) => {
      const second = index * stepSec;
      const leadSec = 14 * (Math.sin(second / 260 + variant) - Math.sin(variant));
      return roundTrackPoint(getFix((second + leadSec) * speedMps, span.startMs + second * SECOND_MS));
    });
    const chunks = Array.from({ length: Math.ceil(points.length / CHUNK_POINT_COUNT) }, (_, chunkIndex) => ({
      collection: 'trackChunk' as const,
      id: `${key}-chunk-${chunkIndex}`,
      data: {
        sessionId: key,
        chunkIndex,
        segmentIndex: 0,
        points: points.slice(chunkIndex * CHUNK_POINT_COUNT, (chunkIndex + 1) * CHUNK_POINT_COUNT),
      },
    }));
    return [putTrackSummary(EMPTY_RECORDS, occurrence, summarizeTrack([points])), ...chunks];
  });
}
