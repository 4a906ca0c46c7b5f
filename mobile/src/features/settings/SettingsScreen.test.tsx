import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

import { selectProfile } from './profile';

test('a weight out of range is explained and not saved', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await pressButton(/Body weight/);
  fireEvent.changeText(screen.getByLabelText('Weight in kg'), '7');
  await pressButton('Save');

  expect(screen.getByText('Enter a weight between 20 and 400 kg.')).toBeOnTheScreen();
  expect(selectProfile(store.getState()).weightKg).toBeNull();
});
