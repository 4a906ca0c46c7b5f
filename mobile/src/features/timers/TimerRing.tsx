import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MAX_SIZE = 296;

interface TimerRingProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  children: ReactNode;
}

export function TimerRing({ progress, color, children }: TimerRingProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <CircularProgress
        size={Math.min(MAX_SIZE, width - 2 * SPACING.screen)}
        width={16}
        fill={Math.min(1, progress) * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors.surfaceMuted}
      >
        {() => children}
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
