import { router } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { commitWithUndo } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { ElapsedTime } from '@/features/timers/ElapsedTime';
import { finishWithUndo, startOrExplain } from '@/features/timers/sessionActions';
import { SessionHeader } from '@/features/timers/SessionHeader';
import { pauseTimer } from '@/features/timers/timerActions';
import { getActiveTimer } from '@/features/timers/timerState';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { toIsoInstant } from '@/lib/time/localDate';

import { WorkoutEditor } from './editor/WorkoutEditor';
import { formatWeight } from './labels';
import { PendingSetsSheet } from './PendingSetsSheet';
import { listNewRecords } from './personalRecords';
import { RestBar } from './RestBar';
import { startSetTimer, toggleSet } from './setActions';
import { findNextSet } from './setOrder';
import { getSetTimer } from './setTimer';
import { SetTimerBar } from './SetTimerBar';
import { TemplateChoices } from './templates/TemplateChoices';
import { buildTemplateWorkout } from './templates/templates';
import { flattenWorkout, hasValues, isCompleted, type Workout } from './workout';
import { updateSets } from './workoutEdits';
import { getVolumeKg, listCompletedSets } from './workoutMetrics';
import {
  buildSetDeletions,
  buildWorkoutChanges,
  getEarlierHistory,
  getRestSpan,
  getWorkout,
} from './workoutSession';

/** Logs the sets of a workout, live or after it is done. `onFinish` leads to the summary. */
export function WorkoutScreen({ occurrence, onFinish }: OccurrenceScreenProps & { onFinish: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const [isConfirming, setIsConfirming] = useState(false);
  const { key } = occurrence;
  const isDone = occurrence.status === 'done';
  const timer = getActiveTimer(records, occurrence);
  const isRunning = timer?.isPaused === false;
  const history = getEarlierHistory(records, occurrence);
  const workout = getWorkout(records, occurrence);
  const sets = flattenWorkout(workout);
  const pendingSetIds = sets.filter((set) => !isCompleted(set) && hasValues(set)).map(({ id }) => id);
  const setTimer = getSetTimer(records, occurrence);
  const restSpan = getRestSpan(records, key);
  const isResting = useSyncExternalStore(clock.subscribe, () => clock.getNow() < (restSpan?.endMs ?? 0));
  const volume = formatWeight(getVolumeKg(listCompletedSets(records, key)), formatter, 0);

  function saveWorkout(changedWorkout: Workout, sessionFields?: { templateId: string }) {
    dispatch(commitChanges(buildWorkoutChanges(records, occurrence, changedWorkout, sessionFields)));
  }

  function deleteSets(setIds: string[], message: string) {
    // The sets of an unedited template have no records yet, and Undo must restore only the deleted ones.
    saveWorkout(workout);
    dispatch(commitWithUndo(buildSetDeletions(setIds), message));
  }

  function finishWorkout() {
    setIsConfirming(false);
    dispatch(finishWithUndo(key));
    onFinish();
  }

  function completeAllAndFinish() {
    saveWorkout(updateSets(workout, pendingSetIds, { completedAt: toIsoInstant(clock.getNow()) }));
    finishWorkout();
  }

  function timeSet(setId: string) {
    if (dispatch(startOrExplain(key))) dispatch(startSetTimer(key, setId));
  }

  function renderFooter() {
    if (isDone) return null;
    if (!isRunning) {
      const label = t(timer ? 'timers.resume' : 'timers.startNow');
      return <Button label={label} onPress={() => dispatch(startOrExplain(key))} />;
    }
    if (setTimer) return <SetTimerBar occurrence={occurrence} timer={setTimer} />;
    return isResting && restSpan && <RestBar occurrence={occurrence} span={restSpan} />;
  }

  const subtitle = timer ? (
    <>
      <ElapsedTime
        testID="elapsed-time"
        intervals={timer.intervals}
        variant="caption"
        color="textSecondary"
      />
      {` · ${timer.isPaused ? t('timers.paused') : volume}`}
    </>
  ) : (
    volume
  );
  const finishButton = (
    <Button
      size="small"
      label={t(isDone ? 'common.done' : 'gym.finish')}
      onPress={pendingSetIds.length > 0 ? () => setIsConfirming(true) : finishWorkout}
    />
  );

  return (
    <Screen
      testID="workout"
      header={<SessionHeader occurrence={occurrence} subtitle={subtitle} trailing={finishButton} />}
      footer={renderFooter()}
    >
      <WorkoutEditor
        workout={workout}
        history={history}
        onChange={saveWorkout}
        onDeleteSets={deleteSets}
        tracking={{
          nextSetId: isDone ? undefined : (setTimer?.setId ?? findNextSet(workout)?.id),
          recordSetIds: new Set(listNewRecords(history, sets).map(({ set }) => set.id)),
          timedSetId: setTimer?.setId,
          onStartTimer: isDone || setTimer ? undefined : timeSet,
          onToggle: (set) => dispatch(toggleSet(key, set)),
        }}
      />
      {workout.length === 0 && (
        <TemplateChoices
          onSelect={(templateId) =>
            saveWorkout(buildTemplateWorkout(records, history, templateId, key), { templateId })
          }
        />
      )}
      {!isDone && (
        <ButtonRow>
          {isRunning && (
            <Button
              size="small"
              variant="ghost"
              icon="pause"
              label={t('timers.pause')}
              onPress={() => dispatch(pauseTimer(key))}
            />
          )}
          <Button
            size="small"
            variant="ghost"
            icon="information-circle-outline"
            label={t('gym.details')}
            onPress={() => router.replace(`/item/${key}`)}
          />
        </ButtonRow>
      )}
      {isConfirming && (
        <PendingSetsSheet
          pendingCount={pendingSetIds.length}
          onCompleteAll={completeAllAndFinish}
          onOmit={finishWorkout}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
