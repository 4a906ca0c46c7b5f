import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

import type { ElevationSample } from './metrics/types';
import { thinByStride } from './routeGeometry';
import type { TrackSession } from './trackRecords';

const CHART_HEIGHT = 96;
const MAX_SAMPLE_COUNT = 200;
/** Keeps a flat route from looking mountainous. */
const MIN_RANGE_M = 30;
const AXIS_STEP_M = 10;

/** `profile` needs at least two samples. */
export function ElevationCard({ profile, kind }: { profile: ElevationSample[]; kind: TrackSession['kind'] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const samples = thinByStride(profile, Math.ceil(profile.length / MAX_SAMPLE_COUNT));
  const altitudesM = samples.map(({ altitudeM }) => altitudeM);
  const [lowestM, highestM] = [Math.min(...altitudesM), Math.max(...altitudesM)];
  const bottomM = Math.floor((lowestM - 1) / AXIS_STEP_M) * AXIS_STEP_M;
  const topM = Math.max(bottomM + MIN_RANGE_M, Math.ceil((highestM + 1) / AXIS_STEP_M) * AXIS_STEP_M);
  const lengthM = samples.at(-1)?.distanceM ?? 0;
  const points = samples
    .map(({ distanceM, altitudeM }) => [
      (distanceM / lengthM) * width,
      ((topM - altitudeM) / (topM - bottomM)) * CHART_HEIGHT,
    ])
    .join(' ');
  const formatMeters = (meters: number) => t('tracking.meters', { meters: formatter.formatNumber(meters) });
  const renderLabel = (label: string) => (
    <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  );

  return (
    <Card
      testID="elevation-chart"
      accessible
      role="img"
      aria-label={t('tracking.elevationRange', {
        lowest: formatMeters(lowestM),
        highest: formatMeters(highestM),
      })}
      style={styles.card}
    >
      <View style={styles.verticalAxis}>
        {renderLabel(formatMeters(topM))}
        {renderLabel(formatMeters(bottomM))}
      </View>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Polygon
            points={`0,${CHART_HEIGHT} ${points} ${width},${CHART_HEIGHT}`}
            fill={colors[kind]}
            fillOpacity={0.16}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={colors[kind]}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.horizontalAxis}>
          {renderLabel('0')}
          {renderLabel(`${formatter.formatNumber(lengthM / 1000, 1)} ${t('tracking.km')}`)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm },
  verticalAxis: { height: CHART_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  chart: { flex: 1, gap: SPACING.xs },
  horizontalAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
