import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { describeSet, formatSeconds, formatWeight } from '@/features/gym/labels';
import { useToday } from '@/hooks/useNow';

import { useChartProps } from '../useChartProps';
import { getExerciseMeasure, getSetValue, type ExerciseProgress } from './exerciseProgress';

const MAX_WORKOUT_COUNT = 24;
/** Keeps the line off the chart's edges, and gives equal values a scale. */
const DOMAIN_PADDING_RATIO = 0.05;

interface ExerciseSheetProps {
  name: string;
  progress: ExerciseProgress;
  onClose: () => void;
}

export function ExerciseSheet({ name, progress, onClose }: ExerciseSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const today = useToday();
  const measure = getExerciseMeasure(progress.bestSet);
  const title = t(`stats.activity.measures.${measure}`);
  const workouts = progress.workouts.slice(0, MAX_WORKOUT_COUNT);

  function formatValue(value: number): string {
    if (measure === 'oneRepMax') return formatWeight(value, formatter, 1);
    return measure === 'duration' ? formatSeconds(Math.round(value)) : formatter.formatNumber(value, 1);
  }

  const points = [...workouts].reverse().map(({ date, set }) => ({
    axisLabel: formatter.formatDate(date, 'dayMonth'),
    description: `${formatter.formatDate(date, 'long')}: ${formatValue(getSetValue(measure, set))}`,
    value: getSetValue(measure, set),
  }));
  const chartProps = useChartProps(title, points);
  const values = points.map(({ value }) => value);
  const padding = Math.max(1, Math.max(...values) * DOMAIN_PADDING_RATIO);
  const yDomain = {
    min: Math.max(0, Math.min(...values) - padding),
    max: Math.max(...values) + padding,
    nice: true,
  };

  return (
    <BottomSheet title={name} onClose={onClose}>
      <Card>
        <Text variant="bodyStrong">{title}</Text>
        <View style={styles.chart}>
          <LineChart
            {...chartProps}
            data={points.map(({ value }, index) => ({ index: String(index), value }))}
            xKey="index"
            series={[{ yKey: 'value', color: colors.gym }]}
            yDomain={yDomain}
            showHorizontalGridLines
            formatYLabel={formatValue}
          />
        </View>
      </Card>
      <ListCard>
        {workouts.map(({ date, set }) => (
          <ListRow
            key={set.sessionId}
            title={describeSet(set, formatter)}
            value={formatter.formatRelativeDate(date, today)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center' } });
