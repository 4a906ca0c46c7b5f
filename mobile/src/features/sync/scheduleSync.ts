import type { Session } from '@/features/account/ownership';
import { expireSession } from '@/features/account/sessionActions';
import { observeStore } from '@/lib/observeStore';
import { SECOND_MS } from '@/lib/time/localDate';
import type { Runtime } from '@/shell/runtime';

import { getRetryDelayMs } from './backoff';
import { subscribeToChanges } from './changeSignal';
import { selectOutbox } from './pendingRecords';
import { syncRecords } from './syncRecords';

/** Lets the writes of one gesture share a push. */
const EDIT_DELAY_MS = 150;
/** A recording route writes every few seconds, which would keep the radio awake. */
const BACKGROUND_INTERVAL_MS = 30 * SECOND_MS;

/** Decides when `session` syncs. Returns the function that stops it. */
export function scheduleSync({ store, services }: Runtime, session: Session): () => void {
  const { clock, network, system } = services;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromChanges = () => {};
  let failureCount = 0;
  let lastRunAtMs = -Infinity;
  let isRerunRequested = false;
  let isStopped = false;

  function cancelRun(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  /** Keeps a run that is already scheduled, so edits neither postpone it nor shorten a backoff. */
  function scheduleRun(delayMs: number): void {
    timeoutId ??= setTimeout(runSync, delayMs);
  }

  function schedulePush(): void {
    const state = store.getState();
    if (isStopped || state.sync.isRunning || selectOutbox(state).queued.length === 0) return;
    const elapsedMs = Math.max(0, clock.getNow() - lastRunAtMs);
    scheduleRun(Math.max(EDIT_DELAY_MS, system.isInForeground() ? 0 : BACKGROUND_INTERVAL_MS - elapsedMs));
  }

  async function runSync(): Promise<void> {
    cancelRun();
    isRerunRequested = store.getState().sync.isRunning;
    if (isRerunRequested) return;
    lastRunAtMs = clock.getNow();
    await store.dispatch(syncRecords());
    if (isStopped) return;
    failureCount = store.getState().sync.hasFailed ? failureCount + 1 : 0;
    if (isRerunRequested) void runSync();
    else if (failureCount === 0) schedulePush();
    else if (system.isInForeground()) scheduleRun(getRetryDelayMs(failureCount));
  }

  /** The change signal is open only in the foreground. */
  function reconnectAndSync(): void {
    unsubscribeFromChanges();
    failureCount = 0;
    if (!system.isInForeground()) {
      if (selectOutbox(store.getState()).queued.length > 0) void runSync();
      else cancelRun();
      return;
    }
    void runSync();
    unsubscribeFromChanges = subscribeToChanges(network, session.token, {
      onCursor(cursor) {
        const { checkpoint, hasFailed } = store.getState().sync;
        if (hasFailed || cursor !== checkpoint?.cursor) void runSync();
      },
      // Detects an outage, and polls where a proxy blocks WebSockets.
      onDisconnect() {
        if (!store.getState().sync.isRunning) scheduleRun(0);
      },
      onInvalidSession: () => store.dispatch(expireSession(session)),
    });
  }

  const unsubscribers = [
    observeStore(store, (state) => state.records.tables, schedulePush),
    observeStore(
      store,
      (state) => state.sync.manualRequestCount,
      (requestCount) => {
        if (requestCount > 0) void runSync();
      },
    ),
    system.subscribeToForeground(reconnectAndSync),
    network.subscribe(reconnectAndSync),
  ];
  reconnectAndSync();

  return () => {
    isStopped = true;
    cancelRun();
    unsubscribeFromChanges();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
