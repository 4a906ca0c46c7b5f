import type { TrackPoint } from '@/lib/records/types';

const CENTER = { lat: 52.5145, lon: 13.35 };
const METERS_PER_DEGREE = 111_320;
const VERTEX_COUNT = 240;

/** An invented closed route of `lengthM`. Returns the fix at a distance along it; `variant` picks the shape. */
export function createLoop(lengthM: number, variant = 0): (distanceM: number, t: number) => TrackPoint {
  const vertices = Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angle = 3.8 - (2 * Math.PI * index) / VERTEX_COUNT;
    const radius = 1 + 0.16 * Math.sin(3 * angle + variant) + 0.09 * Math.sin(5 * angle + 2 * variant + 1);
    return { x: 1.7 * radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  let totalLength = 0;
  const edges = vertices.slice(1).map((to, index) => {
    const from = vertices[index] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    return { from, to, length, endOffset: (totalLength += length) };
  });
  const degreesPerUnit = lengthM / totalLength / METERS_PER_DEGREE;

  return (distanceM, t) => {
    const fraction = (distanceM / lengthM) % 1;
    const offset = fraction * totalLength;
    const edge = edges.find(({ endOffset }) => endOffset >= offset);
    if (!edge) throw new RangeError(`distanceM must be finite, got ${distanceM}.`);
    const { from, to, length, endOffset } = edge;
    const weight = (endOffset - offset) / length;
    const angle = 2 * Math.PI * fraction;
    return {
      lat: CENTER.lat + (to.y + weight * (from.y - to.y)) * degreesPerUnit,
      lon:
        CENTER.lon +
        ((to.x + weight * (from.x - to.x)) * degreesPerUnit) / Math.cos((CENTER.lat * Math.PI) / 180),
      alt: 80 + (lengthM / 8000) * (16 * Math.sin(angle + variant) + 9 * Math.sin(3 * angle)),
      t,
      accuracyM: 5,
    };
  };
}
