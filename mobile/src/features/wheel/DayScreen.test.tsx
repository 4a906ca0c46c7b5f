import { screen } from 'expo-router/testing-library';

import { renderApp } from '@dev/testing/renderApp';

test('an empty day invites the user to add an item', async () => {
  await renderApp();

  expect(screen.getByText('Nothing planned — tap +')).toBeOnTheScreen();
});
