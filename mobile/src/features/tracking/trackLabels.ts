import type { Formatter } from '@/lib/i18n/formatter';

/** Keeps trailing zeros, so that a changing figure keeps its width. */
function formatFixed(value: number, fractionDigits: number, { formatNumber }: Formatter): string {
  const decimalSeparator = formatNumber(0.5, 1).charAt(1);
  return value.toFixed(fractionDigits).replace('.', decimalSeparator);
}

/** Kilometres with two decimals, rounded down so that a kilometre shows only once its split exists. */
export function formatKilometers(distanceM: number, formatter: Formatter): string {
  return formatFixed(Math.floor(distanceM / 10) / 100, 2, formatter);
}

/** Kilometres per hour for a pace. */
export function formatSpeed(secPerKm: number | null, formatter: Formatter): string {
  return secPerKm ? formatFixed(3600 / secPerKm, 1, formatter) : '–';
}
