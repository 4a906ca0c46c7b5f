import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { commitWithUndo } from '@/components/feedback/toast';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRuntime, useServices } from '@/contexts/RuntimeContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import { goBack } from '@/lib/navigation';

import { WorkoutEditor } from '../editor/WorkoutEditor';
import { getExerciseHistory } from '../exerciseHistory';
import type { Workout } from '../workout';
import { removeSets } from '../workoutEdits';
import { buildTemplateWorkout, createTemplateNameSchema, putTemplate } from './templates';

function TemplateForm({ templateId, initialName }: { templateId: string; initialName?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const history = getExerciseHistory(records);
  const formSchema = z.object({
    name: createTemplateNameSchema(records, templateId),
    workout: z.custom<Workout>().refine(({ length }) => length > 0, t('gym.templates.exerciseRequired')),
  });
  // Starts from the values that a workout would get, so that saving a new name does not undo the progress.
  const [initialWorkout] = useState(() => buildTemplateWorkout(records, history, templateId, templateId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName ?? '', workout: initialWorkout },
  });
  const { ref: nameRef, ...nameField } = useController({ control, name: 'name' }).field;
  const { value: workout, onChange: setWorkout } = useController({ control, name: 'workout' }).field;
  const guard = useDiscardGuard(formState.isDirty);

  function closeForm() {
    guard.allowLeaving();
    goBack();
  }

  const saveTemplate = handleSubmit(({ name }) => {
    dispatch(commitChanges([putTemplate(templateId, name, workout)]));
    closeForm();
  });

  function deleteTemplate() {
    const message = t('gym.templates.deleted', { name: initialName });
    dispatch(commitWithUndo([{ collection: 'template', id: templateId, data: null }], message));
    closeForm();
  }

  return (
    <Screen
      testID="template-form"
      header={
        <StackHeader
          leadingAction="cancel"
          title={t(initialName ? 'gym.templates.edit' : 'gym.templates.create')}
          trailing={
            initialName !== undefined && (
              <IconButton icon="trash-outline" label={t('gym.templates.delete')} onPress={deleteTemplate} />
            )
          }
        />
      }
      footer={<Button label={t('common.save')} onPress={saveTemplate} />}
    >
      <Card>
        <TextField
          ref={nameRef}
          label={t('gym.name')}
          placeholder={t('gym.templates.namePlaceholder')}
          value={nameField.value}
          error={formState.errors.name?.message}
          onChangeText={nameField.onChange}
        />
      </Card>
      <FieldError message={formState.errors.workout?.message} />
      <WorkoutEditor
        workout={workout}
        history={history}
        onChange={setWorkout}
        onDeleteSets={(setIds) => setWorkout(removeSets(workout, setIds))}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

export function NewTemplateScreen() {
  const [templateId] = useState(useServices().system.createId);
  return (
    <HistoryGate>
      <TemplateForm templateId={templateId} />
    </HistoryGate>
  );
}

export function EditTemplateScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useRuntime();
  const [template] = useState(() => getData(store.getState().records, 'template', id));
  if (!template) {
    return (
      <Screen header={<StackHeader title={t('gym.templates.edit')} />}>
        <EmptyState icon="trash" title={t('gym.templates.missing')} />
      </Screen>
    );
  }
  return (
    <HistoryGate>
      <TemplateForm templateId={id} initialName={template.name} />
    </HistoryGate>
  );
}
