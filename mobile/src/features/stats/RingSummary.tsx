import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

import { formatPercent } from './labels';

/** A ring with `share` as a percentage, beside the text that explains it. */
export function RingSummary({ share, children }: { share: number; children: ReactNode }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <View accessible style={styles.row}>
      <CircularProgress
        size={76}
        width={8}
        fill={Math.min(1, share) * 100}
        rotation={0}
        lineCap="round"
        tintColor={share >= 1 ? colors.success : colors.primary}
        backgroundColor={colors.surfaceMuted}
      >
        {() => (
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
            {formatPercent(share, formatter)}
          </Text>
        )}
      </CircularProgress>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1, gap: 2 },
});
