import { ANY_MASK } from './patterns';

const SEPARATOR = '[ ,;:@|–—-]';
/** Adjacent matched expressions with the punctuation and brackets around them. */
const REMOVED_SPAN = new RegExp(
  `${SEPARATOR}*(?:\\((?:${ANY_MASK}|${SEPARATOR})+\\)|${ANY_MASK}+)(?:${SEPARATOR}|\\.(?= |$))*`,
  'g',
);

/** Returns `text` without the expressions that are masked in `maskedText`, which has the same length. */
export function extractTitle(text: string, maskedText: string): string {
  const titleParts: string[] = [];
  let startIndex = 0;
  for (const match of maskedText.matchAll(REMOVED_SPAN)) {
    titleParts.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  titleParts.push(text.slice(startIndex));
  return titleParts.filter(Boolean).reduce((title, part) => {
    return title === '' || /^[!?)]/.test(part) ? title + part : `${title} ${part}`;
  }, '');
}
