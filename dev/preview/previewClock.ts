import type { FakeClock } from '@dev/fakes/clock';
import { createEmitter } from '@dev/fakes/emitter';

import type { PreviewOptions } from './options';

const STORAGE_KEY = 'previewClockOffsetMs';

/** A clock at a stored offset from real time, or from the epoch while paused. It survives a reload. */
export function createPreviewClock({ now, clock }: PreviewOptions): FakeClock {
  const ticks = createEmitter();
  const getBaseMs = () => (clock === 'paused' ? 0 : Date.now());
  let offsetMs = Number(localStorage.getItem(STORAGE_KEY) ?? Date.now() - getBaseMs());

  function setOffset(value: number): void {
    offsetMs = value;
    localStorage.setItem(STORAGE_KEY, String(value));
    ticks.emit();
  }

  setOffset(now ? new Date(now).getTime() - getBaseMs() : offsetMs);
  setInterval(ticks.emit, 250);
  return {
    getNow: () => getBaseMs() + offsetMs,
    subscribe: ticks.subscribe,
    advanceBy: (durationMs) => setOffset(offsetMs + durationMs),
  };
}
