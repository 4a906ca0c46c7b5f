import { loadAccount } from '@/features/account/sessionActions';
import { observeStore } from '@/lib/observeStore';
import type { Runtime } from '@/shell/runtime';
import type { RootState } from '@/shell/store';

import { scheduleSync } from './scheduleSync';

/** Sync waits for the history without requesting it, so that it cannot delay the first frame. */
function selectActiveSession({ records, sync }: RootState) {
  return records.isHistoryLoaded ? sync.session : null;
}

export function startSync(runtime: Runtime): void {
  const { store, services } = runtime;
  let stopSync: (() => void) | null = null;
  observeStore(store, selectActiveSession, (session) => {
    stopSync?.();
    stopSync = session && scheduleSync(runtime, session);
  });

  // Secure storage is unreadable if the system launches the app before the first unlock.
  const loadAccountOnce = async () => {
    await runtime.waitUntilReady();
    if (!store.getState().sync.account) await store.dispatch(loadAccount());
  };
  void loadAccountOnce();
  services.system.subscribeToForeground(loadAccountOnce);
}
