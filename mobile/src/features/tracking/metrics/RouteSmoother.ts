import { getDistance } from 'geolib';

import type { TrackPoint } from '@/lib/records/types';

import { KalmanFilter, type MotionModel } from './KalmanFilter';
import type { RoutePoint } from './types';

const HORIZONTAL_MODEL: MotionModel = { accelerationNoise: 0.7, initialVelocityVariance: 100 };
const DISTANCE_PRECISION_M = 0.01;
/** Phones report optimistic accuracies, so the noise radius is at least this. */
const MIN_NOISE_RADIUS_M = 5;
/** Vertices are this many noise radii apart; noise lengthens shorter chords and longer ones cut corners. */
const VERTEX_SPACING = 2.5;
/** A displacement of this many noise radii is movement at any speed. */
const SLOW_MOVEMENT_DISTANCE = 4;
const MEAN_POSITION_TIME_CONSTANT_SEC = 10;

export function getDistanceM(from: RoutePoint, to: RoutePoint): number {
  return getDistance(from, to, DISTANCE_PRECISION_M);
}

function getNoiseRadiusM(point: TrackPoint): number {
  return Math.max(point.accuracyM, MIN_NOISE_RADIUS_M);
}

function getVariance(point: TrackPoint): number {
  return (getNoiseRadiusM(point) / 3) ** 2;
}

/** Returns the equivalent of `lon` within 180° of `referenceLon`. */
function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Turns the consecutive fixes of one segment into a polyline and its length. */
export class RouteSmoother {
  /** Fixed vertices, followed by the current position while it is too close to become one. */
  readonly polyline: RoutePoint[];
  /** Never decreases. */
  distanceM = 0;
  private readonly latFilter: KalmanFilter;
  private readonly lonFilter: KalmanFilter;
  private meanPosition: RoutePoint;
  private lastVertex: RoutePoint;
  private vertexCount = 1;
  private lastVertexDistanceM = 0;

  constructor(firstPoint: TrackPoint) {
    const position = { lat: firstPoint.lat, lon: firstPoint.lon };
    this.latFilter = new KalmanFilter(position.lat, getVariance(firstPoint), HORIZONTAL_MODEL);
    this.lonFilter = new KalmanFilter(position.lon, getVariance(firstPoint), HORIZONTAL_MODEL);
    this.meanPosition = position;
    this.lastVertex = position;
    this.polyline = [position];
  }

  addPoint(point: TrackPoint, stepSec: number): void {
    const position = this.filterPosition(point, stepSec);
    const noiseRadiusM = getNoiseRadiusM(point);
    const chordM = getDistanceM(this.lastVertex, position);
    // The moving mean follows GPS drift closely but trails real movement.
    const isMoving =
      chordM > SLOW_MOVEMENT_DISTANCE * noiseRadiusM ||
      getDistanceM(this.meanPosition, position) > noiseRadiusM;
    this.updateMeanPosition(position, stepSec);
    if (!isMoving) return;

    this.polyline[this.vertexCount] = position;
    this.distanceM = Math.max(this.distanceM, this.lastVertexDistanceM + chordM);
    if (chordM >= VERTEX_SPACING * noiseRadiusM) {
      this.lastVertex = position;
      this.lastVertexDistanceM += chordM;
      this.vertexCount += 1;
    }
  }

  private filterPosition(point: TrackPoint, stepSec: number): RoutePoint {
    const lon = unwrapLongitude(point.lon, this.lonFilter.value);
    this.latFilter.predictState(stepSec);
    this.lonFilter.predictState(stepSec);
    this.latFilter.applyMeasurement(point.lat, getVariance(point));
    this.lonFilter.applyMeasurement(lon, getVariance(point));
    return { lat: this.latFilter.value, lon: unwrapLongitude(this.lonFilter.value, 0) };
  }

  private updateMeanPosition(position: RoutePoint, stepSec: number): void {
    const weight = Math.exp(-stepSec / MEAN_POSITION_TIME_CONSTANT_SEC);
    const { lat, lon } = this.meanPosition;
    this.meanPosition = {
      lat: position.lat + weight * (lat - position.lat),
      lon: unwrapLongitude(position.lon + weight * (unwrapLongitude(lon, position.lon) - position.lon), 0),
    };
  }
}
