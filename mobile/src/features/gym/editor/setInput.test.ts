import { createFormatter } from '@/lib/i18n/formatter';
import { LANGUAGES } from '@/lib/i18n/i18n';

import { formatSetInput, parseSetInput, type SetField } from './setInput';

test.each<[SetField, string, number | null]>([
  ['weightKg', '65,5', 65.5],
  ['weightKg', '65.5', 65.5],
  ['weightKg', ' 65, ', 65],
  ['weightKg', '', 0],
  ['weightKg', '1,000', null],
  ['weightKg', '1001', null],
  ['weightKg', '-5', null],
  ['weightKg', '1e3', null],
  ['reps', '12', 12],
  ['reps', '8,5', null],
  ['durationSec', '90', 90],
  ['durationSec', '1:30', 90],
  ['durationSec', '20,00', 1200],
  ['durationSec', '1.5', null],
  ['durationSec', '1:75', null],
  ['durationSec', '86401', null],
])('%s "%s" is %s', (field, text, expected) => {
  expect(parseSetInput(field, text)).toBe(expected);
});

test.each(LANGUAGES)('a formatted weight parses to the same value in %s', (language) => {
  const formatter = createFormatter({ language, regionCode: null, uses24HourClock: true, firstWeekday: 1 });
  const weightsKg = [0, 1.25, 65.5, 999.99, 1000];

  expect(weightsKg.map((kg) => parseSetInput('weightKg', formatSetInput('weightKg', kg, formatter)))).toEqual(
    weightsKg,
  );
});
