import { RRuleTemporal } from 'rrule-temporal';

import { DAY_MS } from '@/lib/time/localDate';

import { parseDateValue, type DateValue } from './dateValues';

export type RecurrenceRule = {
  /** Rule parts by name, without UNTIL. */
  parts: Map<string, string>;
  until: DateValue | null;
};

/** Allows a daily rule with COUNT for 27 years, or an hourly rule over a range of 13 months. */
const MAX_CANDIDATE_COUNT = 10_000;
const MAX_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function hasOnlyNonexistentDates(parts: Map<string, string>): boolean {
  const months = parts.get('BYMONTH')?.split(',');
  const days = parts.get('BYMONTHDAY')?.split(',');
  if (!months || !days || parts.has('RSCALE')) return false;
  const maxLength = Math.max(...months.map((month) => MAX_MONTH_LENGTHS[Number(month) - 1] ?? 0));
  return days.every((day) => Math.abs(Number(day)) > maxLength);
}

export function parseRecurrenceRule(text: string): RecurrenceRule {
  const parts = new Map<string, string>();
  for (const part of text.toUpperCase().replace(/\s/g, '').split(';')) {
    const [name, value] = part.split('=');
    if (name && value && !name.startsWith('X-')) parts.set(name, value);
  }
  if (!parts.has('FREQ')) throw new RangeError(`Rule "${text}" has no FREQ`);
  if (hasOnlyNonexistentDates(parts)) throw new RangeError(`Rule "${text}" matches no date`);
  // Some producers write COUNT=0 or COUNT=-1 for an unbounded rule.
  if (Number(parts.get('COUNT')) < 1) parts.delete('COUNT');
  const untilText = parts.get('UNTIL');
  parts.delete('UNTIL');
  return { parts, until: untilText ? parseDateValue(untilText) : null };
}

/**
 * Returns the wall-clock times in [fromMs, toMs] of a rule that begins at `startMs`. Times are expanded as
 * UTC, so they may exceed UNTIL by up to a day: the caller applies UNTIL exactly, in the rule's zone.
 * Throws if the rule is invalid or needs more than MAX_CANDIDATE_COUNT candidates.
 */
export function expandRule(rule: RecurrenceRule, startMs: number, fromMs: number, toMs: number): number[] {
  const endMs = rule.until ? Math.min(toMs, rule.until.wallMs + DAY_MS) : toMs;
  if (endMs < Math.max(fromMs, startMs)) return [];
  const start = new Date(startMs).toISOString().replace(/[-:]|\.000/g, '');
  const ruleText = Array.from(rule.parts, ([name, value]) => `${name}=${value}`).join(';');
  return new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${ruleText}`,
    maxIterations: MAX_CANDIDATE_COUNT,
    maxCandidateEvaluations: MAX_CANDIDATE_COUNT,
  })
    .between(new Date(fromMs), new Date(endMs), true)
    .map((occurrence) => occurrence.epochMilliseconds);
}
