import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/lib/clampNumber';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = clampNumber(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.full } });
