import { router } from 'expo-router';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { addAlpha } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { HOUR_MS } from '@/lib/time/localDate';

import { describeComparison, formatTotalTime } from './labels';
import { LegendRow } from './LegendRow';
import type { DateRange } from './periods';
import { PeriodStepper } from './PeriodStepper';
import { compareDays } from './planComparison';
import { TotalsChart } from './TotalsChart';

interface ComparisonCardProps extends Omit<ComponentProps<typeof PeriodStepper>, 'title'> {
  range: DateRange;
}

export function ComparisonCard({ range, ...stepperProps }: ComparisonCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const records = useRecords();
  const nowMs = useNow();
  const days = useMemo(() => compareDays(records, range, nowMs), [records, range, nowMs]);
  const plannedColor = addAlpha(colors.primary, 0.32);
  const formatSum = (field: 'plannedMs' | 'actualMs') =>
    formatTotalTime(
      days.reduce((sumMs, day) => sumMs + day[field], 0),
      formatter,
    );

  function openReview(index: number | null) {
    if (index !== null) router.push(`/review/${days[index]?.date}`);
  }

  return (
    <Card testID="comparison-card" style={styles.card}>
      <PeriodStepper title={t('stats.comparison')} {...stepperProps} />
      <TotalsChart
        title={t('stats.comparison')}
        measure="hours"
        color={colors.primary}
        plannedColor={plannedColor}
        points={days.map(({ date, plannedMs, actualMs }) => ({
          axisLabel: formatter.formatDate(date, days.length > 7 ? 'dayMonth' : 'weekdayNarrow'),
          description: `${formatter.formatDate(date, 'long')}: ${describeComparison(plannedMs, actualMs, formatter)}`,
          value: actualMs / HOUR_MS,
          plannedValue: plannedMs / HOUR_MS,
        }))}
        onSelect={openReview}
      />
      <LegendRow
        items={[
          { color: plannedColor, label: t('stats.planned'), value: formatSum('plannedMs') },
          { color: colors.primary, label: t('stats.actual'), value: formatSum('actualMs') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
