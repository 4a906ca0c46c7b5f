import { expect, test } from '@playwright/test';

import { putTemplate } from '@/features/gym/templates/templates';
import { isCompleted } from '@/features/gym/workout';
import { appendRound, updateEntry } from '@/features/gym/workoutEdits';
import { getRestSpan } from '@/features/gym/workoutSession';
import { buildEntry, openWorkout, startWorkout } from '@dev/testing/workouts';

import { createDevicePair, syncDevices } from './support/devices';

test('a set completed on one phone and a set added on another both survive a sync', async () => {
  const [first, second] = await createDevicePair();
  first.commit([putTemplate('legs', 'Legs', [[buildEntry('squat')], [buildEntry('lunge')]])]);
  const firstSession = startWorkout(first, 'workout', [], { templateId: 'legs' });
  firstSession.saveWorkout(firstSession.readWorkout());
  await syncDevices(first, second);
  const secondSession = openWorkout(second, 'workout');

  firstSession.toggleSets(1);
  const workout = secondSession.readWorkout();
  const squat = workout.flat()[0]!;
  secondSession.saveWorkout(updateEntry(workout, squat, { sets: appendRound(squat.sets, () => 'added') }));
  await syncDevices(first, second, first);

  expect(firstSession.readSets().map(isCompleted)).toEqual([false, false, true]);
  expect(secondSession.readWorkout()).toEqual(firstSession.readWorkout());
  expect(getRestSpan(second.getRecords(), 'workout')).not.toBeNull();
});
