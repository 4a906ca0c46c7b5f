import type { ColorScheme } from '@/constants/colors';
import { buildLinePath, DEGREES_PER_MINUTE, DISC_RADIUS, CENTER_RADIUS } from '@/features/wheel/geometry';
import type { Formatter } from '@/lib/i18n/formatter';
import { getLocalDate, getMinuteOfDay, MINUTE_MS } from '@/lib/time/localDate';
import type { LockScreenContent } from '@/services/lockScreen';
import type { WidgetContent } from '@/services/widgets';

import { buildCountdown, getNextCardChangeMs, listVisibleCards } from './lockScreenCards';
import { getThemedColor } from './themedColor';
import type { LockScreenCard, WidgetEntry, WidgetFrame, WidgetSnapshot } from './types';
import { resolveStrokes } from './widgetArcs';

/** The wheel turns in steps of at most this long. Every entry costs memory in the iOS widget extension. */
const ROTATION_INTERVAL_MS = 30 * MINUTE_MS;
/** The rows that fit a Live Activity's height and, twice over, its 4 kB of state. */
const MAX_LIVE_CARD_COUNT = 2;

/** iOS cannot start a Live Activity while the app is closed, so one starts this long before an event. */
const ACTIVITY_LEAD_MS = 30 * MINUTE_MS;

const THEME: WidgetEntry['theme'] = {
  background: getThemedColor('surface'),
  text: getThemedColor('text'),
  textSecondary: getThemedColor('textSecondary'),
  currentTime: getThemedColor('currentTime'),
};

function listEntryTimes(frame: WidgetFrame, nowMs: number): number[] {
  const firstMs = Math.max(frame.startMs, nowMs);
  const times = [firstMs];
  const firstStepMs = firstMs - (firstMs % ROTATION_INTERVAL_MS) + ROTATION_INTERVAL_MS;
  for (let ms = firstStepMs; ms < frame.endMs; ms += ROTATION_INTERVAL_MS) times.push(ms);
  return times;
}

function buildTimeline({ days, frames }: WidgetSnapshot, nowMs: number, formatter: Formatter): WidgetEntry[] {
  return frames.flatMap((frame) =>
    listEntryTimes(frame, nowMs).map((startMs) => {
      const minuteOfDay = Math.floor(getMinuteOfDay(startMs));
      const day = days.find((candidate) => startMs < candidate.endMs);
      // After the last day, only the empty track is left to draw.
      const arcs = day?.arcs ?? days[0]?.arcs.filter(({ isTrack }) => isTrack) ?? [];
      const strokes = resolveStrokes(arcs, minuteOfDay);
      const dateLabel = day ? formatter.formatDate(getLocalDate(startMs), 'dayMonth') : '';
      return { ...frame, startMs, minuteOfDay, dateLabel, strokes, theme: THEME };
    }),
  );
}

/** The entry's wheel with the current time at the top. */
export function buildWheelSvg({ strokes, minuteOfDay, theme }: WidgetEntry, scheme: ColorScheme): string {
  const toUnits = (fraction: number) => Math.round(fraction * DISC_RADIUS);
  const paths = strokes.map(
    (stroke) =>
      `<path d="${buildLinePath(stroke, toUnits(stroke.radius))}" stroke="${stroke.color[scheme]}" stroke-width="${toUnits(stroke.width)}" stroke-opacity="${stroke.opacity}"/>`,
  );
  const size = 2 * DISC_RADIUS;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">`,
    `<g fill="none" transform="translate(${DISC_RADIUS} ${DISC_RADIUS})">`,
    `<g transform="rotate(${-minuteOfDay * DEGREES_PER_MINUTE})">${paths.join('')}</g>`,
    `<path d="M0 ${4 - DISC_RADIUS}V${-CENTER_RADIUS}" stroke="${theme.currentTime[scheme]}" stroke-width="7" stroke-linecap="round"/>`,
    '</g></svg>',
  ].join('');
}

export function buildWidgetContent(
  snapshot: WidgetSnapshot,
  nowMs: number,
  formatter: Formatter,
): WidgetContent {
  return { timeline: buildTimeline(snapshot, nowMs, formatter), buildWheelSvg };
}

/** A countdown to the start of the next event, if that is near. */
function listLeadInCards(cards: LockScreenCard[], nowMs: number, label: string): LockScreenCard[] {
  const card = cards.find(({ visibleFromMs }) => visibleFromMs > nowMs);
  if (!card || card.visibleFromMs - nowMs > ACTIVITY_LEAD_MS) return [];
  const span = { startMs: card.visibleFromMs - ACTIVITY_LEAD_MS, endMs: card.visibleFromMs };
  return [{ ...card, ...buildCountdown(span), caption: `${label} · ${card.caption}` }];
}

export function buildLockScreenContent(
  { lockScreenCards: cards, labels }: WidgetSnapshot,
  nowMs: number,
): LockScreenContent {
  const listLiveCards = (atMs: number) => listVisibleCards(cards, atMs).slice(0, MAX_LIVE_CARD_COUNT);
  const currentCards = listLiveCards(nowMs);
  const liveCards = currentCards.length > 0 ? currentCards : listLeadInCards(cards, nowMs, labels.next);
  // A Live Activity can change once by itself, when it goes stale, so spend that on a visible card's end.
  const endMs = getNextCardChangeMs(liveCards, nowMs);
  const changeMs = Number.isFinite(endMs) ? endMs : getNextCardChangeMs(cards, nowMs);
  const staleAtMs = Number.isFinite(changeMs) ? changeMs : null;
  return {
    nowMs,
    cards,
    channelName: labels.channelName,
    staleAtMs,
    activity: {
      cards: liveCards,
      staleCards: listLiveCards(staleAtMs ?? nowMs),
      endedLabel: labels.ended,
      theme: THEME,
    },
  };
}
