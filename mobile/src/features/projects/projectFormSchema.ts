import { z } from 'zod';

import { getTitleError } from '@/features/items/form/itemFormSchema';
import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { cleanLine } from '@/lib/text/cleanText';

const { minimum: MIN_TARGET, maximum: MAX_TARGET } = definitions.Project.properties.targetCount;

/** Digits, with or without thousands separators: "1000", "1,000" or "1.000". */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/;

function parseTarget(text: string): number {
  return WHOLE_NUMBER.test(text.trim()) ? Number(text.replace(/\D/g, '')) : 0;
}

export const projectFormSchema = z
  .object({
    name: z.string().transform(cleanLine),
    startDate: z.string(),
    endDate: z.string(),
    targetCount: z.string().transform(parseTarget),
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
