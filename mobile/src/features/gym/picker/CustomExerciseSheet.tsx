import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { RecordData } from '@/lib/records/types';

import { MUSCLES, type Muscle } from '../catalog/exerciseCatalog';
import { DEFAULT_MET, MET_CATEGORIES } from '../catalog/metCategories';
import { listExercises } from '../exercises';
import { createNameSchema } from '../textRules';

const EFFORT_CATEGORIES = ['lightCalisthenics', 'resistance', 'heavyResistance'] as const;

interface CustomExerciseSheetProps {
  /** An id without a record creates the exercise, starting from `initialName` and `initialMuscle`. */
  exerciseId: string;
  initialName: string;
  initialMuscle: Muscle | null;
  onCreate: (id: string, name: string) => void;
  onClose: () => void;
}

export function CustomExerciseSheet(props: CustomExerciseSheetProps) {
  const { exerciseId, initialName, initialMuscle, onCreate, onClose } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const [isDeleting, setIsDeleting] = useState(false);
  const storedExercise = getData(records, 'exercise', exerciseId);
  const takenNames = listExercises(records).flatMap(({ id, name }) => (id === exerciseId ? [] : name));
  const formSchema = z.object({
    name: createNameSchema(takenNames, t('gym.custom.duplicate')),
    options: z.custom<Omit<RecordData<'exercise'>, 'name'>>(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: storedExercise?.name ?? initialName,
      options: storedExercise ?? {
        muscles: initialMuscle ? [initialMuscle] : [],
        isSided: false,
        isTimed: false,
        met: DEFAULT_MET,
        isArchived: false,
      },
    },
  });
  const { value: options, onChange: setOptions } = useController({ control, name: 'options' }).field;

  function storeExercise(data: RecordData<'exercise'>) {
    dispatch(commitChanges([{ collection: 'exercise', id: exerciseId, data }]));
    onClose();
  }

  const saveExercise = handleSubmit(({ name }) => {
    storeExercise({ ...options, name });
    if (!storedExercise) onCreate(exerciseId, name);
  });

  function toggleMuscle(muscle: Muscle) {
    const { muscles } = options;
    setOptions({
      ...options,
      muscles: muscles.includes(muscle) ? muscles.filter((other) => other !== muscle) : [...muscles, muscle],
    });
  }

  return (
    <FormSheet
      title={t(storedExercise ? 'gym.custom.edit' : 'gym.custom.create')}
      isDirty={formState.isDirty}
      onSave={saveExercise}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('gym.name')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Text variant="label" color="textSecondary">
        {t('gym.custom.muscles')}
      </Text>
      <ChipRow>
        {MUSCLES.map((muscle) => (
          <Chip
            key={muscle}
            isMultiSelect
            label={t(`gym.muscles.${muscle}`)}
            isSelected={options.muscles.includes(muscle)}
            onPress={() => toggleMuscle(muscle)}
          />
        ))}
      </ChipRow>
      <ListCard>
        <SwitchRow
          title={t('gym.custom.sided')}
          isOn={options.isSided}
          onChange={(isSided) => setOptions({ ...options, isSided })}
        />
        <SwitchRow
          title={t('gym.exercise.timed')}
          isOn={options.isTimed}
          onChange={(isTimed) => setOptions({ ...options, isTimed })}
        />
      </ListCard>
      <Text variant="label" color="textSecondary">
        {t('gym.custom.effort')}
      </Text>
      <SegmentedControl<number>
        options={EFFORT_CATEGORIES.map((category) => ({
          value: MET_CATEGORIES[category].met,
          label: t(`gym.custom.efforts.${category}`),
        }))}
        value={options.met}
        onChange={(met) => setOptions({ ...options, met })}
      />
      {storedExercise && (
        <Button
          size="small"
          variant="destructive"
          label={t('common.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {storedExercise && isDeleting && (
        <ConfirmSheet
          title={t('gym.custom.deleteTitle', { name: storedExercise.name })}
          message={t('gym.custom.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => storeExercise({ ...storedExercise, isArchived: true })}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
