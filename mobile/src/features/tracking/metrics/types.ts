import type { RecordData } from '@/lib/records/types';

export type TrackSplit = RecordData<'trackSession'>['splits'][number];

export interface RoutePoint {
  lat: number;
  lon: number;
}

export interface ElevationSample {
  distanceM: number;
  altitudeM: number;
}

export interface TrackSummary {
  distanceM: number;
  elevationGainM: number;
  /** The time between the first and last usable fix, summed over the segments. */
  durationSec: number;
  /** One entry per full kilometre. */
  splits: TrackSplit[];
  /** The smoothed route as one polyline per segment. */
  route: RoutePoint[][];
  /** Empty if no fix has an altitude. */
  elevationProfile: ElevationSample[];
}
