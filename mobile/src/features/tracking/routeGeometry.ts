import type { RouteMapProps } from '@/services/map';

import type { RoutePoint } from './metrics/types';

const MAX_DRAWN_POINT_COUNT = 512;
/** About 200 m, so that the first steps do not fill the view. */
const MIN_SPAN_DEGREES = 0.002;

export type RouteBounds = RouteMapProps['bounds'];

/** Keeps every n-th value and the last one. */
export function thinByStride<Value>(values: readonly Value[], stride: number): Value[] {
  const length = values.length && Math.ceil((values.length - 1) / stride) + 1;
  return Array.from({ length }, (_, index) => values[Math.min(index * stride, values.length - 1)] as Value);
}

/** Copies `route` with a bounded number of points, so that drawing costs the same for any length. */
export function thinRoute(route: RoutePoint[][]): RoutePoint[][] {
  const pointCount = route.reduce((count, polyline) => count + polyline.length, 0);
  // A power of two keeps the same vertices while a live route grows.
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(pointCount / MAX_DRAWN_POINT_COUNT)));
  return route.map((polyline) => thinByStride(polyline, stride));
}

/** Degrees east of `referenceLon`, the short way round. */
function getLonOffset(lon: number, referenceLon: number): number {
  return ((lon - referenceLon + 540) % 360) - 180;
}

/** `points` must not be empty. */
export function getBounds(points: RoutePoint[]): RouteBounds {
  const referenceLon = points[0]?.lon ?? 0;
  const lats = points.map(({ lat }) => lat);
  const lonOffsets = points.map(({ lon }) => getLonOffset(lon, referenceLon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lonOffsets), Math.max(...lonOffsets)];
  return {
    lat: (south + north) / 2,
    lon: getLonOffset(referenceLon + (west + east) / 2, 0),
    latSpan: Math.max(north - south, MIN_SPAN_DEGREES),
    lonSpan: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}

/** Maps positions into a view with north up, centring `bounds` and keeping the route's proportions. */
export function createProjection(bounds: RouteBounds, width: number, height: number, margin: number) {
  const lonFactor = Math.cos((bounds.lat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * margin) / (bounds.lonSpan * lonFactor),
    (height - 2 * margin) / bounds.latSpan,
  );
  return ({ lat, lon }: RoutePoint) => ({
    x: width / 2 + getLonOffset(lon, bounds.lon) * lonFactor * scale,
    y: height / 2 - (lat - bounds.lat) * scale,
  });
}
