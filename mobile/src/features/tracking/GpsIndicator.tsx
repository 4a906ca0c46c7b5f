import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { GpsQuality } from './gpsQuality';

const BAR_HEIGHTS = [6, 9, 12];
const BAR_COUNT_BY_QUALITY = { searching: 0, weak: 1, fair: 2, good: 3 } satisfies Record<GpsQuality, number>;

/** Lies over the corner of the route. */
export function GpsIndicator({ quality }: { quality: GpsQuality }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barColor = quality === 'weak' ? colors.error : colors.success;
  return (
    <View style={[styles.pill, { backgroundColor: colors.surface }]}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: index < BAR_COUNT_BY_QUALITY[quality] ? barColor : colors.border },
            ]}
          />
        ))}
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {t(`tracking.gps.${quality}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: SPACING.gap,
    left: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
});
