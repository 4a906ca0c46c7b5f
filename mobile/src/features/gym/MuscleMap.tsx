import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { addAlpha } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { MUSCLES, type Muscle } from './catalog/exerciseCatalog';
import { isMuscle } from './exercises';
import type { SetCountByMuscle } from './workoutMetrics';

const UNSCALED_HEIGHT = 400;
const SIDES = ['front', 'back'] as const;
/** The library's drawings have fixed colours of their own, so every part is given a fill. */
const BODY_PARTS: Slug[] = [...MUSCLES, 'head', 'hair', 'hands', 'knees', 'ankles', 'feet'];

interface MuscleMapProps {
  /** The highest count is drawn solid and the others in proportion. */
  setCountByMuscle: SetCountByMuscle;
  height?: number;
  onMusclePress?: (muscle: Muscle) => void;
}

/** The body from the front and the back. It is hidden from screen readers, so name the muscles beside it. */
export function MuscleMap({ setCountByMuscle, height = 220, onMusclePress }: MuscleMapProps) {
  const { colors } = useTheme();
  const maxCount = Math.max(...setCountByMuscle.values());
  const parts = BODY_PARTS.map((slug) => {
    const count = isMuscle(slug) ? setCountByMuscle.get(slug) : undefined;
    const fill = count
      ? addAlpha(colors.gym, 0.25 + (0.75 * count) / maxCount)
      : addAlpha(colors.textSecondary, 0.24);
    return { slug, styles: { fill } };
  });

  return (
    <View testID="muscle-map" aria-hidden style={[styles.row, !onMusclePress && styles.inert]}>
      {SIDES.map((side) => (
        <Body
          key={side}
          side={side}
          data={parts}
          scale={height / UNSCALED_HEIGHT}
          border="none"
          onBodyPartPress={({ slug }) => isMuscle(slug) && onMusclePress?.(slug)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
