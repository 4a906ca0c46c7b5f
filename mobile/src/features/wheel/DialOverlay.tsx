import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { MINUTES_PER_DAY } from '@/lib/time/localDate';

import type { ArcEdit } from './arcEdit';
import { buildSectorPath, CENTER_RADIUS, DIAL_VIEW_BOX, DISC_RADIUS, getPoint, TRACK_BAND } from './geometry';

interface DialOverlayProps {
  size: number;
  /** Set while the needle travels with the dial instead of being the cursor. */
  needleMinute: number | null;
  edit: ArcEdit | null;
}

/** The parts of the dial that change without its arcs: the now needle and the arc under a holding finger. */
export function DialOverlay({ size, needleMinute, edit }: DialOverlayProps) {
  const { colors } = useTheme();
  const tip = getPoint(needleMinute ?? 0, DISC_RADIUS + 4);
  const base = getPoint(needleMinute ?? 0, CENTER_RADIUS);
  const editedArc = edit?.mode === 'add' ? undefined : edit?.arc;

  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {edit && (
        <Path
          d={buildSectorPath(
            { ...edit, endMinute: Math.min(edit.endMinute, MINUTES_PER_DAY) },
            editedArc?.band ?? TRACK_BAND,
          )}
          fill={colors[editedArc?.entry.occurrence.kind ?? 'primary']}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
      {needleMinute !== null && (
        <>
          <Line
            testID="now-needle"
            x1={base.x}
            y1={base.y}
            x2={tip.x}
            y2={tip.y}
            stroke={colors.currentTime}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle cx={tip.x} cy={tip.y} r={4} fill={colors.currentTime} />
        </>
      )}
    </Svg>
  );
}
