import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { DayEntry } from '@/features/items/dayPlan';
import { useNow } from '@/hooks/useNow';
import { getLocalDate, getMinuteOfDay, type LocalDate } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import { buildDialShapes, type RimArc } from './dialShapes';
import { buildSectorPath, CENTER_RADIUS, DEGREES_PER_MINUTE, DISC_RADIUS, TRACK_BAND } from './geometry';
import { useSleepRanges } from './useSleepRanges';
import { layoutWheel } from './wheelLayout';

const VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`;

interface MiniWheelProps {
  size: number;
  date: LocalDate;
  entries: DayEntry[];
  rimArcs?: RimArc[];
  /** Drawn solid on top of the entries, to preview a proposed time. */
  highlight?: MinuteRange;
}

/** A still, decorative wheel. Today's has the current time at the top; any other day's has midnight there. */
export function MiniWheel({ size, date, entries, rimArcs, highlight }: MiniWheelProps) {
  const { colors } = useTheme();
  const nowMs = useNow();
  const sleepRanges = useSleepRanges();
  const { arcs } = useMemo(() => layoutWheel(entries, date, nowMs), [entries, date, nowMs]);
  const isToday = date === getLocalDate(nowMs);

  return (
    <View aria-hidden style={styles.wheel}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G transform={`rotate(${isToday ? -getMinuteOfDay(nowMs) * DEGREES_PER_MINUTE : 0})`}>
          {buildDialShapes({ arcs, rimArcs, sleepRanges }, colors).map(({ id, ...attributes }) => (
            <Path key={id} {...attributes} />
          ))}
          {highlight && (
            <Path
              d={buildSectorPath(highlight, TRACK_BAND)}
              fill={colors.primary}
              stroke={colors.primary}
              strokeWidth={4}
            />
          )}
        </G>
        {isToday && (
          <Line y1={-DISC_RADIUS} y2={-CENTER_RADIUS} stroke={colors.currentTime} strokeWidth={4} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
