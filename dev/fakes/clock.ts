import type { Clock } from '@/services/clock';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  advanceBy: (durationMs: number) => void;
}

/** Stands still at `localDateTime` until `advanceBy` is called. */
export function createFakeClock(localDateTime = '2027-01-11T09:00'): FakeClock {
  const ticks = createEmitter();
  let nowMs = new Date(localDateTime).getTime();
  return {
    getNow: () => nowMs,
    subscribe: ticks.subscribe,
    advanceBy(durationMs) {
      nowMs += durationMs;
      ticks.emit();
    },
  };
}
