import { formatDescription } from './descriptionText';

test.each([
  ['<b>Agenda</b><br><ul><li>Q&amp;A</li><li>Demo</li></ul>', 'Agenda\n• Q&A\n• Demo'],
  ['<a href="https://call.test/1" target="_blank">Join</a>', 'Join (https://call.test/1)'],
  ['<a href="https://call.test/1">https://call.test/1</a>', 'https://call.test/1'],
  ['Ask Ada <ada@calendar.test> if a < b', 'Ask Ada <ada@calendar.test> if a < b'],
])('%j is shown as %j', (description, expectedText) => {
  expect(formatDescription(description)).toBe(expectedText);
});
