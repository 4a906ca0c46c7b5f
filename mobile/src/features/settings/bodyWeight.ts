import { z } from 'zod';

import { definitions } from '@/lib/records/schemas';
import { parseDecimal } from '@/lib/text/parseDecimal';

const weightLimits = definitions.Profile.properties.weightKg.anyOf[0];

export const MIN_WEIGHT_KG = weightLimits?.minimum ?? 0;
export const MAX_WEIGHT_KG = weightLimits?.maximum ?? Infinity;

/** Turns the typed text, with or without "kg", into kilograms. Empty text removes the weight. */
export const bodyWeightFormSchema = z.object({
  weightKg: z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseDecimal(text.replace(/kg\s*$/i, '')) ?? NaN)))
    .pipe(z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG).nullable()),
});
