import {
  combineSlices,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { remindersSlice } from '@/features/reminders/remindersSlice';
import { deviceLocaleSlice, preferencesSlice } from '@/features/settings/preferencesSlice';
import { sourcesSlice } from '@/features/sources/sourcesSlice';
import { syncSlice } from '@/features/sync/syncSlice';
import { trackingSlice } from '@/features/tracking/trackingSlice';
import { wheelSlice } from '@/features/wheel/wheelSlice';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { recordsMerged, recordsReducer, recordsReplaced } from '@/lib/records/recordsSlice';
import { Database } from '@/lib/storage/Database';
import { deviceSlice } from '@/lib/storage/deviceSlice';
import { storageSlice } from '@/lib/storage/storageSlice';
import type { Services } from '@/services/Services';

const rootReducer = combineSlices(
  { records: recordsReducer },
  deviceSlice,
  deviceLocaleSlice,
  preferencesSlice,
  remindersSlice,
  sourcesSlice,
  storageSlice,
  syncSlice,
  trackingSlice,
  wheelSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies {
  services: Services;
  database: Database;
  api: ApiClient;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

function createPersistenceMiddleware(database: Database): Middleware<object, RootState> {
  // Runs before the reducer, so that subscribers can already read the points of a new track chunk.
  return () => (next) => (action) => {
    if (recordsMerged.match(action)) database.trackMerge(action.payload);
    if (recordsReplaced.match(action)) database.trackReplacement(action.payload);
    return next(action);
  };
}

export function createStore(services: Services) {
  const database: Database = new Database(services, {
    getState: (): RootState => store.getState(),
    dispatch: (action) => store.dispatch(action),
  });
  const dependencies: ThunkDependencies = { services, database, api: createApiClient(services) };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Records are held in Maps, and both checks would walk the whole history on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(createPersistenceMiddleware(database)),
  });
  return { store, ...dependencies };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
