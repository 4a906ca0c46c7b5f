import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

interface LabeledProgressProps {
  label: string;
  value: string;
  progress: number;
  color?: ColorName;
}

/** A progress bar under its name and its value in words. Screen readers get the words only. */
export function LabeledProgress({ label, value, progress, color }: LabeledProgressProps) {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3} style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {value}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar progress={progress} label={label} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap },
  label: { flexGrow: 1, flexShrink: 1 },
});
