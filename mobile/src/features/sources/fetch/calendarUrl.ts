import { definitions } from '@/lib/records/schemas';
import { cleanText } from '@/lib/text/cleanText';

const MAX_URL_LENGTH = definitions.Source.properties.ref.maxLength;

/** Converts a typed or pasted calendar link to an HTTP(S) URL. Returns null if `text` is not one. */
export function normalizeCalendarUrl(text: string): string | null {
  const address = cleanText(text.slice(0, 2 * MAX_URL_LENGTH))
    // Mail programs wrap long links and add invisible characters.
    .replace(/\s*\n\s*|[\u200b-\u200f\ufeff]/g, '')
    .replace(/^[<"'“„\s]+|[>"'”“\s]+$/g, '')
    .replace(/^webcals?:\/\/(https?:\/\/)?/i, 'https://');
  const hasScheme = /^[a-z][a-z0-9+.-]*:\/\//i.test(address);
  if (!hasScheme && !/^[^\s/@]+\.[^\s/@]+(\/|$)/.test(address)) return null;
  try {
    const url = new URL(hasScheme ? address : `https://${address}`);
    url.hash = '';
    return /^https?:$/.test(url.protocol) && url.href.length <= MAX_URL_LENGTH ? url.href : null;
  } catch {
    return null;
  }
}

/** The part of a link that is safe to display: its path and query often hold an access token. */
export function getHostname(calendarUrl: string): string {
  const url = normalizeCalendarUrl(calendarUrl);
  return url === null ? '' : new URL(url).hostname;
}
