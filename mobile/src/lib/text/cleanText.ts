const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Trims typed or pasted text and drops control characters and lone surrogates, which the server refuses. */
export function cleanText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .trim();
}

/** Like `cleanText`, and collapses line breaks and runs of spaces. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}
