import { calculatePace, formatPace } from './formatPace';

test.each([
  [299.6, '05:00'],
  [299.4, '04:59'],
  [65, '01:05'],
  [3725, '62:05'],
])('formats %d s/km as %s', (secPerKm, expected) => {
  expect(formatPace(secPerKm)).toBe(expected);
});

test.each([null, 0, -5, NaN, Infinity, 6000])('formats %p as a placeholder', (secPerKm) => {
  expect(formatPace(secPerKm)).toBe('--:--');
});

test('the pace is unknown without distance', () => {
  expect(calculatePace(60, 0)).toBeNull();
});
