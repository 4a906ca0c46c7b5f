import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/RuntimeContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';

import { CountdownBar } from './CountdownBar';
import { describeWorkoutSet } from './describeWorkoutSet';
import { getElapsedSec, type SetTimer } from './setTimer';
import { buildCancelSetTimerChanges, buildCompleteSetChanges, getWorkout } from './workoutSession';

export function SetTimerBar({ occurrence, timer }: OccurrenceScreenProps & { timer: SetTimer }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const { setId, targetSec } = timer;
  const elapsedSec = useSyncExternalStore(clock.subscribe, () => getElapsedSec(timer, clock.getNow()));
  const isCountdown = targetSec > 0;

  return (
    <CountdownBar
      testIdPrefix="set-timer"
      label={t(
        !isCountdown
          ? 'gym.timer.elapsed'
          : elapsedSec < targetSec
            ? 'gym.timer.remaining'
            : 'gym.timer.ended',
      )}
      seconds={isCountdown ? targetSec - elapsedSec : elapsedSec}
      progress={isCountdown ? 1 - elapsedSec / targetSec : null}
      caption={describeWorkoutSet(records, getWorkout(records, occurrence), setId)}
    >
      <IconButton
        icon="close"
        label={t('gym.timer.cancel')}
        onPress={() => dispatch(commitChanges(buildCancelSetTimerChanges(records, occurrence)))}
      />
      <Button
        size="small"
        label={t('common.done')}
        onPress={() =>
          dispatch(commitChanges(buildCompleteSetChanges(records, occurrence, setId, clock.getNow())))
        }
      />
    </CountdownBar>
  );
}
