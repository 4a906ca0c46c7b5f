import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useFormatter } from '@/contexts/FormatterContext';

import { formatMeasure, type Measure } from './labels';
import { useChartProps, type ChartPoint } from './useChartProps';

const TICK_COUNT = 3;
const DIMMED_OPACITY = 0.35;

export interface BarPoint extends ChartPoint {
  value: number;
  /** Drawn as a second bar before `value`, if the chart has a `plannedColor`. */
  plannedValue?: number;
}

interface TotalsChartProps {
  title: string;
  points: BarPoint[];
  measure: Measure;
  color: string;
  plannedColor?: string;
  selectedIndex?: number;
  /** Receives the tapped point's index, or null after a tap beside the bars. */
  onSelect: (index: number | null) => void;
}

export function TotalsChart(props: TotalsChartProps) {
  const { title, points, measure, color, plannedColor, selectedIndex, onSelect } = props;
  const formatter = useFormatter();
  const chartProps = useChartProps(title, points);
  // The lowest maximum keeps the ticks on whole counts and half hours.
  const maxValue = Math.max(
    measure === 'hours' ? 1 : TICK_COUNT,
    ...points.flatMap(({ value, plannedValue = 0 }) => [value, plannedValue]),
  );
  const hasAxisUnit = measure === 'hours' || measure === 'distance';

  return (
    <View style={styles.chart}>
      <BarChart
        {...chartProps}
        data={points.map(({ value, plannedValue = 0 }, index) => ({ index, value, plannedValue }))}
        xKey="index"
        series={[
          ...(plannedColor ? [{ yKey: 'plannedValue' as const, color: plannedColor }] : []),
          { yKey: 'value', color },
        ]}
        yDomain={{ min: 0, max: maxValue, nice: true }}
        yTickCount={TICK_COUNT}
        barRadius={6}
        barWidthRatio={plannedColor ? 0.82 : 0.66}
        formatYLabel={(value) =>
          hasAxisUnit && value > 0 ? formatMeasure(measure, value, formatter) : formatter.formatNumber(value)
        }
        // The library's own highlight would outlast the caller's selection.
        renderBar={({ bar: { x, y, width, height, color: fill, dataIndex }, radius }) => (
          <Rect
            {...{ x, y, width, height, fill }}
            rx={radius}
            opacity={selectedIndex === undefined || selectedIndex === dataIndex ? 1 : DIMMED_OPACITY}
          />
        )}
        interaction={{ onSelect: ({ dataIndex }) => onSelect(dataIndex), onDeselect: () => onSelect(null) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center' } });
