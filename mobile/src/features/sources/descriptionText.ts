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
