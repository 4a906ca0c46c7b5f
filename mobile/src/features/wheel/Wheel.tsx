import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { isTimedEntry, type DayEntry } from '@/features/items/dayPlan';
import { selectProfile } from '@/features/settings/profile';
import type { ImportedEntry } from '@/features/sources/importedEntries';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  getLocalDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toEpochDay,
  toMinuteOfDay,
  type LocalDate,
} from '@/lib/time/localDate';

import { snapCursorForward } from './cursorFocus';
import { CursorReadout } from './CursorReadout';
import { Dial } from './Dial';
import { ArcMarkers, HourMarkers } from './DialMarkers';
import { DialOverlay } from './DialOverlay';
import {
  DEGREES_PER_MINUTE,
  DIAL_SIZE,
  DISC_RADIUS,
  getMinuteDelta,
  TRACK_BAND,
  wrapMinute,
} from './geometry';
import { OverflowSheet } from './OverflowSheet';
import { useArcEdit } from './useArcEdit';
import { useSleepRanges } from './useSleepRanges';
import { useWheelGesture, type DialPoint } from './useWheelGesture';
import { findTargetAt, layoutWheel, type Overflow } from './wheelLayout';
import { dateScrubbed } from './wheelSlice';

const MAX_SIZE = 400;
const RIM_BAND = { outerRadius: DISC_RADIUS + 10, innerRadius: TRACK_BAND.outerRadius };
const OVERFLOW_BAND = { outerRadius: TRACK_BAND.outerRadius + 10, innerRadius: TRACK_BAND.outerRadius - 10 };
const OVERFLOW_HALF_MINUTES = 25;

function toCursor(date: LocalDate, minuteOfDay: number): number {
  return toEpochDay(date) * MINUTES_PER_DAY + minuteOfDay;
}

interface WheelProps {
  date: LocalDate;
  isFollowingNow: boolean;
  entries: DayEntry[];
  importedEntries: ImportedEntry[];
}

export function Wheel({ date, isFollowingNow, entries, importedEntries }: WheelProps) {
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * SPACING.gap);
  const { wakeTime } = useAppSelector(selectProfile);
  const sleepRanges = useSleepRanges();
  const layout = useMemo(() => layoutWheel(entries, date, nowMs), [entries, date, nowMs]);
  const rimArcs = useMemo(
    () => importedEntries.flatMap(({ range, ...entry }) => (range ? { ...entry, ...range } : [])),
    [importedEntries],
  );
  const [openOverflow, setOpenOverflow] = useState<Overflow | null>(null);
  const { edit, beginEdit, dragEdit, endEdit } = useArcEdit(date);

  const nowCursor = toCursor(getLocalDate(nowMs), getMinuteOfDay(nowMs));
  const [initialCursor] = useState(() => {
    const firstMinute = entries.find(isTimedEntry)?.startMinute ?? toMinuteOfDay(wakeTime);
    return isFollowingNow ? nowCursor : toCursor(date, snapCursorForward(firstMinute));
  });
  const cursor = useSharedValue(initialCursor);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-wrapMinute(cursor.get()) * DEGREES_PER_MINUTE}deg` }],
  }));

  useEffect(() => {
    if (!isFollowingNow) return;
    // Starts from the same angle on today's date, so that the dial turns at most half-way round.
    cursor.set(nowCursor - getMinuteDelta(cursor.get(), nowCursor));
    cursor.set(withTiming(nowCursor));
  }, [cursor, isFollowingNow, nowCursor]);

  const hitSize = (MIN_TOUCH_SIZE * DIAL_SIZE) / size;

  function openTarget(point: DialPoint) {
    const targets = [
      ...layout.overflows.map((overflow) => ({
        startMinute: overflow.minute - OVERFLOW_HALF_MINUTES,
        endMinute: overflow.minute + OVERFLOW_HALF_MINUTES,
        band: OVERFLOW_BAND,
        open: () => setOpenOverflow(overflow),
      })),
      ...layout.arcs.map((arc) => ({ ...arc, open: () => router.push(`/item/${arc.entry.occurrence.key}`) })),
      ...rimArcs.map((arc) => ({ ...arc, band: RIM_BAND, open: () => router.push(arc.href) })),
    ];
    findTargetAt(targets, point, hitSize)?.open();
  }

  function seekMinute(minuteOfDay: number) {
    dispatch(dateScrubbed(date));
    cursor.set(toCursor(date, minuteOfDay));
  }

  const gesture = useWheelGesture({
    size,
    cursor,
    onSpinStart: () => dispatch(dateScrubbed(date)),
    onTap: openTarget,
    onHoldStart: (point) => beginEdit(findTargetAt(layout.arcs, point, hitSize), point.minute),
    onHoldDrag: dragEdit,
    onHoldEnd: endEdit,
  });

  const square = { width: size, height: size };
  return (
    <View style={[styles.wheel, square]}>
      <GestureDetector gesture={gesture}>
        <View testID="wheel" collapsable={false} aria-hidden style={[styles.touchArea, square]}>
          <Animated.View testID="dial" style={[styles.dial, square, rotationStyle]}>
            <Dial size={size} arcs={layout.arcs} rimArcs={rimArcs} sleepRanges={sleepRanges} />
            <HourMarkers size={size} cursor={cursor} />
            <ArcMarkers size={size} cursor={cursor} layout={layout} sleepRanges={sleepRanges} />
            <DialOverlay
              size={size}
              edit={edit}
              needleMinute={!isFollowingNow && date === getLocalDate(nowMs) ? getMinuteOfDay(nowMs) : null}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <CursorReadout
        size={size}
        cursor={cursor}
        initialCursor={initialCursor}
        entries={entries}
        nowMs={isFollowingNow ? nowMs : null}
        edit={edit}
        onSeek={seekMinute}
      />
      {openOverflow && (
        <OverflowSheet date={date} entries={openOverflow.entries} onClose={() => setOpenOverflow(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', marginHorizontal: -SPACING.screen },
  touchArea: { overflow: 'hidden' },
  dial: { pointerEvents: 'none' },
});
