import { bodyWeightFormSchema } from './bodyWeight';

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65,5 kg ', 65.5],
  ['20', 20],
  ['400', 400],
  ['', null],
])('reads the weight %p as %p', (text, expected) => {
  expect(bodyWeightFormSchema.parse({ weightKg: text })).toEqual({ weightKg: expected });
});

test.each(['19,9', '401', '-70', 'abc', '6,5,5', '1e2', 'kg'])('refuses the weight %p', (text) => {
  expect(bodyWeightFormSchema.safeParse({ weightKg: text }).success).toBe(false);
});
