export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Reads the input's new `text`. A whole code that was pasted or autofilled replaces `previousCode`. */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const match = COMPLETE_CODE_PATTERN.exec(insertedText);
  return match ? `${match[1]}${match[2]}` : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
