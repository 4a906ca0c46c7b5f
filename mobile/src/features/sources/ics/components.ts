import ICAL from 'ical.js';

export type Component = {
  name: string;
  /** Unfolded, unparsed content lines by upper-case property name. */
  lines: Map<string, string[]>;
  children: Component[];
  /** True if the text ends inside this component. */
  isTruncated: boolean;
};

const TOP_LEVEL_NAMES = new Set(['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VAVAILABILITY']);
const FOLD_PATTERN = /(?:\r?\n|\r){1,2}[ \t]/g;
const USED_LINE_PATTERN =
  /^(UID|SUMMARY|DESCRIPTION|LOCATION|STATUS|SEQUENCE|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO|NAME|X-WR-CALNAME|X-WR-TIMEZONE)[;:][^\r\n]*/gim;

export function createComponent(name: string): Component {
  return { name, lines: new Map(), children: [], isTruncated: false };
}

function addLines(component: Component, text: string): void {
  const unfoldedText = text.replace(FOLD_PATTERN, '');
  let match;
  while ((match = USED_LINE_PATTERN.exec(unfoldedText))) {
    const [line, name = ''] = match;
    const key = name.toUpperCase();
    const lines = component.lines.get(key);
    if (lines) lines.push(line);
    else component.lines.set(key, [line]);
  }
}

/**
 * Yields the top-level components of `text`, then one VCALENDAR with the calendar's own properties.
 * ICAL.parse is not applied to the whole text because it blocks the thread and rejects a feed for one
 * invalid line. Here a line is parsed on demand, and a missing END affects no other component.
 */
export function* readComponents(text: string): Generator<Component> {
  const boundaryPattern = /^(BEGIN|END):([A-Z-]+)[ \t]*$/gim;
  const calendar = createComponent('VCALENDAR');
  let topLevel: Component | null = null;
  let current = calendar;
  let offset = 0;
  let match;
  while ((match = boundaryPattern.exec(text))) {
    addLines(current, text.slice(offset, match.index));
    offset = boundaryPattern.lastIndex;
    const [, keyword = '', rawName = ''] = match;
    const name = rawName.toUpperCase();
    const isBegin = keyword.toUpperCase() === 'BEGIN';
    if (TOP_LEVEL_NAMES.has(name) || name === 'VCALENDAR') {
      if (topLevel) yield topLevel;
      topLevel = isBegin && name !== 'VCALENDAR' ? createComponent(name) : null;
      current = topLevel ?? calendar;
    } else if (isBegin) {
      current = createComponent(name);
      topLevel?.children.push(current);
    } else {
      current = topLevel ?? calendar;
    }
  }
  addLines(current, text.slice(offset));
  if (topLevel) yield { ...topLevel, isTruncated: true };
  yield calendar;
}

export function isCancelled(component: Component): boolean {
  return /^CANCELL?ED$/i.test(readValue(component, 'STATUS') ?? '');
}

export function isRecurring(component: Component): boolean {
  return component.lines.has('RRULE') || component.lines.has('RDATE');
}

export function getSequence(component: Component): number {
  return Number(readValue(component, 'SEQUENCE')) || 0;
}

export function getLines(component: Component, name: string): string[] {
  return component.lines.get(name) ?? [];
}

export function getLine(component: Component, name: string): string | undefined {
  return component.lines.get(name)?.[0];
}

/** Returns the raw value of a content line whose parameters contain no colon. */
export function getLineValue(line: string): string {
  return line.slice(line.indexOf(':') + 1).trim();
}

/** Returns the raw value of property `name`, or null if it is absent or empty. */
export function readValue(component: Component, name: string): string | null {
  const line = getLine(component, name);
  return (line && getLineValue(line)) || null;
}

/** Returns the unescaped value of TEXT property `name`, or null if it is absent or empty. */
export function readText(component: Component, name: string): string | null {
  const line = getLine(component, name);
  if (!line) return null;
  try {
    // ical.js unescapes only the properties that it knows as TEXT, so the line is parsed as a SUMMARY.
    const [, , , value]: unknown[] = ICAL.parse.property(`SUMMARY${line.slice(name.length)}`);
    return String(value).trim() || null;
  } catch {
    // The parameters are malformed; the value is still usable.
    return getLineValue(line) || null;
  }
}
