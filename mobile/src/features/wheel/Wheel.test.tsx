// Renders without expo-router's test library, which replaces Reanimated with a mock that runs no reaction.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/shell/AppProviders';
import { startApp } from '@/shell/startApp';
import { writeSeed } from '@dev/demo/seedStorage';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { DayScreen } from './DayScreen';
import * as dialShapes from './dialShapes';

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  await writeSeed(services, [
    buildItemChange('Call'),
    buildItemChange('Pills', { startTime: '23:57', durationMin: 1 }),
  ]);
  await startApp(services).waitForHistory();
  render(
    <AppProviders services={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DayScreen />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
});

async function stepForward() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('a screen reader steps through the items', async () => {
  await stepForward();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '10:00, Planned, Call, 10:00 – 10:30',
  });
});

test('a screen reader reaches a one-minute item just before midnight', async () => {
  await stepForward();
  await stepForward();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /Pills, 23:57/ });
});

test('dragging the dial re-renders no arc', async () => {
  const buildDialShapes = jest.spyOn(dialShapes, 'buildDialShapes');
  const right = { x: 350, y: 200, absoluteX: 350, absoluteY: 300 };
  const top = { x: 200, y: 50, absoluteX: 200, absoluteY: 150, velocityX: 0, velocityY: 0 };

  act(() =>
    fireGestureHandler(getByGestureTestId('wheel-spin'), [
      { state: State.BEGAN, ...right },
      { state: State.ACTIVE, ...right },
      top,
      { state: State.END, ...top },
    ]),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByTestId('cursor-time')).toHaveTextContent('15:00');
  expect(buildDialShapes).not.toHaveBeenCalled();
});
