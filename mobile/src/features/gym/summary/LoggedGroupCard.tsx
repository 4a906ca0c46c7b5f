import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRecords } from '@/hooks/useStore';

import { getExercise } from '../exercises';
import { describeSet, describeSetPosition } from '../labels';
import { getSetNumber } from '../setOrder';
import { SupersetLabel } from '../SupersetLabel';
import type { ExerciseGroup, Workout } from '../workout';

interface LoggedGroupCardProps {
  workout: Workout;
  group: ExerciseGroup;
  recordSetIds: ReadonlySet<string>;
}

export function LoggedGroupCard({ workout, group, recordSetIds }: LoggedGroupCardProps) {
  const formatter = useFormatter();
  const records = useRecords();
  return (
    <Card>
      <SupersetLabel workout={workout} group={group} />
      {group.map(({ exerciseId, sets, note }) => (
        <View key={exerciseId} style={styles.exercise}>
          <Text variant="bodyStrong">{getExercise(records, exerciseId).name}</Text>
          {note !== '' && (
            <Text variant="caption" color="gymText">
              {note}
            </Text>
          )}
          {sets.map((set) => (
            <View key={set.id} accessible style={styles.row}>
              <Text variant="caption" color="textSecondary" style={styles.position}>
                {describeSetPosition(set, getSetNumber(sets, set))}
              </Text>
              {recordSetIds.has(set.id) && <Icon name="trophy" size={14} color="reading" />}
              <Text variant="label">{describeSet(set, formatter)}</Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  exercise: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1 },
});
