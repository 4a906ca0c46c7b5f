import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRecords } from '@/hooks/useStore';

import { getExercise } from '../exercises';
import { formatRecordValue } from '../labels';
import type { PersonalRecord } from '../personalRecords';
import type { FlatSet } from '../workout';

/** One row for each exercise, with a line for each of its records. */
export function RecordsCard({ newRecords }: { newRecords: PersonalRecord<FlatSet>[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const exerciseIds = [...new Set(newRecords.map(({ set }) => set.exerciseId))];
  return (
    <ListCard testID="personal-records">
      {exerciseIds.map((exerciseId) => (
        <ListRow
          key={exerciseId}
          leading={<IconTile icon="trophy" color="reading" />}
          title={getExercise(records, exerciseId).name}
          description={newRecords
            .filter(({ set }) => set.exerciseId === exerciseId)
            .map((record) => `${t(`gym.records.${record.metric}`)}: ${formatRecordValue(record, formatter)}`)
            .join('\n')}
        />
      ))}
    </ListCard>
  );
}
