import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

import type { Exercise } from '../exercises';
import { describeMuscles } from '../labels';

interface ExerciseOptionProps {
  exercise: Exercise;
  isSelected: boolean;
  isInWorkout: boolean;
  onPress: () => void;
  /** Offered for custom exercises. */
  onEdit: () => void;
}

export function ExerciseOption({ exercise, isSelected, isInWorkout, onPress, onEdit }: ExerciseOptionProps) {
  const { t } = useTranslation();
  const { name, equipment, primaryMuscles, isTimed } = exercise;
  const details = [
    describeMuscles(primaryMuscles),
    t(equipment ? `gym.equipment.${equipment}` : 'gym.custom.label'),
  ];
  const icon = isTimed ? 'stopwatch' : equipment === 'bodyweight' ? 'body' : 'barbell';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={isInWorkout}
        onPress={onPress}
        style={[styles.row, styles.option]}
      >
        {isSelected ? (
          <IconTile icon="checkmark" color="primary" isFilled />
        ) : (
          <IconTile icon={icon} color="gym" />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {isInWorkout ? t('gym.picker.alreadyAdded') : details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      {equipment === null && (
        <IconButton
          icon="pencil"
          variant="plain"
          label={t('gym.custom.editNamed', { name })}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  option: { flex: 1, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
