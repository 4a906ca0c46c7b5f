import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { SECOND_MS } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { formatSeconds } from './labels';
import { describeNextSet } from './listRestPhases';
import { buildAdjustRestChanges, buildSkipRestChanges } from './workoutSession';

const REST_STEP_SEC = 15;
const ADJUSTMENTS = [
  { offsetSec: -REST_STEP_SEC, sign: '−', labelKey: 'gym.rest.shorten' },
  { offsetSec: REST_STEP_SEC, sign: '+', labelKey: 'gym.rest.extend' },
] as const;

export function RestBar({ occurrence, span }: OccurrenceScreenProps & { span: TimeSpan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const remainingSec = useSyncExternalStore(clock.subscribe, () =>
    Math.max(0, Math.ceil((span.endMs - clock.getNow()) / SECOND_MS)),
  );
  const adjustRest = (offsetSec: number) =>
    dispatch(commitChanges(buildAdjustRestChanges(records, occurrence, offsetSec, clock.getNow())));

  return (
    <View testID="rest-bar" style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.row}>
        <View accessible style={styles.countdown}>
          <Text testID="rest-time" variant="title" isTabular>
            {formatSeconds(remainingSec)}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('gym.rest.label')}
          </Text>
        </View>
        {ADJUSTMENTS.map(({ offsetSec, sign, labelKey }) => (
          <Touchable
            key={offsetSec}
            aria-label={t(labelKey, { seconds: REST_STEP_SEC })}
            onPress={() => adjustRest(offsetSec)}
            style={[styles.adjustment, { backgroundColor: colors.background }]}
          >
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>{`${sign}${REST_STEP_SEC}`}</Text>
          </Touchable>
        ))}
        <Button
          size="small"
          label={t('gym.rest.skip')}
          onPress={() => dispatch(commitChanges(buildSkipRestChanges(records, occurrence)))}
        />
      </View>
      <ProgressBar
        label={t('gym.rest.label')}
        progress={(remainingSec * SECOND_MS) / (span.endMs - span.startMs)}
      />
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {describeNextSet(records, occurrence) ?? t('gym.rest.allDone')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, padding: SPACING.gap, paddingHorizontal: SPACING.card, borderRadius: RADIUS.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  countdown: { flexGrow: 1 },
  adjustment: {
    minWidth: 48,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
