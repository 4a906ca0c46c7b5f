import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { HeroMetric } from '@/components/ui/HeroMetric';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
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
            <HeroMetric
              testID="calories"
              value={formatter.formatNumber(getCalories(records, sets, durationMs, weightKg))}
              unit={t('gym.summary.kcal')}
            />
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
