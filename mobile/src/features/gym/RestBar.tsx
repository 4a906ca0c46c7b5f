import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { SECOND_MS } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { CountdownBar } from './CountdownBar';
import { describeNextSet } from './describeWorkoutSet';
import { buildAdjustRestChanges, buildSkipRestChanges, getWorkout } from './workoutSession';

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
    <CountdownBar
      testIdPrefix="rest"
      label={t('gym.rest.label')}
      seconds={remainingSec}
      progress={(remainingSec * SECOND_MS) / (span.endMs - span.startMs)}
      caption={describeNextSet(records, getWorkout(records, occurrence)) ?? t('gym.rest.allDone')}
    >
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
    </CountdownBar>
  );
}

const styles = StyleSheet.create({
  adjustment: {
    minWidth: 48,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
