import { parseCalendarFeed } from '@/features/sources/parseCalendarFeed';

export const FEED_RANGE = {
  rangeStart: new Date('2027-01-01T00:00:00Z'),
  rangeEnd: new Date('2028-01-01T00:00:00Z'),
};

export function createComponentText(name: string, ...lines: string[]): string {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function createEvent(...lines: string[]): string {
  return createComponentText('VEVENT', ...lines);
}

export function createFeed(...lines: string[]): string {
  return createComponentText('VCALENDAR', 'VERSION:2.0', ...lines);
}

export function parseFeed(...lines: string[]) {
  return parseCalendarFeed(createFeed(...lines), FEED_RANGE);
}

/** Returns the sorted starts, as dates or as UTC times without seconds. */
export async function readStarts(...lines: string[]): Promise<string[]> {
  const { events } = await parseFeed(...lines);
  return events.map(({ start }) => start.slice(0, 16)).sort();
}

/** Returns the sorted "start end" pairs, in the format of readStarts. */
export async function readSpans(...lines: string[]): Promise<string[]> {
  const { events } = await parseFeed(...lines);
  return events.map(({ start, end }) => `${start.slice(0, 16)} ${end.slice(0, 16)}`).sort();
}
