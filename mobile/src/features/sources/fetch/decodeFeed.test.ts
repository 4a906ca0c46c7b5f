import { decodeFeed } from './decodeFeed';

const encodeText = (text: string) => new TextEncoder().encode(text);

test('a fold inside a multi-byte character is removed', async () => {
  const bytes = new Uint8Array([...encodeText('M'), 0xc3, ...encodeText('\r\n '), 0xbc, ...encodeText('ll')]);

  expect(await decodeFeed(bytes)).toBe('Müll');
});

test('characters that cross a block boundary stay intact', async () => {
  const text = 'ş€😀'.repeat(10_000);

  expect(await decodeFeed(encodeText(text))).toBe(text);
});

test('a Latin-1 feed keeps its umlauts', async () => {
  expect(await decodeFeed(Uint8Array.from('Müll', (character) => character.charCodeAt(0)))).toBe('Müll');
});

test('one invalid byte does not turn UTF-8 into Latin-1', async () => {
  expect(await decodeFeed(new Uint8Array([0xff, ...encodeText('Müll')]))).toBe('\ufffdMüll');
});

test('a Windows-1252 feed keeps its quotation marks, dashes and euro signs', async () => {
  expect(await decodeFeed(new Uint8Array([0x84, 0x41, 0x93, 0x20, 0x96, 0x20, 0x80]))).toBe('„A“ – €');
});
