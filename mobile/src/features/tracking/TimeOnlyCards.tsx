import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/RuntimeContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { ElapsedTime } from '@/features/timers/ElapsedTime';
import { getTrackedIntervals } from '@/features/timers/timerState';
import { useAppDispatch, useRecords } from '@/hooks/useStore';

import { gpsStatusChanged, type GpsProblem } from './trackingSlice';

/** Says why no route is recorded, above the time-only log. */
export function TimeOnlyCards({ occurrence, problem }: OccurrenceScreenProps & { problem: GpsProblem }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const intervals = getTrackedIntervals(useRecords(), occurrence);
  const action =
    problem === 'denied' || problem === 'approximate'
      ? { label: t('common.openSettings'), onPress: system.openAppSettings }
      : { label: t('common.retry'), onPress: () => dispatch(gpsStatusChanged('unknown')) };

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
