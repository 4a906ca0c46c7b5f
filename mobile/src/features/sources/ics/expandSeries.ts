import { getSequence, isCancelled, isRecurring, readValue, type Component } from './components';
import { truncateToDate } from './dateValues';
import { createEvents, readOrSkip } from './events';
import {
  expandOverride,
  getShiftMs,
  hasFutureRange,
  hasOutdatedRule,
  readOverrides,
  shiftOccurrence,
} from './overrides';
import { readExclusions, readOccurrences } from './recurrenceSet';
import { readTiming, readTimingNearRange } from './timing';
import type { ExpansionContext, FeedEvent } from './types';

function expandMaster(
  id: string,
  master: Component,
  overrideComponents: Component[],
  context: ExpansionContext,
) {
  if (!isRecurring(master) && overrideComponents.length === 0 && !master.lines.has('EXDATE')) {
    const timing = readTimingNearRange(master, context);
    return timing ? createEvents(master, [{ id, timing }], context) : [];
  }
  const series = readTiming(master, context);
  const exclusions = readExclusions(master, series, context);
  const overridesByKey = readOverrides(overrideComponents, series, context);
  const overrides = [...overridesByKey.values()];
  const rangeOverrides = overrides.filter(hasFutureRange);
  const marginMs = Math.max(0, ...rangeOverrides.map((override) => Math.abs(getShiftMs(override))));
  const allOccurrences = readOccurrences(master, series, context, marginMs).map((timing) => ({
    key: timing.zone(timing.wallMs),
    timing,
  }));
  const occurrences = allOccurrences.filter(
    ({ key, timing }) =>
      !overridesByKey.has(key) &&
      !exclusions.keys.has(key) &&
      !exclusions.dates.has(truncateToDate(timing.wallMs)),
  );

  // Each RANGE=THISANDFUTURE override begins a segment that lasts until the next one.
  const seriesEvents = [undefined, ...rangeOverrides].flatMap((override, index) => {
    const firstKey = override?.key ?? -Infinity;
    const nextKey = rangeOverrides[index]?.key ?? Infinity;
    const segment = occurrences
      .filter(({ key }) => key >= firstKey && key < nextKey)
      .map(({ key, timing }) => ({
        id: `${id}/${key}`,
        timing: override ? shiftOccurrence(timing, override) : timing,
      }));
    return createEvents(override?.component ?? master, segment, context, master);
  });
  const overrideEvents = overrides
    .filter(({ key }) => !exclusions.keys.has(key))
    .filter(
      (override) =>
        !hasOutdatedRule(override, master) || allOccurrences.some(({ key }) => key === override.key),
    )
    .flatMap((override) => expandOverride(id, override, context, master));
  return seriesEvents.concat(overrideEvents);
}

/**
 * Expands the VEVENTs that share one UID and yields their events in batches. Of several masters, those with
 * the highest SEQUENCE count; more than one remains if a producer reuses a UID for unrelated events.
 */
export function* expandSeries(
  components: Component[],
  context: ExpansionContext,
  isEventLimitReached: () => boolean,
): Generator<FeedEvent[]> {
  const overrides = components.filter((component) => readValue(component, 'RECURRENCE-ID'));
  const revisions = components.filter((component) => !readValue(component, 'RECURRENCE-ID'));
  const maxSequence = revisions.reduce((max, revision) => Math.max(max, getSequence(revision)), -Infinity);
  const masters = revisions.filter((revision) => getSequence(revision) === maxSequence);

  if (masters.length === 0) {
    // An invitation to single occurrences of a series has overrides only.
    for (const override of readOverrides(overrides, null, context).values()) {
      yield expandOverride(
        readValue(override.component, 'UID') ?? getContentId(override.component),
        override,
        context,
      );
    }
  }
  const overriddenMaster = masters.find(isRecurring) ?? masters[0];
  for (const master of masters) {
    if (isCancelled(master)) continue;
    const id = (masters.length === 1 && readValue(master, 'UID')) || getContentId(master);
    yield readOrSkip(master, context, () => {
      if (isRecurring(master) && isEventLimitReached()) throw new RangeError('Event limit reached');
      return expandMaster(id, master, master === overriddenMaster ? overrides : [], context);
    });
  }
}

/** Identifies an event whose UID is missing or not unique. */
function getContentId(component: Component): string {
  return ['UID', 'DTSTART', 'SUMMARY', 'LOCATION'].map((name) => readValue(component, name)).join('/');
}
