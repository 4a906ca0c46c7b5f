import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SNAP_MINUTES } from './arcEdit';

/** Text that changes on every frame of a fast spin cannot be read, and rendering it drops frames. */
const RENDER_INTERVAL_MS = 50;

type StepListener = (minute: number, previousMinute: number) => void;

/**
 * The cursor's position as React state, in steps of SNAP_MINUTES. Only the calling component re-renders.
 * `onStep` runs for each change.
 */
export function useCursorMinute(
  cursor: SharedValue<number>,
  initialMinute: number,
  onStep: StepListener,
): number {
  const [minute, setMinute] = useState(initialMinute);
  const pendingMinute = useRef<number | null>(null);
  const latestOnStep = useRef(onStep);
  useLayoutEffect(() => {
    latestOnStep.current = onStep;
  });

  // A stable callback keeps the reaction from being registered again on every step.
  const handleStep = useCallback((stepMinute: number, previousMinute: number | null) => {
    if (pendingMinute.current === null) {
      setTimeout(() => {
        setMinute(pendingMinute.current ?? stepMinute);
        pendingMinute.current = null;
      }, RENDER_INTERVAL_MS);
    }
    pendingMinute.current = stepMinute;
    if (previousMinute !== null) latestOnStep.current(stepMinute, previousMinute);
  }, []);

  useAnimatedReaction(
    () => Math.round(cursor.get() / SNAP_MINUTES) * SNAP_MINUTES,
    (stepMinute, previousMinute) => {
      if (stepMinute !== previousMinute) scheduleOnRN(handleStep, stepMinute, previousMinute);
    },
  );
  return minute;
}
