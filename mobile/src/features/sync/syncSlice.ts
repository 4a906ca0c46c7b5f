import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, Session } from '@/features/account/ownership';
import type { ApiSchemas } from '@/lib/api/client';

import type { Checkpoint } from './checkpoint';

export type RejectionCode = Exclude<ApiSchemas['RejectedRecord']['code'], 'future_timestamp'>;

/** The server refused the version of a record that has this `updatedAt`. */
export interface Rejection {
  updatedAt: string;
  code: RejectionCode;
}

export interface SyncProgress {
  direction: 'push' | 'pull';
  recordCount: number;
  /** Null for a pull, whose length the server does not announce. */
  totalCount: number | null;
}

interface SessionState {
  /** Its identity changes with every sign-in, which cancels the runs of the previous session. */
  session: Session | null;
  checkpoint: Checkpoint | null;
  isRunning: boolean;
  hasFailed: boolean;
  isDeletingAccount: boolean;
  /** Set only while a run needs more than one request in a direction. */
  progress: SyncProgress | null;
  /** Not persisted, so each launch retries rejected records. */
  rejectionByKey: Record<string, Rejection>;
  /** Counts the presses of "Sync now". */
  manualRequestCount: number;
}

interface SyncState extends SessionState {
  /** Null until it is read from storage. */
  account: Account | null;
}

const NO_SESSION: SessionState = {
  session: null,
  checkpoint: null,
  isRunning: false,
  hasFailed: false,
  isDeletingAccount: false,
  progress: null,
  rejectionByKey: {},
  manualRequestCount: 0,
};

const initialState: SyncState = { ...NO_SESSION, account: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    sessionChanged: (state, action: PayloadAction<Session | null>) => ({
      ...state,
      ...NO_SESSION,
      session: action.payload,
    }),
    syncStateChanged: (state, action: PayloadAction<Partial<SyncState>>) =>
      Object.assign(state, action.payload),
    recordsRejected(state, action: PayloadAction<Record<string, Rejection>>) {
      Object.assign(state.rejectionByKey, action.payload);
    },
    syncRequested(state) {
      state.rejectionByKey = {};
      state.manualRequestCount += 1;
    },
  },
});

export const { sessionChanged, syncStateChanged, recordsRejected, syncRequested } = syncSlice.actions;
