import fc from 'fast-check';

import { packedPointsSchema, packPoints, unpackPoints } from './packedPoints';

// JSON has no negative zero; adding 0 removes it.
const anyDouble = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const roundedDouble = fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6);

test.each([
  ['rounded', roundedDouble],
  ['unrounded', anyDouble],
])('%s points are unpacked to the same values', (_name, number) => {
  const alt = fc.option(number);
  const point = fc.record({ lat: number, lon: number, alt, t: fc.maxSafeNat(), accuracyM: number });
  fc.assert(
    fc.property(fc.array(point), (points) => {
      const packedPoints = packedPointsSchema.parse(JSON.parse(JSON.stringify(packPoints(points))));
      expect(unpackPoints(packedPoints)).toEqual(points);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a typical point takes less than 15 bytes', () => {
  const points = Array.from({ length: 500 }, (_, index) => ({
    lat: (48_100_000 + index * 27) / 1e6,
    lon: (11_500_000 - index * 19) / 1e6,
    alt: (5200 + (index % 9)) / 10,
    t: 1_799_000_000_000 + index * 1000,
    accuracyM: (40 + (index % 7)) / 10,
  }));

  expect(JSON.stringify(packPoints(points)).length / points.length).toBeLessThan(15);
});
