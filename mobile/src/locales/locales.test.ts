import { de } from './de';
import { en } from './en';
import { tr } from './tr';

function listPlaceholdersByKey(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort()]]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

test.each([
  ['German', de],
  ['Turkish', tr],
])('%s has the same keys and placeholders as English', (_language, translations) => {
  expect(Object.fromEntries(listPlaceholdersByKey(translations))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});
