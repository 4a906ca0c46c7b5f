import type { ActivityKind } from '@/lib/records/types';
import type { MinuteRange, TimeSpan } from '@/lib/time/timeSpan';

import type { ThemedColor } from './themedColor';
import type { WidgetLabels } from './widgetText';

// These values are stored as property lists on iOS, so none of them may be null or undefined.

/** Part of a circle. `radius` and `width` are fractions of the wheel's radius. */
export interface WheelStroke extends MinuteRange {
  radius: number;
  width: number;
  color: ThemedColor;
  opacity: number;
  /** The background of the wheel, as opposed to an item. */
  isTrack: boolean;
}

export interface WidgetArc extends WheelStroke {
  /** The surface draws it again, opaque, from its start to the current minute. */
  isRunning: boolean;
  /** From the phone's own calendars, whose events must not leave it. */
  isPhoneOnly: boolean;
}

export interface WidgetDay extends TimeSpan {
  /** In paint order. */
  arcs: WidgetArc[];
}

export interface WidgetRow {
  title: string;
  time: string;
  color: ThemedColor;
  url: string;
}

/** The text that is correct for the whole of a time span. */
export interface WidgetFrame extends TimeSpan {
  overline: string;
  title: string;
  detail: string;
  footnote: string;
  color: ThemedColor;
  url: string;
  /** The target of the time-left countdown; 0 if there is none. */
  countdownEndMs: number;
  upcoming: WidgetRow[];
}

export interface WidgetItem {
  key: string;
  title: string;
  detail: string;
  color: ThemedColor;
}

export interface WidgetTimer extends WidgetItem {
  /** The current time minus the elapsed time; 0 while paused, when `detail` holds the elapsed time. */
  baseMs: number;
}

export type LockScreenClock =
  | { type: 'countdown'; startMs: number; endMs: number }
  | { type: 'stopwatch'; baseMs: number }
  | { type: 'text'; text: string };

export interface LockScreenCard {
  id: string;
  title: string;
  caption: string;
  kind: ActivityKind;
  color: ThemedColor;
  url: string;
  clock: LockScreenClock;
  visibleFromMs: number;
  /** 0 for a card that stays until its timer changes. */
  visibleUntilMs: number;
}

/** Everything that is shown outside the app, from now to the end of tomorrow. */
export interface WidgetSnapshot {
  days: WidgetDay[];
  /** Contiguous and in order. The last one asks the user to open the app, and applies from then on. */
  frames: WidgetFrame[];
  timers: WidgetTimer[];
  /** Today's events that can be started. */
  events: WidgetItem[];
  todos: WidgetItem[];
  /** By priority. */
  lockScreenCards: LockScreenCard[];
  labels: WidgetLabels;
}

/** What a home-screen widget shows from `startMs` until the next entry. */
export interface WidgetEntry extends WidgetFrame {
  minuteOfDay: number;
  dateLabel: string;
  strokes: WheelStroke[];
  theme: Record<'background' | 'text' | 'textSecondary' | 'currentTime', ThemedColor>;
}
