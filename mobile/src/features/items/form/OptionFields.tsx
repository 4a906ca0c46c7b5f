import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/FieldError';
import { SelectRow } from '@/components/form/SelectRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppSelector } from '@/hooks/useStore';
import { listRecords } from '@/lib/records/queries';
import type { LiveRecord } from '@/lib/records/types';

import { describeRepeat, listReminderOptions } from '../labels';
import { RepeatSheet } from './RepeatSheet';
import type { ItemFieldProps } from './types';

export function OptionFields({ item, onChange, error }: ItemFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const projects = useAppSelector((state) => listRecords(state.records, 'project'));
  const templates = useAppSelector((state) => listRecords(state.records, 'template'));
  const [isRepeatOpen, setIsRepeatOpen] = useState(false);

  function listNamedOptions(records: readonly LiveRecord<'project' | 'template'>[]) {
    const options = records.map(({ id, data }) => ({ value: id, label: data.name }));
    options.sort((first, second) => first.label.localeCompare(second.label, formatter.localeTag));
    return [{ value: null, label: t('items.unassigned') }, ...options];
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="repeat"
          title={t('items.repeat')}
          value={describeRepeat(item, formatter)}
          onPress={() => setIsRepeatOpen(true)}
        />
        {item.startTime !== null && (
          <SelectRow
            icon="notifications-outline"
            title={t('items.reminder')}
            options={listReminderOptions(item.reminderMin, formatter)}
            value={item.reminderMin}
            onChange={(reminderMin) => onChange({ reminderMin })}
          />
        )}
        <SelectRow
          icon="flag-outline"
          title={t('items.project')}
          options={listNamedOptions(projects)}
          value={item.projectId}
          onChange={(projectId) => onChange({ projectId })}
          action={{ label: t('items.newProject'), onPress: () => router.push('/project/new') }}
        />
        {item.kind === 'gym' && templates.length > 0 && (
          <SelectRow
            icon="list-outline"
            title={t('items.template')}
            options={listNamedOptions(templates)}
            value={item.templateId}
            onChange={(templateId) => onChange({ templateId })}
          />
        )}
      </ListCard>
      <FieldError message={error} />
      {isRepeatOpen && <RepeatSheet item={item} onChange={onChange} onClose={() => setIsRepeatOpen(false)} />}
    </>
  );
}
