import { selectFormatter } from '@/features/settings/profile';
import { observeStore } from '@/lib/observeStore';
import type { Runtime } from '@/shell/runtime';
import type { RootState } from '@/shell/store';

import { applyResponse } from './applyResponse';
import { createReconciler } from './createReconciler';
import { savedRemindersChanged, savedRemindersSchema } from './remindersSlice';

const VALUE_NAME = 'reminders';

const PLAN_INPUTS: ((state: RootState) => unknown)[] = [
  (state) => state.records,
  (state) => state.reminders.permission?.isGranted,
  selectFormatter,
];

async function loadSavedState({ store, database, waitUntilReady }: Runtime): Promise<void> {
  await waitUntilReady();
  // An unreadable value costs at most a snooze, so the reminders go on with the defaults.
  const saved = await database.readValue('device', VALUE_NAME, savedRemindersSchema).catch(() => undefined);
  if (saved) store.dispatch(savedRemindersChanged(saved));
  observeStore(
    store,
    (state) => state.reminders.saved,
    (value) => database.writeValue('device', VALUE_NAME, value),
  );
}

/** Keeps reminders and timer alerts scheduled, and applies the user's responses to them. */
export function startReminders(runtime: Runtime): void {
  const { store, services, database } = runtime;
  const reconcile = createReconciler(runtime);
  const savedStateLoad = loadSavedState(runtime);

  // Reconciling loads the history, which must not delay the first frame. Its arrival is a change too.
  function reconcileIfHistoryLoaded(): void {
    if (store.getState().records.isHistoryLoaded) void reconcile();
  }

  void savedStateLoad.then(() => {
    PLAN_INPUTS.forEach((selectInput) => observeStore(store, selectInput, () => void reconcile()));
    services.system.subscribeToForeground((isInForeground) => isInForeground && reconcileIfHistoryLoaded());
    reconcileIfHistoryLoaded();
  });

  services.backgroundTask.subscribe(() => savedStateLoad.then(reconcile));

  services.notifications.setResponseHandler(async (response) => {
    await savedStateLoad;
    await runtime.waitForHistory();
    await store.dispatch(applyResponse(response));
    // A headless task ends with this promise.
    await Promise.all([database.flush(), reconcile()]);
  });
}
