import { fireEvent, screen } from 'expo-router/testing-library';

import { buildRunningChanges } from '@/features/timers/timerChanges';
import { toInstantMs } from '@/lib/time/localDate';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { renderApp } from '@dev/testing/renderApp';
import { buildEntry } from '@dev/testing/workouts';

import { putTemplate } from './templates/templates';

function renderRunningWorkout(sets = [{}]) {
  const intervals = [{ startMs: toInstantMs('2027-01-11', '08:00'), endMs: null }];
  return renderApp({
    url: '/session/push',
    now: '2027-01-11T09:00',
    changes: [
      putTemplate('template', 'Push', [[buildEntry('bench-press', sets)]]),
      buildItemChange('push', { kind: 'gym', templateId: 'template' }),
      ...buildRunningChanges({ itemId: 'push', occurrenceDate: null }, intervals),
    ],
  });
}

test('a logged set starts the rest and appears in the summary', async () => {
  await renderRunningWorkout();

  fireEvent.changeText(screen.getByLabelText('Weight in kg, Set 1'), '65,5');
  fireEvent.press(screen.getByLabelText('Done, Set 1'));
  expect(screen.getByTestId('rest-time')).toHaveTextContent('1:30');
  fireEvent.press(screen.getByText('Finish'));

  expect(screen.getByText('65.5 kg × 10')).toBeOnTheScreen();
  expect(screen.getByTestId('calories')).toHaveTextContent('420 kcal');
});

test('an exercise is found and added', async () => {
  await renderRunningWorkout();

  fireEvent.press(screen.getByText('Add exercises'));
  fireEvent.changeText(screen.getByLabelText('Search exercises'), 'side plank');
  fireEvent.press(screen.getByText('Side Plank'));
  fireEvent.press(screen.getByText('Add 1 exercise'));

  expect(screen.getByLabelText('Time, Set 1 left')).toBeOnTheScreen();
});

test('correcting an invalid weight does not overwrite a set that was completed meanwhile', async () => {
  await renderRunningWorkout([{}, {}]);
  fireEvent.changeText(screen.getByLabelText('Weight in kg, Set 1'), '6500');
  fireEvent(screen.getByLabelText('Weight in kg, Set 1'), 'blur');
  fireEvent.press(screen.getByLabelText('Done, Set 2'));

  fireEvent.changeText(screen.getByLabelText('Weight in kg, Set 1'), '65');

  expect(screen.getByLabelText('Weight in kg, Set 2')).toHaveDisplayValue('60');
});
