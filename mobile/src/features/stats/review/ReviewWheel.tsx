import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { addAlpha } from '@/constants/colors';
import { FONT_FAMILY, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  buildSectorPath,
  DIAL_SIZE,
  DIAL_VIEW_BOX,
  DISC_RADIUS,
  getMiddleRadius,
  getPoint,
  LABEL_RADIUS,
  type Band,
} from '@/features/wheel/geometry';
import { MIN_ARC_MINUTES } from '@/features/wheel/wheelLayout';
import { padTwoDigits } from '@/lib/time/localDate';

import type { DayReview, ReviewArc } from './dayReview';

export const PLANNED_RING_OPACITY = 0.4;

const PLANNED_BAND: Band = { outerRadius: 140, innerRadius: 116 };
const ACTUAL_BAND: Band = { outerRadius: 112, innerRadius: 88 };
const LABEL_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

function Ring({ arcs, band, opacity }: { arcs: ReviewArc[]; band: Band; opacity: number }) {
  const { colors } = useTheme();
  // Longest first. An arc that overlaps a longer one takes the band's inner half, so that both stay visible.
  const sortedArcs = [...arcs].sort(
    (first, second) => second.endMinute - second.startMinute - (first.endMinute - first.startMinute),
  );
  return (
    <G>
      <Circle
        r={getMiddleRadius(band)}
        fill="none"
        stroke={colors.surfaceMuted}
        strokeWidth={band.outerRadius - band.innerRadius}
      />
      {sortedArcs.map(({ kind, startMinute, endMinute }, index) => {
        const isOverlapping = sortedArcs
          .slice(0, index)
          .some(
            (arc) =>
              Math.min(arc.endMinute, endMinute) - Math.max(arc.startMinute, startMinute) > MIN_ARC_MINUTES,
          );
        const d = buildSectorPath(
          { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_ARC_MINUTES) },
          isOverlapping ? { ...band, outerRadius: getMiddleRadius(band) } : band,
        );
        return (
          <G key={index}>
            <Path d={d} fill={colors.surface} stroke={colors.surface} strokeWidth={2} />
            <Path d={d} fill={addAlpha(colors[kind], opacity)} />
          </G>
        );
      })}
    </G>
  );
}

interface ReviewWheelProps {
  review: DayReview;
  /** The text alternative. */
  label: string;
  /** Shown in the centre. */
  children: ReactNode;
}

/** The plan on the outer ring and the tracked time on the inner one, with midnight at the top. */
export function ReviewWheel({ review, label, children }: ReviewWheelProps) {
  const { colors } = useTheme();
  const { uses24HourClock } = useFormatter();
  const size = Math.min(DIAL_SIZE, useWindowDimensions().width - 2 * SPACING.screen);
  return (
    <View accessible role="img" aria-label={label} style={[styles.wheel, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Circle r={DISC_RADIUS} fill={colors.surface} />
        <Ring arcs={review.plannedArcs} band={PLANNED_BAND} opacity={PLANNED_RING_OPACITY} />
        <Ring arcs={review.actualArcs} band={ACTUAL_BAND} opacity={1} />
        {LABEL_HOURS.map((hour) => {
          const { x, y } = getPoint(hour * 60, LABEL_RADIUS);
          return (
            <SvgText
              key={hour}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.semibold}
              fontSize={12}
              fill={colors.textSecondary}
            >
              {uses24HourClock ? padTwoDigits(hour) : hour % 12 || 12}
            </SvgText>
          );
        })}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  center: { position: 'absolute', top: 0, bottom: 0, left: '27%', right: '27%', justifyContent: 'center' },
});
