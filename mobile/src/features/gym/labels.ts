import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { padTwoDigits } from '@/lib/time/localDate';

import type { Muscle } from './catalog/exerciseCatalog';
import type { PersonalRecord } from './personalRecords';
import type { SetEntry, SetValues } from './workout';

type NumberFormatter = Pick<Formatter, 'formatNumber'>;

/** "0:45" or "20:00". */
export function formatSeconds(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${padTwoDigits(durationSec % 60)}`;
}

export function formatWeight(weightKg: number, formatter: NumberFormatter, maxFractionDigits = 2): string {
  return i18n.t('gym.weightValue', { weight: formatter.formatNumber(weightKg, maxFractionDigits) });
}

/** "62.5 kg × 8", "12 reps", "0:45" or "20 kg × 0:45". `isCompact` omits the weight's unit. */
export function describeSet(set: SetValues, formatter: NumberFormatter, isCompact = false): string {
  const { weightKg, reps, durationSec } = set;
  const duration = durationSec === null ? null : formatSeconds(durationSec);
  if (weightKg === 0) return duration ?? i18n.t('gym.repCount', { count: reps });
  const weight = isCompact ? formatter.formatNumber(weightKg, 2) : formatWeight(weightKg, formatter);
  return `${weight} × ${duration ?? reps}`;
}

export function describeMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => i18n.t(`gym.muscles.${muscle}`)).join(' · ');
}

/** "Set 2", "Set 2 left" or "Warm-up". */
export function describeSetPosition({ isWarmup, side }: SetEntry, setNumber: number): string {
  const position = isWarmup ? i18n.t('gym.set.warmup') : i18n.t('gym.set.number', { number: setNumber });
  return side === 'both' ? position : i18n.t(`gym.set.withSide.${side}`, { position });
}

/** "2", "2L" or "W". */
export function abbreviateSetPosition({ isWarmup, side }: SetEntry, setNumber: number): string {
  const position = isWarmup ? i18n.t('gym.set.warmupShort') : String(setNumber);
  return side === 'both' ? position : i18n.t(`gym.set.withSideShort.${side}`, { position });
}

export function formatRecordValue(
  { metric, value }: PersonalRecord<unknown>,
  formatter: NumberFormatter,
): string {
  if (metric === 'duration') return formatSeconds(value);
  if (metric === 'reps') return i18n.t('gym.repCount', { count: value });
  return formatWeight(value, formatter, metric === 'oneRepMax' ? 1 : 2);
}
