import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';

import { WorkoutSummaryScreen } from './summary/WorkoutSummaryScreen';
import { WorkoutScreen } from './WorkoutScreen';

export function GymScreen({ occurrence }: OccurrenceScreenProps) {
  const [isEditing, setIsEditing] = useState(false);
  const isDone = occurrence.status === 'done';
  // Back leads from the editor of a done workout to its summary.
  usePreventRemove(isDone && isEditing, () => setIsEditing(false));

  return isDone && !isEditing ? (
    <WorkoutSummaryScreen occurrence={occurrence} onEdit={() => setIsEditing(true)} />
  ) : (
    <WorkoutScreen occurrence={occurrence} onFinish={() => setIsEditing(false)} />
  );
}
