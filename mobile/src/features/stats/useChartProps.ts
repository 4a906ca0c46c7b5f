import { useWindowDimensions } from 'react-native';

import { FONT_FAMILY, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const CHART_HEIGHT = 170;

export interface ChartPoint {
  axisLabel: string;
  /** The point in words, with its values. Together these are the chart's text alternative. */
  description: string;
}

/** The size, theme and labels of a chart that spans a card. The chart's own padding replaces part of the card's. */
export function useChartProps(title: string, points: ChartPoint[]) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return {
    width: width - 2 * (SPACING.screen + SPACING.sm),
    height: CHART_HEIGHT,
    legend: false,
    accessibilityLabel: [title, ...points.map(({ description }) => description)].join('. '),
    formatXLabel: (_value: unknown, index: number) => points[index]?.axisLabel ?? '',
    theme: {
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.textSecondary,
      typography: { fontFamily: FONT_FAMILY.medium, axisLabelSize: TYPOGRAPHY.small.fontSize },
    },
  };
}
