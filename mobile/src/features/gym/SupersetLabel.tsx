import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import type { ExerciseGroup, Workout } from './workout';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** "Superset A". Renders nothing for a single exercise. */
export function SupersetLabel({ workout, group }: { workout: Workout; group: ExerciseGroup }) {
  const { t } = useTranslation();
  const index = workout.filter(({ length }) => length > 1).indexOf(group);
  if (index === -1) return null;
  return (
    <Text variant="overline" color="gymText">
      {t('gym.superset', { letter: LETTERS[index] ?? index + 1 })}
    </Text>
  );
}
