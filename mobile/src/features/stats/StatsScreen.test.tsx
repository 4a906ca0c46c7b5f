import { act, fireEvent, screen } from 'expo-router/testing-library';

import { finishOccurrence } from '@/features/timers/timerActions';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { buildDoneItem, buildTrackLog } from '@dev/testing/doneItems';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

test('the first done item replaces the empty state and is celebrated', async () => {
  const { store } = await renderApp({ url: '/stats', changes: [buildItemChange('A'), buildItemChange('B')] });
  expect(screen.getByText('No activities yet')).toBeOnTheScreen();

  await act(async () => store.dispatch(finishOccurrence('A')));

  expect(screen.getByText('1 of 2 done today')).toBeOnTheScreen();
  expect(screen.getByText('First step')).toBeOnTheScreen();
});

test('the running page names its chart values and the best pace', async () => {
  const changes = [...buildDoneItem('Run', '2027-01-08', { kind: 'run' }), buildTrackLog('Run', 6000)];

  await renderApp({ url: '/activity/run', changes });

  expect(screen.getByLabelText(/^January 2027\..*8[^.]*: 6 km/)).toBeOnTheScreen();
  expect(screen.getByText('05:00 /km')).toBeOnTheScreen();
});

test('a saved project appears on the Stats tab', async () => {
  await renderApp({ url: '/stats' });

  await pressButton(/^New project/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Thesis');
  await pressButton('Save');

  expect(screen.getByTestId('project-list')).toHaveTextContent(/Thesis.*0 of 10/);
});
