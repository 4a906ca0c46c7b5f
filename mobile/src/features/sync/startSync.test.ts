import { selectAccount, signOut, startSession } from '@/features/account/sessionActions';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';
import { stubSyncServer } from '@dev/testing/syncServer';

import { startSync } from './startSync';

const SESSION = { token: 'token', userId: 'user', email: null };
const PUSH_AND_PULL = ['POST /sync', 'GET /sync'];
const SERVER_ERROR = { status: 503, code: 'database_unavailable' };

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => jest.clearAllTimers());

/** A signed-in app after its first sync. */
async function startSignedIn() {
  const runtime = await createTestRuntime();
  const server = stubSyncServer(runtime.services);
  startSync(runtime);
  await runtime.dispatch(startSession(SESSION));
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  server.requests.length = 0;

  /** Returns the requests since the last call. */
  async function advanceTime(durationMs: number): Promise<string[]> {
    await jest.advanceTimersByTimeAsync(durationMs);
    return server.requests.splice(0);
  }
  return { ...runtime, server, socket: server.sockets[0]!, advanceTime };
}

test('edits in quick succession share one push', async () => {
  const { commit, advanceTime } = await startSignedIn();

  commit([buildItemChange('first')]);
  commit([buildItemChange('second')]);

  expect(await advanceTime(10 * SECOND_MS)).toEqual(PUSH_AND_PULL);
});

test('the socket sends the token as its first frame', async () => {
  const { socket } = await startSignedIn();

  socket.onopen?.();

  expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
});

test.each([
  ['changed', ['GET /sync']],
  ['current', []],
])('a signal with the %s cursor requests %j', async (cursor, expectedRequests) => {
  const { socket, advanceTime } = await startSignedIn();

  socket.onmessage?.({ data: JSON.stringify({ cursor }) });

  expect(await advanceTime(SECOND_MS)).toEqual(expectedRequests);
});

test('a socket without frames for a minute is replaced', async () => {
  const { server, advanceTime } = await startSignedIn();

  await advanceTime(MINUTE_MS + SECOND_MS);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('close code 4401 ends the session', async () => {
  const { socket, store } = await startSignedIn();

  socket.onclose?.({ code: 4401 });

  expect(selectAccount(store.getState()).signInState).toBe('expired');
});

test('the socket is closed in the background, and the foreground pulls', async () => {
  const { services, socket, advanceTime } = await startSignedIn();

  services.system.setForeground(false);
  expect(await advanceTime(10 * MINUTE_MS)).toEqual([]);
  expect(socket.isClosed).toBe(true);

  services.system.setForeground(true);
  expect(await advanceTime(SECOND_MS)).toEqual(['GET /sync']);
});

test('background edits are pushed at most every 30 seconds', async () => {
  const { commit, services, advanceTime } = await startSignedIn();
  services.system.setForeground(false);

  commit([buildItemChange('call')]);

  expect(await advanceTime(29 * SECOND_MS)).toEqual([]);
  expect(await advanceTime(2 * SECOND_MS)).toEqual(PUSH_AND_PULL);
});

test('failed runs are retried after 1, 2, 4 and 8 seconds', async () => {
  const { server, services, advanceTime } = await startSignedIn();
  server.failure = SERVER_ERROR;
  services.network.setConnected(true);
  await advanceTime(0);

  for (const delayMs of [1000, 2000, 4000, 8000]) {
    expect(await advanceTime(delayMs - 1)).toEqual([]);
    expect(await advanceTime(1)).toEqual(['GET /sync']);
  }
});

test('a network change retries without waiting for the backoff', async () => {
  const { commit, server, services, advanceTime } = await startSignedIn();
  server.failure = SERVER_ERROR;
  commit([buildItemChange('call')]);
  await advanceTime(20 * SECOND_MS);

  server.failure = null;
  services.network.setConnected(true);

  expect(await advanceTime(10)).toEqual(PUSH_AND_PULL);
});

test('a request without a reply fails after 45 seconds', async () => {
  const { commit, server, store, advanceTime } = await startSignedIn();
  server.failure = 'noReply';
  commit([buildItemChange('call')]);

  await advanceTime(45.5 * SECOND_MS);

  expect(store.getState().sync).toMatchObject({ hasFailed: true, isRunning: false });
});

test('nothing is sent after signing out', async () => {
  const { commit, dispatch, services, socket, advanceTime } = await startSignedIn();
  commit([buildItemChange('before')]);

  await dispatch(signOut(SESSION));
  commit([buildItemChange('after')]);
  services.network.setConnected(true);

  expect(await advanceTime(10 * MINUTE_MS)).toEqual(['POST /auth/signout']);
  expect(socket.isClosed).toBe(true);
});
