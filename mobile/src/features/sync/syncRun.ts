import { createAuthorization, readReply, type ApiResult } from '@/features/account/apiReplies';
import type { Session } from '@/features/account/ownership';
import { runWithTimeout } from '@/lib/api/client';
import { deviceChanged } from '@/lib/storage/deviceSlice';
import { SECOND_MS } from '@/lib/time/localDate';
import type { AppThunk, RootState, ThunkDependencies } from '@/shell/store';

const REQUEST_TIMEOUT_MS = 45 * SECOND_MS;

/** One push and pull for one session. */
export interface SyncRun extends ThunkDependencies {
  session: Session;
  dispatch: Parameters<AppThunk>[0];
  getState: () => RootState;
}

interface RequestOptions {
  headers: Record<string, string>;
  fetch: (request: Request) => Promise<Response>;
}

export function isCancelled({ session, getState }: SyncRun): boolean {
  return getState().sync.session !== session;
}

/** Call after an `await`: by then, the store can hold another account's records. */
export function throwIfCancelled(run: SyncRun): void {
  if (isCancelled(run)) throw new Error(`The session of userId ${run.session.userId} has ended.`);
}

/** The server read its clock between the two instants, so any offset within the bounds is kept. */
function adjustServerOffset(run: SyncRun, serverTime: string, sentAtMs: number, receivedAtMs: number): void {
  const serverTimeMs = Date.parse(serverTime);
  const currentOffsetMs = run.getState().device.serverOffsetMs;
  const serverOffsetMs = Math.min(
    Math.max(currentOffsetMs, serverTimeMs - receivedAtMs),
    serverTimeMs - sentAtMs,
  );
  if (Number.isNaN(serverOffsetMs)) throw new Error(`serverTime ${serverTime} is not an instant.`);
  if (serverOffsetMs !== currentOffsetMs) run.dispatch(deviceChanged({ serverOffsetMs }));
}

/** Sends a /sync request under a timeout that includes reading the body. */
export async function sendSyncRequest<Reply extends { serverTime: string }>(
  run: SyncRun,
  request: (options: RequestOptions) => Promise<ApiResult<Reply>>,
): Promise<Reply> {
  const { clock, network } = run.services;
  throwIfCancelled(run);
  const sentAtMs = clock.getNow();
  const reply = await runWithTimeout(
    (signal) =>
      readReply(
        request({
          headers: createAuthorization(run.session),
          fetch: (input) => network.fetch(input, { signal }),
        }),
      ),
    REQUEST_TIMEOUT_MS,
  );
  throwIfCancelled(run);
  adjustServerOffset(run, reply.serverTime, sentAtMs, clock.getNow());
  return reply;
}
