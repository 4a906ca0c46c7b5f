import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { formatSeconds } from './labels';

interface CountdownBarProps {
  /** Prefixes the test ids `-bar` and `-time`. */
  testIdPrefix: string;
  label: string;
  seconds: number;
  /** Null hides the progress bar. */
  progress: number | null;
  caption: string;
  /** The buttons. */
  children: ReactNode;
}

export function CountdownBar({
  testIdPrefix,
  label,
  seconds,
  progress,
  caption,
  children,
}: CountdownBarProps) {
  const { colors } = useTheme();
  return (
    <View testID={`${testIdPrefix}-bar`} style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.row}>
        <View accessible style={styles.countdown}>
          <Text testID={`${testIdPrefix}-time`} variant="title" isTabular maxFontSizeMultiplier={1.3}>
            {formatSeconds(seconds)}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
        {children}
      </View>
      {progress !== null && <ProgressBar label={label} progress={progress} />}
      <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, padding: SPACING.gap, paddingHorizontal: SPACING.card, borderRadius: RADIUS.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  countdown: { flexGrow: 1 },
});
