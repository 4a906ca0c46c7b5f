import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { addAlpha } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

import { formatPace } from './formatPace';
import { formatSpeed } from './trackLabels';
import type { TrackSession } from './trackRecords';

/** Splits differ by a few percent; raising their ratio to this power makes that visible. */
const BAR_CONTRAST_EXPONENT = 3;
const MIN_BAR_FRACTION = 0.08;

/** One row per full kilometre. A faster one has a longer bar, and the fastest is solid. */
export function SplitsCard({ splits, kind }: Pick<TrackSession, 'splits' | 'kind'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const fastestSec = Math.min(...splits.map(({ sec }) => sec));
  return (
    <Card>
      {splits.map(({ km, sec }) => {
        const isFastest = sec === fastestSec;
        const fraction = isFastest
          ? 1
          : Math.max(MIN_BAR_FRACTION, (fastestSec / sec) ** BAR_CONTRAST_EXPONENT);
        const backgroundColor = isFastest ? colors[kind] : addAlpha(colors[kind], 0.42);
        return (
          <View key={km} testID="split" accessible style={styles.row}>
            <Text variant="caption" color="textSecondary" isTabular style={styles.index}>
              {km}
            </Text>
            <View style={[styles.bar, styles.barTrack, { backgroundColor: colors.surfaceMuted }]}>
              <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />
            </View>
            {kind === 'cycle' && (
              <Text variant="caption" color="textSecondary" isTabular style={styles.speed}>
                {t('tracking.speedValue', { speed: formatSpeed(sec, formatter) })}
              </Text>
            )}
            <Text variant="bodyStrong" isTabular>
              {formatPace(sec)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  index: { minWidth: 18 },
  speed: { minWidth: 66, textAlign: 'right' },
  barTrack: { flex: 1 },
  bar: { height: 8, borderRadius: RADIUS.full },
});
