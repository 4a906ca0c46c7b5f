import { z } from 'zod';

import { getTitleError } from '@/features/items/form/itemFormSchema';
import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { cleanLine } from '@/lib/text/cleanText';
import { parseWholeNumber } from '@/lib/text/parseWholeNumber';

const { minimum: MIN_TARGET, maximum: MAX_TARGET } = definitions.Project.properties.targetCount;

export const projectFormSchema = z
  .object({
    name: z.string().transform(cleanLine),
    startDate: z.string(),
    endDate: z.string(),
    targetCount: z.string().transform((text) => parseWholeNumber(text) ?? 0),
  })
  .superRefine(({ name, startDate, endDate, targetCount }, context) => {
    const isTargetValid = targetCount >= MIN_TARGET && targetCount <= MAX_TARGET;
    const messageByField = {
      name: name === '' ? i18n.t('projects.errors.nameEmpty') : getTitleError(name),
      endDate: endDate < startDate && i18n.t('projects.errors.endBeforeStart'),
      targetCount: !isTargetValid && i18n.t('projects.errors.target', { max: MAX_TARGET }),
    };
    for (const [field, message] of Object.entries(messageByField)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
