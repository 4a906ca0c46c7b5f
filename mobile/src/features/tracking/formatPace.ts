const UNKNOWN_PACE = '--:--';
const MAX_PACE_SEC_PER_KM = 99 * 60 + 59;

/** Returns seconds per kilometre, or null if `distanceM` is not positive. */
export function calculatePace(durationSec: number, distanceM: number): number | null {
  return distanceM > 0 ? (durationSec * 1000) / distanceM : null;
}

/** Formats a pace as mm:ss, or as a placeholder if it is unknown or too slow for that format. */
export function formatPace(secPerKm: number | null): string {
  const totalSec = Math.round(secPerKm ?? 0);
  if (!(totalSec > 0 && totalSec <= MAX_PACE_SEC_PER_KM)) return UNKNOWN_PACE;
  return [Math.floor(totalSec / 60), totalSec % 60].map((value) => String(value).padStart(2, '0')).join(':');
}
