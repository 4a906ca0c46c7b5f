import { cleanLine, cleanText } from './cleanText';
import { foldText } from './foldText';
import { parseDecimal } from './parseDecimal';
import { parseWholeNumber } from './parseWholeNumber';

test.each([
  [' 42 ', 42],
  ['1.000', 1000],
  ['1,000', 1000],
  ['1,5', null],
])('parseWholeNumber reads "%s" as %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each([
  ['65,5', 65.5],
  [' 65.5 ', 65.5],
  [',5', 0.5],
  ['', null],
  ['-1', null],
  ['1e3', null],
  ['1.000,5', null],
])('parseDecimal reads "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['ISINMA', 'Isınma'],
  ['İngilizce', 'ingilizce'],
  ['bankdrucken', 'Bankdrücken'],
  ['strasse', 'Straße'],
])('"%s" and "%s" fold to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('cleanText drops NUL and lone surrogates and keeps emoji and line breaks', () => {
  expect(cleanText(' a\u0000\ud83d b 😀\nc ')).toBe('a b 😀\nc');
});

test('cleanLine joins pasted lines', () => {
  expect(cleanLine('Call\r\n  Sam')).toBe('Call Sam');
});
