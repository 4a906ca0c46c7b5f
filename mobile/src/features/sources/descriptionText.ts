const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

/** Only these count as markup, so that plain text such as `Ada <ada@example.com>` stays intact. */
const TAG_PATTERN = /<\/?(a|b|i|u|p|br|em|strong|span|div|ul|ol|li|html-blob)(\s[^<>]*)?\/?>/gi;

/** Some calendar services put HTML in an event's description. A link keeps its address. */
export function formatDescription(description: string): string {
  if (description.search(TAG_PATTERN) < 0) return description;
  return description
    .replace(/<a\s[^<>]*href="([^"]*)"[^<>]*>([^<>]*)<\/a>/gi, (_link, url: string, text: string) =>
      text === url ? url : `${text} (${url})`,
    )
    .replace(/<br\s*\/?>|<\/(p|div|li)>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(TAG_PATTERN, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .trim();
}

/** Excludes the punctuation after a link, and a link that the length limit has cut, which ends in an ellipsis. */
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'…])(?=[.,;:!?)\]']*(?:[\s<>"]|$))/i;

/** Splits `text` into its web links and the text between them. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(LINK_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
