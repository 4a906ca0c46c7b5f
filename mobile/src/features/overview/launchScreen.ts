import type { Preferences } from '@/features/settings/preferencesSlice';
import { getLocalDate, getMinuteOfDay } from '@/lib/time/localDate';

const OVERVIEW_START_MINUTE = 4 * 60;

export interface LaunchScreen {
  path: '/welcome' | '/overview';
  /** The preferences that record it as seen. */
  seenPreferences: Partial<Preferences>;
}

/** The screen that is due when the app is opened at `nowMs`. The welcome replaces that day's overview. */
export function getLaunchScreen(preferences: Preferences, nowMs: number): LaunchScreen | null {
  const today = getLocalDate(nowMs);
  const isOverviewDue =
    getMinuteOfDay(nowMs) >= OVERVIEW_START_MINUTE && preferences.lastOverviewDate !== today;
  const lastOverviewDate = isOverviewDue ? today : preferences.lastOverviewDate;
  if (!preferences.hasSeenWelcome)
    return { path: '/welcome', seenPreferences: { hasSeenWelcome: true, lastOverviewDate } };
  return isOverviewDue ? { path: '/overview', seenPreferences: { lastOverviewDate } } : null;
}
