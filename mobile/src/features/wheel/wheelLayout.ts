import { isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import {
  getDaysBetween,
  getLocalDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import { getMiddleRadius, getRingBand, MAX_RING_COUNT, toMinutes, type Band } from './geometry';

/** Shorter entries are drawn this long, so that they stay visible. */
export const MIN_ARC_MINUTES = 10;

export interface WheelArc extends MinuteRange {
  entry: TimedEntry;
  ringIndex: number;
  band: Band;
  /** The arc is solid from its start to here, and tinted after it. */
  solidEndMinute: number;
}

/** A group of overlapping entries that needs more than MAX_RING_COUNT rings. */
export interface Overflow {
  minute: number;
  hiddenCount: number;
  entries: TimedEntry[];
}

export interface WheelLayout {
  arcs: WheelArc[];
  overflows: Overflow[];
}

type PlacedEntry = Pick<WheelArc, 'entry' | 'ringIndex' | 'startMinute' | 'endMinute'>;

export function getVisibleRange(entry: TimedEntry): MinuteRange {
  const startMinute = Math.min(Math.round(entry.startMinute), MINUTES_PER_DAY - MIN_ARC_MINUTES);
  return { startMinute, endMinute: Math.max(Math.round(entry.endMinute), startMinute + MIN_ARC_MINUTES) };
}

/** Groups entries that overlap directly or through others, and gives each the outermost free ring. */
function assignRings(entries: TimedEntry[]): PlacedEntry[][] {
  const ranges = entries
    .map((entry) => ({ entry, ...getVisibleRange(entry) }))
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);
  const groups: PlacedEntry[][] = [];
  let ringEndMinutes: number[] = [];
  for (const range of ranges) {
    if (ringEndMinutes.every((endMinute) => endMinute <= range.startMinute)) {
      groups.push([]);
      ringEndMinutes = [];
    }
    const freeIndex = ringEndMinutes.findIndex((endMinute) => endMinute <= range.startMinute);
    const ringIndex = freeIndex === -1 ? ringEndMinutes.length : freeIndex;
    ringEndMinutes[ringIndex] = range.endMinute;
    groups.at(-1)?.push({ ...range, ringIndex });
  }
  return groups;
}

/** `minutesToNow` counts from the midnight that starts the wheel's date, so it can be negative or above 1440. */
function getSolidEndMinute({ entry, startMinute, endMinute }: PlacedEntry, minutesToNow: number): number {
  const { status } = entry.occurrence;
  if (status === 'done') return endMinute;
  if (status !== 'running') return startMinute;
  return minutesToNow >= Math.floor(entry.endMinute) ? endMinute : Math.max(startMinute, minutesToNow);
}

/** Lays out the entries of `date`. The app, the widgets and the watch all draw from this. */
export function layoutWheel(entries: DayEntry[], date: LocalDate, nowMs: number): WheelLayout {
  const minutesToNow = getDaysBetween(date, getLocalDate(nowMs)) * MINUTES_PER_DAY + getMinuteOfDay(nowMs);
  const layout: WheelLayout = { arcs: [], overflows: [] };
  for (const group of assignRings(entries.filter(isTimedEntry))) {
    const visible = group.filter(({ ringIndex }) => ringIndex < MAX_RING_COUNT);
    const ringCount = Math.max(...visible.map(({ ringIndex }) => ringIndex)) + 1;
    for (const placed of visible) {
      layout.arcs.push({
        ...placed,
        band: getRingBand(placed.ringIndex, ringCount),
        solidEndMinute: getSolidEndMinute(placed, minutesToNow),
      });
    }
    const firstHidden = group.find(({ ringIndex }) => ringIndex >= MAX_RING_COUNT);
    if (firstHidden) {
      layout.overflows.push({
        minute: (firstHidden.startMinute + firstHidden.endMinute) / 2,
        hiddenCount: group.length - visible.length,
        entries: group.map(({ entry }) => entry),
      });
    }
  }
  return layout;
}

export function getSleepRanges(sleepTime: LocalTime, wakeTime: LocalTime): MinuteRange[] {
  const [startMinute, endMinute] = [toMinuteOfDay(sleepTime), toMinuteOfDay(wakeTime)];
  const ranges =
    startMinute <= endMinute
      ? [{ startMinute, endMinute }]
      : [
          { startMinute: 0, endMinute },
          { startMinute, endMinute: MINUTES_PER_DAY },
        ];
  return ranges.filter((range) => range.endMinute > range.startMinute);
}

/**
 * The target nearest to a point on the dial. Every target has a hit area of at least `hitSize` units in both
 * directions, however small it is drawn.
 */
export function findTargetAt<Target extends MinuteRange & { band: Band }>(
  targets: Target[],
  point: { minute: number; radius: number },
  hitSize: number,
): Target | undefined {
  let nearest: { target: Target; distance: number } | undefined;
  for (const target of targets) {
    const middleRadius = getMiddleRadius(target.band);
    const minutesPerUnit = toMinutes(1, middleRadius);
    const halfLength = (target.endMinute - target.startMinute) / 2 / minutesPerUnit;
    const halfThickness = target.band.outerRadius - middleRadius;
    const along = Math.abs(point.minute - (target.startMinute + target.endMinute) / 2) / minutesPerUnit;
    const across = Math.abs(point.radius - middleRadius);
    if (along > Math.max(halfLength, hitSize / 2) || across > Math.max(halfThickness, hitSize / 2)) continue;
    const distance = Math.hypot(Math.max(0, along - halfLength), Math.max(0, across - halfThickness));
    if (!nearest || distance < nearest.distance) nearest = { target, distance };
  }
  return nearest?.target;
}
