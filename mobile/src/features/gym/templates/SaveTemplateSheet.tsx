import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { commitWithUndo } from '@/components/feedback/toast';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';

import type { Workout } from '../workout';
import { createTemplateNameSchema, putTemplate, suggestTemplateName } from './templates';

interface SaveTemplateSheetProps {
  workout: Workout;
  initialName: string;
  /** The template that the workout started from, which can be updated instead. */
  sourceTemplateId: string | null;
  onClose: () => void;
}

export function SaveTemplateSheet({
  workout,
  initialName,
  sourceTemplateId,
  onClose,
}: SaveTemplateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const [newTemplateId] = useState(useServices().system.createId);
  const sourceTemplate = sourceTemplateId === null ? null : getData(records, 'template', sourceTemplateId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createTemplateNameSchema(records, newTemplateId) })),
    defaultValues: { name: suggestTemplateName(records, initialName) },
  });

  function saveTemplate(templateId: string, name: string) {
    onClose();
    dispatch(commitWithUndo([putTemplate(templateId, name, workout)], t('gym.templates.saved', { name })));
  }

  const saveNewTemplate = handleSubmit(({ name }) => saveTemplate(newTemplateId, name));

  return (
    <BottomSheet
      title={t('gym.templates.saveAs')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('gym.templates.saveNew')} onPress={saveNewTemplate} />
          {sourceTemplateId !== null && sourceTemplate && (
            <Button
              variant="secondary"
              label={t('gym.templates.update', { name: sourceTemplate.name })}
              onPress={() => saveTemplate(sourceTemplateId, sourceTemplate.name)}
            />
          )}
        </>
      }
    >
      <ControlledTextField
        selectTextOnFocus
        control={control}
        name="name"
        label={t('gym.name')}
        onSubmitEditing={saveNewTemplate}
      />
    </BottomSheet>
  );
}
