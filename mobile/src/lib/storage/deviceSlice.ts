import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { namespaceOpened } from '@/lib/records/recordsSlice';

export const deviceSchema = z.object({
  deviceId: z.string(),
  /** Names the set of records on screen. Each owner's records have their own namespace. */
  namespace: z.string(),
  /** Server time minus phone time, added to the stamp of each write. */
  serverOffsetMs: z.number(),
});

export type Device = z.infer<typeof deviceSchema>;

const initialState: Device = { deviceId: '', namespace: 'default', serverOffsetMs: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, action: PayloadAction<Partial<Device>>) => ({ ...state, ...action.payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(namespaceOpened, (state, action) => {
      state.namespace = action.payload.namespace;
    }),
});

export const { deviceChanged } = deviceSlice.actions;
