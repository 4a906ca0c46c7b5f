import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroMetric } from '@/components/ui/HeroMetric';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useSessionTime } from '@/features/timers/useSessionTime';
import { formatStopwatch } from '@/lib/i18n/formatter';
import { SECOND_MS } from '@/lib/time/localDate';

import { calculatePace, formatPace } from './formatPace';
import { formatKilometers, formatSpeed } from './trackLabels';

/** More figures than this do not fit in one row on a small phone. */
const MAX_ROW_LENGTH = 3;

interface TrackMetricsCardProps extends OccurrenceScreenProps {
  distanceM: number;
  /** Null if there is no route. */
  elevationGainM: number | null;
  /** The speed of the last seconds; null if it is unknown. Leave undefined outside a live recording. */
  currentSpeedMps?: number | null;
}

export function TrackMetricsCard({
  occurrence,
  distanceM,
  elevationGainM,
  currentSpeedMps,
}: TrackMetricsCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { elapsedMs } = useSessionTime(occurrence);
  const isCycling = occurrence.kind === 'cycle';
  const pace = calculatePace(elapsedMs / SECOND_MS, distanceM);
  const currentPace = calculatePace(1, currentSpeedMps ?? 0);

  const time = {
    label: t('tracking.time'),
    value: elapsedMs > 0 || occurrence.status !== 'done' ? formatStopwatch(elapsedMs) : '–',
  };
  const averagePace = { label: t('tracking.pace'), value: formatPace(pace) };
  const averageSpeed = { label: t('tracking.speed'), value: formatSpeed(pace, formatter) };
  const current = isCycling
    ? { label: t('tracking.currentSpeed'), value: formatSpeed(currentPace, formatter) }
    : { label: t('tracking.currentPace'), value: formatPace(currentPace) };
  const climb = {
    label: t('tracking.climb'),
    value:
      elevationGainM === null
        ? '–'
        : t('tracking.meters', { meters: formatter.formatNumber(elevationGainM) }),
  };
  const isLive = currentSpeedMps !== undefined;
  const metrics = [isLive ? current : time, ...(isCycling ? [averageSpeed] : []), averagePace, climb];

  if (distanceM === 0 && elevationGainM === null) {
    return (
      <Card testID="track-metrics">
        <MetricRow metrics={[time, { label: t('tracking.distance'), value: '–' }]} />
      </Card>
    );
  }
  return (
    <Card testID="track-metrics">
      <View style={styles.heading}>
        <HeroMetric
          testID="distance"
          value={formatKilometers(distanceM, formatter)}
          unit={t('tracking.km')}
        />
        {isLive && (
          <Text variant="display" isTabular accessibilityHint={time.label}>
            {time.value}
          </Text>
        )}
      </View>
      {metrics.length > MAX_ROW_LENGTH ? (
        <View style={styles.grid}>
          {metrics.map((metric) => (
            <View key={metric.label} style={styles.cell}>
              <MetricRow metrics={[metric]} />
            </View>
          ))}
        </View>
      ) : (
        <MetricRow metrics={metrics} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap },
  cell: { minWidth: '50%' },
});
