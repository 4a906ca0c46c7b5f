import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

/** Figures side by side, each above its label. They wrap when the text is large. */
export function MetricRow({ metrics }: { metrics: { label: string; value: string }[] }) {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }) => (
        <View key={label} accessible style={styles.metric}>
          <Text variant="headline" isTabular style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  metric: { flexGrow: 1, minWidth: 70 },
  value: { fontSize: 20, lineHeight: 26 },
});
