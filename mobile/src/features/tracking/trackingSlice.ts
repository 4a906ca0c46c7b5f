import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RoutePoint } from './metrics/types';

/** Why the receiver cannot run. `failed`: the system refused to start it. */
export type GpsProblem = 'denied' | 'approximate' | 'disabled' | 'failed';

/** Setting `unknown` makes startTracking check the permission and try again. */
export type GpsStatus = 'unknown' | 'off' | 'on' | GpsProblem;

/** A recording on this phone, ahead of its saved records. */
export interface LiveTrack {
  distanceM: number;
  elevationGainM: number;
  speedMps: number | null;
  /** Thinned for drawing. */
  route: RoutePoint[][];
  /** The latest fix, even if it was too inaccurate to record. */
  lastFix: { t: number; accuracyM: number } | null;
}

interface TrackingState {
  gpsStatus: GpsStatus;
  liveTrackByKey: Partial<Record<string, LiveTrack>>;
}

const initialState: TrackingState = { gpsStatus: 'unknown', liveTrackByKey: {} };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    gpsStatusChanged(state, action: PayloadAction<GpsStatus>) {
      state.gpsStatus = action.payload;
    },
    liveTrackChanged(state, action: PayloadAction<{ key: string; track: LiveTrack }>) {
      state.liveTrackByKey[action.payload.key] = action.payload.track;
    },
    liveTrackRemoved(state, action: PayloadAction<string>) {
      delete state.liveTrackByKey[action.payload];
    },
  },
});

export const { gpsStatusChanged, liveTrackChanged, liveTrackRemoved } = trackingSlice.actions;

export function isGpsProblem(status: GpsStatus): status is GpsProblem {
  return status !== 'unknown' && status !== 'off' && status !== 'on';
}
