import { parseDate } from './parseDate';
import { parseDuration } from './parseDuration';
import { parseTime } from './parseTime';
import { FIELD_MASKS, findWordIndex } from './patterns';
import type { Captures, Field, ParseContext } from './types';

export type FieldCaptures = Partial<Record<Field, Captures>>;

export interface FieldMatches {
  fields: FieldCaptures;
  /** The input with each matched expression overwritten by its field's mask. */
  maskedText: string;
}

function isValidMatch(
  field: Field,
  captures: Captures,
  fields: FieldCaptures,
  context: ParseContext,
): boolean {
  const { grammar } = context;
  switch (field) {
    case 'date':
      return parseDate(captures, context) !== null;
    case 'weekdayLabel':
      return (
        findWordIndex(grammar.weekdays, captures.weekday ?? '') ===
        parseDate(fields.date ?? {}, context)?.day()
      );
    case 'time':
      if (captures.now) return true;
      return (
        (captures.fromNow ? parseDuration(captures, grammar) : parseTime(captures, {}, grammar)) !== null
      );
    case 'duration':
      return parseDuration(captures, grammar) !== null;
    case 'period':
      return true;
  }
}

/** Unlike `matchAll`, does not copy the compiled `pattern` on each call. */
function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** Applies the grammar's rules to `foldedText`. Each field matches at most once. */
export function matchFields(foldedText: string, context: ParseContext): FieldMatches {
  const fields: FieldCaptures = {};
  let maskedText = foldedText;
  for (const { field, pattern } of context.grammar.rules) {
    if (fields[field]) continue;
    // Schedule details usually follow the title, so the last match wins: "watch 60 Minutes 45 min".
    const match = findMatches(maskedText, pattern)
      .reverse()
      .find(({ groups }) => isValidMatch(field, groups ?? {}, fields, context));
    if (!match) continue;
    fields[field] = match.groups ?? {};
    const mask = FIELD_MASKS[field].repeat(match[0].length);
    maskedText = maskedText.slice(0, match.index) + mask + maskedText.slice(match.index + mask.length);
  }
  return { fields, maskedText };
}
