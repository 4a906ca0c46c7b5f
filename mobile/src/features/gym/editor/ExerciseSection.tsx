import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/RuntimeContext';
import { useRecords } from '@/hooks/useStore';

import { findPreviousSet, listLastSets } from '../exerciseHistory';
import { ExerciseHistorySheet } from '../ExerciseHistorySheet';
import { getExercise } from '../exercises';
import { describeMuscles } from '../labels';
import { isCompleted, isSidedEntry, isTimedEntry } from '../workout';
import { appendRound, updateEntry, updateSets } from '../workoutEdits';
import { ExerciseOptionsSheet } from './ExerciseOptionsSheet';
import { SetOptionsSheet } from './SetOptionsSheet';
import { SetColumnHeaders, SetRow, type SetTracking } from './SetRow';
import type { EntryEditorProps } from './types';

interface ExerciseSectionProps extends EntryEditorProps {
  tracking: SetTracking | undefined;
}

export function ExerciseSection({ tracking, ...editorProps }: ExerciseSectionProps) {
  const { workout, history, entry, onChange } = editorProps;
  const { t } = useTranslation();
  const { createId } = useServices().system;
  const exercise = getExercise(useRecords(), entry.exerciseId);
  const [openSheet, setOpenSheet] = useState<'history' | 'options' | null>(null);
  const [selectedSetId, setSelectedSetId] = useState<string | null>(null);
  const { sets, note } = entry;
  const selectedSet = sets.find(({ id }) => id === selectedSetId);
  const lastSets = listLastSets(history, exercise.id);
  const isSided = isSidedEntry(entry);
  const pendingTimedSet = sets.find((set) => set.durationSec !== null && !isCompleted(set));
  const muscles = [...exercise.primaryMuscles, ...exercise.secondaryMuscles].slice(0, isSided ? 1 : 2);
  const details = [describeMuscles(muscles), isSided && t('gym.exercise.leftAndRight')];

  function startTimer(setId: string) {
    Keyboard.dismiss();
    tracking?.onStartTimer?.(setId);
  }

  return (
    <View testID={`exercise-${exercise.id}`} style={styles.section}>
      <ListRow
        leading={<KindTile kind="gym" />}
        title={exercise.name}
        description={details.filter(Boolean).join(' · ')}
        onPress={() => setOpenSheet('history')}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('gym.exercise.options', { name: exercise.name })}
            onPress={() => setOpenSheet('options')}
          />
        }
      />
      {note !== '' && (
        <Text variant="caption" color="gymText">
          {note}
        </Text>
      )}
      <SetColumnHeaders isTimed={isTimedEntry(entry)} hasCheckColumn={tracking !== undefined} />
      {sets.map((set) => (
        <SetRow
          key={set.id}
          sets={sets}
          set={set}
          previousSet={findPreviousSet(lastSets, sets, set)}
          tracking={tracking}
          onUpdate={(setIds, fields) => onChange(updateSets(workout, setIds, fields))}
          onOpenOptions={() => setSelectedSetId(set.id)}
        />
      ))}
      {pendingTimedSet && tracking?.onStartTimer && (
        <Button
          size="small"
          variant="secondary"
          icon="play"
          label={t('gym.timer.start')}
          onPress={() => startTimer(pendingTimedSet.id)}
        />
      )}
      <Button
        size="small"
        variant="ghost"
        icon="add"
        label={t('gym.set.add')}
        onPress={() => onChange(updateEntry(workout, entry, { sets: appendRound(sets, createId) }))}
      />
      {openSheet === 'options' && (
        <ExerciseOptionsSheet {...editorProps} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'history' && (
        <ExerciseHistorySheet
          exercise={exercise}
          logs={history.get(exercise.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {selectedSet && (
        <SetOptionsSheet {...editorProps} set={selectedSet} onClose={() => setSelectedSetId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 5 } });
