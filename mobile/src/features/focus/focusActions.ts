import type { Occurrence } from '@/features/items/occurrence';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import { commitChanges } from '@/lib/records/commitChanges';
import { SECOND_MS } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import {
  applySettings,
  getFocusRun,
  putFocusRun,
  skipPhase,
  type FocusRun,
  type FocusSettings,
} from './focusSchedule';

function updateFocusRun(
  occurrence: Occurrence,
  changeRun: (run: FocusRun, elapsedMs: number) => FocusRun,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const { records } = getState();
    const exactElapsedMs = getElapsedMs(getTrackedIntervals(records, occurrence), services.clock.getNow());
    // The screen counts whole seconds, so it would not yet have reached a phase that starts between two.
    const elapsedMs = Math.floor(exactElapsedMs / SECOND_MS) * SECOND_MS;
    const run = changeRun(getFocusRun(records, occurrence), elapsedMs);
    dispatch(commitChanges([putFocusRun(occurrence, run, elapsedMs)]));
  };
}

export function skipCurrentPhase(occurrence: Occurrence): AppThunk {
  return updateFocusRun(occurrence, skipPhase);
}

/** For a done occurrence this is a correction: all its time is divided again by the new lengths. */
export function changeFocusSettings(occurrence: Occurrence, settings: FocusSettings): AppThunk {
  return updateFocusRun(occurrence, (run, elapsedMs) =>
    occurrence.status === 'done'
      ? { ...run, ...settings, pastPhases: [] }
      : applySettings(run, settings, elapsedMs),
  );
}
