import type { TrackPoint } from '@/lib/records/types';
import { SECOND_MS } from '@/lib/time/localDate';
import type { LocationAccess, LocationTracker } from '@/services/location';
import { createLoop } from '@dev/demo/demoRoute';

import type { FakeEnvironment } from './environment';

const LOOP_LENGTH_M = 3000;
/** 05:00 per kilometre. */
const SPEED_MPS = 1000 / 300;
const REPLAY_BATCH_SEC = 30;

export interface FakeLocationTracker extends LocationTracker {
  access: LocationAccess;
  /** The user's choice in the permission dialog. */
  dialogAnswer: LocationAccess;
  isStarted: boolean;
  /** Delivers one batch if the updates are started. */
  emitFixes: (fixes: TrackPoint[]) => Promise<void>;
  /** Advances the clock and delivers one fix a second, in batches. */
  replayTrace: (durationSec: number) => Promise<void>;
}

/** A runner who laps an invented loop at 05:00 per kilometre. A running clock delivers a fix each second. */
export function createFakeLocationTracker({ clock, system }: FakeEnvironment): FakeLocationTracker {
  const getLoopFix = createLoop(LOOP_LENGTH_M);
  const getFix = (t: number) => getLoopFix((t / SECOND_MS) * SPEED_MPS, t);
  let handleFixes = async (_fixes: TrackPoint[]) => {};
  let lastTickMs = clock.getNow();

  const tracker: FakeLocationTracker = {
    access: 'undetermined',
    dialogAnswer: 'granted',
    isStarted: false,
    getAccess: async () => tracker.access,
    async requestAccess() {
      tracker.access = tracker.dialogAnswer;
    },
    async startUpdates() {
      if (!system.isInForeground()) throw new Error('startUpdates was called in the background.');
      tracker.isStarted = true;
    },
    async stopUpdates() {
      tracker.isStarted = false;
    },
    setFixHandler(handler) {
      handleFixes = handler;
    },
    async emitFixes(fixes) {
      if (tracker.isStarted) await handleFixes(fixes);
    },
    async replayTrace(durationSec) {
      await tracker.emitFixes([getFix(clock.getNow())]);
      for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= REPLAY_BATCH_SEC) {
        const length = Math.min(remainingSec, REPLAY_BATCH_SEC);
        const fixes = Array.from({ length }, (_, index) => getFix(clock.getNow() + (index + 1) * SECOND_MS));
        lastTickMs = clock.getNow() + length * SECOND_MS;
        clock.advanceBy(length * SECOND_MS);
        await tracker.emitFixes(fixes);
      }
    },
  };

  clock.subscribe(() => {
    const stepMs = clock.getNow() - lastTickMs;
    if (stepMs < SECOND_MS) return;
    lastTickMs += stepMs;
    // A longer step is a jump of the clock, which delivers nothing.
    if (stepMs < 3 * SECOND_MS) void tracker.emitFixes([getFix(lastTickMs)]);
  });
  return tracker;
}
