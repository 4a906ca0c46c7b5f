import { act, fireEvent, screen } from 'expo-router/testing-library';

import { startTimer } from '@/features/timers/timerActions';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };

test('the language follows the phone', async () => {
  await renderApp({ language: 'tr' });

  expect(screen.getByText('Plan yok — + simgesine dokun')).toBeOnTheScreen();
});

test('a saved event gets an arc and an agenda row', async () => {
  await renderApp();

  await pressButton('Add item');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Call');
  await pressButton('Save');

  expect(screen.getAllByTestId(/^arc-/, HIDDEN)).toHaveLength(1);
  expect(screen.getByText('09:00 – 09:30')).toBeOnTheScreen();
});

test('overlapping events each get an arc', async () => {
  await renderApp({ changes: [buildItemChange('A'), buildItemChange('B', { startTime: '10:15' })] });

  expect(screen.getAllByTestId(/^arc-/, HIDDEN)).toHaveLength(2);
});

test('a third timer is refused with a message', async () => {
  const { store } = await renderApp({ changes: ['A', 'B', 'C'].map((id) => buildItemChange(id)) });
  act(() => ['A', 'B'].forEach((key) => store.dispatch(startTimer(key))));

  await pressButton('Start C');

  expect(screen.getByText('Two timers already running')).toBeOnTheScreen();
});

test.each([60, null])(
  'an item of length %s that is done after 20 minutes shows 20 minutes',
  async (durationMin) => {
    const { services } = await renderApp({ changes: [buildItemChange('Report', { durationMin })] });

    await pressButton('Start Report');
    act(() => services.clock.advanceBy(20 * MINUTE_MS));
    await pressButton('Done');

    expect(screen.getByText('09:00 – 09:20 · 20 min')).toBeOnTheScreen();
  },
);

test.each([
  ['2027-01-16', 0],
  ['2027-01-18', 1],
])('opening %s from Month shows %i arcs of a weekdays series', async (date, expectedCount) => {
  await renderApp({
    url: '/month',
    changes: [buildItemChange('Stand-up', { startDate: '2027-01-15', repeat: 'weekdays' })],
  });

  await act(async () => fireEvent.press(screen.getByTestId(`day-${date}`)));

  expect(screen.getByTestId('day-screen')).toBeVisible();
  expect(screen.queryAllByTestId(/^arc-/, HIDDEN)).toHaveLength(expectedCount);
});

test('a running stopwatch re-renders only its digits each second', async () => {
  const { services } = await renderApp({ changes: [buildItemChange('Call')] });
  await pressButton('Start Call');
  const getAllProps = () =>
    screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map((node) => node.props);
  const previousProps = new Set(getAllProps());

  act(() => services.clock.advanceBy(SECOND_MS));

  const changedContents = getAllProps()
    .filter((props) => !previousProps.has(props))
    .map((props) => props.children);
  expect(new Set(changedContents)).toEqual(new Set(['00:01']));
});
