import type { Interval } from '@/features/timers/timerState';
import type { RecordChange, TrackPoint } from '@/lib/records/types';

import { isUsablePoint, TrackAccumulator } from './metrics/TrackAccumulator';
import type { TrackSummary } from './metrics/types';
import { thinRoute } from './routeGeometry';
import type { LiveTrack } from './trackingSlice';
import { groupIntoSegments, isInInterval, roundTrackPoint, type TrackChunk } from './trackRecords';

/** Below the schema's limit, because the open chunk is written and synced whole at each save. */
export const CHUNK_POINT_COUNT = 200;
const SAVE_INTERVAL_MS = 10_000;

/** Turns the fixes of one session into chunks and live figures, at a constant cost per fix. */
export class TrackRecorder {
  private readonly accumulator = new TrackAccumulator();
  private readonly unsavedChunks = new Set<TrackChunk>();
  private openChunk: TrackChunk | undefined;
  private lastFix: LiveTrack['lastFix'] = null;
  private lastPointMs = -Infinity;
  private savedUntilMs = -Infinity;

  /** Continues after `savedChunks`, which have their points and are in recording order. */
  constructor(
    private readonly sessionId: string,
    savedChunks: TrackChunk[],
    intervals: Interval[],
    private readonly createId: () => string,
  ) {
    for (const points of groupIntoSegments(savedChunks, intervals)) {
      this.accumulator.startSegment();
      this.accumulator.addPoints(points);
      this.lastPointMs = points.at(-1)?.t ?? this.lastPointMs;
    }
    this.openChunk = savedChunks.at(-1);
  }

  /** Records the usable fixes that fall inside `intervals`. A batch can be in any order. */
  addFixes(fixes: TrackPoint[], intervals: Interval[]): void {
    for (const fix of [...fixes].sort((first, second) => first.t - second.t)) {
      if (fix.t >= (this.lastFix?.t ?? 0)) this.lastFix = { t: fix.t, accuracyM: fix.accuracyM };
      const interval = intervals.find((candidate) => isInInterval(fix, candidate));
      // A fix from before a pause is dropped if the next segment has already begun.
      if (!interval || !isUsablePoint(fix) || this.lastPointMs > (interval.endMs ?? Infinity)) continue;
      this.addPoint(roundTrackPoint(fix), this.lastPointMs < interval.startMs);
    }
  }

  isSaveDue(): boolean {
    return this.lastPointMs - this.savedUntilMs >= SAVE_INTERVAL_MS;
  }

  /** Returns the chunks that changed since the last call. */
  takeChunkChanges(): RecordChange<'trackChunk'>[] {
    const changes = [...this.unsavedChunks].map(({ id, data }) => ({
      collection: 'trackChunk' as const,
      id,
      data: { ...data, points: [...data.points] },
    }));
    this.unsavedChunks.clear();
    this.savedUntilMs = this.lastPointMs;
    return changes;
  }

  getSummary(): TrackSummary {
    return this.accumulator.getSummary();
  }

  getLiveTrack(): LiveTrack {
    const { distanceM, elevationGainM, route } = this.getSummary();
    const speedMps = this.accumulator.getCurrentSpeedMps();
    return { distanceM, elevationGainM, speedMps, route: thinRoute(route), lastFix: this.lastFix };
  }

  private addPoint(point: TrackPoint, isSegmentStart: boolean): void {
    if (isSegmentStart) this.accumulator.startSegment();
    this.accumulator.addPoints([point]);
    if (!this.openChunk || isSegmentStart || this.openChunk.data.points.length >= CHUNK_POINT_COUNT) {
      const { chunkIndex = -1, segmentIndex = -1 } = this.openChunk?.data ?? {};
      this.openChunk = {
        id: this.createId(),
        data: {
          sessionId: this.sessionId,
          chunkIndex: chunkIndex + 1,
          segmentIndex: isSegmentStart ? segmentIndex + 1 : segmentIndex,
          points: [],
        },
      };
    }
    this.openChunk.data.points.push(point);
    this.unsavedChunks.add(this.openChunk);
    this.lastPointMs = Math.max(this.lastPointMs, point.t);
  }
}
