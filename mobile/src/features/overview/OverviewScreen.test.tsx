import { act, screen } from 'expo-router/testing-library';

import { DAY_MS, SECOND_MS } from '@/lib/time/localDate';
import { renderApp } from '@dev/testing/renderApp';

test('returning to the app on the next day opens the overview', async () => {
  const { services } = await renderApp();

  act(() => services.system.setForeground(false));
  act(() => services.clock.advanceBy(DAY_MS));
  act(() => services.system.setForeground(true));
  await act(async () => jest.advanceTimersByTime(SECOND_MS));

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});
