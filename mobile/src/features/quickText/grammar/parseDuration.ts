import { isValidDuration } from '@/features/items/form/itemFormSchema';

import { parseOptionalNumber } from './parseNumber';
import type { Captures, Grammar } from './types';

/** Returns whole minutes, or null if an item cannot have that length. */
export function parseDuration({ hours, hourFraction, minutes }: Captures, grammar: Grammar): number | null {
  const hourCount = parseOptionalNumber(hours, grammar) + parseOptionalNumber(hourFraction, grammar);
  const durationMin = Math.round(hourCount * 60 + parseOptionalNumber(minutes, grammar));
  return isValidDuration(durationMin) ? durationMin : null;
}
