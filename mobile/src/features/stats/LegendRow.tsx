import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';

export function LegendRow({ items }: { items: { color?: string; label: string; value?: string }[] }) {
  return (
    <View style={styles.row}>
      {items.map(({ color, label, value }) => (
        <View key={label} accessible style={styles.item}>
          {color !== undefined && <View style={[styles.marker, { backgroundColor: color }]} />}
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
            {value !== undefined && <Text variant="label"> {value}</Text>}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.card,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  marker: { width: 10, height: 10, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
});
