import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ICON_BY_KIND } from '@/constants/activityKinds';
import { FONT_FAMILY, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { padTwoDigits } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import {
  DEGREES_PER_MINUTE,
  DIAL_SIZE,
  getMiddleRadius,
  getMinuteDelta,
  getPoint,
  LABEL_RADIUS,
  toMinutes,
  TRACK_BAND,
  wrapMinute,
} from './geometry';
import type { WheelArc, WheelLayout } from './wheelLayout';

const MARKER_SIZE = 36;
const ICON_SIZE = 15;
/** An hour label is hidden within this distance of the cursor, whose time pill would cover part of it. */
const CURSOR_CLEARANCE_MINUTES = 56;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface DialProps {
  size: number;
  cursor: SharedValue<number>;
}

interface MarkerProps extends DialProps {
  minute: number;
  radius: number;
  children: ReactNode;
}

function getMarkerPosition(minute: number, radius: number, size: number) {
  const { x, y } = getPoint(minute, (radius * size) / DIAL_SIZE);
  return { left: (size - MARKER_SIZE) / 2 + x, top: (size - MARKER_SIZE) / 2 + y };
}

/** Travels with the dial and turns against it, so that its content stays upright. */
function UprightMarker({ size, cursor, minute, radius, children }: MarkerProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const isUnderCursor =
      radius === LABEL_RADIUS && Math.abs(getMinuteDelta(cursor.get(), minute)) < CURSOR_CLEARANCE_MINUTES;
    return {
      opacity: isUnderCursor ? 0 : 1,
      transform: [{ rotate: `${wrapMinute(cursor.get()) * DEGREES_PER_MINUTE}deg` }],
    };
  });
  return (
    <Animated.View style={[styles.marker, getMarkerPosition(minute, radius, size), animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export const HourMarkers = memo(function HourMarkers(dial: DialProps) {
  const { colors } = useTheme();
  const { uses24HourClock } = useFormatter();
  return HOURS.map((hour) => {
    if (hour % 2 === 1) {
      return (
        <View key={hour} style={[styles.marker, getMarkerPosition(hour * 60, LABEL_RADIUS, dial.size)]}>
          <View style={[styles.dot, { backgroundColor: colors.textSecondary }]} />
        </View>
      );
    }
    const isMajor = hour % 6 === 0;
    return (
      <UprightMarker key={hour} {...dial} minute={hour * 60} radius={LABEL_RADIUS}>
        <Text
          variant="small"
          color={isMajor ? 'text' : 'textSecondary'}
          allowFontScaling={false}
          style={isMajor && styles.majorHour}
        >
          {uses24HourClock ? padTwoDigits(hour) : `${hour % 12 || 12}${hour < 12 ? 'a' : 'p'}`}
        </Text>
      </UprightMarker>
    );
  });
});

/** A running arc carries its icon on the longer of its two parts. */
function getIconRange({
  startMinute,
  endMinute,
  solidEndMinute,
}: WheelArc): MinuteRange & { isSolid: boolean } {
  const isSolid = solidEndMinute - startMinute >= endMinute - solidEndMinute;
  return isSolid
    ? { startMinute, endMinute: solidEndMinute, isSolid }
    : { startMinute: solidEndMinute, endMinute, isSolid };
}

function getMiddleMinute({ startMinute, endMinute }: MinuteRange): number {
  return (startMinute + endMinute) / 2;
}

export const ArcMarkers = memo(function ArcMarkers({
  layout,
  sleepRanges,
  ...dial
}: DialProps & { layout: WheelLayout; sleepRanges: MinuteRange[] }) {
  const { colors } = useTheme();
  const iconSize = (ICON_SIZE * dial.size) / DIAL_SIZE;
  const moonMinute = sleepRanges[0] && getMiddleMinute(sleepRanges[0]);
  const isMoonCovered = layout.arcs.some(
    (arc) => moonMinute && arc.startMinute - 20 < moonMinute && moonMinute < arc.endMinute + 20,
  );

  return (
    <>
      {moonMinute !== undefined && !isMoonCovered && (
        <UprightMarker {...dial} minute={moonMinute} radius={getMiddleRadius(TRACK_BAND)}>
          <Icon name="moon" size={iconSize} color="textSecondary" />
        </UprightMarker>
      )}
      {layout.arcs.map((arc) => {
        const { key, kind, status } = arc.entry.occurrence;
        const range = getIconRange(arc);
        const radius = getMiddleRadius(arc.band);
        if (range.endMinute - range.startMinute < toMinutes(ICON_SIZE, radius)) return null;
        return (
          <UprightMarker key={key} {...dial} minute={getMiddleMinute(range)} radius={radius}>
            <Icon
              name={status === 'done' ? 'checkmark' : ICON_BY_KIND[kind]}
              size={kind === 'general' && status !== 'done' ? iconSize / 2 : iconSize}
              color={range.isSolid ? 'onPrimary' : kind}
            />
          </UprightMarker>
        );
      })}
      {layout.overflows.map(({ minute, hiddenCount }) => (
        <UprightMarker key={minute} {...dial} minute={minute} radius={TRACK_BAND.outerRadius}>
          <View style={[styles.overflow, { backgroundColor: colors.text }]}>
            <Text variant="small" color="background" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
          </View>
        </UprightMarker>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 3, height: 3, borderRadius: RADIUS.full, opacity: 0.5 },
  majorHour: { fontFamily: FONT_FAMILY.extrabold },
  overflow: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: RADIUS.full },
});
