import type { TrackPoint } from '@/lib/records/types';

import { KalmanFilter, type MotionModel } from './KalmanFilter';
import type { ElevationSample } from './types';

const VERTICAL_MODEL: MotionModel = { accelerationNoise: 0.0005, initialVelocityVariance: 0.01 };
const ALTITUDE_VARIANCE_M2 = 9;
/** The altitude must reverse by this much before a climb starts or ends. */
const HYSTERESIS_M = 5;
const PROFILE_SPACING_M = 25;

/** Accumulates the climb and the elevation profile. Fixes without an altitude are skipped. */
export class ElevationAccumulator {
  readonly profile: ElevationSample[] = [];
  gainM = 0;
  private filter: KalmanFilter | null = null;
  private lastTimeMs = 0;
  private isClimbing = false;
  /** The peak of the current climb, or else the lowest altitude since the last one. */
  private extremeAltitudeM = 0;

  /** Excludes the altitude change up to the next fix from the climb. */
  startSegment(): void {
    this.filter = null;
  }

  addPoint({ alt, t }: TrackPoint, distanceM: number): void {
    if (alt === null || !Number.isFinite(alt)) return;
    if (this.filter) {
      this.filter.predictState((t - this.lastTimeMs) / 1000);
      this.filter.applyMeasurement(alt, ALTITUDE_VARIANCE_M2);
    } else {
      this.filter = new KalmanFilter(alt, ALTITUDE_VARIANCE_M2, VERTICAL_MODEL);
      this.isClimbing = false;
      this.extremeAltitudeM = alt;
    }
    this.lastTimeMs = t;

    const altitudeM = this.filter.value;
    this.updateGain(altitudeM);
    const lastSample = this.profile.at(-1);
    if (!lastSample || distanceM - lastSample.distanceM >= PROFILE_SPACING_M) {
      this.profile.push({ distanceM, altitudeM });
    }
  }

  private updateGain(altitudeM: number): void {
    const riseM = altitudeM - this.extremeAltitudeM;
    if (riseM >= (this.isClimbing ? 0 : HYSTERESIS_M)) {
      this.gainM += riseM;
      this.isClimbing = true;
      this.extremeAltitudeM = altitudeM;
    } else if (riseM <= (this.isClimbing ? -HYSTERESIS_M : 0)) {
      this.isClimbing = false;
      this.extremeAltitudeM = altitudeM;
    }
  }
}
