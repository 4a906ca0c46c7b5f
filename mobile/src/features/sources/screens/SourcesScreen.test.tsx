import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { renderApp } from '@dev/testing/renderApp';

import { buildClubSource, putSource } from '../sourceRecords';

test('switching on the phone calendars lists each calendar with a switch', async () => {
  await renderApp({ url: '/sources' });

  await act(async () => fireEvent(screen.getByLabelText('Show phone calendars'), 'valueChange', true));

  expect(screen.getByRole('switch', { name: 'Family' })).toBeChecked();
});

test('pulling down requests a source again and shows its error', async () => {
  const changes = [putSource(buildClubSource({ id: 'home', name: 'Home FC' }))];
  const { services } = await renderApp({ url: '/sources', changes });
  const countRequests = () =>
    services.network.requestedUrls.filter((url) => url.includes('club=home')).length;
  const initialCount = countRequests();

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(countRequests()).toBe(initialCount + 1);
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
});
