import { isCancelled, readText, type Component } from './components';
import { formatTiming, type Timing } from './timing';
import type { ExpansionContext, FeedEvent } from './types';

type EventTexts = Pick<FeedEvent, 'title' | 'location' | 'description'>;

/** Returns the result of `read`, or reports `component` as skipped and returns no items if it is invalid. */
export function readOrSkip<Item>(
  component: Component,
  context: ExpansionContext,
  read: () => Item[],
): Item[] {
  try {
    if (component.isTruncated) throw new RangeError('VEVENT has no END line');
    return read();
  } catch {
    if (!isCancelled(component)) context.reportSkipped(component);
    return [];
  }
}

/** Converts the occurrences that overlap the range to events with the texts of `component`. */
export function createEvents(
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
