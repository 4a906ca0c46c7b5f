import { getLine, getSequence, isRecurring, type Component } from './components';
import { createEvents, readOrSkip } from './events';
import { getRecurrenceKey } from './recurrenceSet';
import { readDate, readTiming, type Timing } from './timing';
import type { ExpansionContext } from './types';

/** A VEVENT with a RECURRENCE-ID. `key` is the original start instant of the occurrence that it replaces. */
type Override = { key: number; component: Component; timing: Timing };

/** Returns the latest revision of each override, in the order of the occurrences that they replace. */
export function readOverrides(components: Component[], series: Timing | null, context: ExpansionContext) {
  const overrides = components.flatMap((component) =>
    readOrSkip(component, context, (): Override[] => {
      const recurrenceId = readDate(component, 'RECURRENCE-ID');
      const timing = readTiming(component, context);
      const key = recurrenceId
        ? getRecurrenceKey(recurrenceId, series ?? timing, context)
        : timing.zone(timing.wallMs);
      return [{ key, component, timing }];
    }),
  );
  overrides.sort(
    (first, second) => first.key - second.key || getSequence(first.component) - getSequence(second.component),
  );
  return new Map(overrides.map((override) => [override.key, override]));
}

export function expandOverride(
  id: string,
  override: Override,
  context: ExpansionContext,
  master?: Component,
) {
  const { key, component, timing } = override;
  return readOrSkip(component, context, () =>
    createEvents(component, [{ id: `${id}/${key}`, timing }], context, master),
  );
}

export function getShiftMs({ key, timing }: Override): number {
  return timing.zone(timing.wallMs) - key;
}

/** Applies a RANGE=THISANDFUTURE override to a later occurrence, keeping the override's wall-clock time. */
export function shiftOccurrence(occurrence: Timing, { key, timing }: Override): Timing {
  const originalOffsetMs = key - occurrence.zone(key);
  const originalWallMs = key + (key + originalOffsetMs - occurrence.zone(key + originalOffsetMs));
  return { ...timing, wallMs: timing.wallMs + occurrence.wallMs - originalWallMs };
}

export function hasFutureRange({ component }: Override): boolean {
  return /RANGE="?THISANDFUTURE/i.test(getLine(component, 'RECURRENCE-ID') ?? '');
}

/** Detects an override left from an earlier revision of the rule: it repeats a rule, but is older than `master`. */
export function hasOutdatedRule({ component }: Override, master: Component): boolean {
  return isRecurring(component) && getSequence(component) < getSequence(master);
}
