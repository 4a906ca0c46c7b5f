// The dial is drawn in a square of DIAL_SIZE units around the origin, with midnight at the top.
import { MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';

export interface Band {
  outerRadius: number;
  innerRadius: number;
}

export const DIAL_SIZE = 360;
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;
export const LABEL_RADIUS = 166;
export const DISC_RADIUS = 150;
export const RIM_RADIUS = 144.5;
export const TRACK_BAND: Band = { outerRadius: 139, innerRadius: 102 };
export const CENTER_RADIUS = 82;
export const MAX_RING_COUNT = 3;
export const DEGREES_PER_MINUTE = 360 / MINUTES_PER_DAY;

const RING_GAP = 2;
const CORNER_RADIUS = 4;

/** A lone arc fills the track. Overlapping arcs share the track and the space inside it. */
export function getRingBand(ringIndex: number, ringCount: number): Band {
  if (ringCount === 1) return TRACK_BAND;
  const thickness = (TRACK_BAND.outerRadius - CENTER_RADIUS) / ringCount;
  const outerRadius = TRACK_BAND.outerRadius - ringIndex * thickness;
  return { outerRadius, innerRadius: outerRadius - thickness + RING_GAP };
}

export function getMiddleRadius({ outerRadius, innerRadius }: Band): number {
  return (outerRadius + innerRadius) / 2;
}

export function getPoint(minute: number, radius: number): { x: number; y: number } {
  const angle = (minute / MINUTES_PER_DAY) * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The minutes that `length` units cover along a circle of `radius`. */
export function toMinutes(length: number, radius: number): number {
  return (length / (2 * Math.PI * radius)) * MINUTES_PER_DAY;
}

export function wrapMinute(minute: number): number {
  'worklet';
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The shortest signed turn from one minute to another. */
export function getMinuteDelta(fromMinute: number, toMinute: number): number {
  'worklet';
  return wrapMinute(toMinute - fromMinute + MINUTES_PER_DAY / 2) - MINUTES_PER_DAY / 2;
}

/** The direction of a point from the centre, in minutes clockwise from the top. */
export function getPointMinute(x: number, y: number): number {
  'worklet';
  return wrapMinute((Math.atan2(x, -y) / (2 * Math.PI)) * MINUTES_PER_DAY);
}

function formatPoint(minute: number, radius: number): string {
  const { x, y } = getPoint(minute, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatArc(fromMinute: number, toMinute: number, radius: number): string {
  const isLarge = Math.abs(toMinute - fromMinute) > MINUTES_PER_DAY / 2;
  return `A${radius} ${radius} 0 ${Number(isLarge)} ${Number(toMinute > fromMinute)} ${formatPoint(toMinute, radius)}`;
}

/** An open SVG path along a circle. A full day stops just short, since SVG cannot draw an arc to its own start. */
export function buildLinePath({ startMinute, endMinute }: MinuteRange, radius: number): string {
  return `M${formatPoint(startMinute, radius)}${formatArc(startMinute, Math.min(endMinute, startMinute + MINUTES_PER_DAY - 1), radius)}`;
}

/** A closed SVG path for part of a band, with rounded corners and a hairline gap to its neighbours. */
export function buildSectorPath(range: MinuteRange, { outerRadius, innerRadius }: Band): string {
  const gapMinutes = Math.min(1, (range.endMinute - range.startMinute) / 4);
  const [start, end] = [range.startMinute + gapMinutes, range.endMinute - gapMinutes];
  const corner = Math.min(CORNER_RADIUS, (end - start) / 2 / toMinutes(1, innerRadius));
  const [outerInset, innerInset] = [toMinutes(corner, outerRadius), toMinutes(corner, innerRadius)];
  return [
    `M${formatPoint(start, outerRadius - corner)}`,
    `Q${formatPoint(start, outerRadius)} ${formatPoint(start + outerInset, outerRadius)}`,
    formatArc(start + outerInset, end - outerInset, outerRadius),
    `Q${formatPoint(end, outerRadius)} ${formatPoint(end, outerRadius - corner)}`,
    `L${formatPoint(end, innerRadius + corner)}`,
    `Q${formatPoint(end, innerRadius)} ${formatPoint(end - innerInset, innerRadius)}`,
    formatArc(end - innerInset, start + innerInset, innerRadius),
    `Q${formatPoint(start, innerRadius)} ${formatPoint(start, innerRadius + corner)}`,
    'Z',
  ].join('');
}
