import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { NotificationPermission } from '@/services/notifications';

const snoozeSchema = z.object({
  occurrenceKey: z.string(),
  /** The planned start at the time of the snooze. Moving the occurrence cancels the snooze. */
  startMs: z.number(),
  triggerMs: z.number(),
});

/** Stored on this phone. It does not sync. */
export const savedRemindersSchema = z.object({
  hasRequestedPermission: z.boolean().default(false),
  snoozes: z.array(snoozeSchema).default([]),
  /** The latest responses, because the system can deliver one again, also at a later launch. */
  handledResponseIds: z.array(z.string()).default([]),
});

export type Snooze = z.infer<typeof snoozeSchema>;
type SavedReminders = z.infer<typeof savedRemindersSchema>;

/** What the user interface shows for a response, as soon as it is mounted. */
export interface NotificationLink {
  screen: 'item' | 'session' | null;
  occurrenceKey: string;
  message?: string;
}

interface RemindersState {
  saved: SavedReminders;
  permission: NotificationPermission | null;
  hasSchedulingFailed: boolean;
  pendingLink: NotificationLink | null;
}

const initialState: RemindersState = {
  saved: savedRemindersSchema.parse({}),
  permission: null,
  hasSchedulingFailed: false,
  pendingLink: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersChanged: (state, action: PayloadAction<Partial<RemindersState>>) =>
      Object.assign(state, action.payload),
    savedRemindersChanged(state, action: PayloadAction<Partial<SavedReminders>>) {
      Object.assign(state.saved, action.payload);
    },
  },
});

export const { remindersChanged, savedRemindersChanged } = remindersSlice.actions;
