import { extractCode } from './extractCode';

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a backspace', '123', '12', '12'],
  ['a letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a pasted code with spaces', '', ' 123 456\n', '123456'],
  ['a pasted sentence with other numbers', '', 'Valid for 10 minutes: 004711.', '004711'],
  ['a code pasted after typed digits', '98', '98123456', '123456'],
  ['a code pasted over a refused one', '999999', '999999123-456', '123456'],
  ['an autofill that starts with the typed digits', '12', '123456', '123456'],
])('reads %s', (_name, previousCode, text, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
