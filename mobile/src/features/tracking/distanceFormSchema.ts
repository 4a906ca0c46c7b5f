import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { parseDecimal } from '@/lib/text/parseDecimal';

const MAX_DISTANCE_KM = 999;

const error = () => i18n.t('tracking.errors.distance', { maximum: MAX_DISTANCE_KM });

/** An empty field gives null: the distance is then the route's, or none. */
export const distanceFormSchema = z.object({
  distanceKm: z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseDecimal(text) ?? NaN)))
    .pipe(z.number({ error }).max(MAX_DISTANCE_KM, { error }).nullable()),
});
