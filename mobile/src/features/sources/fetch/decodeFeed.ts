import { createTimeSlicer } from '@/lib/timeSlicer';

const [TAB, LINE_FEED, CARRIAGE_RETURN, SPACE] = [0x09, 0x0a, 0x0d, 0x20];
/** The phone's TextDecoder is written in JavaScript, so a large feed is decoded in blocks. */
const BLOCK_BYTES = 16_384;
/** The characters of the bytes 0x80 to 0x9f, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** Splits `bytes` at each line fold that falls inside a UTF-8 sequence, and drops that fold. */
function splitAtInvalidFolds(bytes: Uint8Array): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let partStart = 0;
  for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED, index + 1)) {
    const isFold = bytes[index + 1] === SPACE || bytes[index + 1] === TAB;
    const isContinuationByte = ((bytes[index + 2] ?? 0) & 0xc0) === 0x80;
    if (!isFold || !isContinuationByte) continue;
    parts.push(bytes.subarray(partStart, bytes[index - 1] === CARRIAGE_RETURN ? index - 1 : index));
    partStart = index + 2;
  }
  return [...parts, bytes.subarray(partStart)];
}

async function decodeBlocks(
  parts: Uint8Array[],
  decodeBlock: (block: Uint8Array) => string,
): Promise<string> {
  const timeSlicer = createTimeSlicer();
  const texts: string[] = [];
  for (const part of parts) {
    for (let offset = 0; offset < part.length; offset += BLOCK_BYTES) {
      texts.push(decodeBlock(part.subarray(offset, offset + BLOCK_BYTES)));
      if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
    }
  }
  return texts.join('');
}

function decodeWindows1252(block: Uint8Array): string {
  return String.fromCharCode(...block).replace(/[\u0080-\u009f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}

/** Decodes UTF-8, or Windows-1252 if `bytes` has invalid UTF-8 sequences and no valid one. */
export async function decodeFeed(bytes: Uint8Array): Promise<string> {
  const parts = splitAtInvalidFolds(bytes);
  const decoder = new TextDecoder();
  const text = await decodeBlocks(parts, (block) => decoder.decode(block, { stream: true }));
  const isSingleByte = text.includes('\ufffd') && !/[\u0080-\ufffc]/.test(text);
  return isSingleByte ? decodeBlocks(parts, decodeWindows1252) : text;
}
