import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { getExercise } from '@/features/gym/exercises';
import { describeSet } from '@/features/gym/labels';
import { MuscleMap } from '@/features/gym/MuscleMap';
import { countSetsByMuscle, listCompletedSets } from '@/features/gym/workoutMetrics';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';

import type { DoneEntry } from '../doneEntry';
import { formatMeasure } from '../labels';
import { LegendRow } from '../LegendRow';
import { getPeriod, isInRange } from '../periods';
import { CollapsibleList } from './CollapsibleList';
import { listExerciseProgress } from './exerciseProgress';
import { ExerciseSheet } from './ExerciseSheet';
import type { KindSectionProps } from './types';

function WeekMuscles({ history }: { history: DoneEntry[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const week = getPeriod('week', useToday(), formatter.firstWeekday);
  const sets = history
    .filter(({ date }) => isInRange(date, week))
    .flatMap(({ occurrence }) => listCompletedSets(records, occurrence.key));
  const setCountByMuscle = countSetsByMuscle(records, sets);
  const legendItems = [...setCountByMuscle].map(([muscle, setCount]) => ({
    label: t(`gym.muscles.${muscle}`),
    value: formatter.formatNumber(setCount, 1),
  }));
  return (
    <>
      <SectionTitle title={t('stats.activity.muscles')} />
      <Card>
        <MuscleMap setCountByMuscle={setCountByMuscle} height={200} />
        {legendItems.length > 0 && <LegendRow items={legendItems} />}
        <Text variant="caption" color="textSecondary" isCentered>
          {t(legendItems.length > 0 ? 'stats.activity.musclesHint' : 'stats.activity.noMuscles')}
        </Text>
      </Card>
    </>
  );
}

export function GymSection({ history }: KindSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const exercises = useMemo(() => listExerciseProgress(records, history), [records, history]);
  const [openExerciseId, setOpenExerciseId] = useState<string | null>(null);
  const openExercise = exercises.find(({ exerciseId }) => exerciseId === openExerciseId);
  return (
    <>
      <WeekMuscles history={history} />
      <CollapsibleList
        testID="exercise-progress"
        title={t('stats.activity.exercises')}
        rows={exercises}
        renderRow={({ exerciseId, bestSet, workouts }) => (
          <ListRow
            key={exerciseId}
            title={getExercise(records, exerciseId).name}
            description={[
              t('stats.activity.bestSet', { set: describeSet(bestSet, formatter) }),
              formatMeasure('workouts', workouts.length, formatter),
            ].join(' · ')}
            onPress={() => setOpenExerciseId(exerciseId)}
          />
        )}
      />
      {openExercise && (
        <ExerciseSheet
          name={getExercise(records, openExercise.exerciseId).name}
          progress={openExercise}
          onClose={() => setOpenExerciseId(null)}
        />
      )}
    </>
  );
}
