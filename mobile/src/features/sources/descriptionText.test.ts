import { formatDescription, splitAtLinks } from './descriptionText';

test.each([
  ['<b>Agenda</b><br><ul><li>Q&amp;A</li><li>Demo</li></ul>', 'Agenda\n• Q&A\n• Demo'],
  ['<a href="https://call.test/1" target="_blank">Join</a>', 'Join (https://call.test/1)'],
  ['<a href="https://call.test/1">https://call.test/1</a>', 'https://call.test/1'],
  ['Ask Ada <ada@calendar.test> if a < b', 'Ask Ada <ada@calendar.test> if a < b'],
])('%j is shown as %j', (description, expectedText) => {
  expect(formatDescription(description)).toBe(expectedText);
});

test.each([
  ['Join<https://meet.test/a?b=1&c=2>', ['https://meet.test/a?b=1&c=2']],
  ['Agenda (https://docs.test/a). Call: http://meet.test/b', ['https://docs.test/a', 'http://meet.test/b']],
  ['https://meet.test/truncated.pa…', []],
  ['tel:123 or file:///notes', []],
])('the links of %j are %j', (text, expectedLinks) => {
  const parts = splitAtLinks(text);

  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(expectedLinks);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
