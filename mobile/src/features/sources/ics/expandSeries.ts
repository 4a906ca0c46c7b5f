import { getLine, readText, readValue, type Component } from './components';
import { truncateToDate } from './dateValues';
import { getRecurrenceKey, readExclusions, readOccurrences } from './recurrenceSet';
import { formatTiming, readDate, readTiming, type Timing } from './timing';
import type { ExpansionContext, FeedEvent } from './types';

/** A VEVENT with a RECURRENCE-ID. `key` is the original start instant of the occurrence that it replaces. */
type Override = { key: number; component: Component; timing: Timing };
type EventTexts = Pick<FeedEvent, 'title' | 'location' | 'description'>;

function isCancelled(component: Component): boolean {
  return /^CANCELL?ED$/i.test(readValue(component, 'STATUS') ?? '');
}

function isRecurring(component: Component): boolean {
  return component.lines.has('RRULE') || component.lines.has('RDATE');
}

function getSequence(component: Component): number {
  return Number(readValue(component, 'SEQUENCE')) || 0;
}

/** Returns the result of `read`, or reports `component` as skipped and returns no items if it is invalid. */
function readOrSkip<Item>(component: Component, context: ExpansionContext, read: () => Item[]): Item[] {
  try {
    if (component.isTruncated) throw new RangeError('VEVENT has no END line');
    return read();
  } catch {
    if (!isCancelled(component)) context.reportSkipped(component);
    return [];
  }
}

/** Converts the occurrences that overlap the range to events with the texts of `component`. */
function createEvents(
  component: Component,
  occurrences: { id: string; timing: Timing }[],
  context: ExpansionContext,
  master?: Component,
): FeedEvent[] {
  if (isCancelled(component)) return [];
  const events: FeedEvent[] = [];
  let texts: EventTexts | undefined;
  for (const { id, timing } of occurrences) {
    const times = formatTiming(timing, context);
    if (!times) continue;
    texts ??= {
      title: readText(component, 'SUMMARY') ?? (master && readText(master, 'SUMMARY')) ?? '',
      location: readText(component, 'LOCATION'),
      description: readText(component, 'DESCRIPTION'),
    };
    events.push({ id, ...texts, ...times });
  }
  return events;
}

/** Returns the latest revision of each override, in the order of the occurrences that they replace. */
function readOverrides(components: Component[], series: Timing | null, context: ExpansionContext) {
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

function expandOverride(id: string, override: Override, context: ExpansionContext, master?: Component) {
  const { key, component, timing } = override;
  return readOrSkip(component, context, () =>
    createEvents(component, [{ id: `${id}/${key}`, timing }], context, master),
  );
}

function getShiftMs({ key, timing }: Override): number {
  return timing.zone(timing.wallMs) - key;
}

/** Applies a RANGE=THISANDFUTURE override to a later occurrence, keeping the override's wall-clock time. */
function shiftOccurrence(occurrence: Timing, { key, timing }: Override): Timing {
  const originalOffsetMs = key - occurrence.zone(key);
  const originalWallMs = key + (key + originalOffsetMs - occurrence.zone(key + originalOffsetMs));
  return { ...timing, wallMs: timing.wallMs + occurrence.wallMs - originalWallMs };
}

function expandMaster(
  id: string,
  master: Component,
  overrideComponents: Component[],
  context: ExpansionContext,
) {
  const series = readTiming(master, context);
  if (!isRecurring(master) && overrideComponents.length === 0 && !master.lines.has('EXDATE')) {
    return createEvents(master, [{ id, timing: series }], context);
  }
  const exclusions = readExclusions(master, series, context);
  const overridesByKey = readOverrides(overrideComponents, series, context);
  const overrides = [...overridesByKey.values()];
  const rangeOverrides = overrides.filter(({ component }) =>
    /RANGE="?THISANDFUTURE/i.test(getLine(component, 'RECURRENCE-ID') ?? ''),
  );
  const marginMs = Math.max(0, ...rangeOverrides.map((override) => Math.abs(getShiftMs(override))));
  const occurrences = readOccurrences(master, series, context, marginMs)
    .map((timing) => ({ key: timing.zone(timing.wallMs), timing }))
    .filter(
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
