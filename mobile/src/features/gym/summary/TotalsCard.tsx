import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { BodyWeightSheet } from '@/features/settings/BodyWeightSheet';
import { selectProfile } from '@/features/settings/profile';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import { useNow } from '@/hooks/useNow';
import { useAppSelector, useRecords } from '@/hooks/useStore';
import { MINUTE_MS } from '@/lib/time/localDate';

import { formatWeight } from '../labels';
import {
  FALLBACK_BODY_WEIGHT_KG,
  getCalories,
  getVolumeKg,
  listWorkingSets,
  type WorkoutSet,
} from '../workoutMetrics';

/** Calories, time, volume and set count, with a prompt for whatever the calories lack. */
export function TotalsCard({ occurrence, sets }: OccurrenceScreenProps & { sets: WorkoutSet[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const { weightKg } = useAppSelector(selectProfile);
  const [isWeightOpen, setIsWeightOpen] = useState(false);
  const intervals = getTrackedIntervals(records, occurrence);
  const durationMs = getElapsedMs(intervals, useNow());
  const isTimed = intervals.length > 0;
  const weight = formatWeight(weightKg ?? FALLBACK_BODY_WEIGHT_KG, formatter);

  return (
    <>
      <Card testID="workout-totals">
        {isTimed && (
          <View accessible>
            <View style={styles.calories}>
              <Text testID="calories" variant="digits" style={styles.digits}>
                {formatter.formatNumber(getCalories(records, sets, durationMs, weightKg))}
              </Text>
              <Text variant="headline" color="textSecondary">
                {t('gym.summary.kcal')}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {t('gym.summary.caloriesHint', { weight })}
            </Text>
          </View>
        )}
        <MetricRow
          metrics={[
            {
              label: t('gym.summary.duration'),
              value: isTimed ? formatter.formatDuration(durationMs / MINUTE_MS) : '–',
            },
            { label: t('gym.volume'), value: formatWeight(getVolumeKg(sets), formatter, 0) },
            { label: t('gym.summary.sets'), value: formatter.formatNumber(listWorkingSets(sets).length) },
          ]}
        />
      </Card>
      {!isTimed && (
        <Banner
          icon="timer-outline"
          message={t('gym.summary.timesPrompt')}
          action={{
            label: t('items.enterTimes'),
            onPress: () => router.push(`/item/${occurrence.key}/times`),
          }}
        />
      )}
      {isTimed && weightKg === null && (
        <Banner
          icon="scale-outline"
          message={t('gym.summary.weightPrompt', { weight })}
          action={{ label: t('gym.summary.enterWeight'), onPress: () => setIsWeightOpen(true) }}
        />
      )}
      {isWeightOpen && <BodyWeightSheet onClose={() => setIsWeightOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  calories: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  digits: { fontSize: 44, lineHeight: 54 },
});
