import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import { MuscleMap } from '../MuscleMap';
import type { SetCountByMuscle } from '../workoutMetrics';

export function MusclesCard({ setCountByMuscle }: { setCountByMuscle: SetCountByMuscle }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const maxCount = Math.max(...setCountByMuscle.values());
  return (
    <Card testID="muscles-worked" style={styles.card}>
      <MuscleMap setCountByMuscle={setCountByMuscle} />
      {[...setCountByMuscle].map(([muscle, setCount]) => (
        <View key={muscle} style={styles.row}>
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.name}>
            {t(`gym.muscles.${muscle}`)}
          </Text>
          <View style={styles.bar}>
            <ProgressBar color="gym" label={t(`gym.muscles.${muscle}`)} progress={setCount / maxCount} />
          </View>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.count}>
            {t('gym.summary.muscleSets', { count: setCount, value: formatNumber(setCount, 1) })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { width: '38%' },
  bar: { flex: 1 },
  count: { width: '25%', textAlign: 'right' },
});
