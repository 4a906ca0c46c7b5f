import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { getActualSpan } from '@/features/items/occurrence';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { SessionHeader } from '@/features/timers/SessionHeader';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { getLocalDate } from '@/lib/time/localDate';

import { listNewRecords } from '../personalRecords';
import { SaveTemplateSheet } from '../templates/SaveTemplateSheet';
import { flattenWorkout, groupSets, isCompleted } from '../workout';
import { countSetsByMuscle, listCompletedSets } from '../workoutMetrics';
import { getEarlierHistory, getTemplateId, getWorkout } from '../workoutSession';
import { LoggedGroupCard } from './LoggedGroupCard';
import { MusclesCard } from './MusclesCard';
import { RecordsCard } from './RecordsCard';
import { TotalsCard } from './TotalsCard';

export function WorkoutSummaryScreen({ occurrence, onEdit }: OccurrenceScreenProps & { onEdit: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const today = useToday();
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);
  const sets = listCompletedSets(records, occurrence.key);
  const flatSets = flattenWorkout(getWorkout(records, occurrence)).filter(isCompleted);
  const workout = groupSets(flatSets);
  const newRecords = listNewRecords(getEarlierHistory(records, occurrence), flatSets);
  const recordSetIds = new Set(newRecords.map(({ set }) => set.id));
  const setCountByMuscle = countSetsByMuscle(records, sets);
  const span = getActualSpan(occurrence);
  const date = formatter.formatRelativeDate(span ? getLocalDate(span.startMs) : occurrence.startDate, today);
  const subtitle = span ? `${date} · ${formatter.formatTimeSpan(span.startMs, span.endMs)}` : date;

  return (
    <Screen
      testID="workout-summary"
      header={<SessionHeader occurrence={occurrence} subtitle={subtitle} />}
      footer={
        sets.length > 0 && (
          <Button
            icon="bookmark-outline"
            label={t('gym.templates.saveAs')}
            onPress={() => setIsSavingTemplate(true)}
          />
        )
      }
    >
      <TotalsCard occurrence={occurrence} sets={sets} />
      {newRecords.length > 0 && (
        <>
          <SectionTitle title={t('gym.records.title')} />
          <RecordsCard newRecords={newRecords} />
        </>
      )}
      {setCountByMuscle.size > 0 && (
        <>
          <SectionTitle title={t('gym.summary.muscles')} />
          <MusclesCard setCountByMuscle={setCountByMuscle} />
        </>
      )}
      {sets.length > 0 ? (
        <SectionTitle
          title={t('gym.summary.exercises')}
          trailing={
            <Button size="small" variant="ghost" icon="pencil" label={t('common.edit')} onPress={onEdit} />
          }
        />
      ) : (
        <EmptyState
          icon="barbell"
          color="gym"
          title={t('gym.summary.emptyTitle')}
          description={t('gym.summary.empty')}
          action={{ label: t('gym.summary.logSets'), onPress: onEdit }}
        />
      )}
      {workout.map((group) => (
        <LoggedGroupCard
          key={group[0]?.exerciseId}
          workout={workout}
          group={group}
          recordSetIds={recordSetIds}
        />
      ))}
      {isSavingTemplate && (
        <SaveTemplateSheet
          workout={workout}
          initialName={occurrence.title}
          sourceTemplateId={getTemplateId(records, occurrence)}
          onClose={() => setIsSavingTemplate(false)}
        />
      )}
    </Screen>
  );
}
