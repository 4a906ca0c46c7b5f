// Lossless column encoding of track points. It is about a sixth of the size of their plain JSON.
import { z } from 'zod';

import type { TrackPoint } from '@/lib/records/types';

const RADIX = 36;
const SCALES = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8];
/** Keeps the difference of two scaled values a safe integer. */
const MAX_SCALED_VALUE = 2 ** 52 - 1;

/**
 * `deltas` lists the differences between consecutive values times `scale`, in base 36; an empty entry is null.
 * A column that no scale represents exactly is a plain array.
 */
const columnSchema = z.union([
  z.strictObject({ scale: z.literal(SCALES), deltas: z.string().regex(/^[-0-9a-z,]*$/) }),
  z.array(z.number().nullable()),
]);

export const packedPointsSchema = z.strictObject({
  lat: columnSchema,
  lon: columnSchema,
  alt: columnSchema,
  t: columnSchema,
  accuracyM: columnSchema,
});

type Column = z.infer<typeof columnSchema>;
export type PackedPoints = z.infer<typeof packedPointsSchema>;

function isExactAtScale(value: number, scale: number): boolean {
  const scaledValue = Math.round(value * scale);
  return scaledValue / scale === value && Math.abs(scaledValue) <= MAX_SCALED_VALUE;
}

function packColumn(values: (number | null)[]): Column {
  const scale = SCALES.find((candidate) =>
    values.every((value) => value === null || isExactAtScale(value, candidate)),
  );
  if (scale === undefined || values.length === 0) return values;
  let previousValue = 0;
  const deltas = values.map((value) => {
    if (value === null) return '';
    const delta = Math.round(value * scale) - previousValue;
    previousValue += delta;
    return delta.toString(RADIX);
  });
  return { scale, deltas: deltas.join(',') };
}

function unpackColumn(column: Column): (number | null)[] {
  if (Array.isArray(column)) return column;
  let scaledValue = 0;
  return column.deltas.split(',').map((delta) => {
    if (delta === '') return null;
    scaledValue += parseInt(delta, RADIX);
    return scaledValue / column.scale;
  });
}

export function packPoints(points: TrackPoint[]): PackedPoints {
  const packField = (name: keyof TrackPoint) => packColumn(points.map((point) => point[name]));
  return {
    lat: packField('lat'),
    lon: packField('lon'),
    alt: packField('alt'),
    t: packField('t'),
    accuracyM: packField('accuracyM'),
  };
}

/** A missing value, as in columns of unequal length, becomes NaN, which the track chunk schema refuses. */
export function unpackPoints(packedPoints: PackedPoints): TrackPoint[] {
  const lat = unpackColumn(packedPoints.lat);
  const lon = unpackColumn(packedPoints.lon);
  const alt = unpackColumn(packedPoints.alt);
  const t = unpackColumn(packedPoints.t);
  const accuracyM = unpackColumn(packedPoints.accuracyM);
  const pointCount = Math.max(lat.length, lon.length, alt.length, t.length, accuracyM.length);
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: lat[index] ?? NaN,
    lon: lon[index] ?? NaN,
    alt: alt[index] === undefined ? NaN : alt[index],
    t: t[index] ?? NaN,
    accuracyM: accuracyM[index] ?? NaN,
  }));
}
