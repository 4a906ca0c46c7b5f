import { Gesture, type GestureStateManager, type GestureTouchEvent } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MINUTES_PER_DAY } from '@/lib/time/localDate';

import { SNAP_MINUTES } from './arcEdit';
import { CENTER_RADIUS, DIAL_SIZE, getMinuteDelta, getPointMinute, wrapMinute } from './geometry';

/** Below the distance at which the page's scroll view claims a drag. */
const SPIN_START_DISTANCE = 6;
const HOLD_DURATION_MS = 350;
const DECELERATION = 0.996;
const MAX_SPIN_MINUTES_PER_SECOND = 3 * MINUTES_PER_DAY;

/** A point on the dial, in the units of geometry.ts. */
export interface DialPoint {
  minute: number;
  radius: number;
}

interface WheelGestureOptions {
  size: number;
  /** Wall-clock minutes since 1970-01-01 under the fixed cursor. */
  cursor: SharedValue<number>;
  onSpinStart: () => void;
  onTap: (point: DialPoint) => void;
  onHoldStart: (point: DialPoint) => void;
  onHoldDrag: (deltaMinutes: number) => void;
  onHoldEnd: (deltaMinutes: number, isCancelled: boolean) => void;
}

/** The callbacks below are worklets: a spin only writes `cursor` on the UI thread. */
export function useWheelGesture({
  size,
  cursor,
  onSpinStart,
  onTap,
  onHoldStart,
  onHoldDrag,
  onHoldEnd,
}: WheelGestureOptions) {
  const lastFingerMinute = useSharedValue(0);
  const holdDeltaMinutes = useSharedValue(0);
  const isCoasting = useSharedValue(false);
  // Fixed for a spin: the rows above the wheel change at midnight, which moves the view under the finger.
  const viewOrigin = useSharedValue({ x: 0, y: 0 });
  const center = size / 2;

  function toDialPoint(x: number, y: number): DialPoint {
    'worklet';
    return {
      minute: wrapMinute(cursor.get() + getPointMinute(x - center, y - center)),
      radius: (Math.hypot(x - center, y - center) * DIAL_SIZE) / size,
    };
  }

  /** The minutes that the finger has turned clockwise since the last call. */
  function trackFinger(x: number, y: number): number {
    'worklet';
    const fingerMinute = getPointMinute(x - center, y - center);
    const deltaMinutes = getMinuteDelta(lastFingerMinute.get(), fingerMinute);
    lastFingerMinute.set(fingerMinute);
    return deltaMinutes;
  }

  /** Leaves a drag that starts in a corner of the square to the page's scroll view. */
  function failOutsideDial(
    { allTouches: [touch] }: GestureTouchEvent,
    stateManager: GestureStateManager,
  ): void {
    'worklet';
    if (touch && Math.hypot(touch.x - center, touch.y - center) > center) stateManager.fail();
  }

  const spin = Gesture.Pan()
    .withTestId('wheel-spin')
    .minDistance(SPIN_START_DISTANCE)
    .onTouchesDown(failOutsideDial)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      if (isCoasting.get()) cancelAnimation(cursor);
      viewOrigin.set({ x: absoluteX - x, y: absoluteY - y });
      trackFinger(x, y);
    })
    .onStart(() => scheduleOnRN(onSpinStart))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const origin = viewOrigin.get();
      cursor.set(cursor.get() - trackFinger(absoluteX - origin.x, absoluteY - origin.y));
    })
    .onEnd(({ x, y, velocityX, velocityY }) => {
      const [offsetX, offsetY] = [x - center, y - center];
      // Near the centre a small movement is a large angle, so the radius has a lower bound.
      const radius = Math.max(Math.hypot(offsetX, offsetY), CENTER_RADIUS);
      const radiansPerSecond = (offsetX * velocityY - offsetY * velocityX) / radius ** 2;
      const velocity = (-radiansPerSecond / (2 * Math.PI)) * MINUTES_PER_DAY;
      const limitedVelocity = Math.sign(velocity) * Math.min(Math.abs(velocity), MAX_SPIN_MINUTES_PER_SECOND);
      isCoasting.set(true);
      cursor.set(
        withDecay({ velocity: limitedVelocity, deceleration: DECELERATION }, () => isCoasting.set(false)),
      );
    });

  const hold = Gesture.Pan()
    .withTestId('wheel-hold')
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onTouchesDown(failOutsideDial)
    .onStart(({ x, y }) => {
      trackFinger(x, y);
      holdDeltaMinutes.set(0);
      scheduleOnRN(onHoldStart, toDialPoint(x, y));
    })
    .onUpdate(({ x, y }) => {
      const previousStep = Math.round(holdDeltaMinutes.get() / SNAP_MINUTES);
      holdDeltaMinutes.set(holdDeltaMinutes.get() + trackFinger(x, y));
      const step = Math.round(holdDeltaMinutes.get() / SNAP_MINUTES);
      if (step !== previousStep) scheduleOnRN(onHoldDrag, step * SNAP_MINUTES);
    })
    .onEnd((_event, isSuccessful) => {
      scheduleOnRN(
        onHoldEnd,
        Math.round(holdDeltaMinutes.get() / SNAP_MINUTES) * SNAP_MINUTES,
        !isSuccessful,
      );
    });

  const tap = Gesture.Tap()
    .withTestId('wheel-tap')
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onTap, toDialPoint(x, y));
    });

  return Gesture.Race(spin, hold, tap);
}
