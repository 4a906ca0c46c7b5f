import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import type { TrackPoint } from '@/lib/records/types';

const TASK_NAME = 'route-recording';

/** `approximate`: allowed, but too coarse for a route. `disabled`: location is off for the whole phone. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationTracker {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission dialog, unless the user's refusal is final. */
  requestAccess: () => Promise<void>;
  /** Android shows `notification` until the updates stop, and rejects a start from the background. */
  startUpdates: (notification: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
  /** Call during launch: the system can start the app only to deliver fixes. It waits for `handleFixes`. */
  setFixHandler: (handleFixes: (fixes: TrackPoint[]) => Promise<void>) => void;
}

function toTrackPoint({ coords, timestamp }: Location.LocationObject): TrackPoint {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy } = coords;
  // iOS marks a missing altitude with a negative accuracy; Android reports 0 for both.
  const isAltitudeMissing = (altitudeAccuracy ?? 0) < 0 || (altitude === 0 && !altitudeAccuracy);
  return {
    lat: latitude,
    lon: longitude,
    alt: isAltitudeMissing ? null : altitude,
    t: timestamp,
    accuracyM: accuracy ?? Infinity,
  };
}

export function createDeviceLocationTracker(): LocationTracker {
  return {
    async getAccess() {
      if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
      const { status, ios, android } = await Location.getForegroundPermissionsAsync();
      if (ios?.accuracy === 'reduced' && status === Location.PermissionStatus.GRANTED) return 'approximate';
      return android?.accuracy === 'coarse' ? 'approximate' : status;
    },
    async requestAccess() {
      await Location.requestForegroundPermissionsAsync();
    },
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: COLORS_BY_SCHEME.light.primary,
        },
      }),
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    setFixHandler(handleFixes) {
      defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
        // An error means that there is no fix for now; the system keeps trying.
        if (!error) await handleFixes(data.locations.map(toTrackPoint));
      });
    },
  };
}
