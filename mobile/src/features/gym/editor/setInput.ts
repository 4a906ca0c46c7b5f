import type { Formatter } from '@/lib/i18n/formatter';
import { definitions } from '@/lib/records/schemas';
import { parseDecimal } from '@/lib/text/parseDecimal';

import { formatSeconds } from '../labels';
import { MAX_DURATION_SEC, type SetValues } from '../workout';

export type SetField = keyof SetValues;

const { weightKg, reps } = definitions.TemplateSet.properties;

export const MAX_VALUE_BY_FIELD: Record<SetField, number> = {
  weightKg: weightKg.maximum,
  reps: reps.maximum,
  durationSec: MAX_DURATION_SEC,
};

/** A third decimal is refused: "1,000" and "1.000" are a thousand in one language and one in another. */
function parseWeight(text: string): number | null {
  return /[.,]\d{3}/.test(text) ? null : parseDecimal(text);
}

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** Seconds, or minutes and seconds. A numeric keypad has no colon, so a comma or point also separates them. */
function parseDuration(text: string): number | null {
  const match = /^(\d+)[:.,]([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * 60 + Number(match[2]) : parseInteger(text);
}

const PARSER_BY_FIELD = { weightKg: parseWeight, reps: parseInteger, durationSec: parseDuration };

/** Blank text is 0. Returns null for text that is not a value of `field` within its limit. */
export function parseSetInput(field: SetField, text: string): number | null {
  const value = PARSER_BY_FIELD[field](text.trim() || '0');
  return value !== null && value <= MAX_VALUE_BY_FIELD[field] ? value : null;
}

export function formatSetInput(field: SetField, value: number, formatter: Formatter): string {
  if (value === 0) return '';
  if (field === 'durationSec') return formatSeconds(value);
  // Digit grouping would not parse again.
  return value < 1000 ? formatter.formatNumber(value, 2) : String(value);
}
