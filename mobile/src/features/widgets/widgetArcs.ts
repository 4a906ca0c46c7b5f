import type { ColorName } from '@/constants/colors';
import type { ImportedEntry } from '@/features/sources/importedEntries';
import { DISC_RADIUS, getMiddleRadius, RIM_RADIUS, TRACK_BAND, type Band } from '@/features/wheel/geometry';
import type { WheelArc } from '@/features/wheel/wheelLayout';
import { MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import { getThemedColor } from './themedColor';
import type { WheelStroke, WidgetArc } from './types';

const MAX_ARC_COUNT = 60;
/** Stronger than on the app's wheel, because these arcs are a few points wide. */
const PLANNED_OPACITY = 0.45;
/** Separates neighbours, and marks midnight on the track. */
const GAP_MINUTES = 2;
const RIM_BAND: Band = { outerRadius: RIM_RADIUS + 5, innerRadius: RIM_RADIUS - 1 };

function toFraction(dialUnits: number): number {
  return Number((dialUnits / DISC_RADIUS).toFixed(3));
}

function buildArc(range: MinuteRange, band: Band, color: ColorName): WidgetArc {
  const startMinute = Math.round(range.startMinute) + GAP_MINUTES;
  return {
    startMinute,
    endMinute: Math.max(startMinute + GAP_MINUTES, Math.round(range.endMinute) - GAP_MINUTES),
    radius: toFraction(getMiddleRadius(band)),
    width: toFraction(band.outerRadius - band.innerRadius),
    color: getThemedColor(color),
    opacity: 1,
    isTrack: false,
    isRunning: false,
    isPhoneOnly: false,
  };
}

function buildTrack(range: MinuteRange, color: ColorName): WidgetArc {
  return { ...buildArc(range, TRACK_BAND, color), isTrack: true };
}

/** The wheel as plain strokes, the one shape that every widget and watch toolkit can draw. */
export function buildWidgetArcs(
  wheelArcs: WheelArc[],
  importedEntries: ImportedEntry[],
  sleepRanges: MinuteRange[],
): WidgetArc[] {
  const itemArcs = wheelArcs.flatMap((arc) => {
    const { kind, status } = arc.entry.occurrence;
    if (status === 'skipped') return [];
    const opacity = status === 'done' ? 1 : PLANNED_OPACITY;
    return { ...buildArc(arc, arc.band, kind), opacity, isRunning: status === 'running' };
  });
  return [
    buildTrack({ startMinute: 0, endMinute: MINUTES_PER_DAY }, 'surfaceMuted'),
    ...sleepRanges.map((range) => buildTrack(range, 'sleepTrack')),
    ...itemArcs,
    ...importedEntries.flatMap(({ range, color, source }) =>
      range ? { ...buildArc(range, RIM_BAND, color), isPhoneOnly: source.type === 'device' } : [],
    ),
  ].slice(0, MAX_ARC_COUNT);
}

/** The strokes at `minuteOfDay`. The watch apps repeat this rule in WheelView.swift and Wheel.kt. */
export function resolveStrokes(arcs: WidgetArc[], minuteOfDay: number): WheelStroke[] {
  return arcs.flatMap(({ isRunning, isPhoneOnly, ...stroke }) =>
    isRunning && minuteOfDay > stroke.startMinute
      ? [stroke, { ...stroke, endMinute: minuteOfDay, opacity: 1 }]
      : [stroke],
  );
}
