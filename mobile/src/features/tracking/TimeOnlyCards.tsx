import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { ElapsedTime } from '@/features/timers/ElapsedTime';
import { getTrackedIntervals } from '@/features/timers/timerState';
import { useRecords } from '@/hooks/useStore';

import type { GpsProblem } from './trackingSlice';
import { useGpsProblemAction } from './useGpsProblemAction';

/** Says why no route is recorded, above the time-only log. */
export function TimeOnlyCards({ occurrence, problem }: OccurrenceScreenProps & { problem: GpsProblem }) {
  const { t } = useTranslation();
  const intervals = getTrackedIntervals(useRecords(), occurrence);
  const action = useGpsProblemAction(problem);

  return (
    <>
      <Card style={styles.explanation}>
        <EmptyState
          icon="location"
          color={occurrence.kind}
          title={t(`tracking.problems.${problem}.title`)}
          description={t(`tracking.problems.${problem}.description`)}
          action={action}
        />
      </Card>
      <Card style={styles.timer}>
        <Text variant="overline" color={`${occurrence.kind}Text`}>
          {t('tracking.timeOnly')}
        </Text>
        <ElapsedTime testID="elapsed-time" intervals={intervals} variant="digits" maxFontSizeMultiplier={1} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('tracking.timeOnlyHint')}
        </Text>
        <Button
          variant="ghost"
          size="small"
          label={t('tracking.enterTimes')}
          onPress={() => router.push(`/item/${occurrence.key}/times`)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, padding: 0 },
  timer: { alignItems: 'center', gap: 0 },
});
