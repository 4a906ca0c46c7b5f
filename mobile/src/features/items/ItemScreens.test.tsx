import { fireEvent, screen } from 'expo-router/testing-library';

import { listRecords } from '@/lib/records/queries';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

test.each([
  ['   ', 'Enter a title.'],
  ['x'.repeat(121), 'Use at most 120 characters. This has 121.'],
])('an invalid title gets an inline message and keeps the form (%#)', async (title, expectedMessage) => {
  await renderApp({ url: '/item/new' });

  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});

test.each([
  ['0', '0'],
  ['168', '1'],
  ['soon', '30'],
])('a length of %s hours and %s minutes gets an inline message', async (hours, minutes) => {
  await renderApp({ url: '/item/new?title=Trip&durationMin=45' });

  fireEvent.changeText(screen.getByLabelText('Hours'), hours);
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  await pressButton('Save');

  expect(screen.getByText('Choose a length from 1 minute to 7 days.')).toBeOnTheScreen();
});

test('"1,5" hours is saved as 90 minutes', async () => {
  const { store } = await renderApp({ url: '/item/new?title=Study&durationMin=120' });

  fireEvent.changeText(screen.getByLabelText('Hours'), '1,5');
  await pressButton('Save');

  expect(listRecords(store.getState().records, 'item')).toMatchObject([{ data: { durationMin: 90 } }]);
});

test('a skipped item can be reopened', async () => {
  await renderApp({ url: '/item/Call', changes: [buildItemChange('Call')] });

  await pressButton(/Skip/);
  expect(screen.getByText('GENERAL · SKIPPED')).toBeOnTheScreen();

  await pressButton(/Reopen/);
  expect(screen.getByText('GENERAL · PLANNED')).toBeOnTheScreen();
});

test('a link to a deleted item says so', async () => {
  await renderApp({ url: '/item/missing' });

  expect(screen.getByText('This item no longer exists')).toBeOnTheScreen();
});
