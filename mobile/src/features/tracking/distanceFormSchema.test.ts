import { distanceFormSchema } from './distanceFormSchema';

test.each([
  ['5,5', 5.5],
  [' 5.5 ', 5.5],
  ['', null],
])('%j is read as %p km', (text, expected) => {
  expect(distanceFormSchema.parse({ distanceKm: text })).toEqual({ distanceKm: expected });
});

test.each(['-3', 'far', '1000', '9'.repeat(400)])('%j is refused with the valid range', (text) => {
  expect(distanceFormSchema.safeParse({ distanceKm: text }).error?.issues[0]?.message).toContain('up to 999');
});
