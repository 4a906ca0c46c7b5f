import type { TrackPoint } from '@/lib/records/types';

import { ElevationAccumulator } from './ElevationAccumulator';
import { getDistanceM, RouteSmoother } from './RouteSmoother';
import type { RoutePoint, TrackSplit, TrackSummary } from './types';

export const MAX_ACCURACY_M = 50;
/** 144 km/h: above any descent on a bicycle. */
const MAX_SPEED_MPS = 40;
/** After this many implausible fixes in a row, the earlier position was the wrong one. */
const MAX_OUTLIER_COUNT = 5;
const SPEED_WINDOW_SEC = 15;

interface Progress {
  distanceM: number;
  durationSec: number;
}

/** Whether `point` has valid values and an accuracy of `MAX_ACCURACY_M` or better. */
export function isUsablePoint({ lat, lon, t, accuracyM }: TrackPoint): boolean {
  // iOS marks an invalid position with a negative accuracy.
  const isAccurate = accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
  return isAccurate && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(t);
}

/** Summarizes a run or ride as its fixes arrive, at a constant cost per fix. */
export class TrackAccumulator {
  private readonly route: RoutePoint[][] = [];
  private readonly splits: TrackSplit[] = [];
  private readonly elevation = new ElevationAccumulator();
  private segment: { smoother: RouteSmoother; lastPoint: TrackPoint; startDistanceM: number } | null = null;
  private progress: Progress = { distanceM: 0, durationSec: 0 };
  private recentProgress: Progress[] = [];
  private lastSplitEndSec = 0;
  private outlierCount = 0;

  /** Call on a pause: the time, distance and climb up to the next fix do not count. */
  startSegment(): void {
    this.segment = null;
    this.recentProgress = [];
  }

  /** Adds a batch in any order. A fix that is not newer than those of earlier batches is ignored. */
  addPoints(points: readonly TrackPoint[]): void {
    const sortedPoints = points.filter(isUsablePoint).sort((a, b) => a.t - b.t || a.accuracyM - b.accuracyM);
    for (const point of sortedPoints) this.addPoint(point);
  }

  /** The polylines and `elevationProfile` are not copied: later fixes extend them in place. */
  getSummary(): TrackSummary {
    return {
      distanceM: Math.round(this.progress.distanceM),
      durationSec: Math.round(this.progress.durationSec),
      elevationGainM: Math.round(this.elevation.gainM),
      splits: [...this.splits],
      route: [...this.route],
      elevationProfile: this.elevation.profile,
    };
  }

  /** The mean speed over the last `SPEED_WINDOW_SEC`, or null before the segment's second fix. */
  getCurrentSpeedMps(): number | null {
    const [oldest] = this.recentProgress;
    const { distanceM, durationSec } = this.progress;
    if (!oldest || oldest.durationSec === durationSec) return null;
    return (distanceM - oldest.distanceM) / (durationSec - oldest.durationSec);
  }

  private addPoint(point: TrackPoint): void {
    if (!this.segment) return this.startPolyline(point, 0);

    const { smoother, lastPoint, startDistanceM } = this.segment;
    const stepSec = (point.t - lastPoint.t) / 1000;
    if (stepSec <= 0) return;

    const maxStepM = MAX_SPEED_MPS * stepSec + point.accuracyM + lastPoint.accuracyM;
    if (getDistanceM(lastPoint, point) > maxStepM) {
      this.outlierCount += 1;
      if (this.outlierCount >= MAX_OUTLIER_COUNT) this.startPolyline(point, stepSec);
      return;
    }

    this.outlierCount = 0;
    this.segment.lastPoint = point;
    smoother.addPoint(point, stepSec);
    this.updateProgress(startDistanceM + smoother.distanceM, stepSec);
    this.elevation.addPoint(point, this.progress.distanceM);
  }

  private startPolyline(point: TrackPoint, stepSec: number): void {
    // A polyline that never left its first position has nothing to draw.
    if (this.route.at(-1)?.length === 1) this.route.pop();
    const { distanceM } = this.progress;
    const smoother = new RouteSmoother(point);
    this.route.push(smoother.polyline);
    this.segment = { smoother, lastPoint: point, startDistanceM: distanceM };
    this.outlierCount = 0;
    this.updateProgress(distanceM, stepSec);
    this.elevation.startSegment();
    this.elevation.addPoint(point, distanceM);
  }

  private updateProgress(distanceM: number, stepSec: number): void {
    const previous = this.progress;
    const durationSec = previous.durationSec + stepSec;
    this.progress = { distanceM, durationSec };

    // The comparison rounds like getSummary, so that a distance of 2000 m always has two splits.
    for (let km = this.splits.length + 1; km * 1000 <= Math.round(distanceM); km += 1) {
      const stepFraction = Math.min(1, (km * 1000 - previous.distanceM) / (distanceM - previous.distanceM));
      const endSec = Math.round(previous.durationSec + stepFraction * stepSec);
      this.splits.push({ km, sec: endSec - this.lastSplitEndSec });
      this.lastSplitEndSec = endSec;
    }

    this.recentProgress.push(this.progress);
    while (durationSec - (this.recentProgress[1]?.durationSec ?? durationSec) >= SPEED_WINDOW_SEC) {
      this.recentProgress.shift();
    }
  }
}
