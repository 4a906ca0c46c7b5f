import type { Occurrence } from '@/features/items/occurrence';
import { getLogFields } from '@/features/timers/activityLog';
import type { Interval } from '@/features/timers/timerState';
import { groupBy } from '@/lib/groupBy';
import { getData, getStoredRecord, listSessionRecords } from '@/lib/records/queries';
import { definitions } from '@/lib/records/schemas';
import type { LiveRecord, RecordChange, RecordData, Records, TrackPoint } from '@/lib/records/types';
import type { Database } from '@/lib/storage/Database';

import type { TrackSummary } from './metrics/types';

export const TRACK_KINDS = ['run', 'cycle'] as const;

export type TrackSession = RecordData<'trackSession'>;
export type TrackChunk = LiveRecord<'trackChunk'>;

export function getTrackKind({ kind }: Occurrence): TrackSession['kind'] {
  return kind === 'cycle' ? 'cycle' : 'run';
}

/** The phone that starts a timer records its route, until the user moves the recording to another. */
export function getRecordingDeviceId(records: Records, key: string): string | undefined {
  return (
    getData(records, 'trackSession', key)?.recordingDeviceId ??
    getStoredRecord(records, 'occurrenceStatus', key)?.deviceId
  );
}

/** Changes `fields` of the occurrence's session, which is created if there is none. */
export function putTrackSession(
  records: Records,
  occurrence: Occurrence,
  fields: Partial<TrackSession>,
): RecordChange<'trackSession'> {
  const data: TrackSession = {
    distanceM: 0,
    elevationGainM: 0,
    splits: [],
    recordingDeviceId: null,
    isDistanceManual: false,
    ...getData(records, 'trackSession', occurrence.key),
    ...getLogFields(occurrence),
    kind: getTrackKind(occurrence),
    ...fields,
  };
  return { collection: 'trackSession', id: occurrence.key, data };
}

/** Stores a route's figures in its session. A typed distance stays. */
export function putTrackSummary(
  records: Records,
  occurrence: Occurrence,
  { distanceM, elevationGainM, splits }: TrackSummary,
): RecordChange<'trackSession'> {
  const isDistanceManual = getData(records, 'trackSession', occurrence.key)?.isDistanceManual;
  return putTrackSession(records, occurrence, {
    elevationGainM,
    splits: splits.slice(0, definitions.TrackSession.properties.splits.maxItems),
    ...(!isDistanceManual && { distanceM }),
  });
}

/** Keeps 0.1 m of precision, which quarters the size of a stored point. */
export function roundTrackPoint({ lat, lon, alt, t, accuracyM }: TrackPoint): TrackPoint {
  const roundTo = (value: number, factor: number) => Math.round(value * factor) / factor;
  return {
    lat: roundTo(lat, 1e6),
    lon: roundTo(lon, 1e6),
    alt: alt !== null && Number.isFinite(alt) ? roundTo(alt, 10) : null,
    t: Math.round(t),
    accuracyM: roundTo(accuracyM, 10),
  };
}

export function isInInterval({ t }: TrackPoint, { startMs, endMs }: Interval): boolean {
  return t >= startMs && t <= (endMs ?? Infinity);
}

/** A session's chunks with their points, in recording order. */
export function readTrackChunks(database: Database, chunks: readonly TrackChunk[]): Promise<TrackChunk[]> {
  return Promise.all(
    [...chunks]
      .sort((first, second) => first.data.chunkIndex - second.data.chunkIndex)
      .map(async ({ id, data }) => ({ id, data: { ...data, points: await database.readTrackPoints(id) } })),
  );
}

export function listTrackChunks(records: Records, key: string): readonly TrackChunk[] {
  return listSessionRecords(records, 'trackChunk', key);
}

/** The points of each segment by time. Those outside `intervals` are left out, so corrected times trim a route. */
export function groupIntoSegments(chunks: TrackChunk[], intervals: Interval[]): TrackPoint[][] {
  return [...groupBy(chunks, ({ data }) => data.segmentIndex).values()]
    .map((segmentChunks) =>
      segmentChunks
        .flatMap(({ data }) => data.points)
        .filter((point) => intervals.some((interval) => isInInterval(point, interval))),
    )
    .filter((points) => points.length > 0)
    .map((points) => points.sort((first, second) => first.t - second.t));
}
