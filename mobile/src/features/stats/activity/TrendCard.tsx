import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useNow';
import type { ActivityKind } from '@/lib/records/types';

import { addTotals, createTotals } from '../doneEntry';
import { chooseMeasure, formatMeasure, formatTotalTime, getMeasureValue } from '../labels';
import type { DateRange } from '../periods';
import { PeriodStepper } from '../PeriodStepper';
import type { BucketTotals } from '../totals';
import { TotalsChart } from '../TotalsChart';
import { describePeriod, getBucketLabels } from './periodLabels';
import type { PeriodSelection } from './usePeriod';

interface TrendCardProps {
  kind: ActivityKind;
  selection: PeriodSelection;
  buckets: BucketTotals[];
}

/** The period's totals and chart. Tapping a bar narrows the figures to it. */
export function TrendCard({ kind, selection, buckets }: TrendCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const today = useToday();
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const { period, canStepBack, canStepForward, stepPeriod } = selection;
  const periodTotals = buckets.reduce(addTotals, createTotals());
  const measure = chooseMeasure(kind, periodTotals);
  const periodName = describePeriod(period, today, formatter);
  const selectedBucket = buckets.find(
    ({ fromDate, toDate }) => fromDate === selectedRange?.fromDate && toDate === selectedRange.toDate,
  );
  const totals = selectedBucket ?? periodTotals;
  const points = buckets.map((bucket) => {
    const { name, axisLabel } = getBucketLabels(period.unit, bucket.fromDate, formatter);
    const value = getMeasureValue(measure, bucket);
    return { axisLabel, value, description: `${name}: ${formatMeasure(measure, value, formatter)}` };
  });
  const doneMetric = { label: t('stats.activity.done'), value: formatter.formatNumber(totals.doneCount) };
  const timeMetric = { label: t('stats.activity.time'), value: formatTotalTime(totals.trackedMs, formatter) };
  const bestMetric = {
    label: t(`stats.activity.best.${period.unit}`),
    value: formatMeasure(measure, Math.max(...points.map(({ value }) => value)), formatter),
  };

  function toggleBucket(index: number | null) {
    const bucket = index === null ? undefined : buckets[index];
    setSelectedRange(bucket === selectedBucket ? undefined : bucket);
  }

  return (
    <Card testID="trend-card" style={styles.card}>
      <View>
        <PeriodStepper
          title={
            selectedBucket
              ? getBucketLabels(period.unit, selectedBucket.fromDate, formatter).name
              : periodName
          }
          canStepBack={canStepBack}
          canStepForward={canStepForward}
          onStep={stepPeriod}
        />
        <Text variant="display" color={`${kind}Text`}>
          {formatMeasure(measure, getMeasureValue(measure, totals), formatter)}
        </Text>
      </View>
      <TotalsChart
        title={periodName}
        measure={measure}
        color={colors[kind]}
        points={points}
        selectedIndex={selectedBucket && buckets.indexOf(selectedBucket)}
        onSelect={toggleBucket}
      />
      <Divider />
      <MetricRow
        metrics={[
          // The large figure is not repeated.
          ...(measure === 'done' || measure === 'workouts' ? [] : [doneMetric]),
          ...(measure === 'hours' ? [] : [timeMetric]),
          bestMetric,
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
