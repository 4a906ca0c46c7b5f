import { MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';

/** Doubles from 1–2 s to 1–2 min. The jitter spreads out the devices that return after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS) * (1 + Math.random());
}
