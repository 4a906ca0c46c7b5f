import { addAlpha, type ColorName, type Colors } from '@/constants/colors';
import { MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

import {
  buildLinePath,
  buildSectorPath,
  DISC_RADIUS,
  getMiddleRadius,
  RIM_RADIUS,
  TRACK_BAND,
} from './geometry';
import type { WheelArc } from './wheelLayout';

const MIDNIGHT_GAP_MINUTES = 3;
const PLANNED_OPACITY = 0.28;

export interface RimArc extends MinuteRange {
  key: string;
  color: ColorName;
}

export interface DialContent {
  arcs: WheelArc[];
  rimArcs?: RimArc[];
  sleepRanges?: MinuteRange[];
}

/** The attributes of one SVG path. */
export interface DialShape {
  id: string;
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
}

function buildTrackShape(id: string, { startMinute, endMinute }: MinuteRange, stroke: string): DialShape {
  const range = {
    startMinute: Math.max(startMinute, MIDNIGHT_GAP_MINUTES),
    endMinute: Math.min(endMinute, MINUTES_PER_DAY - MIDNIGHT_GAP_MINUTES),
  };
  const strokeWidth = TRACK_BAND.outerRadius - TRACK_BAND.innerRadius;
  return { id, d: buildLinePath(range, getMiddleRadius(TRACK_BAND)), fill: 'none', stroke, strokeWidth };
}

function buildArcShapes(arc: WheelArc, colors: Colors): DialShape[] {
  const { key, kind, status } = arc.entry.occurrence;
  const [id, d, color] = [`arc-${key}`, buildSectorPath(arc, arc.band), colors[kind]];
  if (status === 'skipped') return [{ id, d, fill: 'none', stroke: color, strokeWidth: 1.5 }];
  if (arc.solidEndMinute >= arc.endMinute) return [{ id, d, fill: color }];
  // The opaque base keeps the tint the same on and off the track.
  const shapes = [
    { id: `base-${key}`, d, fill: colors.surface },
    { id, d, fill: addAlpha(color, PLANNED_OPACITY) },
  ];
  if (arc.solidEndMinute <= arc.startMinute) return shapes;
  return [
    ...shapes,
    {
      id: `elapsed-${key}`,
      d: buildSectorPath({ ...arc, endMinute: arc.solidEndMinute }, arc.band),
      fill: color,
    },
  ];
}

/** The dial as SVG paths in paint order, to be drawn in DIAL_VIEW_BOX. */
export function buildDialShapes(
  { arcs, rimArcs = [], sleepRanges = [] }: DialContent,
  colors: Colors,
): DialShape[] {
  const wholeDay = { startMinute: 0, endMinute: MINUTES_PER_DAY };
  return [
    { id: 'disc', d: `${buildLinePath(wholeDay, DISC_RADIUS)}Z`, fill: colors.surface },
    buildTrackShape('track', wholeDay, colors.surfaceMuted),
    ...sleepRanges.map((range) => buildTrackShape(`sleep-${range.startMinute}`, range, colors.sleepTrack)),
    ...rimArcs.map(({ key, color, startMinute, endMinute }): DialShape => {
      const d = buildLinePath({ startMinute, endMinute: Math.max(endMinute, startMinute + 1) }, RIM_RADIUS);
      return {
        id: `rim-${key}`,
        d,
        fill: 'none',
        stroke: colors[color],
        strokeWidth: 4,
        strokeLinecap: 'round',
      };
    }),
    ...arcs.flatMap((arc) => buildArcShapes(arc, colors)),
  ];
}
