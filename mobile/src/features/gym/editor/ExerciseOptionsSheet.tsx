import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/form/SelectRow';
import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/RuntimeContext';
import { useRecords } from '@/hooks/useStore';
import { cleanLine } from '@/lib/text/cleanText';

import { listLastSets } from '../exerciseHistory';
import { getExercise, type Exercise } from '../exercises';
import { formatSeconds } from '../labels';
import { ExercisePicker } from '../picker/ExercisePicker';
import { MAX_NOTE_LENGTH } from '../textRules';
import { isCompleted, isSidedEntry, isTimedEntry, type Workout } from '../workout';
import {
  convertSides,
  createEntry,
  findGroupIndex,
  insertWarmupRound,
  joinNextGroup,
  moveEntry,
  removeFromSuperset,
  setRestTime,
  updateEntry,
  updateSets,
} from '../workoutEdits';
import { ActionRow } from './ActionRow';
import type { EntryEditorProps } from './types';

const REST_CHOICES_SEC = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

export function ExerciseOptionsSheet(props: EntryEditorProps & { onClose: () => void }) {
  const { workout, history, entry, onChange, onDeleteSets, onClose } = props;
  const { t } = useTranslation();
  const { createId } = useServices().system;
  const records = useRecords();
  const [noteText, setNoteText] = useState(entry.note);
  const [isReplacing, setIsReplacing] = useState(false);
  const { name } = getExercise(records, entry.exerciseId);
  const entries = workout.flat();
  const groupIndex = findGroupIndex(workout, entry);
  const nextEntry = workout[groupIndex + 1]?.[0];
  const setIds = entry.sets.map(({ id }) => id);
  // Replacing the exercise, its unit or its sides would discard logged values.
  const isUntouched = !entry.sets.some(isCompleted);

  function changeAndClose(changedWorkout: Workout) {
    onClose();
    onChange(changedWorkout);
  }

  function changeNote(text: string) {
    setNoteText(text);
    onChange(updateEntry(workout, entry, { note: cleanLine(text) }));
  }

  function replaceExercise([exercise]: Exercise[]) {
    if (!exercise) return;
    const replacement = createEntry(exercise, listLastSets(history, exercise.id), createId);
    changeAndClose(updateEntry(workout, entry, { ...replacement, restSec: entry.restSec }));
  }

  function removeExercise() {
    onClose();
    onDeleteSets(setIds, t('gym.exercise.removed', { name }));
  }

  return (
    <BottomSheet title={name} onClose={onClose}>
      <TextField
        label={t('gym.exercise.note')}
        placeholder={t('gym.exercise.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={noteText}
        onChangeText={changeNote}
      />
      <ListCard>
        <SelectRow
          icon="timer-outline"
          title={t('gym.exercise.restTime')}
          options={[...new Set([...REST_CHOICES_SEC, entry.restSec])].map((value) => ({
            value,
            label: value === 0 ? t('gym.exercise.restOff') : formatSeconds(value),
          }))}
          value={entry.restSec}
          onChange={(restSec) => onChange(setRestTime(workout, entry, restSec))}
        />
        {isUntouched && (
          <SwitchRow
            icon="hourglass-outline"
            title={t('gym.exercise.timed')}
            isOn={isTimedEntry(entry)}
            onChange={(isTimed) => onChange(updateSets(workout, setIds, { durationSec: isTimed ? 0 : null }))}
          />
        )}
        {isUntouched && (
          <SwitchRow
            icon="body-outline"
            title={t('gym.custom.sided')}
            isOn={isSidedEntry(entry)}
            onChange={(isSided) =>
              onChange(updateEntry(workout, entry, { sets: convertSides(entry.sets, isSided, createId) }))
            }
          />
        )}
        <ActionRow
          icon="flame-outline"
          title={t('gym.exercise.addWarmup')}
          onPress={() =>
            changeAndClose(updateEntry(workout, entry, { sets: insertWarmupRound(entry.sets, createId) }))
          }
        />
        {nextEntry && (
          <ActionRow
            icon="link-outline"
            title={t('gym.exercise.joinNext', { name: getExercise(records, nextEntry.exerciseId).name })}
            onPress={() => changeAndClose(joinNextGroup(workout, entry))}
          />
        )}
        {workout[groupIndex]?.length !== 1 && (
          <ActionRow
            icon="unlink-outline"
            title={t('gym.exercise.leaveSuperset')}
            onPress={() => changeAndClose(removeFromSuperset(workout, entry))}
          />
        )}
        {entry !== entries[0] && (
          <ActionRow
            icon="arrow-up"
            title={t('gym.moveUp')}
            onPress={() => changeAndClose(moveEntry(workout, entry, -1))}
          />
        )}
        {entry !== entries.at(-1) && (
          <ActionRow
            icon="arrow-down"
            title={t('gym.moveDown')}
            onPress={() => changeAndClose(moveEntry(workout, entry, 1))}
          />
        )}
        {isUntouched && (
          <ListRow
            icon="swap-horizontal"
            title={t('gym.exercise.replace')}
            onPress={() => setIsReplacing(true)}
          />
        )}
        <ActionRow
          icon="trash-outline"
          title={t('gym.exercise.remove')}
          titleColor="error"
          onPress={removeExercise}
        />
      </ListCard>
      {isReplacing && (
        <ExercisePicker
          mode="replace"
          workout={workout}
          history={history}
          onSelect={replaceExercise}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </BottomSheet>
  );
}
