import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';

import { listLastSets } from '../exerciseHistory';
import type { Exercise } from '../exercises';
import { ExercisePicker } from '../picker/ExercisePicker';
import { SupersetLabel } from '../SupersetLabel';
import { listSets, MAX_SET_COUNT, type Workout } from '../workout';
import { appendEntries, createEntry } from '../workoutEdits';
import { ExerciseSection } from './ExerciseSection';
import type { SetTracking } from './SetRow';
import type { EditorProps } from './types';

/** The exercises and sets of a workout or, without `tracking`, of a template. */
export function WorkoutEditor({
  tracking,
  onChange,
  ...editorProps
}: EditorProps & { tracking?: SetTracking }) {
  const { workout, history } = editorProps;
  const { t } = useTranslation();
  const { createId } = useServices().system;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeWorkout(changedWorkout: Workout) {
    const maxSetCount = Math.max(MAX_SET_COUNT, listSets(workout).length);
    if (listSets(changedWorkout).length > maxSetCount) showToast(t('gym.setLimit', { max: MAX_SET_COUNT }));
    else onChange(changedWorkout);
  }

  function addExercises(exercises: Exercise[], isSuperset: boolean) {
    setIsPickerOpen(false);
    const entries = exercises.map((exercise) =>
      createEntry(exercise, listLastSets(history, exercise.id), createId),
    );
    changeWorkout(appendEntries(workout, entries, isSuperset));
  }

  return (
    <>
      {workout.map((group) => (
        <Card key={group[0]?.exerciseId} style={styles.card}>
          {group.length > 1 && (
            <View style={styles.label}>
              <SupersetLabel workout={workout} group={group} />
            </View>
          )}
          {group.map((entry, index) => (
            <Fragment key={entry.exerciseId}>
              {index > 0 && <Divider />}
              <ExerciseSection {...editorProps} entry={entry} tracking={tracking} onChange={changeWorkout} />
            </Fragment>
          ))}
        </Card>
      ))}
      {workout.length === 0 && (
        <Card>
          <EmptyState icon="barbell" color="gym" title={t('gym.emptyTitle')} description={t('gym.empty')} />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('gym.addExercises')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePicker
          mode="add"
          workout={workout}
          history={history}
          onSelect={addExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.gap, paddingVertical: SPACING.xs },
  label: { paddingTop: SPACING.gap },
});
