import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { DateTimeButton } from '@/components/form/DateTimeButton';
import { FieldError } from '@/components/form/FieldError';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { commitChanges } from '@/lib/records/commitChanges';

import { projectFormSchema } from './projectFormSchema';
import type { Project } from './projectProgress';

interface ProjectFormProps {
  mode: 'new' | 'edit';
  projectId: string;
  initialProject: Project;
}

export function ProjectForm({ mode, projectId, initialProject }: ProjectFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, trigger, formState } = useForm({
    defaultValues: { ...initialProject, targetCount: String(initialProject.targetCount) },
    resolver: zodResolver(projectFormSchema),
  });
  const { errors, isDirty } = formState;
  const guard = useDiscardGuard(isDirty);

  const saveProject = handleSubmit((data) => {
    dispatch(commitChanges([{ collection: 'project', id: projectId, data }]));
    guard.allowLeaving();
    goBack();
  });

  function renderDateField(name: 'startDate' | 'endDate') {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <DateTimeButton
            mode="date"
            label={t(`items.${name}`)}
            value={field.value}
            onChange={(date) => {
              field.onChange(date);
              void trigger('endDate');
            }}
          />
        )}
      />
    );
  }

  return (
    <Screen
      testID="project-form"
      header={<StackHeader leadingAction="cancel" title={t(`projects.${mode}`)} />}
      footer={<Button label={t('common.save')} onPress={() => void saveProject()} />}
    >
      <Card>
        <Controller
          control={control}
          name="name"
          render={({ field: { ref, value, onChange } }) => (
            <TextField
              ref={ref}
              autoFocus={mode === 'new'}
              label={t('projects.name')}
              placeholder={t('projects.namePlaceholder')}
              returnKeyType="done"
              value={value}
              onChangeText={onChange}
              error={errors.name?.message}
            />
          )}
        />
      </Card>
      <Card>
        <FieldRow label={t('items.start')}>{renderDateField('startDate')}</FieldRow>
        <Divider />
        <FieldRow label={t('items.end')}>{renderDateField('endDate')}</FieldRow>
        <FieldError message={errors.endDate?.message} />
      </Card>
      <Card>
        <Controller
          control={control}
          name="targetCount"
          render={({ field: { ref, value, onChange } }) => (
            <TextField
              ref={ref}
              selectTextOnFocus
              inputMode="numeric"
              label={t('projects.target')}
              value={value}
              onChangeText={onChange}
              error={errors.targetCount?.message}
            />
          )}
        />
        <Text variant="caption" color="textSecondary">
          {t('projects.targetHint')}
        </Text>
      </Card>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
