import { MAX_ACCURACY_M } from './metrics/TrackAccumulator';
import type { LiveTrack } from './trackingSlice';

const GOOD_ACCURACY_M = 15;
const MAX_FIX_AGE_MS = 15_000;

/** `weak` fixes are too inaccurate to record. */
export type GpsQuality = 'searching' | 'weak' | 'fair' | 'good';

export function getGpsQuality(lastFix: LiveTrack['lastFix'], nowMs: number): GpsQuality {
  if (!lastFix || lastFix.accuracyM < 0 || nowMs - lastFix.t > MAX_FIX_AGE_MS) return 'searching';
  if (lastFix.accuracyM > MAX_ACCURACY_M) return 'weak';
  return lastFix.accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good';
}
