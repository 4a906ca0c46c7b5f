import {
  deviceLocaleChanged,
  preferencesChanged,
  preferencesSchema,
} from '@/features/settings/preferencesSlice';
import { selectLanguage } from '@/features/settings/profile';
import { i18n } from '@/lib/i18n/i18n';
import { observeStore } from '@/lib/observeStore';
import { deviceChanged, deviceSchema } from '@/lib/storage/deviceSlice';
import { readMirroredValue, writeMirroredValue } from '@/lib/storage/mirroredValues';
import { storageStateChanged } from '@/lib/storage/storageSlice';
import type { Services } from '@/services/Services';

import { createStore, type AppStore, type ThunkDependencies } from './store';

/** The app without its user interface. Screens and background tasks share one. */
export interface Runtime extends ThunkDependencies {
  store: AppStore;
  /** Resolves once settings and today's records are in the store. Stays pending while storage is unreadable. */
  waitUntilReady: () => Promise<void>;
  /** Resolves once all records of the open namespace are in the store. */
  waitForHistory: () => Promise<void>;
  /** Reads storage; call again to retry after a read error. */
  loadStorage: () => Promise<void>;
}

function followLocale(store: AppStore, { system }: Services): void {
  const readLocale = () => store.dispatch(deviceLocaleChanged(system.getLocale()));
  readLocale();
  system.subscribeToForeground(readLocale);
  void i18n.changeLanguage(selectLanguage(store.getState()));
  observeStore(store, selectLanguage, (language) => void i18n.changeLanguage(language));
}

/** Starts no feature and imports no React Native module, so Node tests and benchmarks can use it. */
export function createRuntime(services: Services): Runtime {
  const { store, database, api } = createStore(services);
  let markReady = () => {};
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  let isOpen = false;
  let opening: Promise<void> | null = null;

  async function openStorage(): Promise<void> {
    const [storedDevice, preferences] = await Promise.all([
      readMirroredValue(database, 'device', deviceSchema),
      database.readValue('device', 'preferences', preferencesSchema),
    ]);
    if (preferences) store.dispatch(preferencesChanged(preferences));
    store.dispatch(deviceChanged(storedDevice ?? { deviceId: services.system.createId() }));
    await database.openNamespace(store.getState().device.namespace);
    if (!storedDevice) writeMirroredValue(database, 'device', store.getState().device);
    observeStore(
      store,
      (state) => state.device,
      (device) => writeMirroredValue(database, 'device', device),
    );
    observeStore(
      store,
      (state) => state.preferences,
      (value) => database.writeValue('device', 'preferences', value),
    );
    isOpen = true;
  }

  async function loadStorage(): Promise<void> {
    try {
      await (isOpen ? database.loadHistory() : (opening ??= openStorage()));
      store.dispatch(storageStateChanged({ loadState: 'ready' }));
      markReady();
    } catch (error) {
      opening = null;
      database.reportReadError(error);
    }
  }

  followLocale(store, services);
  void loadStorage();

  return {
    store,
    services,
    database,
    api,
    loadStorage,
    waitUntilReady: () => ready,
    waitForHistory: () => ready.then(() => database.loadHistory()),
  };
}
