import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { MAX_SPAN_DAYS } from '@/lib/records/shardNames';
import type { Item } from '@/lib/records/types';
import { cleanLine, cleanText } from '@/lib/text/cleanText';
import { MINUTES_PER_DAY, type LocalDate } from '@/lib/time/localDate';

const MAX_TITLE_LENGTH = definitions.Item.properties.title.maxLength;
export const MAX_DURATION_MIN = MAX_SPAN_DAYS * MINUTES_PER_DAY;
const MAX_NOTES_LENGTH = definitions.Item.properties.notes.maxLength;

/** Cleans the text and drops the fields that the other choices make meaningless. */
function normalizeItem(item: Item): Item {
  return {
    ...item,
    title: cleanLine(item.title),
    notes: cleanText(item.notes),
    weekdays: item.repeat === 'weekly' ? item.weekdays : [],
    repeatUntil: item.repeat === 'none' ? null : item.repeatUntil,
    templateId: item.kind === 'gym' ? item.templateId : null,
  };
}

export function isValidDuration(durationMin: number | null): boolean {
  return durationMin === null || (durationMin >= 1 && durationMin <= MAX_DURATION_MIN);
}

/** The message for an invalid cleaned title. Lengths count code points, as the server does. */
export function getTitleError(title: string): string | undefined {
  const length = [...title].length;
  if (length === 0) return i18n.t('items.errors.titleEmpty');
  return length > MAX_TITLE_LENGTH
    ? i18n.t('items.errors.tooLong', { max: MAX_TITLE_LENGTH, length })
    : undefined;
}

/**
 * The controls only produce well-typed values, so this checks what the user can get wrong. `initialRepeatUntil` is
 * always accepted, since one occurrence can be moved past the end of its series.
 */
export function createItemFormSchema(initialRepeatUntil: LocalDate | null) {
  return z
    .custom<Item>()
    .transform(normalizeItem)
    .superRefine((item, context) => {
      const notesLength = [...item.notes].length;
      const hasEndBeforeStart =
        item.repeatUntil !== null &&
        item.repeatUntil !== initialRepeatUntil &&
        item.repeatUntil < item.startDate;
      const messageByField = {
        title: getTitleError(item.title),
        durationMin: !isValidDuration(item.durationMin) && i18n.t('items.errors.duration'),
        repeatUntil: hasEndBeforeStart && i18n.t('items.errors.repeatUntil'),
        notes:
          notesLength > MAX_NOTES_LENGTH &&
          i18n.t('items.errors.tooLong', { max: MAX_NOTES_LENGTH, length: notesLength }),
      };
      for (const [field, message] of Object.entries(messageByField)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}
