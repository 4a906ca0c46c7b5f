import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { ACTIVITY_KINDS } from '@/constants/activityKinds';
import { useRuntime } from '@/contexts/RuntimeContext';
import { selectProfile } from '@/features/settings/profile';
import { revealDate } from '@/features/wheel/wheelSlice';
import { commitChanges } from '@/lib/records/commitChanges';
import type { Item } from '@/lib/records/types';
import { getLocalDate, getLocalTime, MINUTE_MS } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import { createItem, DEFAULT_DURATION_MIN } from './createItem';
import { putItem } from './editChanges';
import { ItemForm } from './form/ItemForm';

const START_STEP_MS = 15 * MINUTE_MS;
const OTHER_DAY_START_TIME = '09:00';

const recordIdSchema = z.string().min(1).max(200).nullable().catch(null);

/** Parameters can come from a link, so an invalid one is ignored. */
const parametersSchema = z.object({
  title: z.string().catch(''),
  date: z.iso.date().optional().catch(undefined),
  time: z.iso.time({ precision: -1 }).optional().catch(undefined),
  durationMin: z.coerce.number().int().catch(DEFAULT_DURATION_MIN),
  kind: z.enum(ACTIVITY_KINDS).catch('general'),
  type: z.enum(['event', 'todo']).catch('event'),
  repeat: z.enum(['none', 'daily', 'weekdays', 'weekly']).catch('none'),
  /** ISO weekdays as digits, such as 14 for Monday and Thursday. */
  weekdays: z
    .string()
    .regex(/^[1-7]{1,7}$/)
    .transform((digits) => [...digits].map(Number))
    .catch([]),
  projectId: recordIdSchema,
  templateId: recordIdSchema,
});

function buildDefaults(rawParameters: unknown, state: RootState, nowMs: number) {
  const { date, time, ...fields } = parametersSchema.parse(rawParameters);
  const nextStartMs = Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS;
  const startDate = date ?? state.wheel.selectedDate ?? getLocalDate(nextStartMs);
  const defaultTime =
    startDate === getLocalDate(nextStartMs) ? getLocalTime(nextStartMs) : OTHER_DAY_START_TIME;
  const startTime = time ?? (fields.type === 'todo' ? null : defaultTime);
  const reminderMin = selectProfile(state).defaultReminderMin;
  return {
    defaultTime,
    initialItem: createItem({ ...fields, startDate, startTime, reminderMin }),
  };
}

export function NewItemScreen() {
  const { store, services } = useRuntime();
  const parameters = useLocalSearchParams();
  const [defaults] = useState(() => buildDefaults(parameters, store.getState(), services.clock.getNow()));
  // Fixed for the screen, so that a double tap on Save cannot create two items.
  const [itemId] = useState(services.system.createId);

  function saveItem(item: Item, closeForm: () => void) {
    store.dispatch(commitChanges([putItem(itemId, item)]));
    store.dispatch(revealDate(item.startDate));
    closeForm();
  }

  return <ItemForm mode="new" {...defaults} onSubmit={saveItem} />;
}
