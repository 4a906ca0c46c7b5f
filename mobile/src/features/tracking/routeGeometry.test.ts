import { createProjection, getBounds, thinByStride } from './routeGeometry';

test('thinning keeps both ends', () => {
  expect(thinByStride([0, 1, 2, 3, 4, 5], 4)).toEqual([0, 4, 5]);
});

test('a route across the antimeridian keeps its width', () => {
  const { lonSpan } = getBounds([
    { lat: -16, lon: 179.99 },
    { lat: -16, lon: -179.99 },
  ]);
  expect(lonSpan).toBeCloseTo(0.02);
});

test('a single position is drawn at the centre', () => {
  const position = { lat: 41, lon: 29 };
  expect(createProjection(getBounds([position]), 300, 200, 20)(position)).toEqual({ x: 150, y: 100 });
});
