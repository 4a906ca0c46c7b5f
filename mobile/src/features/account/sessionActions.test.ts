import { createTestRuntime, restartRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';

import { expireSession, loadAccount, selectAccount, signOut, startSession } from './sessionActions';

const SESSION = { token: 'secret-token', userId: 'ada', email: 'ada@example.test' };

const getSession = ({ store }: TestRuntime) => store.getState().sync.session;
const getSignInState = ({ store }: TestRuntime) => selectAccount(store.getState()).signInState;

/** Returns the next launch of a signed-in app, before its account is loaded. */
async function relaunchSignedIn(): Promise<TestRuntime> {
  const runtime = await createTestRuntime();
  await runtime.dispatch(startSession(SESSION));
  return restartRuntime(runtime);
}

test('the token is written only to secure storage', async () => {
  const { storage } = (await relaunchSignedIn()).services;

  const entries = await storage.multiGet([...(await storage.getAllKeys())]);

  const keys = entries.filter(([, text]) => text?.includes(SESSION.token)).map(([key]) => key);
  expect(keys).toEqual(['fakeSecureStorage/session']);
});

test('a token left in the keychain by an earlier installation starts no session', async () => {
  const runtime = await createTestRuntime();
  await runtime.services.secureStorage.setItem('session', JSON.stringify(SESSION));

  await runtime.dispatch(loadAccount());

  expect(getSession(runtime)).toBeNull();
});

test('a missing token, as after a move to another phone, counts as an expiry', async () => {
  const runtime = await relaunchSignedIn();
  await runtime.services.secureStorage.removeItem('session');

  await runtime.dispatch(loadAccount());

  expect(getSignInState(runtime)).toBe('expired');
});

test("a token of another user is not used for the owner's records", async () => {
  const runtime = await relaunchSignedIn();
  await runtime.services.secureStorage.setItem('session', JSON.stringify({ ...SESSION, userId: 'bob' }));

  await runtime.dispatch(loadAccount());

  expect(getSession(runtime)).toBeNull();
});

test('a keychain that is locked during a background launch keeps the session for later', async () => {
  const runtime = await relaunchSignedIn();
  runtime.services.system.setForeground(false);
  jest.spyOn(runtime.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked.'));

  await runtime.dispatch(loadAccount());
  await runtime.dispatch(loadAccount());

  expect(getSession(runtime)).toEqual(SESSION);
});

test('signing out offline removes the token', async () => {
  const runtime = await createTestRuntime();
  await runtime.dispatch(startSession(SESSION));

  await runtime.dispatch(signOut(SESSION));

  expect(getSignInState(runtime)).toBe('signedOut');
  expect(await runtime.services.secureStorage.getItem('session')).toBeNull();
});

test('a late 401 for an earlier session leaves the current one alone', async () => {
  const runtime = await createTestRuntime();
  await runtime.dispatch(startSession(SESSION));

  runtime.dispatch(expireSession({ ...SESSION, token: 'earlier-token' }));

  expect(getSession(runtime)).toBe(SESSION);
});

test.each(['device', 'account'])("a damaged %s value keeps the second account's session", async (name) => {
  const runtime = await createTestRuntime();
  const secondSession = { token: 'second-token', userId: 'bob', email: 'bob@example.test' };
  await runtime.dispatch(startSession(SESSION));
  await runtime.dispatch(signOut(SESSION));
  await runtime.dispatch(startSession(secondSession));
  await runtime.database.flush();
  await runtime.services.storage.setItem(`kadran/${name}`, '{"format');

  const restartedRuntime = await restartRuntime(runtime);
  await restartedRuntime.dispatch(loadAccount());

  expect(restartedRuntime.store.getState().device).toEqual(runtime.store.getState().device);
  expect(getSession(restartedRuntime)).toEqual(secondSession);
});
