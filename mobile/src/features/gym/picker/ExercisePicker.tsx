import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { useRecords } from '@/hooks/useStore';

import type { Muscle } from '../catalog/exerciseCatalog';
import type { ExerciseHistory } from '../exerciseHistory';
import { listExercises, type Exercise } from '../exercises';
import type { Workout } from '../workout';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseOption } from './ExerciseOption';
import { MuscleFilter } from './MuscleFilter';
import { buildSearchIndex, searchExercises } from './searchExercises';

interface ExercisePickerProps {
  /** `replace` reports the first exercise that is pressed. */
  mode: 'add' | 'replace';
  workout: Workout;
  history: ExerciseHistory;
  onSelect: (exercises: Exercise[], isSuperset: boolean) => void;
  onClose: () => void;
}

function PickerContent({
  title,
  mode,
  workout,
  history,
  onSelect,
  onClose,
}: ExercisePickerProps & { title: string }) {
  const { t } = useTranslation();
  const { createId } = useServices().system;
  const records = useRecords();
  const [query, setQuery] = useState('');
  const [muscle, setMuscle] = useState<Muscle | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [editedExerciseId, setEditedExerciseId] = useState<string | null>(null);
  const exercises = useMemo(() => listExercises(records), [records]);
  const searchIndex = useMemo(() => buildSearchIndex(exercises, history), [exercises, history]);
  const selectedExercises = selectedIds.flatMap(
    (id) => exercises.find((exercise) => exercise.id === id) ?? [],
  );
  const workoutExerciseIds = new Set(workout.flat().map(({ exerciseId }) => exerciseId));
  const openCustomSheet = () => setEditedExerciseId(createId());

  function pressExercise(exercise: Exercise) {
    if (mode === 'replace') onSelect([exercise], false);
    else if (selectedIds.includes(exercise.id))
      setSelectedIds(selectedIds.filter((id) => id !== exercise.id));
    else setSelectedIds([...selectedIds, exercise.id]);
  }

  /** A new search hides the map, so it also drops the map's filter. */
  function changeQuery(text: string) {
    if (query === '') setMuscle(null);
    setQuery(text);
  }

  function revealCreatedExercise(id: string, name: string) {
    setQuery(name);
    setMuscle(null);
    if (mode === 'add') setSelectedIds([...selectedIds, id]);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
        <Text role="heading" variant="headline" isCentered style={styles.title}>
          {title}
        </Text>
        <IconButton icon="add" label={t('gym.custom.create')} onPress={openCustomSheet} />
      </View>
      <TextField
        isLabelHidden
        label={t('gym.picker.search')}
        placeholder={t('gym.picker.search')}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={query}
        onChangeText={changeQuery}
      />
    </View>
  );
  const footer = selectedExercises.length > 0 && (
    <>
      {selectedExercises.length > 1 && (
        <Button
          size="small"
          variant="secondary"
          icon="link"
          label={t('gym.picker.addSuperset')}
          onPress={() => onSelect(selectedExercises, true)}
        />
      )}
      <Button
        label={t('gym.picker.add', { count: selectedExercises.length })}
        onPress={() => onSelect(selectedExercises, false)}
      />
    </>
  );

  return (
    <>
      <Screen testID="exercise-picker" isScrollable={false} header={header} footer={footer}>
        <FlatList
          data={searchExercises(searchIndex, query, muscle)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <MuscleFilter muscle={muscle} isMapVisible={query === ''} onChange={setMuscle} />
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('gym.picker.emptyTitle')}
              description={t('gym.picker.empty')}
              action={{ label: t('gym.custom.create'), onPress: openCustomSheet }}
            />
          }
          renderItem={({ item: exercise }) => (
            <ExerciseOption
              exercise={exercise}
              isSelected={selectedIds.includes(exercise.id)}
              isInWorkout={workoutExerciseIds.has(exercise.id)}
              onPress={() => pressExercise(exercise)}
              onEdit={() => setEditedExerciseId(exercise.id)}
            />
          )}
        />
      </Screen>
      {editedExerciseId !== null && (
        <CustomExerciseSheet
          exerciseId={editedExerciseId}
          initialName={query}
          initialMuscle={muscle}
          onCreate={revealCreatedExercise}
          onClose={() => setEditedExerciseId(null)}
        />
      )}
    </>
  );
}

export function ExercisePicker(props: ExercisePickerProps) {
  const { t } = useTranslation();
  const title = t(props.mode === 'add' ? 'gym.addExercises' : 'gym.exercise.replace');
  return (
    <ModalLayer label={title} animationType="slide" onClose={props.onClose}>
      <PickerContent {...props} title={title} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
