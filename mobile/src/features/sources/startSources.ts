import { selectLanguage } from '@/features/settings/profile';
import { observeStore } from '@/lib/observeStore';
import type { Runtime } from '@/shell/runtime';
import type { AppThunk } from '@/shell/store';

import { refreshPhoneCalendars } from './phoneCalendars';
import { refreshDueSources, refreshSources } from './refreshSources';
import { openSourceCache } from './sourceCache';
import { selectSources } from './sourceRecords';
import { sourcesEvicted, sourcesUnreachable } from './sourcesSlice';

/** Drops the cached data of sources that were removed, or that belong to another account's namespace. */
function evictRemovedSources(): AppThunk {
  return (dispatch, getState) => {
    const sourceIds = new Set(selectSources(getState()).map(({ id }) => id));
    const removedIds = Object.keys(getState().sources.statusById).filter((id) => !sourceIds.has(id));
    if (removedIds.length > 0) dispatch(sourcesEvicted(removedIds));
  };
}

function followConnection(isConnected: boolean): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!isConnected) {
      const remoteSources = selectSources(getState()).filter(
        ({ type, isVisible }) => type !== 'device' && isVisible,
      );
      dispatch(sourcesUnreachable(remoteSources.map(({ id }) => id)));
    } else if (services.system.isInForeground()) {
      void dispatch(retryUnreachableSources());
    }
  };
}

/** Includes timeouts, since a request also times out while the app is suspended. */
function retryUnreachableSources(): AppThunk<Promise<unknown>> {
  return refreshSources(
    (_source, status) => status?.errorCode === 'unreachable' || status?.errorCode === 'timeout',
  );
}

/** Keeps the sources current while the app is in the foreground. */
export function startSources(runtime: Runtime): void {
  const { store, services } = runtime;
  const { system, clock, network } = services;

  function refreshIfDue(): void {
    if (system.isInForeground()) void store.dispatch(refreshDueSources());
  }

  function followForeground(isInForeground: boolean): void {
    if (!isInForeground) return;
    void store.dispatch(refreshPhoneCalendars());
    void store.dispatch(retryUnreachableSources());
    refreshIfDue();
  }

  async function startRefreshing(): Promise<void> {
    await runtime.waitUntilReady();
    await openSourceCache(runtime);
    store.dispatch(evictRemovedSources());
    observeStore(store, selectSources, () => {
      store.dispatch(evictRemovedSources());
      refreshIfDue();
    });
    observeStore(store, selectLanguage, refreshIfDue);
    clock.subscribe(refreshIfDue);
    network.subscribe((isConnected) => store.dispatch(followConnection(isConnected)));
    system.subscribeToForeground(followForeground);
    // Also after a background launch, because the widgets draw the phone's events, which are not stored.
    void store.dispatch(refreshPhoneCalendars());
    if (system.isInForeground()) void store.dispatch(retryUnreachableSources());
    refreshIfDue();
  }

  void startRefreshing();
}
