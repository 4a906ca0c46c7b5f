import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { getLocalDate } from '@/lib/time/localDate';

import type { ExerciseLog } from './exerciseHistory';
import type { Exercise } from './exercises';
import { describeMuscles, describeSet, formatRecordValue } from './labels';
import { MuscleMap } from './MuscleMap';
import { listExerciseRecords } from './personalRecords';
import { listWorkingSets, weighMuscles } from './workoutMetrics';

const MAX_LOG_COUNT = 10;

interface ExerciseHistorySheetProps {
  exercise: Exercise;
  logs: readonly ExerciseLog[] | undefined;
  onClose: () => void;
}

export function ExerciseHistorySheet({ exercise, logs, onClose }: ExerciseHistorySheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const muscleWeights = weighMuscles(exercise);
  const personalRecords = logs ? listExerciseRecords(logs) : [];

  function describeLog({ sets }: ExerciseLog): string {
    const workingSets = listWorkingSets(sets);
    return (workingSets.length > 0 ? workingSets : sets)
      .map((set) => describeSet(set, formatter, true))
      .join(' · ');
  }

  return (
    <BottomSheet title={exercise.name} onClose={onClose}>
      <Card>
        <MuscleMap setCountByMuscle={muscleWeights} height={170} />
        <Text variant="caption" color="textSecondary" isCentered>
          {describeMuscles([...muscleWeights.keys()])}
        </Text>
      </Card>
      {personalRecords.length > 0 && (
        <ListCard>
          {personalRecords.map((record) => (
            <ListRow
              key={record.metric}
              icon="trophy-outline"
              title={t(`gym.records.${record.metric}`)}
              value={formatRecordValue(record, formatter)}
            />
          ))}
        </ListCard>
      )}
      <SectionTitle title={t('gym.exercise.history')} />
      {logs ? (
        <ListCard>
          {logs.slice(0, MAX_LOG_COUNT).map((log) => (
            <ListRow
              key={log.sessionId}
              title={formatter.formatRelativeDate(getLocalDate(log.startMs), today)}
              description={describeLog(log)}
            />
          ))}
        </ListCard>
      ) : (
        <Text color="textSecondary">{t('gym.exercise.noHistory')}</Text>
      )}
    </BottomSheet>
  );
}
