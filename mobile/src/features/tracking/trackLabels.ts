import type { Formatter } from '@/lib/i18n/formatter';
import { padTwoDigits } from '@/lib/time/localDate';

/** Kilometres with two decimals, rounded down so that a kilometre shows only once its split exists. */
export function formatKilometers(distanceM: number, { formatNumber }: Formatter): string {
  const hundredths = Math.floor(distanceM / 10);
  const decimalSeparator = formatNumber(0.5, 1).charAt(1);
  return `${formatNumber(Math.floor(hundredths / 100))}${decimalSeparator}${padTwoDigits(hundredths % 100)}`;
}

/** Kilometres per hour for a pace. */
export function formatSpeed(secPerKm: number | null, { formatNumber }: Formatter): string {
  return secPerKm ? formatNumber(3600 / secPerKm, 1) : '–';
}
