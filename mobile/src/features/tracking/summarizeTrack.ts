import type { TrackPoint } from '@/lib/records/types';

import { TrackAccumulator } from './metrics/TrackAccumulator';
import type { TrackSummary } from './metrics/types';

/** Summarizes a recorded run or ride. A pause starts a new segment; a segment's fixes can be in any order. */
export function summarizeTrack(segments: readonly (readonly TrackPoint[])[]): TrackSummary {
  const accumulator = new TrackAccumulator();
  for (const points of segments) {
    accumulator.startSegment();
    accumulator.addPoints(points);
  }
  return accumulator.getSummary();
}
