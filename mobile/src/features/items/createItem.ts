import type { Item } from '@/lib/records/types';

export const DEFAULT_DURATION_MIN = 30;

/** A one-off general event without a reminder, unless `fields` says otherwise. */
export function createItem(fields: Pick<Item, 'title' | 'startDate' | 'startTime'> & Partial<Item>): Item {
  return {
    type: 'event',
    durationMin: DEFAULT_DURATION_MIN,
    reminderMin: null,
    kind: 'general',
    projectId: null,
    templateId: null,
    notes: '',
    repeat: 'none',
    weekdays: [],
    repeatUntil: null,
    ...fields,
  };
}
