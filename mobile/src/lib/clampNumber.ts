/** Limits `value` to the range from `minimum` to `maximum`. If the two conflict, `maximum` applies. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
