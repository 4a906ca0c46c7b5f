import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { ActivityKind } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { renderApp } from '@dev/testing/renderApp';

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function startSession(kind: ActivityKind) {
  const { services } = await renderApp({
    url: '/session/item',
    changes: [buildItemChange('item', { kind })],
  });
  await pressButton('Start now');
  return services;
}

test('a recorded run ends in a summary with its splits', async () => {
  const { location } = await startSession('run');
  await act(() => location.replayTrace(750));
  await pressButton('Done');

  expect(screen.getAllByTestId('split')).toHaveLength(2);
});

test('the page counter gives the reading rate', async () => {
  const { clock } = await startSession('reading');
  await act(async () => clock.advanceBy(2 * MINUTE_MS));
  await pressButton('Next page');

  expect(screen.getByText('Pages per hour: 30')).toBeOnTheScreen();
});

test('skipping a focus round starts its break', async () => {
  await startSession('focus');
  await pressButton('Skip round');

  expect(screen.getByTestId('phase-time')).toHaveTextContent('05:00');
});

test('a round that is skipped between two seconds of a paused timer shows its break', async () => {
  const { clock } = await startSession('focus');
  await act(async () => clock.advanceBy(10_400));
  await pressButton('Pause');
  await pressButton('Skip round');

  expect(screen.getByTestId('phase-time')).toHaveTextContent('05:00');
});
