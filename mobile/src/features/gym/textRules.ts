import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { cleanLine } from '@/lib/text/cleanText';
import { foldText } from '@/lib/text/foldText';

export const MAX_NOTE_LENGTH = definitions.TemplateSet.properties.note.maxLength;
const MAX_NAME_LENGTH = definitions.Template.properties.name.maxLength;

/** The name of a template or custom exercise. It must differ from `takenNames` by more than case and accents. */
export function createNameSchema(takenNames: string[], duplicateMessage: string) {
  const foldedNames = new Set(takenNames.map(foldText));
  return z
    .string()
    .overwrite(cleanLine)
    .min(1, i18n.t('gym.nameRequired'))
    .max(MAX_NAME_LENGTH, i18n.t('gym.textTooLong', { max: MAX_NAME_LENGTH }))
    .refine((name) => !foldedNames.has(foldText(name)), duplicateMessage);
}
