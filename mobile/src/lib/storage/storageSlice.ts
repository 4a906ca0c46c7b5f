import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  /** `newerFormat` and `readFailed` block the app, so that nothing overwrites data it has not read. */
  loadState: 'loading' | 'ready' | 'newerFormat' | 'readFailed';
  hasWriteFailed: boolean;
  hasDamagedData: boolean;
}

const initialState: StorageState = { loadState: 'loading', hasWriteFailed: false, hasDamagedData: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageStateChanged: (state, action: PayloadAction<Partial<StorageState>>) =>
      Object.assign(state, action.payload),
  },
});

export const { storageStateChanged } = storageSlice.actions;
