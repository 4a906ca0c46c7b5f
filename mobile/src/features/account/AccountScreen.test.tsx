import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@dev/testing/renderApp';
import { stubSyncServer } from '@dev/testing/syncServer';

async function requestCode(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email'), 'ada@example.test');
  await act(async () => fireEvent.press(screen.getByText('Send code')));
}

test('a complete code signs in without a press, and signing out returns to sign-in', async () => {
  stubSyncServer((await renderApp({ url: '/account' })).services);
  await requestCode();

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Sign out'));
  await act(async () => fireEvent.press(screen.getAllByText('Sign out')[1]!));
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.test');
});

test('Back leads from the code to the address', async () => {
  stubSyncServer((await renderApp({ url: '/account' })).services);
  await requestCode();
  await screen.findByText('Check your email');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.test');
});

test('a rate limit names the time to wait', async () => {
  const server = stubSyncServer((await renderApp({ url: '/account' })).services);
  server.failure = { status: 429, code: 'rate_limited' };

  await requestCode();

  expect(await screen.findByText('Too many tries. Try again in 12 min.')).toBeOnTheScreen();
});

test('a provider that the server lacks loses its button', async () => {
  stubSyncServer((await renderApp({ url: '/account' })).services);

  await act(async () => fireEvent.press(screen.getByText('Continue with Google')));

  expect(await screen.findByText(/Use your email instead/)).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('a build without a server offers no sign-in', async () => {
  await renderApp({ url: '/account', apiBaseUrl: '' });

  expect(screen.getByText('Accounts aren’t available')).toBeOnTheScreen();
});
