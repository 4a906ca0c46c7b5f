import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Catalog, PhoneCalendars, SourceEvent, SourceStatus } from './types';

/** The part of the state that is stored on the phone. The maps are keyed by source id. */
export interface SourceCache {
  eventsById: Record<string, readonly SourceEvent[]>;
  statusById: Record<string, SourceStatus>;
  phoneCalendars: PhoneCalendars;
  catalog: Catalog | null;
}

interface SourcesState extends SourceCache {
  isCacheLoaded: boolean;
  refreshingIds: string[];
  catalogRequest: 'idle' | 'pending' | 'failed';
}

const initialState: SourcesState = {
  eventsById: {},
  statusById: {},
  phoneCalendars: { access: 'off', sources: [] },
  catalog: null,
  isCacheLoaded: false,
  refreshingIds: [],
  catalogRequest: 'idle',
};

export const sourcesSlice = createSlice({
  name: 'sources',
  initialState,
  reducers: {
    cacheLoaded: (state, action: PayloadAction<Partial<SourceCache>>) => ({
      ...state,
      ...action.payload,
      isCacheLoaded: true,
    }),
    refreshStarted: (state, action: PayloadAction<string>) => void state.refreshingIds.push(action.payload),
    refreshEnded(state, action: PayloadAction<string>) {
      state.refreshingIds = state.refreshingIds.filter((id) => id !== action.payload);
    },
    resultStored(state, action: PayloadAction<{ id: string; status: SourceStatus; events?: SourceEvent[] }>) {
      const { id, status, events } = action.payload;
      state.statusById[id] = status;
      // Immer skips a frozen array; otherwise it would traverse thousands of events.
      if (events) state.eventsById[id] = freeze(events);
    },
    sourcesUnreachable(state, action: PayloadAction<string[]>) {
      for (const id of action.payload) {
        const status = state.statusById[id];
        if (status) status.errorCode = 'unreachable';
      }
    },
    sourcesEvicted(state, action: PayloadAction<string[]>) {
      for (const id of action.payload) {
        delete state.eventsById[id];
        delete state.statusById[id];
      }
    },
    phoneCalendarsChanged(state, action: PayloadAction<Partial<PhoneCalendars>>) {
      Object.assign(state.phoneCalendars, action.payload);
    },
    catalogRequested: (state) => void (state.catalogRequest = 'pending'),
    catalogFailed: (state) => void (state.catalogRequest = 'failed'),
    catalogReceived(state, action: PayloadAction<Catalog>) {
      state.catalog = action.payload;
      state.catalogRequest = 'idle';
    },
  },
});

export const {
  cacheLoaded,
  refreshStarted,
  refreshEnded,
  resultStored,
  sourcesUnreachable,
  sourcesEvicted,
  phoneCalendarsChanged,
  catalogRequested,
  catalogFailed,
  catalogReceived,
} = sourcesSlice.actions;
