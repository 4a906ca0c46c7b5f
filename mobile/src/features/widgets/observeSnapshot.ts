import { shallowEqual } from 'react-redux';

import { listActiveTimers } from '@/features/timers/timerState';
import { MINUTE_MS } from '@/lib/time/localDate';
import type { Runtime } from '@/shell/runtime';

import { getNextCardChangeMs } from './lockScreenCards';
import type { WidgetSnapshot } from './types';
import { buildWidgetSnapshot, LAYOUT_INTERVAL_MS, selectSnapshotInputs } from './widgetSnapshot';

const RETRY_DELAY_MS = MINUTE_MS;

type Publish = (snapshot: WidgetSnapshot, nowMs: number) => Promise<void>;

/** The first instant at which the same records can give a different snapshot or lock screen. */
function getExpiryMs({ frames, lockScreenCards }: WidgetSnapshot, nowMs: number): number {
  const nextLayoutMs = nowMs - (nowMs % LAYOUT_INTERVAL_MS) + LAYOUT_INTERVAL_MS;
  return Math.min(nextLayoutMs, frames[0]?.endMs ?? Infinity, getNextCardChangeMs(lockScreenCards, nowMs));
}

/**
 * Calls `publish`, never concurrently, with each snapshot that differs from the last one published.
 * In the foreground, changes are batched until the clock's next tick. In the background they are published at
 * once, because the system stops timers there. Returns a function that publishes even an unchanged snapshot.
 */
export function observeSnapshot(
  { store, services, waitUntilReady, waitForHistory }: Runtime,
  publish: Publish,
): () => Promise<void> {
  const { clock, system } = services;
  let built = { inputs: [] as unknown[], atMs: 0, expiryMs: 0 };
  let publishedJson = '';
  let queue = waitUntilReady();
  let isQueued = false;

  async function publishIfChanged(): Promise<void> {
    // A timer's phases come from logs that may be outside the records loaded at launch.
    if (listActiveTimers(store.getState().records).length > 0) await waitForHistory().catch(() => {});
    isQueued = false;
    const [state, nowMs] = [store.getState(), clock.getNow()];
    built = { inputs: selectSnapshotInputs(state, nowMs), atMs: nowMs, expiryMs: nowMs + RETRY_DELAY_MS };
    const snapshot = buildWidgetSnapshot(state, nowMs);
    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) {
      publishedJson = '';
      await publish(snapshot, nowMs);
      publishedJson = json;
    }
    built.expiryMs = getExpiryMs(snapshot, nowMs);
  }

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    isQueued = true;
    queue = queue.then(task).catch((error) => console.warn('Publishing the widget snapshot failed.', error));
    return queue;
  }

  function publishIfOutdated(): void {
    if (isQueued) return;
    const nowMs = clock.getNow();
    const isExpired = nowMs >= built.expiryMs || nowMs < built.atMs;
    if (isExpired || !shallowEqual(built.inputs, selectSnapshotInputs(store.getState(), nowMs)))
      void enqueueTask(publishIfChanged);
  }

  function republishSnapshot(): Promise<void> {
    return enqueueTask(() => {
      publishedJson = '';
      return publishIfChanged();
    });
  }

  clock.subscribe(publishIfOutdated);
  store.subscribe(() => {
    if (!system.isInForeground()) publishIfOutdated();
  });
  // A Live Activity can start only in the foreground, and a permission may have been granted meanwhile.
  system.subscribeToForeground((isInForeground) =>
    isInForeground ? void republishSnapshot() : publishIfOutdated(),
  );
  void republishSnapshot();
  return republishSnapshot;
}
