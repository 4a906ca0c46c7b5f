import { z } from 'zod';

import { definitions, getDataSchema } from './schemas';
import type { RecordData, TrackPoint } from './types';

const { lat, lon, t, accuracyM } = definitions.TrackPoint.properties;
const FIELD_COUNT = definitions.TrackPoint.required.length;
const MAX_POINT_COUNT = definitions.TrackChunk.properties.points.maxItems;

function isInRange(value: unknown, minimum: number, maximum: number): boolean {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}

function isTrackPoint(point: Partial<TrackPoint> | null | undefined): boolean {
  return (
    !!point &&
    isInRange(point.lat, lat.minimum, lat.maximum) &&
    isInRange(point.lon, lon.minimum, lon.maximum) &&
    (point.alt === null || Number.isFinite(point.alt)) &&
    Number.isInteger(point.t) &&
    isInRange(point.t, t.minimum, t.maximum) &&
    isInRange(point.accuracyM, accuracyM.minimum, Number.MAX_VALUE) &&
    Object.keys(point).length === FIELD_COUNT
  );
}

function isTrackChunk(value: unknown): boolean {
  const { points, ...fields } = (value ?? {}) as { points?: unknown };
  return (
    Array.isArray(points) &&
    points.length <= MAX_POINT_COUNT &&
    points.every(isTrackPoint) &&
    getDataSchema('trackChunk').safeParse({ ...fields, points: [] }).success
  );
}

/** Accepts the same values as `getDataSchema('trackChunk')`, which is several times slower per point. */
export const trackChunkSchema = z.custom<RecordData<'trackChunk'>>(isTrackChunk);
