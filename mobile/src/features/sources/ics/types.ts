import type { Component } from './components';

export type FeedRange = { rangeStart: Date; rangeEnd: Date };

export type FeedEvent = {
  /** Unique within the feed. Unchanged across refreshes, also when an event with a UID is rescheduled. */
  id: string;
  /** Empty if the event has no SUMMARY. */
  title: string;
  /** ISO instant, or YYYY-MM-DD if `allDay`. */
  start: string;
  /** Exclusive, in the format of `start`. Equals `start` for a zero-length event. */
  end: string;
  allDay: boolean;
  location: string | null;
  description: string | null;
};

export type CalendarFeed = {
  name: string | null;
  /** Unsorted. */
  events: FeedEvent[];
  /** Distinct titles of the events and series that are invalid or recur too often to expand. */
  skippedTitles: string[];
};

/** Converts a wall-clock time, encoded as UTC epoch milliseconds, to an instant in epoch milliseconds. */
export type Zone = (wallMs: number) => number;

export type ZoneResolver = {
  /** Zone of floating times: X-WR-TIMEZONE, or else the device zone. */
  defaultZone: Zone;
  resolveZone: (zoneId: string) => Zone;
};

export type ExpansionContext = ZoneResolver & {
  rangeStartMs: number;
  rangeEndMs: number;
  reportSkipped: (component: Component) => void;
};
