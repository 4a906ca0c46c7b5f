import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { DeviceLocale } from '@/services/system';

/** Settings of this phone. They do not sync; those that do are in the profile record. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  clockFormat: z.enum(['system', '12h', '24h']).default('system'),
  hasSeenWelcome: z.boolean().default(false),
  lastOverviewDate: z.string().nullable().default(null),
  isMapBackgroundEnabled: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const initialLocale: DeviceLocale = {
  languageCodes: [],
  regionCode: null,
  uses24HourClock: true,
  firstWeekday: 1,
};

export const deviceLocaleSlice = createSlice({
  name: 'deviceLocale',
  initialState: initialLocale,
  reducers: { deviceLocaleChanged: (_state, action: PayloadAction<DeviceLocale>) => action.payload },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { deviceLocaleChanged } = deviceLocaleSlice.actions;
